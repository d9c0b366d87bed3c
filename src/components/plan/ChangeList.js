import { useTranslation } from 'react-i18next';

import { describeChange } from '../../utils/plan/changeLabels';
import { IconCircle } from '../IconCircle';
import { PlanItemRow } from './PlanItemRow';
import { PlanList } from './PlanList';
import { renderPlanSection } from './planSection';

/** A PlanList of the `changes` from `activePlan`, which may be null, to `content`. */
export function ChangeList({ changes, activePlan, content, ...listProps }) {
  const { t } = useTranslation();
  const foods = [...content.foods, ...(activePlan?.foods ?? [])];
  const title = activePlan
    ? t('plan.review.changes', { version: activePlan.version })
    : t('plan.review.firstChanges');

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
    <PlanList {...listProps}>
      {renderPlanSection({ title, rows: changes.map(renderChange) })}
    </PlanList>
  );
}
