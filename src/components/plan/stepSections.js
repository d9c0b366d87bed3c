import { t } from 'i18next';

import { EDITOR_STEP_KINDS } from '../../constants/plans';
import { STEP_KIND_STYLES } from '../../constants/steps';
import { findFood } from '../../utils/plan/content';
import { renderPlanSection } from './planSection';
import { PlanStepRow } from './PlanStepRow';

/** Returns PlanList children with a card per step kind. Without handlers they are read-only. */
export function renderStepSections({
  content,
  getAnnotations,
  onStepPress,
  onMenuPress,
  onAddPress,
}) {
  function renderStep(step) {
    return (
      <PlanStepRow
        key={step.seriesId}
        step={step}
        food={findFood(content.foods, step.foodId)}
        annotations={getAnnotations?.(step.seriesId)}
        onPress={onStepPress && (() => onStepPress(step))}
        onMenuPress={onMenuPress && (() => onMenuPress(step))}
      />
    );
  }

  return EDITOR_STEP_KINDS.map((kind) =>
    renderPlanSection({
      ...STEP_KIND_STYLES[kind],
      title: t(`today.stepKinds.${kind}`),
      rows: content.steps.filter((step) => step.kind === kind).map(renderStep),
      emptyText: t(`plan.steps.descriptions.${kind}`),
      addLabel: t(`plan.steps.add.${kind}`),
      onAddPress: onAddPress && (() => onAddPress(kind)),
    }),
  );
}
