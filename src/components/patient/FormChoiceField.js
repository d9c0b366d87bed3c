import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { FieldError } from '../FieldError';
import { WrapRow } from '../WrapRow';

/** Binds the form field `name` to a chip for each of `options`, which are `{ value, label }`. */
export function FormChoiceField({ control, name, label, hint, options, isDisabled }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <View style={styles.field}>
      <AppText variant="secondaryBold">{label}</AppText>
      <WrapRow role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            icon={option.value === field.value ? 'check' : undefined}
            label={option.label}
            isSelected={option.value === field.value}
            isDisabled={isDisabled}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </WrapRow>
      <FieldError message={fieldState.error?.message} />
      {hint && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
