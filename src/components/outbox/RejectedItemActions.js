import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../context/SnackbarContext';
import { useOutbox } from '../../hooks/outbox/useOutbox';
import { getErrorCodeMessage } from '../../utils/errorMessages';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ConfirmDialog } from '../ConfirmDialog';

/** Why the outbox item `itemId` was rejected, with Retry and Discard. */
export function RejectedItemActions({ itemId, errorCode }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { retryItem, discardItem } = useOutbox();
  const [isDiscardDialogVisible, setIsDiscardDialogVisible] = useState(false);

  function reportStorageError() {
    showSnackbar(t('outbox.storageError'), 'error-outline');
  }

  return (
    <>
      <Banner icon="error-outline" tone="accent" message={getErrorCodeMessage(errorCode)} />
      <ButtonRow>
        <Button
          isCompact
          variant="tonal"
          label={t('outbox.discard')}
          onPress={() => setIsDiscardDialogVisible(true)}
        />
        <Button
          isCompact
          icon="refresh"
          label={t('outbox.retry')}
          onPress={() => retryItem(itemId).catch(reportStorageError)}
        />
      </ButtonRow>
      <ConfirmDialog
        isDestructive
        isVisible={isDiscardDialogVisible}
        title={t('outbox.discardDialog.title')}
        message={t('outbox.discardDialog.message')}
        confirmLabel={t('outbox.discardDialog.confirm')}
        onConfirm={() => discardItem(itemId).catch(reportStorageError)}
        onCancel={() => setIsDiscardDialogVisible(false)}
      />
    </>
  );
}
