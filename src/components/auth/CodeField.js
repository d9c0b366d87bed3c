import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SIGN_IN_CODE_LENGTH } from '../../constants/limits';
import { FieldError } from '../FieldError';
import { CodeInput } from './CodeInput';

/** Shows the form's `code` field and its error. The caller's `onChangeText` sets the value. */
export function CodeField({ control, ...inputProps }) {
  const { field, fieldState } = useController({ control, name: 'code' });

  return (
    <>
      <CodeInput value={field.value} isInvalid={fieldState.invalid} {...inputProps} />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

export function SignInCodeField({ control, onChangeText }) {
  const { t } = useTranslation();

  return (
    <CodeField
      control={control}
      label={t('auth.verify.codeLabel')}
      length={SIGN_IN_CODE_LENGTH}
      inputMode="numeric"
      autoComplete="one-time-code"
      onChangeText={onChangeText}
    />
  );
}
