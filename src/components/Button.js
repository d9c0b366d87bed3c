import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET_SIZE, colors, fontFamilies, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { backgroundColor: colors.primary, color: colors.textInverse },
  surface: { backgroundColor: colors.surface, color: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer, color: colors.primaryText },
  text: { backgroundColor: 'transparent', color: colors.primaryText },
  destructive: { backgroundColor: colors.accent, color: colors.textInverse },
  destructiveSurface: { backgroundColor: colors.surface, color: colors.accent },
};

/** A pill button. Its label wraps at large text sizes, where Paper's Button truncates. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  maxFontSizeMultiplier,
  style,
  ...touchableProps
}) {
  const { backgroundColor, color } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        { backgroundColor },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={isCompact ? 'secondaryBold' : 'bodyBold'}
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  compact: { gap: 6, minHeight: MIN_TOUCH_TARGET_SIZE },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1, fontFamily: fontFamilies.extraBold },
});
