import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { requestSignInCode } from '../../api/auth';
import { getErrorCode } from '../../api/errors';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../constants/limits';
import { useApiClient, useSession } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { signInCodeSchema, translateIssue } from '../../utils/validation';
import { useRequestForm } from '../useRequestForm';
import { useSetPassword } from './useAccount';

const passwordSchema = z
  .string()
  .min(
    MIN_PASSWORD_LENGTH,
    translateIssue('settings.password.tooShort', { minLength: MIN_PASSWORD_LENGTH }),
  )
  .max(
    MAX_PASSWORD_LENGTH,
    translateIssue('settings.password.tooLong', { maxLength: MAX_PASSWORD_LENGTH }),
  );

// Each schema strips the fields of the other methods from the request.
const SCHEMAS_BY_VERIFICATION_METHOD = {
  recentSignIn: z.object({ password: passwordSchema }),
  currentPassword: z.object({
    currentPassword: z
      .string()
      .min(1, translateIssue('settings.password.emptyCurrent'))
      .max(MAX_PASSWORD_LENGTH, translateIssue('settings.password.incorrectCurrent')),
    password: passwordSchema,
  }),
  code: z.object({ code: signInCodeSchema, password: passwordSchema }),
};

/**
 * State for the password form. `verificationMethod` is 'currentPassword', or 'recentSignIn' for a
 * user who has no password or forgot it. When the server finds the sign-in too old, a code is
 * emailed and the method becomes 'code', so the user stays signed in and keeps the outbox.
 */
export function usePasswordForm() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const client = useApiClient();
  const { user } = useSession();
  const [verificationMethod, setVerificationMethod] = useState(
    user.hasPassword ? 'currentPassword' : 'recentSignIn',
  );
  const { form, submitForm, setRootError } = useRequestForm({
    schema: SCHEMAS_BY_VERIFICATION_METHOD[verificationMethod],
    defaultValues: { currentPassword: '', code: '', password: '' },
    saveValues: useSetPassword().mutateAsync,
    successMessage: t('settings.password.saved'),
    onError: handleSaveError,
  });
  const codeRequest = useMutation({ mutationFn: () => requestSignInCode(client, user) });

  async function handleSaveError(error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'reauthentication_required') {
      await codeRequest.mutateAsync().then(() => setVerificationMethod('code'), setRootError);
    } else if (errorCode === 'incorrect_password') {
      form.setError('currentPassword', { message: t('settings.password.incorrectCurrent') });
    } else if (errorCode === 'incorrect_code') {
      form.setError('code', { message: t('auth.verify.incorrectCode') });
    } else {
      setRootError(error);
    }
  }

  function skipCurrentPassword() {
    form.resetField('currentPassword');
    setVerificationMethod('recentSignIn');
  }

  function resendCode() {
    form.resetField('code');
    codeRequest.mutate(undefined, {
      onSuccess: () => showSnackbar(t('auth.verify.resent'), 'mail-outline'),
      onError: setRootError,
    });
  }

  return {
    control: form.control,
    verificationMethod,
    isSendingCode: codeRequest.isPending,
    submitForm,
    skipCurrentPassword,
    resendCode,
  };
}
