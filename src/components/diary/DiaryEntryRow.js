import { useTranslation } from 'react-i18next';

import { SCORE_ICONS } from '../../constants/scores';
import { formatTags } from '../../utils/entries/diary';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { Chevron, ListRow } from '../ListRow';
import { SyncStatusTag } from '../outbox/SyncStatusTag';

/** With `authorLabel`, as the care team sees it, the row also has the author and the numeric score. */
export function DiaryEntryRow({ entry, authorLabel, onPress }) {
  const { t } = useTranslation();
  const { kind, score, tags, note, syncStatus } = entry;

  return (
    <ListRow
      icon={SCORE_ICONS[kind][score]}
      tone="secondary"
      title={t(`scores.${kind}.${score}`)}
      subtitle={authorLabel && joinDetails(t(`diary.score.${kind}`, { score }), authorLabel)}
      footnote={tags.length > 0 && <AppText variant="secondary">{formatTags(tags)}</AppText>}
      trailing={
        <>
          <SyncStatusTag syncStatus={syncStatus} />
          {onPress && <Chevron />}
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
