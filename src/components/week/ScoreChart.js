import { useTranslation } from 'react-i18next';

import { tones } from '../../constants/theme';
import { formatWeekday } from '../../utils/dateLabels';
import { describeDailyValues } from '../../utils/progress/labels';
import { DailyLineChart } from '../DailyLineChart';

/** Charts `scores`, one per day of `week`, on a `scale` of ScorePicker. */
export function ScoreChart({ week, scale, scores, tone }) {
  const { t } = useTranslation();

  return (
    <DailyLineChart
      points={week.dailySummaries.map(({ date }, index) => ({ date, value: scores[index] }))}
      axisLabels={t(`week.axes.${scale}`, { returnObjects: true })}
      formatDate={(date) => formatWeekday(date, 'short')}
      color={tones[tone].color}
      height={164}
      description={t('week.chart.description', {
        lowest: t(`scores.${scale}.1`).toLowerCase(),
        highest: t(`scores.${scale}.5`).toLowerCase(),
        days: describeDailyValues(week, scores),
      })}
    />
  );
}
