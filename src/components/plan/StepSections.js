import { useTranslation } from 'react-i18next';

import { EDITOR_STEP_KINDS } from '../../constants/plans';
import { STEP_KIND_STYLES } from '../../constants/steps';
import { findFood } from '../../utils/plan/content';
import { DividedList } from '../DividedList';
import { PlanSection } from './PlanSection';
import { PlanStepRow } from './PlanStepRow';

/** A card per step kind. Without handlers it is read-only. */
export function StepSections({ content, getAnnotations, onStepPress, onMenuPress, onAddPress }) {
  const { t } = useTranslation();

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

  return EDITOR_STEP_KINDS.map((kind) => {
    const sectionSteps = content.steps.filter((step) => step.kind === kind);
    return (
      <PlanSection
        key={kind}
        {...STEP_KIND_STYLES[kind]}
        title={t(`today.stepKinds.${kind}`)}
        emptyText={t(`plan.steps.descriptions.${kind}`)}
        addLabel={t(`plan.steps.add.${kind}`)}
        onAddPress={onAddPress && (() => onAddPress(kind))}
      >
        {sectionSteps.length > 0 && <DividedList>{sectionSteps.map(renderStep)}</DividedList>}
      </PlanSection>
    );
  });
}
