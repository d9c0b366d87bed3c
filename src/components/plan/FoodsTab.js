import { useNavigation } from '@react-navigation/native';

import { usePlanDraft } from '../../context/PlanDraftContext';
import { useAnnotatedContent } from '../../hooks/plan/useAnnotatedContent';
import { useLoggedFoods, useNewFoodForm } from '../../hooks/plan/usePlanFoods';
import { findFood } from '../../utils/plan/content';
import { renderFoodSections } from './foodSections';
import { PlanList } from './PlanList';
import { SuggestedFoodsCard } from './SuggestedFoodsCard';
import { TemplatesHint } from './TemplatesHint';

export function FoodsTab() {
  const navigation = useNavigation();
  const { refetchDraft } = usePlanDraft();
  const { content, getAnnotations } = useAnnotatedContent();
  const { loggedFoods, getRecentLevel } = useLoggedFoods();
  const openNewFoodForm = useNewFoodForm();

  return (
    <PlanList
      footer={
        <>
          <SuggestedFoodsCard
            foods={loggedFoods.filter(({ foodId }) => !findFood(content.foods, foodId))}
            onFoodPress={({ name }) => openNewFoodForm({ food: { name } })}
          />
          <TemplatesHint />
        </>
      }
      onRefresh={refetchDraft}
    >
      {renderFoodSections({
        foods: content.foods,
        getRecentLevel,
        getAnnotations,
        onFoodPress: (food) => navigation.navigate('PlanFoodForm', { food }),
        onAddPress: (category) => openNewFoodForm({ food: { category } }),
      })}
    </PlanList>
  );
}
