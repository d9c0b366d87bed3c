import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import { useDraftState } from '../../context/PlanDraftContext';
import { getStepTitle } from '../../utils/plan/labels';
import { ConfirmDialog } from '../ConfirmDialog';
import { IconButton } from '../IconButton';

/** Asks before `food` is removed, and names the chain foods and steps that refer to it. */
export function RemoveFoodButton({ food, onRemove }) {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { foods, steps } = useDraftState((state) => state.content);
  const names = [
    ...foods
      .filter(({ chainFromFoodId }) => chainFromFoodId === food.foodId)
      .map(({ name }) => name),
    ...steps.filter(({ foodId }) => foodId === food.foodId).map(getStepTitle),
  ].join(', ');

  function handleConfirm() {
    setIsDialogVisible(false);
    onRemove();
  }

  return (
    <>
      <IconButton
        icon="delete-outline"
        color={colors.accent}
        label={t('plan.foodForm.remove')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isDialogVisible}
        title={t('plan.removeTitle', { name: food.name })}
        message={
          names ? t('plan.foodForm.removeUsedMessage', { names }) : t('plan.foodForm.removeMessage')
        }
        confirmLabel={t('plan.remove')}
        onConfirm={handleConfirm}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
