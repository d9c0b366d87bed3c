import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/errors';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { FoodCategoryFields } from '../../components/plan/FoodCategoryFields';
import { PlanFormLayout } from '../../components/plan/PlanFormLayout';
import { RemoveFoodButton } from '../../components/plan/RemoveFoodButton';
import { TargetLevelCard } from '../../components/plan/TargetLevelCard';
import { SafetyNote } from '../../components/today/SafetyNote';
import { MAX_LEVEL } from '../../constants/levels';
import { useDraftState, usePlanDraft } from '../../context/PlanDraftContext';
import { useLoggedFoods, useSaveFood } from '../../hooks/plan/usePlanFoods';
import { getErrorMessage } from '../../utils/errorMessages';
import { listSourceCandidates } from '../../utils/plan/chains';
import { findFood } from '../../utils/plan/content';
import { removeFood } from '../../utils/plan/edits';
import { createFoodSchema } from '../../utils/plan/schemas';

function getDefaultValues(
  { name = '', category = 'explore', targetLevel, chainFromFoodId },
  foods,
) {
  return {
    name,
    category,
    targetLevel: targetLevel ?? (category === 'safe' ? MAX_LEVEL : null),
    chainFromFoodId: findFood(foods, chainFromFoodId)?.foodId ?? null,
  };
}

/**
 * Edits the draft's `food`, or adds it when it has no `foodId`. With `isForStep`, the step form
 * below this screen receives the id of the added food.
 */
export function PlanFoodFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { food, isForStep } = route.params;
  const { profile, editor } = usePlanDraft();
  const foods = useDraftState((state) => state.content.foods);
  const { getRecentLevel } = useLoggedFoods();
  const saveFood = useSaveFood();
  const [isRemoved, setIsRemoved] = useState(false);
  const isNew = !food.foodId;
  const sourceFoods = listSourceCandidates(foods, food.foodId);
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(createFoodSchema(foods.filter(({ foodId }) => foodId !== food.foodId))),
    defaultValues: getDefaultValues(food, sourceFoods),
  });

  useEffect(() => editor.suspendMerges(), [editor]);

  // Closing after the render of the reset form avoids the question about unsaved changes.
  useEffect(() => {
    if (isRemoved) {
      navigation.goBack();
    }
  }, [isRemoved, navigation]);

  function handleRemove() {
    reset();
    editor.updateContent((content) => removeFood(content, food.foodId));
    setIsRemoved(true);
  }

  function closeForm(addedFoodId) {
    // The user can close the form while its request is in flight.
    if (!navigation.isFocused()) {
      return;
    }
    if (isForStep) {
      navigation.popTo('PlanStepForm', { addedFoodId }, { merge: true });
    } else {
      navigation.goBack();
    }
  }

  async function submitFood(values) {
    try {
      closeForm(await saveFood(food, values));
    } catch (error) {
      if (getErrorCode(error) === 'food_name_taken') {
        setError('name', { message: t('plan.foodForm.takenName') });
      } else {
        setError('root', { message: getErrorMessage(error) });
      }
    }
  }

  return (
    <PlanFormLayout
      control={control}
      title={isNew ? t('plan.foodForm.newTitle') : t('plan.foodForm.editTitle')}
      subtitle={t('common.forProfile', { name: profile.displayName })}
      trailing={!isNew && <RemoveFoodButton food={food} onRemove={handleRemove} />}
      submitLabel={isNew ? t('plan.addToPlan') : t('common.done')}
      onSubmit={handleSubmit(submitFood)}
    >
      <Card>
        <SafetyNote note={profile.safetyNote} />
        <FormTextField
          autoFocus={!food.name}
          control={control}
          name="name"
          label={t('plan.foodForm.name')}
          placeholder={t('plan.foodForm.namePlaceholder')}
          hint={isNew ? undefined : t('plan.foodForm.renameHint')}
          enterKeyHint="done"
        />
        <FoodCategoryFields control={control} sourceFoods={sourceFoods} />
      </Card>
      <TargetLevelCard control={control} recentLevel={getRecentLevel(food.foodId)} />
    </PlanFormLayout>
  );
}
