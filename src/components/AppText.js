import { StyleSheet, Text } from 'react-native';

import { colors, typography } from '../constants/theme';

const MUTED_VARIANTS = ['secondary', 'caption'];

/** Text in a `typography` variant. `secondary` and `caption` default to the muted color. */
export function AppText({ variant = 'body', color, align, style, ...textProps }) {
  const defaultColor = MUTED_VARIANTS.includes(variant) ? colors.textMuted : colors.text;

  return (
    <Text
      style={[styles[variant], { color: color ?? defaultColor, textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(typography);
