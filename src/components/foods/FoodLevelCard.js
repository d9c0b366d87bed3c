import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useSubjectType } from '../../context/ActiveProfileContext';
import { useSession } from '../../context/SessionContext';
import { formatShortMonthDay } from '../../utils/dateLabels';
import { describeDailyLevels, describeFoodTarget } from '../../utils/progress/labels';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { DailyLineChart } from '../DailyLineChart';
import { LevelRing } from '../LevelRing';
import { Tag } from '../Tag';

function BestLevelText({ food }) {
  const { t } = useTranslation();
  const subjectType = useSubjectType();

  if (food.offerCount === 0) {
    return (
      <>
        <AppText variant="heading">{t(`foods.offers.${subjectType}.none`)}</AppText>
        <AppText variant="secondary">{t('foods.detail.notOfferedMessage')}</AppText>
      </>
    );
  }
  return (
    <>
      <AppText variant="secondary">{t('foods.detail.bestLevel')}</AppText>
      <AppText variant="title" maxFontSizeMultiplier={1.4}>
        {t(`levels.full.${food.bestLevel}`)}
      </AppText>
      <AppText variant="secondary">
        {t(`foods.offers.${subjectType}.count`, { count: food.offerCount })}
      </AppText>
    </>
  );
}

/** A food's best level, its target and, from its second day, its levels over time. */
export function FoodLevelCard({ food }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const targetLabel = describeFoodTarget(food, user.role);

  return (
    <Card>
      <View style={styles.summary}>
        <LevelRing level={food.bestLevel} size={84} />
        <View style={styles.text}>
          <BestLevelText food={food} />
          {targetLabel && <Tag icon="flag" label={targetLabel} style={styles.target} />}
        </View>
      </View>
      {food.dailyLevels.length > 1 && (
        <DailyLineChart
          points={food.dailyLevels.map(({ date, level }) => ({ date, value: level }))}
          axisLabels={t('levels.short', { returnObjects: true })}
          formatDate={formatShortMonthDay}
          color={colors.primaryLight}
          height={208}
          description={describeDailyLevels(food.dailyLevels)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
  target: { marginTop: spacing.xs },
});
