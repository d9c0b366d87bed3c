import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/entries/useToday';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { formatRelativeDate } from '../../utils/dateLabels';
import { findLastPracticeResult } from '../../utils/entries/planSteps';
import { AppText } from '../AppText';

/** Recalls the level that `step` last reached before `date`. */
export function LastPracticeResult({ profileId, date, step }) {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const { data: day } = useToday(profileId, date);
  const lastResult = day && findLastPracticeResult(step, day.lastPracticeResults);

  if (!lastResult) {
    return null;
  }
  return (
    <AppText variant="secondary">
      {t('practice.lastResult', {
        level: t(`levels.full.${lastResult.levelReached}`).toLowerCase(),
        date: formatRelativeDate(lastResult.date, currentDate),
      })}
    </AppText>
  );
}
