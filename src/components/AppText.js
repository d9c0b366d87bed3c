import { Text } from 'react-native-paper';

import { colors, typography } from '../constants/theme';

const MUTED_VARIANTS = ['secondary', 'caption'];

/** Text in a `typography` variant. `secondary` and `caption` default to the muted color. */
export function AppText({ variant = 'body', color, align, style, ...textProps }) {
  const defaultColor = MUTED_VARIANTS.includes(variant) ? colors.textMuted : colors.text;

  return (
    <Text
      style={[typography[variant], { color: color ?? defaultColor, textAlign: align }, style]}
      {...textProps}
    />
  );
}
