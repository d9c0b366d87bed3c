import { t } from 'i18next';

import { EDITOR_FOOD_CATEGORIES, FOOD_CATEGORY_STYLES } from '../../constants/plans';
import { listFoodChains } from '../../utils/progress/foodChains';
import { FoodChain } from '../foods/FoodChain';
import { PlanFoodRow } from './PlanFoodRow';
import { renderPlanSection } from './planSection';

/**
 * Returns PlanList children with a card per food category. Each ring shows a target level. Without
 * handlers they are read-only.
 */
export function renderFoodSections({
  foods,
  getRecentLevel,
  getAnnotations,
  onFoodPress,
  onAddPress,
}) {
  function renderChain(chain) {
    return (
      <FoodChain
        key={`chain/${chain.at(-1).foodId}`}
        foods={chain.map((food) => ({ ...food, level: food.targetLevel }))}
      />
    );
  }

  function renderFood(food) {
    return (
      <PlanFoodRow
        key={food.foodId}
        food={food}
        recentLevel={getRecentLevel?.(food.foodId)}
        annotations={getAnnotations?.(food.foodId)}
        onPress={onFoodPress && (() => onFoodPress(food))}
      />
    );
  }

  return EDITOR_FOOD_CATEGORIES.map((category) => {
    const sectionFoods = foods.filter((food) => food.category === category);
    const chains = category === 'chain' ? listFoodChains(foods) : [];
    return renderPlanSection({
      ...FOOD_CATEGORY_STYLES[category],
      title: t(`plan.foods.titles.${category}`),
      rows: [...chains.map(renderChain), ...sectionFoods.map(renderFood)],
      emptyText: t(`plan.foods.descriptions.${category}`),
      addLabel: t(`plan.foods.add.${category}`),
      onAddPress: onAddPress && (() => onAddPress(category)),
    });
  });
}
