import { useNavigation } from '@react-navigation/native';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useCompletionActions } from '../../hooks/entries/useCompletions';
import { playSelectionHaptic } from '../../services/haptics';
import { getAuthorLabel } from '../../utils/entries/authorLabels';
import { findEffectiveCompletion, findOwnCompletion } from '../../utils/entries/planSteps';
import { DayPlan } from './DayPlan';

/** A family's interactive DayPlan for `day`, the data of `useToday`. */
export function DaySteps({ profileId, day }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { user } = useSession();
  const { saveCompletion, deleteCompletion } = useCompletionActions();
  const { date, plan, completions, lastPracticeResults } = day;

  async function toggleStep(step) {
    const ownCompletion = findOwnCompletion(step, completions, user.id);
    const effectiveCompletion = findEffectiveCompletion(step, completions);

    if (ownCompletion?.state === 'done') {
      await deleteCompletion(ownCompletion);
    } else if (effectiveCompletion?.state === 'done') {
      showSnackbar(t('today.alreadyDone', { name: getAuthorLabel(effectiveCompletion) }));
    } else {
      playSelectionHaptic();
      await saveCompletion({ profileId, date, step, state: 'done' }, ownCompletion);
    }
  }

  function handleStepPress(step) {
    if (step.kind === 'practice') {
      const completion = findOwnCompletion(step, completions, user.id);
      navigation.navigate('Practice', { date, step, completion });
      return;
    }
    toggleStep(step).catch(() => showSnackbar(t('outbox.storageError'), 'error-outline'));
  }

  return (
    <DayPlan
      plan={plan}
      weekday={getISODay(parseISO(date))}
      completions={completions}
      lastPracticeResults={lastPracticeResults}
      onStepPress={handleStepPress}
    />
  );
}
