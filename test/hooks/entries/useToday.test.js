import { act, waitFor } from '@testing-library/react-native';

import { getErrorCode } from '../../../src/api/errors';
import { setAppState } from '../../support/appState';
import { createMealLog, createPlan } from '../../support/factories';
import { renderTodayData } from '../../support/renderTodayData';
import { delayResponses, failRequests } from '../../support/serverFaults';
import { createFamilyFixture } from '../../support/testServer';

const SERVER_ERROR = { status: 500, code: 'internal_error' };

describe('reading', () => {
  it('ends in an error when offline with nothing cached', async () => {
    const { result } = await renderTodayData({ ...createFamilyFixture(), isOnline: false });

    expect(result.current.today.isError).toBe(true);
    expect(getErrorCode(result.current.today.error)).toBe('network_unavailable');
  });

  it('returns the cached day after a restart without awaiting a request', async () => {
    const { server, user, profile } = createFamilyFixture();
    createPlan(server, { profile, routineText: 'Wash hands' });
    const { result, restartApp } = await renderTodayData({ server, user, profile });
    delayResponses(server, 'GET /me');
    delayResponses(server, 'GET /today');

    await restartApp();

    expect(result.current.today.data.plan.routineText).toBe('Wash hands');
  });

  it('keeps the cached day through failed refetches and restarts', async () => {
    const { server, user, profile } = createFamilyFixture();
    createMealLog(server, { profile, note: 'Calm lunch' });
    const app = await renderTodayData({ server, user, profile });
    await app.goOffline();
    await app.restartApp();
    await waitFor(() => expect(app.result.current.today.isError).toBe(true));

    await app.restartApp();

    expect(app.result.current.today.data.mealLogs).toMatchObject([{ note: 'Calm lunch' }]);
  });

  it('derives the next day from the cached plan at midnight while offline', async () => {
    jest.setSystemTime(new Date(2026, 2, 4, 23, 58));
    const { server, user, profile } = createFamilyFixture();
    createPlan(server, { profile, routineText: 'Wash hands' });
    createMealLog(server, { profile });
    const { result, goOffline } = await renderTodayData({ server, user, profile });
    await goOffline();

    await act(() => jest.advanceTimersByTimeAsync(2 * 60_000));

    expect(result.current.today.data).toMatchObject({
      date: '2026-03-05',
      plan: { routineText: 'Wash hands' },
      mealLogs: [],
    });
  });

  it('still has the plan after a year offline', async () => {
    jest.setSystemTime(new Date(2026, 2, 4, 12));
    const { server, user, profile } = createFamilyFixture();
    createPlan(server, { profile, routineText: 'Wash hands' });
    const { result, goOffline, quitApp, launchApp } = await renderTodayData({
      server,
      user,
      profile,
    });
    await goOffline();
    await quitApp();

    jest.setSystemTime(new Date(2027, 2, 4, 12));
    await launchApp();

    expect(result.current.today.data).toMatchObject({
      date: '2027-03-04',
      plan: { routineText: 'Wash hands' },
    });
  });
});

describe('an unsent entry', () => {
  it('stays visible through a refetch that lacks it', async () => {
    const { server, user, profile } = createFamilyFixture();
    const { result, saveMeal } = await renderTodayData({ server, user, profile });
    failRequests(server, 'POST /meal-logs', SERVER_ERROR);
    await saveMeal({ note: 'Local' });
    createMealLog(server, { profile, note: 'Remote', recordedAt: '2026-01-05T09:00:00.000Z' });

    await act(() => result.current.today.refetch());

    await waitFor(() =>
      expect(result.current.today.data.mealLogs).toMatchObject([
        { note: 'Local', syncStatus: 'pending' },
        { note: 'Remote' },
      ]),
    );
  });

  it('survives a restart and is sent once on reconnect', async () => {
    const { server, user, profile } = createFamilyFixture();
    const app = await renderTodayData({ server, user, profile });
    await app.goOffline();
    await app.saveMeal({ note: 'Offline lunch' });
    await app.restartApp();

    await app.goOnline();

    await waitFor(() => expect(app.result.current.outboxItems).toEqual([]));
    expect(server.db.mealLogs).toMatchObject([{ note: 'Offline lunch' }]);
    expect(app.result.current.today.data.mealLogs).toEqual(server.db.mealLogs);
  });

  it('is sent on return to the foreground without waiting for the backoff', async () => {
    const { server, user, profile } = createFamilyFixture();
    const { saveMeal } = await renderTodayData({ server, user, profile });
    const endFault = failRequests(server, 'POST /meal-logs', SERVER_ERROR);
    await saveMeal();
    await setAppState('background');
    endFault();

    await setAppState('active');

    expect(server.db.mealLogs).toHaveLength(1);
  });
});

describe('an acknowledged entry', () => {
  it('stays visible while the refetch is in flight', async () => {
    const { server, user, profile } = createFamilyFixture();
    const { result, saveMeal } = await renderTodayData({ server, user, profile });
    delayResponses(server, 'GET /today');

    await saveMeal({ note: 'Sent' });

    expect(result.current.outboxItems).toEqual([]);
    expect(result.current.today.data.mealLogs).toMatchObject([{ note: 'Sent' }]);
  });

  it('stays visible when a response from before the write arrives late', async () => {
    const { server, user, profile } = createFamilyFixture();
    const app = await renderTodayData({ server, user, profile });
    await app.setSocketReachable(false);
    const releaseStaleResponse = delayResponses(server, 'GET /today');
    await act(async () => void app.result.current.today.refetch());
    failRequests(server, 'GET /today', { status: 400, code: 'validation_failed' });
    await app.saveMeal({ note: 'Sent' });
    await waitFor(() => expect(app.result.current.today.isError).toBe(true));

    await act(async () => releaseStaleResponse());
    await app.goOffline();
    await app.restartApp();

    expect(app.result.current.today.data.mealLogs).toMatchObject([{ note: 'Sent' }]);
  });

  it('stays visible after going offline and restarting before the refetch', async () => {
    const { server, user, profile } = createFamilyFixture();
    const app = await renderTodayData({ server, user, profile });
    delayResponses(server, 'GET /today');
    await app.saveMeal({ note: 'Sent' });

    await app.goOffline();
    await app.restartApp();

    expect(app.result.current.outboxItems).toEqual([]);
    expect(app.result.current.today.data.mealLogs).toMatchObject([{ note: 'Sent' }]);
  });

  it('disappears when a later response shows that it was deleted elsewhere', async () => {
    const { server, user, profile } = createFamilyFixture();
    const { result, saveMeal } = await renderTodayData({ server, user, profile });
    await saveMeal();
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    server.db.mealLogs.pop();

    await act(() => result.current.today.refetch());

    await waitFor(() => expect(result.current.today.data.mealLogs).toEqual([]));
  });
});
