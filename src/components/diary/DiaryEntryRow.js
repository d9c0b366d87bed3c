import { useTranslation } from 'react-i18next';

import { SCORE_ICONS } from '../../constants/scores';
import { formatTags } from '../../utils/entries/diary';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { SyncStatusTag } from '../outbox/SyncStatusTag';

export function DiaryEntryRow({ entry, subtitle, onPress }) {
  const { t } = useTranslation();
  const { kind, score, tags, note, syncStatus } = entry;

  return (
    <ListRow
      icon={SCORE_ICONS[kind][score]}
      tone="secondary"
      title={t(`scores.${kind}.${score}`)}
      subtitle={subtitle}
      footnote={
        <>
          {tags.length > 0 && <AppText variant="secondary">{formatTags(tags)}</AppText>}
          <SyncStatusTag syncStatus={syncStatus} />
        </>
      }
      onPress={onPress}
    >
      {Boolean(note) && (
        <AppText variant="secondary" numberOfLines={onPress ? 2 : undefined}>
          {note}
        </AppText>
      )}
    </ListRow>
  );
}
