import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/FormScreen';
import { IconText } from '../../components/IconText';
import { PasswordField } from '../../components/PasswordField';
import { EmailCodeCard } from '../../components/settings/EmailCodeCard';
import { MIN_PASSWORD_LENGTH } from '../../constants/limits';
import { useSession } from '../../context/SessionContext';
import { usePasswordForm } from '../../hooks/account/usePasswordForm';

export function PasswordScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const {
    control,
    verificationMethod,
    isSendingCode,
    submitForm,
    skipCurrentPassword,
    resendCode,
  } = usePasswordForm();

  return (
    <FormScreen
      title={t('settings.password.title')}
      subtitle={user.email}
      control={control}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
    >
      {verificationMethod === 'currentPassword' && (
        <Card>
          <PasswordField
            control={control}
            name="currentPassword"
            label={t('settings.password.currentLabel')}
          />
          <Button
            isCompact
            variant="text"
            label={t('settings.password.forgot')}
            onPress={skipCurrentPassword}
          />
        </Card>
      )}
      {verificationMethod === 'code' && (
        <EmailCodeCard control={control} isResending={isSendingCode} onResendPress={resendCode} />
      )}
      <Card>
        <PasswordField
          control={control}
          name="password"
          label={t('settings.password.newLabel')}
          hint={t('settings.password.hint', { minLength: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
        />
      </Card>
      <Card>
        {verificationMethod === 'recentSignIn' && (
          <IconText icon="verified-user">{t('settings.password.codeNotice')}</IconText>
        )}
        <IconText icon="devices">{t('settings.password.devicesNotice')}</IconText>
        <IconText icon="mail-outline">{t('settings.password.linkNotice')}</IconText>
      </Card>
    </FormScreen>
  );
}
