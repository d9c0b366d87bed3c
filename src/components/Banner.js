import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET_SIZE, radii, spacing, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A tinted notice. With `onPress` it is a button with a chevron. */
export function Banner({ message, icon = 'info-outline', tone = 'warning', onPress }) {
  const { color, containerColor } = tones[tone];
  const Container = onPress ? Touchable : View;

  return (
    <Container style={[styles.banner, { backgroundColor: containerColor }]} onPress={onPress}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="secondaryBold" color={color} style={styles.message}>
        {message}
      </AppText>
      {onPress && <Icon name="chevron-right" color={color} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
  message: { flex: 1 },
});
