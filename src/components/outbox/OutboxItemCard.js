import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useOutbox } from '../../hooks/useOutbox';
import { formatMonthDay } from '../../utils/dateLabels';
import { getErrorCodeMessage } from '../../utils/errorMessages';
import { describeOutboxRecord } from '../../utils/outboxLabels';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { ConfirmDialog } from '../ConfirmDialog';
import { ListRow } from '../ListRow';
import { SyncStatusTag } from './SyncStatusTag';

export function OutboxItemCard({ item }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { profiles, archivedProfiles } = useActiveProfile();
  const { retryItem, discardItem } = useOutbox();
  const [isDiscardDialogVisible, setIsDiscardDialogVisible] = useState(false);
  const { record } = item;
  const { icon, title, lines } = describeOutboxRecord(item);
  const text = lines.filter(Boolean).join('\n');
  const profile = [...profiles, ...archivedProfiles].find(({ id }) => id === record.profileId);

  function reportStorageError() {
    showSnackbar(t('outbox.storageError'), 'error-outline');
  }

  return (
    <Card>
      <ListRow
        icon={icon}
        title={item.action === 'delete' ? t('outbox.removal', { title }) : title}
        subtitle={joinDetails(
          profile?.displayName,
          formatMonthDay(record.date ?? record.recordedAt),
        )}
        trailing={<SyncStatusTag syncStatus={item.status} />}
      />
      {text !== '' && <AppText selectable>{text}</AppText>}
      {item.status === 'rejected' && (
        <>
          <Banner
            icon="error-outline"
            tone="accent"
            message={getErrorCodeMessage(item.errorCode)}
          />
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
              onPress={() => retryItem(item.id).catch(reportStorageError)}
            />
          </ButtonRow>
          <ConfirmDialog
            isDestructive
            isVisible={isDiscardDialogVisible}
            title={t('outbox.discardDialog.title')}
            message={t('outbox.discardDialog.message')}
            confirmLabel={t('outbox.discardDialog.confirm')}
            onConfirm={() => discardItem(item.id).catch(reportStorageError)}
            onCancel={() => setIsDiscardDialogVisible(false)}
          />
        </>
      )}
    </Card>
  );
}
