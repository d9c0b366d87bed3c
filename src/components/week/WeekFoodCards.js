import { useTranslation } from 'react-i18next';

import { describeLevelIncrease } from '../../utils/progress/labels';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { DividedList } from '../DividedList';
import { FoodRow } from '../foods/FoodRow';
import { SectionHeader } from '../SectionHeader';

function WeekFoodList({ profileId, foods, describeFood }) {
  return (
    <DividedList>
      {foods.map((food) => (
        <FoodRow
          key={food.foodId}
          profileId={profileId}
          food={food}
          level={food.maxLevel}
          subtitle={describeFood(food)}
        />
      ))}
    </DividedList>
  );
}

/** The foods whose best level rose. Other props reach SectionHeader. */
export function LevelIncreasesCard({ profileId, foods, ...headerProps }) {
  const { t } = useTranslation();

  return (
    <Card>
      <SectionHeader
        icon="wb-sunny"
        tone="success"
        title={t('week.levelIncreases.title')}
        {...headerProps}
      />
      {foods.length === 0 ? (
        <AppText variant="secondary">{t('week.levelIncreases.empty')}</AppText>
      ) : (
        <WeekFoodList profileId={profileId} foods={foods} describeFood={describeLevelIncrease} />
      )}
    </Card>
  );
}

/** The foods that have no level in the previous week. Renders nothing without any. */
export function FoodsWithoutBaselineCard({ profileId, foods }) {
  const { t } = useTranslation();

  if (foods.length === 0) {
    return null;
  }
  return (
    <Card>
      <SectionHeader icon="eco" title={t('week.foodsWithoutBaseline')} />
      <WeekFoodList
        profileId={profileId}
        foods={foods}
        describeFood={(food) => t(`levels.full.${food.maxLevel}`)}
      />
    </Card>
  );
}
