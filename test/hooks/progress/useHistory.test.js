import { act, waitFor } from '@testing-library/react-native';

import { useDiaryActions } from '../../../src/hooks/entries/useDiary';
import { useHistory } from '../../../src/hooks/progress/useHistory';
import { shiftDate } from '../../../src/utils/calendarDates';
import { getDeviceDate } from '../../../src/utils/deviceTime';
import { createMealLog } from '../../support/factories';
import { renderDataHook } from '../../support/renderDataHook';
import { failRequests } from '../../support/serverFaults';
import { createFamilyFixture } from '../../support/testServer';

/** Loads the first page, 14 days, of a history that has a meal on each of the last 16 days. */
async function renderFirstPage() {
  const { server, user, profile } = createFamilyFixture();
  for (let daysAgo = 1; daysAgo <= 16; daysAgo += 1) {
    createMealLog(server, { profile, date: shiftDate(getDeviceDate(), -daysAgo) });
  }

  function useHistoryWithActions() {
    const { query, days } = useHistory(profile.id);
    return { ...query, days, ...useDiaryActions() };
  }

  const { result } = await renderDataHook(useHistoryWithActions, { server, user });
  await waitFor(() => expect(result.current?.days).toHaveLength(14));
  return { server, profile, result };
}

it('appends the days of the next page', async () => {
  const { result } = await renderFirstPage();

  await act(() => result.current.fetchNextPage());

  expect(result.current.days).toHaveLength(16);
});

it('keeps a just-synced entry when the next page loads before the first is refreshed', async () => {
  const { server, profile, result } = await renderFirstPage();
  const endFault = failRequests(server, 'GET /history', { status: 503, code: 'unavailable' });
  const entry = { profileId: profile.id, date: getDeviceDate(), score: 2, tags: [] };
  await act(() => result.current.saveDiaryEntry(entry));
  await waitFor(() => expect(result.current.isError).toBe(true));
  endFault();

  await act(() => result.current.fetchNextPage());

  expect(result.current.days).toHaveLength(17);
  expect(result.current.days[0].diaryEntries).toEqual(server.db.diaryEntries);
});
