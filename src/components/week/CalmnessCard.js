import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { formatAverage } from '../../utils/progress/summaryTiles';
import { getCalmnessTrend } from '../../utils/progress/week';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { Tag } from '../Tag';
import { ScoreChart } from './ScoreChart';

/** The window width, at a font scale of 1, from which the tag fits beside the title. */
const MIN_INLINE_TAG_WINDOW_WIDTH = 360;

function PreviousAverageTag({ calmness }) {
  const { t } = useTranslation();
  const average = formatAverage(calmness.previousAverage);

  if (average === null) {
    return null;
  }
  if (getCalmnessTrend(calmness) === 'increase') {
    return <Tag tone="success" label={t('week.calmness.increase', { average })} />;
  }
  return <Tag tone="neutral" label={t('week.calmness.previous', { average })} />;
}

/** The daily calmness of `week` beside the previous week's average. `children` follow the chart. */
export function CalmnessCard({ week, title, children }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isTagInline = width / fontScale >= MIN_INLINE_TAG_WINDOW_WIDTH;
  const tag = <PreviousAverageTag calmness={week.calmness} />;

  return (
    <Card>
      <SectionHeader
        icon="spa"
        tone="secondary"
        title={title}
        trailing={isTagInline && <View>{tag}</View>}
      />
      {!isTagInline && tag}
      {week.calmness.average === null ? (
        <AppText variant="secondary">{t('week.calmness.empty')}</AppText>
      ) : (
        <ScoreChart
          week={week}
          scale="calmness"
          tone="secondary"
          scores={week.dailySummaries.map((day) => day.averageCalmness)}
        />
      )}
      {children}
    </Card>
  );
}
