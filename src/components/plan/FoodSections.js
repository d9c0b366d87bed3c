import { useTranslation } from 'react-i18next';

import { EDITOR_FOOD_CATEGORIES, FOOD_CATEGORY_STYLES } from '../../constants/plans';
import { listFoodChains } from '../../utils/foodChains';
import { formatTarget } from '../../utils/plan/labels';
import { joinDetails } from '../../utils/text';
import { DividedList } from '../DividedList';
import { FoodChain } from '../foods/FoodChain';
import { FoodIcon } from '../foods/FoodIcon';
import { Chevron } from '../ListRow';
import { PlanItemRow } from './PlanItemRow';
import { PlanSection } from './PlanSection';

/** A card per food category. Each ring shows a target level. Without handlers it is read-only. */
export function FoodSections({ foods, getRecentLevel, getAnnotations, onFoodPress, onAddPress }) {
  const { t } = useTranslation();

  function renderChain(chain) {
    return (
      <FoodChain
        key={chain.at(-1).foodId}
        foods={chain.map((food) => ({ ...food, level: food.targetLevel }))}
      />
    );
  }

  function renderFood(food) {
    const recentLevel = getRecentLevel?.(food.foodId) ?? null;
    return (
      <PlanItemRow
        key={food.foodId}
        {...getAnnotations?.(food.foodId)}
        leading={<FoodIcon category={food.category} level={food.targetLevel} />}
        title={food.name}
        subtitle={joinDetails(
          formatTarget(food),
          recentLevel !== null &&
            t('plan.foods.recentBest', { level: t(`levels.inline.${recentLevel}`) }),
        )}
        trailing={onFoodPress && <Chevron />}
        onPress={onFoodPress && (() => onFoodPress(food))}
      />
    );
  }

  return EDITOR_FOOD_CATEGORIES.map((category) => {
    const sectionFoods = foods.filter((food) => food.category === category);
    return (
      <PlanSection
        key={category}
        {...FOOD_CATEGORY_STYLES[category]}
        title={t(`plan.foods.titles.${category}`)}
        emptyText={t(`plan.foods.descriptions.${category}`)}
        addLabel={t(`plan.foods.add.${category}`)}
        onAddPress={onAddPress && (() => onAddPress(category))}
      >
        {sectionFoods.length > 0 && (
          <DividedList>
            {category === 'chain' && listFoodChains(foods).map(renderChain)}
            {sectionFoods.map(renderFood)}
          </DividedList>
        )}
      </PlanSection>
    );
  });
}
