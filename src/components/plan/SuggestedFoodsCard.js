import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { SectionHeader } from '../SectionHeader';
import { WrapRow } from '../WrapRow';

const PAGE_SIZE = 12;

/** Offers `foods`, the FoodProgress rows that the family logged and the draft does not contain. */
export function SuggestedFoodsCard({ foods, onFoodPress }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  if (foods.length === 0) {
    return null;
  }
  return (
    <Card>
      <SectionHeader icon="restaurant" tone="accent" title={t('plan.foods.suggestions.title')} />
      <AppText variant="secondary">{t('plan.foods.suggestions.description')}</AppText>
      <WrapRow>
        {foods.slice(0, visibleCount).map((food) => (
          <Chip
            key={food.foodId}
            role="button"
            aria-label={t('plan.foods.suggestions.add', { name: food.name })}
            icon="add"
            label={joinDetails(
              food.name,
              food.bestRecentLevel !== null && t(`levels.inline.${food.bestRecentLevel}`),
            )}
            onPress={() => onFoodPress(food)}
          />
        ))}
        {foods.length > visibleCount && (
          <Chip
            role="button"
            label={t('common.showMore')}
            trailingIcon="expand-more"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </WrapRow>
    </Card>
  );
}
