import { StyleSheet, View } from 'react-native';

import { colors } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A line of small text behind an icon. Other props reach AppText. */
export function IconText({
  icon,
  variant = 'secondary',
  color = colors.textMuted,
  style,
  ...textProps
}) {
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant={variant} color={color} style={styles.text} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },

  text: { flexShrink: 1 },
});
