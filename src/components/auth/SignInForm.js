import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';

import { MAX_PASSWORD_LENGTH } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { getErrorMessage } from '../../utils/errorMessages';
import { emailSchema, translateIssue } from '../../utils/validation';
import { Button } from '../Button';
import { Card } from '../Card';
import { ErrorBanner } from '../ErrorBanner';
import { FormTextField } from '../FormTextField';
import { PasswordField } from '../PasswordField';
import { SubmitButton } from '../SubmitButton';

const linkSchema = z.object({ email: emailSchema });

const passwordSchema = linkSchema.extend({
  password: z
    .string()
    .min(1, translateIssue('auth.emptyPassword'))
    .max(MAX_PASSWORD_LENGTH, translateIssue('errors.invalid_credentials')),
});

export function SignInForm({ onCodeSent }) {
  const { t } = useTranslation();
  const { signInEmail, expiredEmail, requestSignInCode, signInWithPassword } = useSession();
  const [isPasswordMode, setIsPasswordMode] = useState(false);
  const { control, formState, handleSubmit, setError, clearErrors } = useForm({
    resolver: zodResolver(isPasswordMode ? passwordSchema : linkSchema),
    defaultValues: { email: signInEmail ?? expiredEmail ?? '', password: '' },
  });

  const submitForm = handleSubmit(async ({ email, password }) => {
    try {
      if (isPasswordMode) {
        await signInWithPassword({ email, password });
      } else {
        await requestSignInCode(email);
        onCodeSent();
      }
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  function toggleMode() {
    clearErrors();
    setIsPasswordMode(!isPasswordMode);
  }

  return (
    <Card style={styles.card}>
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
      {isPasswordMode && (
        <PasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          onSubmitEditing={submitForm}
        />
      )}
      <ErrorBanner message={formState.errors.root?.message} />
      <View style={styles.actions}>
        <SubmitButton
          control={control}
          label={isPasswordMode ? t('auth.signIn') : t('auth.sendLink')}
          onPress={submitForm}
        />
        <Button
          variant="text"
          label={isPasswordMode ? t('auth.useLink') : t('auth.usePassword')}
          onPress={toggleMode}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: 20, paddingBottom: spacing.sm },
  actions: { gap: spacing.xs },
});
