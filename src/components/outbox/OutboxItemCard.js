import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '../../context/ActiveProfileContext';
import { formatMonthDay } from '../../utils/dateLabels';
import { describeOutboxRecord } from '../../utils/outbox/labels';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { RejectedItemActions } from './RejectedItemActions';
import { SyncStatusTag } from './SyncStatusTag';

export function OutboxItemCard({ item }) {
  const { t } = useTranslation();
  const { profiles, archivedProfiles } = useActiveProfile();
  const { record } = item;
  const { icon, title, lines } = describeOutboxRecord(item);
  const text = lines.filter(Boolean).join('\n');
  const profile = [...profiles, ...archivedProfiles].find(({ id }) => id === record.profileId);

  return (
    <Card>
      <ListRow
        icon={icon}
        title={item.action === 'delete' ? t('outbox.removal', { title }) : title}
        subtitle={joinDetails(
          profile?.displayName,
          formatMonthDay(record.date ?? record.recordedAt),
        )}
        footnote={<SyncStatusTag syncStatus={item.status} />}
      />
      {text !== '' && <AppText selectable>{text}</AppText>}
      {item.status === 'rejected' && (
        <RejectedItemActions itemId={item.id} errorCode={item.errorCode} />
      )}
    </Card>
  );
}
