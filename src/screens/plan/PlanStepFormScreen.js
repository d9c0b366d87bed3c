import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { FoodSelectField } from '../../components/plan/FoodSelectField';
import { WeekdaysCard } from '../../components/plan/WeekdaysCard';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EDITOR_STEP_KINDS, WEEKDAYS } from '../../constants/plans';
import { useDraftState, usePlanDraft } from '../../context/PlanDraftContext';
import { useServices } from '../../context/ServicesContext';
import { useNewFoodForm } from '../../hooks/plan/usePlanFoods';
import { findFood } from '../../utils/plan/content';
import { upsertStep } from '../../utils/plan/edits';
import { stepSchema } from '../../utils/plan/schemas';

function getDefaultValues({ kind, title = '', instructions = '', foodId, weekdays }, foods) {
  return {
    kind,
    title,
    instructions,
    foodId: findFood(foods, foodId)?.foodId ?? null,
    weekdays: weekdays ?? (kind === 'practice' ? [] : WEEKDAYS),
  };
}

/** Edits the draft's `step`, or adds it when it has no `seriesId`. */
export function PlanStepFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { step, addedFoodId } = route.params;
  const { crypto } = useServices();
  const { profile, editor } = usePlanDraft();
  const foods = useDraftState((state) => state.content.foods);
  const openNewFoodForm = useNewFoodForm();
  const isNew = !step.seriesId;
  const [seriesId] = useState(() => step.seriesId ?? crypto.createUuid());
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(stepSchema),
    defaultValues: getDefaultValues(step, foods),
  });
  const {
    field: { value: selectedKind, onChange: selectKind },
  } = useController({ control, name: 'kind' });
  const isPractice = selectedKind === 'practice';

  useEffect(() => editor.suspendMerges(), [editor]);

  useEffect(() => {
    if (addedFoodId) {
      setValue('foodId', addedFoodId, { shouldDirty: true, shouldValidate: true });
    }
  }, [addedFoodId, setValue]);

  function submitStep(values) {
    editor.updateContent((content) => upsertStep(content, { ...values, seriesId }));
    navigation.goBack();
  }

  return (
    <FormScreen
      variant="close"
      control={control}
      title={isNew ? t('plan.stepForm.newTitle') : t('plan.stepForm.editTitle')}
      subtitle={t('common.forProfile', { name: profile.displayName })}
      submitLabel={isNew ? t('plan.addToPlan') : t('common.done')}
      onSubmit={handleSubmit(submitStep)}
    >
      <SegmentedControl
        label={t('plan.stepForm.kind')}
        options={EDITOR_STEP_KINDS.map((kind) => ({ value: kind, label: t(`plan.kinds.${kind}`) }))}
        value={selectedKind}
        onChange={selectKind}
      />
      <Card>
        <FormTextField
          autoFocus={isNew}
          control={control}
          name="title"
          label={t('plan.stepForm.title')}
          placeholder={t('plan.stepForm.titlePlaceholder')}
          enterKeyHint="done"
        />
        <FoodSelectField
          control={control}
          name="foodId"
          label={isPractice ? t('plan.stepForm.food') : t('plan.stepForm.optionalFood')}
          foods={foods}
          isOptional={!isPractice}
          onAddPress={() => openNewFoodForm({ food: {}, isForStep: true })}
        />
        <FormTextField
          multiline
          control={control}
          name="instructions"
          label={t('plan.stepForm.instructions')}
          placeholder={t('plan.stepForm.instructionsPlaceholder')}
        />
      </Card>
      <WeekdaysCard control={control} />
    </FormScreen>
  );
}
