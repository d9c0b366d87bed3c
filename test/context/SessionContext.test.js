import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { getErrorCode } from '../../src/api/errors';
import { useMe } from '../../src/hooks/account/useAccount';
import { createFamilyUser, createMealLog } from '../support/factories';
import { renderDataHook } from '../support/renderDataHook';
import { renderTodayData } from '../support/renderTodayData';
import { delayResponses } from '../support/serverFaults';
import { createFamilyFixture, createTestServer, listRequests } from '../support/testServer';

async function signInByCode({ server, session, email }) {
  await act(() => session.current.requestSignInCode(email));
  await act(() => session.current.verifySignInCode(server.db.signInCodesByEmail.get(email)));
}

async function renderExpiredSessionWithUnsentMeal() {
  const fixture = createFamilyFixture();
  const app = await renderTodayData(fixture);
  fixture.server.db.userIdsByToken.clear();
  await app.saveMeal({ note: 'Unsent' });
  await waitFor(() => expect(app.session.current.status).toBe('signedOut'));
  return { ...fixture, ...app };
}

describe('sign-in', () => {
  it('verifies a code for the address that requested it before a cold start', async () => {
    const server = createTestServer();
    const { session, restartApp } = await renderDataHook(useMe, { server });
    await act(() => session.current.requestSignInCode('sam@example.org'));
    const code = server.db.signInCodesByEmail.get('sam@example.org');
    await restartApp();

    await act(() => session.current.verifySignInCode(code));

    expect(session.current).toMatchObject({
      status: 'signedIn',
      user: { email: 'sam@example.org' },
      isNewSignIn: true,
      signInEmail: null,
    });
  });

  it('accepts a password', async () => {
    const server = createTestServer();
    const credentials = { email: 'sam@example.org', password: 'correct horse battery' };
    createFamilyUser(server, credentials);
    const { session } = await renderDataHook(useMe, { server });

    await act(() => session.current.signInWithPassword(credentials));

    expect(session.current.status).toBe('signedIn');
  });

  it('rejects a wrong password without reporting an expired session', async () => {
    const { session } = await renderDataHook(useMe, { server: createTestServer() });

    const errorCode = await session.current
      .signInWithPassword({ email: 'sam@example.org', password: 'wrong' })
      .catch(getErrorCode);

    expect(errorCode).toBe('invalid_credentials');
    expect(session.current).toMatchObject({ status: 'signedOut', expiredEmail: null });
  });

  it('has the profiles on the first signed-in render', async () => {
    const { server, user } = createFamilyFixture();
    const profileCounts = [];
    const useProfileCount = () => profileCounts.push(useMe().data?.profiles.length);
    const { session } = await renderDataHook(useProfileCount, { server });

    await signInByCode({ server, session, email: user.email });

    expect(profileCounts[0]).toBe(1);
  });

  it("sends the phone's name for the list of signed-in devices", async () => {
    const server = createTestServer();
    const { session } = await renderDataHook(useMe, { server });

    await signInByCode({ server, session, email: 'sam@example.org' });

    expect(listRequests(server, 'POST /auth/verify')[0].body.deviceName).toBe('Test phone');
  });

  it('is not new on the next launch', async () => {
    const server = createTestServer();
    const { session, restartApp } = await renderDataHook(useMe, { server });
    await signInByCode({ server, session, email: 'sam@example.org' });

    await restartApp();

    expect(session.current).toMatchObject({ status: 'signedIn', isNewSignIn: false });
  });
});

describe('launch', () => {
  async function restartWithLockedSecureStore() {
    const app = await renderDataHook(useMe, createFamilyFixture());
    jest.spyOn(app.services.secureStore, 'getItem').mockRejectedValueOnce(new Error('locked'));
    await app.restartApp();
    return app;
  }

  it('is unavailable when the secure store throws', async () => {
    const { session } = await restartWithLockedSecureStore();

    expect(session.current.status).toBe('unavailable');
  });

  it('restores the session on a retry after a secure store error', async () => {
    const { session } = await restartWithLockedSecureStore();

    await act(() => session.current.restoreSession());

    expect(session.current.status).toBe('signedIn');
  });

  it('is unavailable when the outbox cannot be read', async () => {
    const { session, services, restartApp } = await renderDataHook(useMe, createFamilyFixture());
    services.storage.getAllKeys = () => Promise.reject(new Error('I/O error'));

    await restartApp();

    expect(session.current.status).toBe('unavailable');
  });

  it('discards a session that the keychain kept through a reinstall', async () => {
    const app = await renderDataHook(useMe, createFamilyFixture());
    await app.quitApp();
    await AsyncStorage.clear();

    await app.launchApp();

    expect(app.session.current.status).toBe('signedOut');
    expect(await app.services.secureStore.getItem('session')).toBeNull();
  });
});

describe('a 401 response', () => {
  it('marks the session as expired and keeps only the outbox', async () => {
    const { session, user } = await renderExpiredSessionWithUnsentMeal();

    expect(session.current.expiredEmail).toBe('user0@example.org');
    expect(await AsyncStorage.getAllKeys()).toEqual(['isInstalled', `users/${user.id}/outbox/1`]);
  });

  it('sends the queue when the same user signs in again', async () => {
    const { server, session, user } = await renderExpiredSessionWithUnsentMeal();

    await signInByCode({ server, session, email: user.email });

    await waitFor(() => expect(server.db.mealLogs).toMatchObject([{ note: 'Unsent' }]));
  });

  it('neither shows nor sends the queue for another user', async () => {
    const { server, session, result } = await renderExpiredSessionWithUnsentMeal();

    await signInByCode({ server, session, email: 'other@example.org' });

    expect(result.current.outboxItems).toEqual([]);
    expect(listRequests(server, 'POST /meal-logs')).toHaveLength(1);
  });

  it("keeps the queue through another user's sign-in and sign-out", async () => {
    const { server, session, user } = await renderExpiredSessionWithUnsentMeal();
    await signInByCode({ server, session, email: 'other@example.org' });
    await act(() => session.current.signOut());

    await signInByCode({ server, session, email: user.email });

    await waitFor(() => expect(server.db.mealLogs).toMatchObject([{ note: 'Unsent' }]));
  });
});

describe('sign-out', () => {
  it('revokes the token and closes the socket', async () => {
    const { server, user } = createFamilyFixture();
    const { session } = await renderDataHook(useMe, { server, user });

    await act(() => session.current.signOut());

    expect(session.current).toMatchObject({ status: 'signedOut', user: null, expiredEmail: null });
    expect(server.db.userIdsByToken.size).toBe(0);
    expect(server.socketConnections.size).toBe(0);
  });

  it('removes the token, the cache and unsent items while offline', async () => {
    const app = await renderTodayData(createFamilyFixture());
    await app.goOffline();
    await app.saveMeal();

    await act(() => app.session.current.signOut());

    expect(await AsyncStorage.getAllKeys()).toEqual(['isInstalled']);
    expect(await app.services.secureStore.getItem('session')).toBeNull();
  });

  it('is not undone by a throttled cache save or a late acknowledgement', async () => {
    const { server, user, profile } = createFamilyFixture();
    const { session, saveMeal } = await renderTodayData({ server, user, profile });
    const releaseResponses = delayResponses(server, 'POST /meal-logs');
    await saveMeal();

    await act(() => session.current.signOut());
    releaseResponses();
    await act(() => jest.advanceTimersByTimeAsync(5_000));

    expect(await AsyncStorage.getAllKeys()).toEqual(['isInstalled']);
  });

  it('leaves nothing in the query cache for the next user', async () => {
    const { server, user } = createFamilyFixture({ displayName: 'MARKER' });
    const { session, result } = await renderDataHook(useQueryClient, { server, user });
    await act(() => session.current.signOut());

    await signInByCode({ server, session, email: 'other@example.org' });

    expect(result.current.getQueriesData({})).toMatchObject([[['me'], { profiles: [] }]]);
  });
});

it('stores no names, notes or addresses as plain text in AsyncStorage', async () => {
  const { server, user, profile } = createFamilyFixture({ displayName: 'MARKER name' });
  createMealLog(server, { profile, note: 'MARKER cached' });
  const app = await renderTodayData({ server, user, profile });
  await app.saveMeal({ note: 'MARKER acknowledged' });
  await app.goOffline();
  await app.saveMeal({ note: 'MARKER unsent' });

  await app.quitApp();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(entries).toHaveLength(4);
  expect(JSON.stringify(entries)).not.toMatch(/MARKER|example\.org/);
});
