import { useQuery } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { useSocketEvent } from '../../src/hooks/useSocketEvent';
import { createMealLog } from '../support/factories';
import { renderDataHook } from '../support/renderDataHook';
import { renderTodayData } from '../support/renderTodayData';
import { createFamilyFixture, publishProfileChange } from '../support/testServer';

function closeSockets(server) {
  return act(async () => server.socketConnections.forEach((connection) => connection.close()));
}

it("refetches the profile's queries on profile:changed", async () => {
  const { server, user, profile } = createFamilyFixture();
  const { result } = await renderTodayData({ server, user, profile });
  createMealLog(server, { profile });

  await publishProfileChange({ server, profile });

  await waitFor(() => expect(result.current.today.data.mealLogs).toHaveLength(1));
});

it.each(['caseload', 'messageThreads'])('refetches %s on profile:changed', async (queryName) => {
  const fixture = createFamilyFixture();
  const queryFn = jest.fn().mockResolvedValue('before');
  const useList = () => useQuery({ queryKey: [queryName], queryFn }).data;
  const { result } = await renderDataHook(useList, fixture);
  queryFn.mockResolvedValue('after');

  await publishProfileChange(fixture);

  await waitFor(() => expect(result.current).toBe('after'));
});

it('refetches after a reconnect what changed while the socket was down', async () => {
  const { server, user, profile } = createFamilyFixture();
  const { result, setSocketReachable } = await renderTodayData({ server, user, profile });
  await setSocketReachable(false);
  createMealLog(server, { profile });

  await setSocketReachable(true);

  await waitFor(() => expect(result.current.today.data.mealLogs).toHaveLength(1));
});

it('reconnects after the server closes the socket of a valid session', async () => {
  const fixture = createFamilyFixture();
  await renderTodayData(fixture);

  await closeSockets(fixture.server);

  await waitFor(() => expect(fixture.server.socketConnections.size).toBe(1));
});

it('expires the session after the server closes the socket of a revoked one', async () => {
  const fixture = createFamilyFixture();
  const { session } = await renderTodayData(fixture);
  fixture.server.db.userIdsByToken.clear();

  await closeSockets(fixture.server);

  await waitFor(() => expect(session.current.expiredEmail).toBe('user0@example.org'));
});

it("passes an event's payload to the useSocketEvent handler", async () => {
  const fixture = createFamilyFixture();
  const handleEvent = jest.fn();
  await renderDataHook(() => useSocketEvent('profile:changed', handleEvent), fixture);

  await publishProfileChange(fixture);

  expect(handleEvent.mock.calls).toEqual([[{ profileId: fixture.profile.id }]]);
});
