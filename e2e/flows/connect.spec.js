import {
  createFamilyClient,
  createInvite,
  createInvitedProfile,
  redeemCode,
} from '../../server/test/support/factories.js';
import { submitInviteCode } from '../support/familyActions.js';
import { expect, test } from '../support/fixtures.js';

test(
  'a valid invite activates a dependent profile and opens Today',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const { profile } = await createInvitedProfile(server, { displayName: 'Milo' });
    const invite = await createInvite(server, profile);
    const family = await createFamilyClient(server);
    const page = await openApp(family.user);

    await submitInviteCode(page, invite.code, 'For someone I care for');

    await expect(page.getByRole('heading', { name: 'Today with Milo' })).toBeVisible();
    const { body } = await family.get('/me');
    expect(body.profiles).toMatchObject([{ status: 'active', subjectType: 'dependent' }]);
  },
);

test(
  'a redeemed invite is refused and links no profile',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const { profile } = await createInvitedProfile(server);
    const { code } = await createInvite(server, profile);
    const firstFamily = await createFamilyClient(server);
    await redeemCode(firstFamily, code);
    const secondFamily = await createFamilyClient(server);
    const page = await openApp(secondFamily.user);

    await submitInviteCode(page, code, 'For someone I care for');

    await expect(page.getByText('Ask your clinic for a new code')).toBeVisible();
    const { body } = await secondFamily.get('/me');
    expect(body.profiles).toEqual([]);
  },
);
