import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  buildCalmnessTile,
  buildLevelIncreaseTile,
  buildPracticeTile,
} from '../../utils/progress/summaryTiles';
import { getCalmnessTrend, isEmptyWeek } from '../../utils/progress/week';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { SectionHeader } from '../SectionHeader';
import { SummaryTiles } from '../SummaryTiles';
import { CalmnessCard } from './CalmnessCard';
import { ScoreChart } from './ScoreChart';
import { FoodsWithoutBaselineCard, LevelIncreasesCard } from './WeekFoodCards';

function ProgressCards({ profileId, week }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trend = getCalmnessTrend(week.calmness);

  return (
    <>
      <LevelIncreasesCard
        profileId={profileId}
        foods={week.levelIncreases}
        actionLabel={t('foods.title')}
        onActionPress={() => navigation.navigate('Foods')}
      />
      <FoodsWithoutBaselineCard profileId={profileId} foods={week.foodsWithoutBaseline} />
      <CalmnessCard
        week={week}
        title={trend === 'increase' ? t('week.calmness.increaseTitle') : t('week.calmness.title')}
      >
        {trend === 'decrease' && (
          <AppText variant="secondary">{t('week.calmness.decreaseMessage')}</AppText>
        )}
      </CalmnessCard>
    </>
  );
}

function OwnDiaryCard({ week }) {
  const { t } = useTranslation();
  const { kind } = week.diary;

  return (
    <Card>
      <SectionHeader icon="edit-note" tone="secondary" title={t(`week.diary.ownTitle.${kind}`)} />
      <ScoreChart
        week={week}
        scale={kind}
        tone="secondary"
        scores={week.dailySummaries.map((day) => day.averageDiaryScore)}
      />
    </Card>
  );
}

export function FamilyWeekSummary({ profileId, week }) {
  const { t } = useTranslation();

  return (
    <>
      <SummaryTiles
        tiles={[
          buildLevelIncreaseTile(week.levelIncreases),
          buildPracticeTile(week.practice),
          buildCalmnessTile(week.calmness),
        ]}
      />
      {isEmptyWeek(week) ? (
        <EmptyState
          icon="spa"
          tone="secondary"
          title={t('week.empty.title')}
          message={t('week.empty.message')}
        />
      ) : (
        <ProgressCards profileId={profileId} week={week} />
      )}
      {week.diary.entryCount > 0 && <OwnDiaryCard week={week} />}
    </>
  );
}
