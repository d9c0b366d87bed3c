import { useTranslation } from 'react-i18next';

import { describeChange } from '../../utils/plan/changeLabels';
import { Card } from '../Card';
import { DividedList } from '../DividedList';
import { IconCircle } from '../IconCircle';
import { SectionHeader } from '../SectionHeader';
import { PlanItemRow } from './PlanItemRow';

/** Describes the `changes` from `activePlan`, which may be null, to `content`. */
export function ChangesCard({ changes, activePlan, content }) {
  const { t } = useTranslation();
  const foods = [...content.foods, ...(activePlan?.foods ?? [])];

  function renderChange(change) {
    const { icon, tone, title, details } = describeChange(change, foods);
    return (
      <PlanItemRow
        key={change.id}
        leading={<IconCircle icon={icon} tone={tone} />}
        title={title}
        subtitle={details.join('\n')}
        changeType={change.changeType}
      />
    );
  }

  return (
    <Card>
      <SectionHeader
        title={
          activePlan
            ? t('plan.review.changes', { version: activePlan.version })
            : t('plan.review.firstChanges')
        }
      />
      <DividedList>{changes.map(renderChange)}</DividedList>
    </Card>
  );
}
