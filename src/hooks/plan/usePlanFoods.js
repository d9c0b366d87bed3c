import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createFood, renameFood } from '../../api/foods';
import { MAX_FOODS_PER_PLAN } from '../../constants/limits';
import { usePlanDraft } from '../../context/PlanDraftContext';
import { useApiClient } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { invalidateProfileQueries } from '../../services/cache/invalidation';
import { findFood, findFoodByName } from '../../utils/plan/content';
import { upsertFood } from '../../utils/plan/edits';
import { useFoodProgressList } from '../progress/useFoodProgress';

/** `loggedFoods` are the foods that the family has logged, most often offered first. */
export function useLoggedFoods() {
  const { profile } = usePlanDraft();
  const { data: foods = [] } = useFoodProgressList(profile.id);

  return {
    loggedFoods: foods
      .filter((food) => food.offerCount > 0)
      .sort((first, second) => second.offerCount - first.offerCount),
    getRecentLevel: (foodId) => findFood(foods, foodId)?.bestRecentLevel ?? null,
  };
}

/** Returns `openNewFoodForm(params)`, which shows the limit instead when the draft is full. */
export function useNewFoodForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { editor } = usePlanDraft();

  return function openNewFoodForm(params) {
    if (editor.getState().content.foods.length < MAX_FOODS_PER_PLAN) {
      navigation.navigate('PlanFoodForm', params);
    } else {
      showSnackbar(t('plan.foods.limit', { count: MAX_FOODS_PER_PLAN }), 'error-outline');
    }
  };
}

/**
 * Returns `saveFood(food, values)`. It creates or renames the profile's food where `values.name`
 * requires it, writes `values` to the draft, and resolves with the food's id.
 */
export function useSaveFood() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { profile, editor } = usePlanDraft();
  const { loggedFoods } = useLoggedFoods();

  async function resolveProfileFood(food, name) {
    if (!food.foodId) {
      const loggedFood = findFoodByName(loggedFoods, name);
      return loggedFood
        ? { id: loggedFood.foodId, name: loggedFood.name }
        : createFood(client, { profileId: profile.id, name });
    }
    if (name !== food.name) {
      await renameFood(client, { id: food.foodId, name });
      invalidateProfileQueries(queryClient, profile.id);
    }
    return { id: food.foodId, name };
  }

  return async function saveFood(food, values) {
    const { id, name } = await resolveProfileFood(food, values.name);
    editor.updateContent((content) => upsertFood(content, { ...values, foodId: id, name }));
    return id;
  };
}
