import { StyleSheet, View } from 'react-native';

import { colors } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A line of small text behind an icon. */
export function IconText({
  icon,
  variant = 'secondary',
  color = colors.textMuted,
  style,
  children,
}) {
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={18} color={color} style={styles.icon} />
      <AppText variant={variant} color={color} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: 1 },
  text: { flexShrink: 1 },
});
