import { act, waitFor } from '@testing-library/react-native';

import { getDeviceDate } from '../../../src/utils/deviceTime';
import { createActiveProfile, createMealLog, createPlan } from '../../support/factories';
import { renderTodayData } from '../../support/renderTodayData';
import { createFamilyFixture, listRequests } from '../../support/testServer';

async function renderOfflineWithStep() {
  const { server, user, profile } = createFamilyFixture();
  const [step] = createPlan(server, { profile, steps: [{ title: 'Wash hands' }] }).steps;
  const app = await renderTodayData({ server, user, profile });
  await app.goOffline();
  const values = { profileId: profile.id, date: getDeviceDate(), step, state: 'done' };
  return { ...app, server, profile, step, values };
}

describe('meals', () => {
  it('sends a picked food by id and a typed one by name', async () => {
    const { server, user, profile } = createFamilyFixture();
    const [{ foodId }] = createPlan(server, { profile, foods: [{ name: 'Carrot' }] }).foods;
    const { saveMeal } = await renderTodayData({ server, user, profile });

    await saveMeal({
      foods: [
        { foodId, name: 'Carrot', level: 2 },
        { foodId: null, name: 'Pear', level: 5 },
      ],
    });

    expect(listRequests(server, 'POST /meal-logs')[0].body.foods).toEqual([
      { foodId, level: 2 },
      { freeName: 'Pear', level: 5 },
    ]);
  });

  it('stamps an edit later than its row when the clock is behind', async () => {
    const { server, user, profile } = createFamilyFixture();
    const mealLog = createMealLog(server, { profile, recordedAt: '2099-01-01T00:00:00.000Z' });
    const { saveMeal } = await renderTodayData({ server, user, profile });

    await saveMeal({ note: 'Edited' }, mealLog);

    const [{ body }] = listRequests(server, 'PUT /meal-logs/{id}');
    expect(new Date(body.recordedAt).toISOString()).toBe('2099-01-01T00:00:00.001Z');
  });

  it('hides a meal that is deleted offline', async () => {
    const { server, user, profile } = createFamilyFixture();
    const mealLog = createMealLog(server, { profile });
    const { result, goOffline } = await renderTodayData({ server, user, profile });
    await goOffline();

    await act(() => result.current.deleteMealLog(mealLog));

    expect(result.current.today.data.mealLogs).toEqual([]);
  });

  it("does not show a sibling's pending meal", async () => {
    const { server, user, profile } = createFamilyFixture();
    const sibling = createActiveProfile(server, { members: [user] });
    const { result, goOffline, saveMeal } = await renderTodayData({ server, user, profile });
    await goOffline();

    await saveMeal({ profileId: sibling.id });

    expect(result.current.today.data.mealLogs).toEqual([]);
  });

  it('rejects and sends nothing when the disk write fails', async () => {
    const { server, user, profile } = createFamilyFixture();
    const { services, saveMeal } = await renderTodayData({ server, user, profile });
    services.storage.setItem = () => Promise.reject(new Error('disk full'));

    await expect(saveMeal()).rejects.toThrow('disk full');

    expect(listRequests(server, 'POST /meal-logs')).toEqual([]);
  });
});

describe('completions', () => {
  it('shows an offline completion as pending, with its step and author', async () => {
    const { result, values, step, profile } = await renderOfflineWithStep();

    await act(() => result.current.saveCompletion(values));

    expect(result.current.today.data.completions).toMatchObject([
      { seriesId: step.seriesId, createdBy: profile.ownerUserId, syncStatus: 'pending' },
    ]);
  });

  it('stores one completion after a save, an undo and another save offline', async () => {
    const { server, result, values, goOnline } = await renderOfflineWithStep();
    await act(() => result.current.saveCompletion(values));
    await act(() => result.current.deleteCompletion(result.current.today.data.completions[0]));
    await act(() => result.current.saveCompletion({ ...values, note: 'Second' }));

    await goOnline();

    await waitFor(() => expect(result.current.outboxItems).toEqual([]));
    expect(server.db.completions).toMatchObject([{ note: 'Second' }]);
    expect(result.current.today.data.completions).toMatchObject([{ note: 'Second' }]);
  });
});

describe('diary', () => {
  it.each([
    ['dependent', 'caregiverStress'],
    ['self', 'selfMood'],
  ])('shows an entry of a %s profile as pending %s until it syncs', async (subjectType, kind) => {
    const { server, user, profile } = createFamilyFixture({ subjectType });
    const { result, goOffline, goOnline } = await renderTodayData({ server, user, profile });
    const values = { profileId: profile.id, date: getDeviceDate(), score: 4, tags: [] };
    await goOffline();
    await act(() => result.current.saveDiaryEntry(values));
    expect(result.current.today.data.diaryEntry).toMatchObject({ kind, syncStatus: 'pending' });

    await goOnline();

    await waitFor(() => expect(result.current.today.data.diaryEntry.syncStatus).toBeUndefined());
    expect(server.db.diaryEntries).toMatchObject([{ score: 4 }]);
  });
});
