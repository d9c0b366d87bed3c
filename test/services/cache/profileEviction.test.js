import { act, waitFor } from '@testing-library/react-native';

import { getErrorCode } from '../../../src/api/errors';
import { PLAN_BACKUPS_PREFERENCE } from '../../../src/constants/preferenceNames';
import { usePreference } from '../../../src/hooks/usePreference';
import { renderDataHook } from '../../support/renderDataHook';
import { renderTodayData } from '../../support/renderTodayData';
import { delayResponses, failRequests } from '../../support/serverFaults';
import {
  createClinicianFixture,
  createFamilyFixture,
  listRequests,
} from '../../support/testServer';

it('replaces the data on screen with the error of a 403, without refetching in a loop', async () => {
  const { server, user, profile } = createClinicianFixture();
  const { result } = await renderTodayData({ server, user, profile });
  profile.clinicianIds = [];

  await act(() => result.current.today.refetch());

  const statuses = listRequests(server, 'GET /today').map(({ response }) => response.status);
  expect(statuses.filter((status) => status === 403)).toHaveLength(1);
  expect(result.current.today.data).toBeUndefined();
  expect(getErrorCode(result.current.today.error)).toBe('forbidden');
});

it('removes the persisted copy of a profile that answers 403', async () => {
  const { server, user, profile } = createClinicianFixture();
  const { result, goOffline, restartApp } = await renderTodayData({ server, user, profile });
  profile.clinicianIds = [];
  await act(() => result.current.today.refetch());

  await goOffline();
  await restartApp();

  expect(result.current.today.data).toBeUndefined();
});

it.each([
  ['leaves /me', { members: [] }],
  ['is archived in /me', { status: 'archived' }],
])('removes the cached copy of a profile that %s', async (description, profileChanges) => {
  const { server, user, profile } = createFamilyFixture();
  const { result, goOffline, restartApp } = await renderTodayData({ server, user, profile });
  failRequests(server, 'GET /today', { status: 500, code: 'internal_error' });
  Object.assign(profile, profileChanges);
  await restartApp();

  await goOffline();
  await restartApp();

  expect(result.current.today.data).toBeUndefined();
});

it("keeps a clinician's cached copy of a profile in careTeamProfileIds", async () => {
  const { server, user, profile } = createClinicianFixture();
  const { result, restartApp } = await renderTodayData({ server, user, profile });
  delayResponses(server, 'GET /today');
  await restartApp();

  await restartApp();

  expect(result.current.today.data).toMatchObject({ mealLogs: [] });
});

it('keeps the text of an unsent entry for a profile that was archived', async () => {
  const { server, user, profile } = createFamilyFixture();
  const app = await renderTodayData({ server, user, profile });
  await app.goOffline();
  await app.saveMeal({ note: 'Unsent' });
  profile.status = 'archived';

  await app.goOnline();

  await waitFor(() =>
    expect(app.result.current.outboxItems).toMatchObject([
      { status: 'rejected', errorCode: 'profile_archived', record: { note: 'Unsent' } },
    ]),
  );
});

it('removes the plan backup of a profile that leaves careTeamProfileIds', async () => {
  const { server, user, profile } = createClinicianFixture();
  const app = await renderDataHook(() => usePreference(PLAN_BACKUPS_PREFERENCE), { server, user });
  const [, setBackups] = app.result.current;
  await act(() => setBackups({ [profile.id]: { content: { routineText: 'Dinner at six.' } } }));
  profile.clinicianIds = [];

  await app.restartApp();

  await waitFor(() => expect(app.result.current[0]).toEqual({}));
});
