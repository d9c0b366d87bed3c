import { useEffect, useRef, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { EntryDateChip } from '../../components/EntryDateChip';
import { FormError } from '../../components/FormError';
import { MealFoodsCard } from '../../components/meals/MealFoodsCard';
import { MealPhotoField } from '../../components/meals/MealPhotoField';
import { NoteCard } from '../../components/NoteCard';
import { ScorePicker } from '../../components/ScorePicker';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SubmitButton } from '../../components/SubmitButton';
import { MEAL_TYPES } from '../../constants/meals';
import { useEntryForm } from '../../hooks/entries/useEntryForm';
import { useMealLogActions } from '../../hooks/entries/useMealLogs';
import { useIsPickingPhoto } from '../../hooks/photos/usePhotoPicker';
import { describeMissingMealFields, getProfileLabel } from '../../utils/entries/labels';
import { getMealFormValues, mealSchema } from '../../utils/entries/mealSchema';

/**
 * Logs a meal on `route.params.date`, or edits and deletes `route.params.mealLog`.
 * `route.params.restoredValues` are the unsaved values of a form that a restart interrupted.
 */
export function MealFormScreen({ route }) {
  const { t } = useTranslation();
  const { mealLog, restoredValues } = route.params;
  const { saveMealLog, deleteMealLog } = useMealLogActions();
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);
  const { form, profile, commitEntry, commitDeletion } = useEntryForm({
    schema: mealSchema,
    defaultValues: getMealFormValues(route.params),
  });
  const foodsCardRef = useRef(null);
  const isPickingPhoto = useIsPickingPhoto();
  const { control, reset } = form;

  useEffect(() => {
    if (restoredValues) {
      reset(restoredValues, { keepDefaultValues: true });
    }
  }, [reset, restoredValues]);

  const submitForm = form.handleSubmit((values) =>
    commitEntry(() => saveMealLog({ ...values, profileId: profile.id }, mealLog)),
  );

  function handleSave() {
    // A food that was typed but not added joins the meal, where validation asks for its level.
    foodsCardRef.current.addTypedFoods();
    submitForm();
  }

  function handleDelete() {
    setIsDeleteDialogVisible(false);
    reset();
    commitDeletion(() => deleteMealLog(mealLog), t('meals.deleted'));
  }

  return (
    <Screen
      header={
        <ScreenHeader
          variant="close"
          title={mealLog ? t('meals.editTitle') : t('today.logMeal')}
          subtitle={getProfileLabel(profile)}
          trailing={
            <Controller
              control={control}
              name="date"
              render={({ field }) => (
                <EntryDateChip value={field.value} onChange={field.onChange} />
              )}
            />
          }
        />
      }
      actions={
        <>
          <FormError
            control={control}
            describeErrors={() => describeMissingMealFields(form.getValues())}
          />
          <SubmitButton
            control={control}
            label={mealLog ? t('common.saveChanges') : t('common.save')}
            isDisabled={isPickingPhoto}
            onPress={handleSave}
          />
        </>
      }
    >
      <ScreenScrollView>
        <Controller
          control={control}
          name="mealType"
          render={({ field }) => (
            <SegmentedControl
              label={t('meals.typeLabel')}
              options={MEAL_TYPES.map((value) => ({ value, label: t(`meals.types.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <MealFoodsCard ref={foodsCardRef} form={form} profileId={profile.id} />
        <Card>
          <Controller
            control={control}
            name="calmness"
            render={({ field, fieldState }) => (
              <ScorePicker
                label={t('meals.calmnessQuestion')}
                scale="calmness"
                value={field.value}
                errorMessage={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
        <MealPhotoField form={form} profileId={profile.id} mealLog={mealLog} />
        <NoteCard control={control} />
        {mealLog && (
          <Button
            variant="destructiveSurface"
            icon="delete"
            label={t('meals.delete')}
            onPress={() => setIsDeleteDialogVisible(true)}
          />
        )}
      </ScreenScrollView>
      <DiscardChangesDialog control={control} />
      <ConfirmDialog
        isDestructive
        isVisible={isDeleteDialogVisible}
        title={t('meals.deleteDialog.title')}
        message={t('meals.deleteDialog.message')}
        confirmLabel={t('common.delete')}
        onConfirm={handleDelete}
        onCancel={() => setIsDeleteDialogVisible(false)}
      />
    </Screen>
  );
}
