import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { listMessages } from '../../src/api/messages';
import { useApiClient } from '../../src/context/SessionContext';
import { useRecordActions } from '../../src/hooks/outbox/useRecordActions';
import { usePreference } from '../../src/hooks/usePreference';
import { getMessagesQueryKey } from '../../src/services/cache/queryKeys';
import { createMessage } from '../support/messageFactories';
import { renderDataHook } from '../support/renderDataHook';
import { renderTodayData } from '../support/renderTodayData';
import { failRequests } from '../support/serverFaults';
import { createFamilyFixture } from '../support/testServer';

// The space cannot occur in Base64, so no ciphertext contains the marker by chance.
const MARKER = 'MARKER text';

/** Returns render options whose `writtenEntries` also keep overwritten and removed values. */
function createRecordingFixture() {
  const writtenEntries = [];
  const storage = {
    ...AsyncStorage,
    setItem(key, value) {
      writtenEntries.push({ key, value });
      return AsyncStorage.setItem(key, value);
    },
  };
  return { ...createFamilyFixture({ displayName: MARKER }), services: { storage }, writtenEntries };
}

function countWrites({ user, writtenEntries }, userKey) {
  return writtenEntries.filter(({ key }) => key === `users/${user.id}/${userKey}`).length;
}

/** useMessages needs a navigator, so this caches the same response without one. */
function useThreadData(profileId) {
  const client = useApiClient();
  const { data } = useQuery({
    queryKey: getMessagesQueryKey(profileId),
    queryFn: () => listMessages(client, { profileId }),
  });
  return { messages: data?.items, ...useRecordActions('message') };
}

describe('raw AsyncStorage entries', () => {
  it('contain no text of a rejected item', async () => {
    const fixture = createRecordingFixture();
    failRequests(fixture.server, 'POST /meal-logs', { status: 422, code: 'date_in_future' });
    const { result, saveMeal } = await renderTodayData(fixture);

    await saveMeal({ note: MARKER, foods: [{ foodId: null, name: MARKER, level: 2 }] });

    await waitFor(() => expect(result.current.outboxItems).toMatchObject([{ status: 'rejected' }]));
    expect(countWrites(fixture, 'outbox/1')).toBe(2);
    expect(JSON.stringify(fixture.writtenEntries)).not.toContain(MARKER);
  });

  it('contain no text of an item that outlives a 401', async () => {
    const fixture = createRecordingFixture();
    const { session, saveMeal } = await renderTodayData(fixture);
    fixture.server.db.userIdsByToken.clear();

    await saveMeal({ note: MARKER });

    await waitFor(() => expect(session.current.status).toBe('signedOut'));
    expect(countWrites(fixture, 'outbox/1')).toBe(1);
    expect(JSON.stringify(fixture.writtenEntries)).not.toContain(MARKER);
  });

  it('contain no text of a cached or an unsent message', async () => {
    const fixture = createRecordingFixture();
    const { server, profile } = fixture;
    createMessage(server, { profile, body: MARKER });
    const { result, goOffline, quitApp } = await renderDataHook(
      () => useThreadData(profile.id),
      fixture,
    );
    await waitFor(() => expect(result.current.messages).toHaveLength(1));
    await goOffline();

    await act(() => result.current.saveRecord({ profileId: profile.id, body: MARKER }));
    await quitApp();

    expect(countWrites(fixture, 'outbox/1')).toBe(1);
    expect(countWrites(fixture, 'cache/queries')).toBeGreaterThan(0);
    expect(JSON.stringify(fixture.writtenEntries)).not.toContain(MARKER);
  });

  it('contain no name or value of a preference', async () => {
    const fixture = createRecordingFixture();
    const { result } = await renderDataHook(() => usePreference(MARKER), fixture);
    const [, setPreference] = result.current;

    await act(() => setPreference(MARKER));

    expect(countWrites(fixture, 'preferences')).toBe(1);
    expect(JSON.stringify(fixture.writtenEntries)).not.toContain(MARKER);
  });
});
