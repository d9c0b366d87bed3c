import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSignInLink } from '../../hooks/account/useSignInLink';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { normalizeSignInCode } from '../../utils/codes';
import { SignInCodeField } from '../auth/CodeField';
import { Button } from '../Button';
import { InfoCard } from './InfoCard';

/** The `code` field of the password form (`control`). The email's link also fills it. */
export function EmailCodeCard({ control, isResending, onResendPress }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'code' });
  const instructions = t('settings.password.codeInstructions');
  useAnnouncement(instructions);
  useSignInLink(field.onChange);

  function changeCode(text) {
    field.onChange(normalizeSignInCode(text));
  }

  return (
    <InfoCard icon="mark-email-unread" title={t('auth.verify.title')} text={instructions}>
      <SignInCodeField control={control} onChangeText={changeCode} />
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
