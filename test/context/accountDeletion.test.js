import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';

import { renderTodayData } from '../support/renderTodayData';
import { delayResponses, dropResponses, failRequests } from '../support/serverFaults';
import { createFamilyFixture } from '../support/testServer';

async function renderSessionWithUnsentMeal() {
  const fixture = createFamilyFixture();
  failRequests(fixture.server, 'POST /meal-logs', { status: 422, code: 'date_in_future' });
  const app = await renderTodayData(fixture);
  await app.saveMeal({ note: 'Unsent' });
  return { ...fixture, ...app };
}

it("erases the user's data from the phone", async () => {
  const { session } = await renderSessionWithUnsentMeal();

  await act(() => session.current.deleteAccount());

  expect(await AsyncStorage.getAllKeys()).toEqual(['isInstalled']);
});

it('erases the data when the response is lost', async () => {
  const { server, session } = await renderSessionWithUnsentMeal();
  dropResponses(server, 'DELETE /account');

  await act(() => session.current.deleteAccount());

  expect(await AsyncStorage.getAllKeys()).toEqual(['isInstalled']);
});

it('erases the data and reports no expiry when a 401 precedes the response', async () => {
  const { server, session, setSocketReachable } = await renderSessionWithUnsentMeal();
  const releaseResponses = delayResponses(server, 'DELETE /account');
  const deletion = session.current.deleteAccount();
  await setSocketReachable(false);
  await setSocketReachable(true);
  await waitFor(() => expect(session.current.expiredEmail).toBe('user0@example.org'));

  releaseResponses();
  await act(() => deletion);

  expect(session.current.expiredEmail).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual(['isInstalled']);
});

it('stays signed in when the server fails', async () => {
  const { server, session } = await renderSessionWithUnsentMeal();
  failRequests(server, 'DELETE /account', { status: 500, code: 'internal_error' });

  await act(() => expect(session.current.deleteAccount()).rejects.toThrow('status 500'));

  expect(session.current.status).toBe('signedIn');
});
