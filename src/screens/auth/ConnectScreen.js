import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod/v3';

import { getErrorCode } from '../../api/errors';
import { CodeField } from '../../components/auth/CodeField';
import { SubjectTypePicker } from '../../components/auth/SubjectTypePicker';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubmitButton } from '../../components/SubmitButton';
import { INVITE_CODE_LENGTH } from '../../constants/limits';
import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useRedeemInvite } from '../../hooks/account/useRedeemInvite';
import { normalizeInviteCode } from '../../utils/codes';
import { getErrorMessage } from '../../utils/errorMessages';
import { translateIssue } from '../../utils/validation';

const connectSchema = z.object({
  code: z.string().length(INVITE_CODE_LENGTH, translateIssue('connect.incompleteCode')),
  subjectType: z.enum(['self', 'dependent'], translateIssue('connect.emptySubjectType')),
});

export function ConnectScreen({ navigation }) {
  const { t } = useTranslation();
  const hasProfile = Boolean(useActiveProfile().profile);
  const redeemMutation = useRedeemInvite();
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);
  const { control, handleSubmit, setError, setValue, clearErrors } = useForm({
    resolver: zodResolver(connectSchema),
    defaultValues: { code: '', subjectType: null },
  });

  function changeCode(text) {
    const code = normalizeInviteCode(text);
    clearErrors('code');
    setValue('code', code);
    if (code.length === INVITE_CODE_LENGTH) {
      Keyboard.dismiss();
    }
  }

  function reportError(error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'confirmation_required') {
      setIsConfirmationVisible(true);
      return;
    }
    const fieldName = errorCode === 'subject_type_mismatch' ? 'subjectType' : 'code';
    setError(fieldName, { message: getErrorMessage(error) });
  }

  async function connectProfile(values) {
    try {
      await redeemMutation.mutateAsync(values);
    } catch (error) {
      reportError(error);
      return;
    }
    // A first profile needs no navigation: RootNavigator mounts the family's screens.
    if (hasProfile) {
      navigation.popTo('Tabs', { screen: 'Today' });
    }
  }

  const submitConfirmedForm = handleSubmit((values) => {
    setIsConfirmationVisible(false);
    return connectProfile({ ...values, isSubjectTypeConfirmed: true });
  });

  return (
    <Screen
      header={
        <ScreenHeader variant="root" title={t('connect.title')} subtitle={t('connect.subtitle')} />
      }
      actions={
        <>
          <SubmitButton
            control={control}
            label={t('connect.submit')}
            onPress={handleSubmit(connectProfile)}
          />
          <Button
            isCompact
            variant="text"
            label={t('connect.notYet')}
            onPress={() => navigation.popTo('Tabs')}
          />
        </>
      }
    >
      <ScreenScrollView>
        <Card>
          <CodeField
            control={control}
            label={t('connect.codeLabel')}
            length={INVITE_CODE_LENGTH}
            autoCapitalize="characters"
            autoComplete="off"
            onChangeText={changeCode}
          />
        </Card>
        <Controller
          control={control}
          name="subjectType"
          render={({ field, fieldState }) => (
            <SubjectTypePicker
              value={field.value}
              errorMessage={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </ScreenScrollView>
      <ConfirmDialog
        isVisible={isConfirmationVisible}
        title={t('connect.childConfirmation.title')}
        message={t('connect.childConfirmation.message')}
        confirmLabel={t('connect.childConfirmation.confirm')}
        cancelLabel={t('connect.childConfirmation.cancel')}
        onConfirm={submitConfirmedForm}
        onCancel={() => setIsConfirmationVisible(false)}
      />
    </Screen>
  );
}
