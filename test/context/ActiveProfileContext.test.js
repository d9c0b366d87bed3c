import { act, waitFor } from '@testing-library/react-native';

import { useActiveProfile } from '../../src/context/ActiveProfileContext';
import { suspendApp } from '../support/appState';
import { createActiveProfile } from '../support/factories';
import { renderDataHook } from '../support/renderDataHook';
import { createFamilyFixture, listRequests } from '../support/testServer';

function mockDeviceTimeZone(timeZone) {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ timeZone });
}

async function updateProfileOnServer(server, profile, changes) {
  Object.assign(profile, changes);
  const payload = { profileId: profile.id };
  await act(async () =>
    server.socketConnections.forEach((socket) => socket.sendEvent('profile:changed', payload)),
  );
}

async function renderWithSiblingSelected() {
  const { server, user } = createFamilyFixture({ displayName: 'Maya' });
  const sibling = createActiveProfile(server, { members: [user], displayName: 'Leo' });
  const app = await renderDataHook(useActiveProfile, { server, user });
  await act(async () => app.result.current.selectProfile(sibling.id));
  return { ...app, server, sibling };
}

beforeEach(() => mockDeviceTimeZone('Europe/Oslo'));

it('remembers the selected profile across launches, offline too', async () => {
  const { result, goOffline, restartApp } = await renderWithSiblingSelected();
  await goOffline();

  await restartApp();

  expect(result.current.profile.displayName).toBe('Leo');
});

it('falls back to another profile when the selected one is archived', async () => {
  const { server, sibling, result } = await renderWithSiblingSelected();

  await updateProfileOnServer(server, sibling, { status: 'archived' });

  expect(result.current).toMatchObject({
    profile: { displayName: 'Maya' },
    profiles: [{ displayName: 'Maya' }],
    archivedProfiles: [{ displayName: 'Leo' }],
  });
});

it('has no profile when the account has no active one', async () => {
  const fixture = createFamilyFixture({ status: 'archived' });

  const { result } = await renderDataHook(useActiveProfile, fixture);

  expect(result.current.profile).toBeNull();
});

describe('time zone', () => {
  it('is sent at launch to each profile that has another', async () => {
    const { server, user } = createFamilyFixture({ timeZone: 'Europe/Oslo' });
    const sibling = createActiveProfile(server, { members: [user], timeZone: 'Asia/Tokyo' });

    await renderDataHook(useActiveProfile, { server, user });

    expect(listRequests(server, 'PATCH /profiles/{id}')).toMatchObject([
      { params: { id: sibling.id }, body: { timeZone: 'Europe/Oslo' } },
    ]);
  });

  it('is sent on return to the foreground after the device changed zone', async () => {
    const { server, user, profile } = createFamilyFixture({ timeZone: 'Europe/Oslo' });
    await renderDataHook(useActiveProfile, { server, user });
    mockDeviceTimeZone('America/Denver');

    await suspendApp(1_000);

    await waitFor(() => expect(profile.timeZone).toBe('America/Denver'));
  });

  it("is not sent again in response to another caregiver's change", async () => {
    const { server, user, profile } = createFamilyFixture({ timeZone: 'Asia/Tokyo' });
    await renderDataHook(useActiveProfile, { server, user });

    await updateProfileOnServer(server, profile, { timeZone: 'Asia/Tokyo' });

    expect(listRequests(server, 'PATCH /profiles/{id}')).toHaveLength(1);
  });
});
