import { useTranslation } from 'react-i18next';

import { REJECTED_PHOTOS_PREFERENCE } from '../../constants/preferenceNames';
import { usePreference } from '../../hooks/usePreference';
import { formatMonthDay } from '../../utils/dateLabels';
import { describeOutboxRecord } from '../../utils/outbox/labels';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ListRow } from '../ListRow';

/** Lists the meals and messages that were sent without their photo, until the user dismisses it. */
export function RejectedPhotosSheet() {
  const { t } = useTranslation();
  const [itemsByRecordId, setItemsByRecordId] = usePreference(REJECTED_PHOTOS_PREFERENCE);

  // After a failed disk write, the next launch shows the sheet again.
  function dismissSheet() {
    setItemsByRecordId(undefined).catch(() => {});
  }

  if (!itemsByRecordId) {
    return null;
  }
  const items = Object.values(itemsByRecordId);

  return (
    <BottomSheet
      isVisible
      title={t('photos.rejected.title', { count: items.length })}
      onDismiss={dismissSheet}
    >
      <AppText>{t('photos.rejected.message')}</AppText>
      {items.map((item) => (
        <SentItemRow key={item.record.id} item={item} />
      ))}
      <Button label={t('photos.rejected.dismiss')} onPress={dismissSheet} />
    </BottomSheet>
  );
}

function SentItemRow({ item }) {
  const { icon, title, lines } = describeOutboxRecord(item);
  const { date, recordedAt } = item.record;

  return (
    <ListRow
      icon={icon}
      title={joinDetails(title, formatMonthDay(date ?? recordedAt))}
      footnote={
        <AppText variant="secondary" numberOfLines={1}>
          {lines[0]}
        </AppText>
      }
    />
  );
}
