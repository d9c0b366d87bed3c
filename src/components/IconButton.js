import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET_SIZE, colors, radii, shadows } from '../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  surface: colors.text,
  primary: colors.textInverse,
  plain: colors.textMuted,
};

export function IconButton({
  icon,
  label,
  variant = 'surface',
  color,
  isDisabled,
  style,
  onPress,
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
      onPress={onPress}
    >
      <Icon name={icon} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET_SIZE,
    height: MIN_TOUCH_TARGET_SIZE,
    borderRadius: radii.full,
  },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.card },
  plain: { backgroundColor: 'transparent' },
  disabled: { opacity: 0.5 },
});
