import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET_SIZE, colors, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `role` is `checkbox` (shows a check when selected), `radio` or `button`. */
export function Chip({
  label,
  role = 'checkbox',
  icon,
  trailingIcon,
  isSelected = false,
  isDisabled = false,
  ...touchableProps
}) {
  const color = isSelected ? colors.primaryText : colors.text;
  const leadingIcon = role === 'checkbox' && isSelected ? 'check' : icon;

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}
      {...touchableProps}
    >
      {leadingIcon && <Icon name={leadingIcon} size={18} color={color} />}
      <AppText variant="secondaryBold" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outlineLight,
    borderRadius: MIN_TOUCH_TARGET_SIZE / 2,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
