import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/errors';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { FoodCategoryFields } from '../../components/plan/FoodCategoryFields';
import { RemoveFoodButton } from '../../components/plan/RemoveFoodButton';
import { TargetLevelCard } from '../../components/plan/TargetLevelCard';
import { SafetyNote } from '../../components/today/SafetyNote';
import { MAX_LEVEL } from '../../constants/levels';
import { useDraftState, usePlanDraft } from '../../context/PlanDraftContext';
import { useLoggedFoods, useSaveFood } from '../../hooks/plan/usePlanFoods';
import { useRequestForm } from '../../hooks/useRequestForm';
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
  const { form, submitForm, setRootError } = useRequestForm({
    schema: createFoodSchema(foods.filter(({ foodId }) => foodId !== food.foodId)),
    defaultValues: getDefaultValues(food, sourceFoods),
    saveValues: (values) => saveFood(food, values),
    onSuccess: closeForm,
    onError: handleSaveError,
  });
  const { control, reset } = form;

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
    if (isForStep) {
      navigation.popTo('PlanStepForm', { addedFoodId }, { merge: true });
    } else {
      navigation.goBack();
    }
  }

  function handleSaveError(error) {
    if (getErrorCode(error) === 'food_name_taken') {
      form.setError('name', { message: t('plan.foodForm.takenName') });
    } else {
      setRootError(error);
    }
  }

  return (
    <FormScreen
      variant="close"
      control={control}
      title={isNew ? t('plan.foodForm.newTitle') : t('plan.foodForm.editTitle')}
      subtitle={t('common.forProfile', { name: profile.displayName })}
      trailing={!isNew && <RemoveFoodButton food={food} onRemove={handleRemove} />}
      submitLabel={isNew ? t('plan.addToPlan') : t('common.done')}
      onSubmit={submitForm}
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
    </FormScreen>
  );
}
