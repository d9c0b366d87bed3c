import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { STEP_KINDS, STEP_KIND_STYLES } from '../../constants/steps';
import { selectStepsForWeekday } from '../../utils/entries/planSteps';
import { Card } from '../Card';
import { DividedList } from '../DividedList';
import { EmptyState } from '../EmptyState';
import { SectionHeader } from '../SectionHeader';
import { CareTeamText } from './CareTeamText';

/** The steps of `plan` for one ISO `weekday`, a card per kind. `renderStep` returns a keyed row. */
export function DayPlan({ plan, weekday, renderStep }) {
  const { t } = useTranslation();
  const steps = useMemo(() => selectStepsForWeekday(plan, weekday), [plan, weekday]);

  function renderSection(kind) {
    const sectionSteps = steps.filter((step) => step.kind === kind);
    const hasRoutineText = kind === 'routine' && Boolean(plan.routineText);

    if (sectionSteps.length === 0 && !hasRoutineText) {
      return null;
    }
    return (
      <Card key={kind}>
        <SectionHeader title={t(`today.stepKinds.${kind}`)} {...STEP_KIND_STYLES[kind]} />
        {sectionSteps.length > 0 && <DividedList>{sectionSteps.map(renderStep)}</DividedList>}
        {hasRoutineText && (
          <CareTeamText isCollapsible label={t('today.routineText')} text={plan.routineText} />
        )}
      </Card>
    );
  }

  return (
    <>
      {steps.length === 0 && (
        <EmptyState
          icon="spa"
          tone="success"
          title={t('today.noSteps.title')}
          message={t('today.noSteps.message')}
        />
      )}
      {STEP_KINDS.map(renderSection)}
    </>
  );
}
