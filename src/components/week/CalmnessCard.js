import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatAverage } from '../../utils/progress/summaryTiles';
import { getCalmnessTrend } from '../../utils/progress/week';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { Tag } from '../Tag';
import { ScoreChart } from './ScoreChart';

function PreviousAverageTag({ calmness }) {
  const { t } = useTranslation();
  const average = formatAverage(calmness.previousAverage);

  if (average === null) {
    return null;
  }
  if (getCalmnessTrend(calmness) === 'increase') {
    return (
      <Tag tone="success" label={t('week.calmness.increase', { average })} style={styles.tag} />
    );
  }
  return <Tag tone="neutral" label={t('week.calmness.previous', { average })} style={styles.tag} />;
}

/** The daily calmness of `week` beside the previous week's average. `children` follow the chart. */
export function CalmnessCard({ week, title, children }) {
  const { t } = useTranslation();

  return (
    <Card>
      <SectionHeader
        icon="spa"
        tone="secondary"
        title={title}
        trailing={<PreviousAverageTag calmness={week.calmness} />}
      />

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

const styles = StyleSheet.create({
  tag: { alignSelf: 'center' },
});
