import { getISODay } from 'date-fns/getISODay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { WeekdayPicker } from '../../components/plan/WeekdayPicker';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { DayPlan } from '../../components/today/DayPlan';
import { DayStepRow } from '../../components/today/DayStepRow';
import { SafetyNote } from '../../components/today/SafetyNote';
import { useDraftState, usePlanDraft } from '../../context/PlanDraftContext';
import { formatIsoWeekday } from '../../utils/dateLabels';

export function PlanPreviewScreen() {
  const { t } = useTranslation();
  const { profile } = usePlanDraft();
  const content = useDraftState((state) => state.content);
  const [weekday, setWeekday] = useState(() => getISODay(new Date()));

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('plan.preview.title')}
          subtitle={t('plan.preview.subtitle', { weekday: formatIsoWeekday(weekday, 'long') })}
        />
      }
    >
      <ScreenScrollView>
        <Card>
          <WeekdayPicker
            role="radio"
            label={t('plan.preview.weekday')}
            selectedWeekdays={[weekday]}
            onWeekdayPress={setWeekday}
          />
          <SafetyNote note={profile.safetyNote} />
        </Card>
        <DayPlan
          plan={content}
          weekday={weekday}
          renderStep={(step) => <DayStepRow key={step.seriesId} step={step} />}
        />
      </ScreenScrollView>
    </Screen>
  );
}
