import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useWeek } from '../../hooks/progress/useWeek';
import { formatWeekRange } from '../../utils/dateLabels';
import {
  buildCalmnessTile,
  buildDiaryTile,
  buildPracticeTile,
} from '../../utils/progress/summaryTiles';
import { AppText } from '../AppText';
import { ScreenScrollView } from '../ScreenScrollView';
import { SummaryTiles } from '../SummaryTiles';
import { CalmnessCard } from '../week/CalmnessCard';
import { DiaryAuthorsCard } from '../week/DiaryAuthorsCard';
import { FoodLevelGrid } from '../week/FoodLevelGrid';
import { NextWeekButton, PreviousWeekButton } from '../week/WeekButtons';
import { WeekFallback } from '../week/WeekFallback';
import { FoodsWithoutBaselineCard, LevelIncreasesCard } from '../week/WeekFoodCards';

function PatientWeekSummary({ profile, week }) {
  const { t } = useTranslation();

  return (
    <>
      <SummaryTiles
        tiles={[
          buildPracticeTile(week.practice),
          buildCalmnessTile(week.calmness),
          buildDiaryTile(week.diary),
        ]}
      />
      <FoodLevelGrid profileId={profile.id} week={week} />
      <CalmnessCard week={week} title={t('week.calmness.title')} />
      {week.diary.kind && <DiaryAuthorsCard week={week} members={profile.members} />}
      {week.levelIncreases.length > 0 && (
        <LevelIncreasesCard profileId={profile.id} foods={week.levelIncreases} />
      )}
      <FoodsWithoutBaselineCard profileId={profile.id} foods={week.foodsWithoutBaseline} />
    </>
  );
}

export function PatientWeekTab({ profile }) {
  const selection = useWeek(profile);
  const { query, startDate, endDate } = selection;

  return (
    <ScreenScrollView onRefresh={query.refetch}>
      {endDate && (
        <View style={styles.range}>
          <PreviousWeekButton variant="plain" selection={selection} />
          <AppText role="heading" variant="bodyBold" align="center" style={styles.rangeLabel}>
            {formatWeekRange(startDate, endDate)}
          </AppText>
          <NextWeekButton variant="plain" selection={selection} />
        </View>
      )}
      {query.data ? (
        <PatientWeekSummary profile={profile} week={query.data} />
      ) : (
        <WeekFallback query={query} />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  range: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  rangeLabel: { flex: 1 },
});
