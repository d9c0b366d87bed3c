import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, fontFamilies, radii, spacing, typography } from '../constants/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

/** A labelled text input. `trailing` renders inside the border; other props reach TextInput. */
export function TextField({ label, hint, errorMessage, trailing, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.field}>
      <AppText variant="secondaryBold">{label}</AppText>
      <View style={[styles.border, isFocused && styles.focused, errorMessage && styles.invalid]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} />
      {hint && !errorMessage && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  border: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.field,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 88, maxHeight: 220, textAlignVertical: 'top' },
});
