import { act, waitFor } from '@testing-library/react-native';

import { getErrorCode } from '../../../src/api/errors';
import { useActiveProfile } from '../../../src/context/ActiveProfileContext';
import { useRedeemInvite } from '../../../src/hooks/account/useRedeemInvite';
import { createInvite, createInvitedProfile } from '../../support/factories';
import { renderDataHook } from '../../support/renderDataHook';
import { dropResponses, failRequests } from '../../support/serverFaults';
import { createFamilyFixture } from '../../support/testServer';

function useRedemption() {
  return { mutation: useRedeemInvite(), activeProfile: useActiveProfile().profile };
}

async function renderWithSiblingInvite(inviteFields) {
  const { server, user } = createFamilyFixture({ displayName: 'Maya' });
  const profile = createInvitedProfile(server, { displayName: 'Leo' });
  const { code } = createInvite(server, { profile, ...inviteFields });
  const app = await renderDataHook(useRedemption, { server, user });

  async function redeemCode() {
    await act(async () => app.result.current.mutation.mutate({ code, subjectType: 'dependent' }));
    await waitFor(() => expect(app.result.current.mutation.isPending).toBe(false));
  }

  return { ...app, server, redeemCode };
}

it('selects the linked profile', async () => {
  const { result, redeemCode } = await renderWithSiblingInvite();

  await redeemCode();

  expect(result.current.activeProfile.displayName).toBe('Leo');
});

it('selects the linked profile when the reload of /me fails', async () => {
  const { server, result, redeemCode } = await renderWithSiblingInvite();
  dropResponses(server, 'GET /me');

  await redeemCode();

  expect(result.current.activeProfile.displayName).toBe('Leo');
});

it('succeeds after a timeout when /me shows that the code was redeemed', async () => {
  const { server, result, redeemCode } = await renderWithSiblingInvite();
  dropResponses(server, 'POST /invites/redeem');

  await redeemCode();

  expect(result.current.mutation.isSuccess).toBe(true);
  expect(result.current.activeProfile.displayName).toBe('Leo');
});

it('reports a server error when /me shows no new profile', async () => {
  const { server, result, redeemCode } = await renderWithSiblingInvite();
  failRequests(server, 'POST /invites/redeem', { status: 500, code: 'internal_error' });

  await redeemCode();

  expect(getErrorCode(result.current.mutation.error)).toBe('internal_error');
});

it('reports a code that was already redeemed', async () => {
  const { result, redeemCode } = await renderWithSiblingInvite({ status: 'redeemed' });

  await redeemCode();

  expect(getErrorCode(result.current.mutation.error)).toBe('invite_unavailable');
});

it('fails instead of pausing while offline', async () => {
  const { result, redeemCode, goOffline } = await renderWithSiblingInvite();
  await goOffline();

  await redeemCode();

  expect(getErrorCode(result.current.mutation.error)).toBe('network_unavailable');
});
