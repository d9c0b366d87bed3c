import { useNavigation } from '@react-navigation/native';

import { useAnnotatedContent } from '../../hooks/plan/useAnnotatedContent';
import { useLoggedFoods, useNewFoodForm } from '../../hooks/plan/usePlanFoods';
import { findFood } from '../../utils/plan/content';
import { FoodSections } from './FoodSections';
import { SuggestedFoodsCard } from './SuggestedFoodsCard';

export function FoodsTab() {
  const navigation = useNavigation();
  const { content, getAnnotations } = useAnnotatedContent();
  const { loggedFoods, getRecentLevel } = useLoggedFoods();
  const openNewFoodForm = useNewFoodForm();

  return (
    <>
      <FoodSections
        foods={content.foods}
        getRecentLevel={getRecentLevel}
        getAnnotations={getAnnotations}
        onFoodPress={(food) => navigation.navigate('PlanFoodForm', { food })}
        onAddPress={(category) => openNewFoodForm({ food: { category } })}
      />
      <SuggestedFoodsCard
        foods={loggedFoods.filter(({ foodId }) => !findFood(content.foods, foodId))}
        onFoodPress={({ name }) => openNewFoodForm({ food: { name } })}
      />
    </>
  );
}
