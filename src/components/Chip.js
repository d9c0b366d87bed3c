import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET_SIZE, colors, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CHECK_SIZE = 16;
const CHECK_GAP = 2;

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
  const isCheckbox = role === 'checkbox';
  const hasCheck = isCheckbox && isSelected;

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      style={[
        styles.chip,
        isCheckbox && styles.checkbox,
        hasCheck && styles.checked,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
      {...touchableProps}
    >
      {hasCheck && <Icon name="check" size={CHECK_SIZE} color={color} />}
      {icon && <Icon name={icon} size={18} color={color} />}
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
  // The padding reserves the check's width, so a selection never reflows the row.
  checkbox: { paddingHorizontal: spacing.sm + (CHECK_SIZE + CHECK_GAP) / 2 },
  checked: { gap: CHECK_GAP, paddingHorizontal: spacing.sm },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
