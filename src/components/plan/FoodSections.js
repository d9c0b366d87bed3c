import { useTranslation } from 'react-i18next';

import { EDITOR_FOOD_CATEGORIES, FOOD_CATEGORY_STYLES } from '../../constants/plans';
import { listFoodChains } from '../../utils/progress/foodChains';
import { DividedList } from '../DividedList';
import { FoodChain } from '../foods/FoodChain';
import { PlanFoodRow } from './PlanFoodRow';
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
