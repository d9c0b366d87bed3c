import { useNavigation } from '@react-navigation/native';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useCompletionActions } from '../../hooks/entries/useCompletions';
import { playSelectionHaptic } from '../../services/haptics';
import { getAuthorLabel } from '../../utils/entries/authorLabels';
import {
  findEffectiveCompletion,
  findLastPracticeResult,
  findOwnCompletion,
} from '../../utils/entries/planSteps';
import { DayPlan } from './DayPlan';
import { DayStepRow } from './DayStepRow';

/** A family's interactive DayPlan for `day`, the data of `useToday`. */
export function DaySteps({ profileId, day }) {
  const { user } = useSession();
  const { date, plan, completions, lastPracticeResults } = day;

  function renderStep(step) {
    return (
      <InteractiveStepRow
        key={step.seriesId}
        profileId={profileId}
        date={date}
        step={step}
        effectiveCompletion={findEffectiveCompletion(step, completions)}
        ownCompletion={findOwnCompletion(step, completions, user.id)}
        lastResult={findLastPracticeResult(step, lastPracticeResults)}
      />
    );
  }

  return <DayPlan plan={plan} weekday={getISODay(parseISO(date))} renderStep={renderStep} />;
}

// A save renders Today again when it is queued, acknowledged and refetched, but changes one row.
const InteractiveStepRow = memo(function InteractiveStepRow({
  profileId,
  date,
  step,
  effectiveCompletion,
  ownCompletion,
  lastResult,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { saveCompletion, deleteCompletion } = useCompletionActions();

  async function toggleStep() {
    if (ownCompletion?.state === 'done') {
      await deleteCompletion(ownCompletion);
    } else if (effectiveCompletion?.state === 'done') {
      showSnackbar(t('today.alreadyDone', { name: getAuthorLabel(effectiveCompletion) }));
    } else {
      playSelectionHaptic();
      await saveCompletion({ profileId, date, step, state: 'done' }, ownCompletion);
    }
  }

  function handlePress() {
    if (step.kind === 'practice') {
      navigation.navigate('Practice', { date, step, completion: ownCompletion });
      return;
    }
    toggleStep().catch(() => showSnackbar(t('outbox.storageError'), 'error-outline'));
  }

  return (
    <DayStepRow
      step={step}
      completion={effectiveCompletion}
      lastResult={lastResult}
      onPress={handlePress}
    />
  );
});
