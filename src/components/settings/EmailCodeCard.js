import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SIGN_IN_CODE_LENGTH } from '../../constants/limits';
import { useSignInLink } from '../../hooks/account/useSignInLink';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { normalizeSignInCode } from '../../utils/codes';
import { CodeInput } from '../auth/CodeInput';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { InfoCard } from './InfoCard';

/** The `code` field of the password form (`control`). The email's link also fills it. */
export function EmailCodeCard({ control, isResending, onResendPress }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'code' });
  const instructions = t('settings.password.codeInstructions');
  useAnnouncement(instructions);
  useSignInLink(field.onChange);

  function changeCode(text) {
    field.onChange(normalizeSignInCode(text));
  }

  return (
    <InfoCard icon="mark-email-unread" title={t('auth.verify.title')} text={instructions}>
      <CodeInput
        label={t('auth.verify.codeLabel')}
        length={SIGN_IN_CODE_LENGTH}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={field.value}
        isInvalid={fieldState.invalid}
        onChangeText={changeCode}
      />
      <FieldError message={fieldState.error?.message} />
      <Button
        isCompact
        variant="text"
        label={t('auth.verify.resend')}
        isLoading={isResending}
        onPress={onResendPress}
      />
    </InfoCard>
  );
}
