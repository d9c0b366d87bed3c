import { act, waitFor } from '@testing-library/react-native';

import { useCompletionActions } from '../../src/hooks/entries/useCompletions';
import { useDiaryActions } from '../../src/hooks/entries/useDiary';
import { useMealLogActions } from '../../src/hooks/entries/useMealLogs';
import { useToday } from '../../src/hooks/entries/useToday';
import { useOutbox, useOutboxItems } from '../../src/hooks/outbox/useOutbox';
import { useCurrentDate } from '../../src/hooks/useCurrentDate';
import { getDeviceDate } from '../../src/utils/deviceTime';
import { renderDataHook } from './renderDataHook';

function useTodayData(profileId) {
  return {
    today: useToday(profileId, useCurrentDate()),
    outboxItems: useOutboxItems(),
    ...useOutbox(),
    ...useMealLogActions(),
    ...useCompletionActions(),
    ...useDiaryActions(),
  };
}

/** Renders the hooks that the Today screen uses, and waits for the first request to settle. */
export async function renderTodayData({ profile, ...options }) {
  const app = await renderDataHook(() => useTodayData(profile.id), options);
  const { result } = app;

  function waitForToday() {
    return waitFor(() => expect(result.current.today.isFetching).toBe(false));
  }

  async function saveMeal(values, existingMealLog) {
    const mealLog = {
      profileId: profile.id,
      date: getDeviceDate(),
      mealType: 'lunch',
      calmness: 4,
      foods: [{ foodId: null, name: 'Pear', level: 2 }],
      ...values,
    };
    await act(() => result.current.saveMealLog(mealLog, existingMealLog));
  }

  await waitForToday();
  return { ...app, saveMeal, waitForToday };
}
