import { t } from 'i18next';

import { describeFood, describeStep, getStepTitle } from '../../utils/plan/labels';
import { canKeepBoth } from '../../utils/plan/merge';
import { Card } from '../Card';
import { DividedList } from '../DividedList';
import { ListRow } from '../ListRow';
import { RadioIcon } from '../OptionSheet';
import { SectionHeader } from '../SectionHeader';

function getConflictTitle({ itemType, local, remote }) {
  if (itemType === 'routineText') {
    return t('plan.routine.title');
  }
  const item = local ?? remote;
  return itemType === 'food' ? item.name : getStepTitle(item);
}

function describeResolution(conflict, resolution, foods) {
  if (resolution === 'both') {
    return t(`plan.conflict.bothDescriptions.${conflict.itemType}`);
  }
  const item = conflict[resolution];
  if (!item) {
    return t('plan.changes.types.removed');
  }
  if (conflict.itemType === 'step') {
    return [item.title, describeStep(item, foods), item.instructions].filter(Boolean).join('\n');
  }
  return conflict.itemType === 'food' ? describeFood(item, foods) : item;
}

/** Shows both versions of a result of `listConflicts`, and selects its resolution. */
export function ConflictCard({ conflict, foods, value, onChange }) {
  const title = getConflictTitle(conflict);
  const resolutions = canKeepBoth(conflict) ? ['local', 'remote', 'both'] : ['local', 'remote'];

  return (
    <Card>
      <SectionHeader icon="call-merge" tone="warning" title={title} />
      <DividedList role="radiogroup" aria-label={title}>
        {resolutions.map((resolution) => (
          <ListRow
            key={resolution}
            role="radio"
            aria-checked={resolution === value}
            title={t(`plan.conflict.${resolution}`)}
            subtitle={describeResolution(conflict, resolution, foods)}
            trailing={<RadioIcon isSelected={resolution === value} />}
            onPress={() => onChange(resolution)}
          />
        ))}
      </DividedList>
    </Card>
  );
}
