import { t } from 'i18next';

import { describeDoneCompletion } from '../../utils/entries/labels';
import { joinDetails } from '../../utils/text';
import { LevelRing } from '../LevelRing';
import { Chevron, ListRow } from '../ListRow';
import { DoneIndicator } from './ChecklistStepRow';
import { CompletionTags } from './CompletionTags';

function describeProgress(completion, lastResult) {
  if (!completion) {
    return (
      lastResult && t('today.lastTime', { level: t(`levels.inline.${lastResult.levelReached}`) })
    );
  }
  if (completion.state === 'skipped') {
    return t('today.skipped');
  }
  return describeDoneCompletion(completion);
}

export function PracticeStepRow({ step, completion, lastResult, onPress }) {
  return (
    <ListRow
      leading={<LevelRing level={completion?.levelReached ?? lastResult?.levelReached} />}
      title={step.title}
      subtitle={joinDetails(step.food?.name, describeProgress(completion, lastResult))}
      footnote={<CompletionTags completion={completion} />}
      trailing={completion?.state === 'done' ? <DoneIndicator isDone /> : <Chevron />}
      onPress={onPress}
    />
  );
}
