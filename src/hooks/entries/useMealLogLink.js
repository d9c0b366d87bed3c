import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { getMealLog } from '../../api/mealLogs';
import { useApiClient } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { getErrorMessage } from '../../utils/errorMessages';

/** `openMealLog(id)` loads the meal and opens its detail, or reports the error. */
export function useMealLogLink() {
  const client = useApiClient();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { mutate: loadMealLog, isPending } = useMutation({
    mutationFn: (id) => getMealLog(client, { id }),
  });

  // The callbacks of one call do not run after an unmount, so a late response opens nothing.
  function openMealLog(id) {
    loadMealLog(id, {
      onSuccess: (mealLog) => navigation.navigate('MealDetail', { mealLog }),
      onError: (error) => showSnackbar(getErrorMessage(error), 'error-outline'),
    });
  }

  return { openMealLog, isLoading: isPending };
}
