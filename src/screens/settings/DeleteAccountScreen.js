import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { ExportDataRow } from '../../components/settings/ExportDataRow';
import { InfoCard } from '../../components/settings/InfoCard';
import { SettingsCard } from '../../components/settings/SettingsCard';
import { useSession } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useOutboxItems } from '../../hooks/outbox/useOutbox';
import { getErrorMessage } from '../../utils/errorMessages';

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { user, deleteAccount } = useSession();
  const unsentCount = useOutboxItems().length;
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showSnackbar(t('settings.deletion.deleted')),
    onError: () => setIsDialogVisible(false),
  });
  const isLastClinician = getErrorCode(deletion.error) === 'last_clinician';

  return (
    <Screen
      header={<ScreenHeader title={t('settings.deletion.title')} subtitle={user.email} />}
      actions={
        <>
          <ErrorBanner
            message={
              isLastClinician
                ? t('settings.deletion.lastClinician')
                : getErrorMessage(deletion.error)
            }
          />
          <Button
            variant="destructive"
            label={t('settings.deletion.action')}
            onPress={() => setIsDialogVisible(true)}
          />
        </>
      }
    >
      <ScreenScrollView>
        <InfoCard
          icon="folder-shared"
          title={t('settings.deletion.retained.title')}
          text={t(`settings.deletion.retained.${user.role}`)}
        />
        {unsentCount > 0 && (
          <Banner
            icon="cloud-upload"
            message={t('settings.deletion.unsentWarning', { count: unsentCount })}
            onPress={() => navigation.navigate('Outbox')}
          />
        )}
        {user.role === 'clinician' && (
          <InfoCard
            icon="group-add"
            tone="warning"
            title={t('settings.deletion.handover.title')}
            text={t('settings.deletion.handover.text')}
          />
        )}
        <InfoCard
          icon="delete"
          tone="accent"
          title={t('settings.deletion.removed.title')}
          text={t(`settings.deletion.removed.${user.role}`)}
        />
        <SettingsCard>
          <ExportDataRow />
        </SettingsCard>
      </ScreenScrollView>
      <ConfirmDialog
        isDestructive
        isVisible={isDialogVisible}
        title={t('settings.deletion.dialog.title')}
        message={t('settings.deletion.dialog.message')}
        confirmLabel={t('settings.deletion.dialog.confirm')}
        cancelLabel={t('settings.deletion.dialog.cancel')}
        isLoading={deletion.isPending}
        onConfirm={deletion.mutate}
        onCancel={() => setIsDialogVisible(false)}
      />
    </Screen>
  );
}
