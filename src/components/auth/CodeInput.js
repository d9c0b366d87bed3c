import { Fragment, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from '../AppText';

/**
 * Shows a code of `length` characters in boxes. One nearly transparent TextInput covers them, so
 * typing, pasting, autofill and screen readers work as they do in any field.
 */
export function CodeInput({ label, length, value, isInvalid, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = Math.min(value.length, length - 1);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length }, (_, index) => (
          <Fragment key={index}>
            {index === length / 2 && <View style={styles.separator} />}
            <View
              style={[
                styles.box,
                isFocused && index === cursorIndex && styles.focused,
                isInvalid && styles.invalid,
              ]}
            >
              <AppText variant="heading" maxFontSizeMultiplier={1.2}>
                {value[index]}
              </AppText>
            </View>
          </Fragment>
        ))}
      </View>
      <TextInput
        caretHidden
        aria-label={label}
        autoCorrect={false}
        value={value}
        style={[StyleSheet.absoluteFill, styles.input]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 52,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: 10,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.accent },
  separator: { width: 7, height: 1.5, backgroundColor: colors.outline },
  // iOS sends no touches to a view with an opacity of 0.01 or less. The one-point font keeps the
  // text left of any tap, which puts the cursor at the end.
  input: { opacity: 0.02, color: colors.surface, fontSize: 1 },
});
