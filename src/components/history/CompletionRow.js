import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { describeDoneCompletion } from '../../utils/entries/labels';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { IconCircle } from '../IconCircle';
import { LevelRing } from '../LevelRing';
import { ListRow } from '../ListRow';
import { CompletionTags } from '../today/CompletionTags';

const ICON_SIZE = 40;

/** One member's done or skipped practice step. */
export function CompletionRow({ completion, onPress }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { stepTitle, foodName, state, levelReached, note } = completion;

  function describeResult() {
    if (state === 'skipped') {
      return t(`history.skipped.${user.role}`);
    }
    return describeDoneCompletion(completion);
  }

  return (
    <ListRow
      leading={
        state === 'skipped' ? (
          <IconCircle icon="redo" tone="neutral" size={ICON_SIZE} />
        ) : (
          <LevelRing level={levelReached} size={ICON_SIZE} />
        )
      }
      title={stepTitle}
      subtitle={joinDetails(foodName, describeResult())}
      footnote={<CompletionTags completion={completion} />}
      onPress={onPress}
    >
      {Boolean(note) && <AppText variant="secondary">{note}</AppText>}
    </ListRow>
  );
}
