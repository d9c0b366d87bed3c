import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A small, non-interactive label. */
export function Tag({ label, icon, tone = 'primary', style }) {
  const { color, containerColor } = tones[tone];

  return (
    <View style={[styles.tag, { backgroundColor: containerColor }, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="captionBold" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1 },
});
