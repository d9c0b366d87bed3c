import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { getErrorCode } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { SignInCodeField } from '../../components/auth/CodeField';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PlateIllustration } from '../../components/PlateIllustration';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubmitButton } from '../../components/SubmitButton';
import { SIGN_IN_CODE_LENGTH } from '../../constants/limits';
import { useSession } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { normalizeSignInCode } from '../../utils/codes';
import { getErrorMessage } from '../../utils/errorMessages';
import { signInCodeSchema } from '../../utils/validation';

const codeSchema = z.object({ code: signInCodeSchema });

/** `route.params.code` comes from a sign-in link and is submitted at once. */
export function VerifyCodeScreen({ route }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { signInEmail, requestSignInCode, verifySignInCode } = useSession();
  const [isResending, setIsResending] = useState(false);
  const { control, getValues, handleSubmit, reset, setError, setValue, clearErrors } = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: '' },
  });

  const submitCode = handleSubmit(async ({ code }) => {
    try {
      await verifySignInCode(code);
    } catch (error) {
      const isIncorrect = getErrorCode(error) === 'invalid_credentials';
      setError('code', {
        message: isIncorrect ? t('auth.verify.incorrectCode') : getErrorMessage(error),
      });
    }
  });

  function changeCode(text) {
    const code = normalizeSignInCode(text);
    // An unchanged code is not submitted again, because each submission uses up an attempt.
    if (code === getValues('code')) {
      return;
    }
    clearErrors();
    setValue('code', code);
    if (code.length === SIGN_IN_CODE_LENGTH) {
      submitCode();
    }
  }

  async function resendCode() {
    setIsResending(true);
    try {
      await requestSignInCode(signInEmail);
      reset();
      showSnackbar(t('auth.verify.resent'), 'mail-outline');
    } catch (error) {
      setError('code', { message: getErrorMessage(error) });
    }
    setIsResending(false);
  }

  const linkCode = route.params?.code;
  const applyLinkCode = useEffectEvent(changeCode);
  useEffect(() => {
    if (linkCode) {
      applyLinkCode(linkCode);
    }
  }, [linkCode]);

  return (
    <Screen
      header={<ScreenHeader title={t('auth.verify.title')} subtitle={signInEmail} />}
      actions={<SubmitButton control={control} label={t('auth.signIn')} onPress={submitCode} />}
    >
      <ScreenScrollView>
        <Card>
          <PlateIllustration icon="mark-email-unread" />
          <AppText align="center">{t('auth.verify.instructions')}</AppText>
          <SignInCodeField control={control} onChangeText={changeCode} />
          <AppText variant="secondary" align="center">
            {t('auth.verify.hint')}
          </AppText>
        </Card>
        <Button
          variant="text"
          label={t('auth.verify.resend')}
          isLoading={isResending}
          onPress={resendCode}
        />
      </ScreenScrollView>
    </Screen>
  );
}
