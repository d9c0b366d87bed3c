import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/** Binds TextField to the form field `name`. A keystroke re-renders only this component. */
export function FormTextField({ control, name, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      errorMessage={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
