import '../../../src/locales';
import { normalizeInviteCode } from '../../../src/utils/codes';
import {
  buildInviteMessage,
  canInviteMember,
  describeClosedInvite,
} from '../../../src/utils/patient/invites';

const MEMBER = { id: 'member', name: null, email: 'sam@example.org' };

describe('canInviteMember', () => {
  it.each([
    ['active', 'dependent', [MEMBER], true],
    ['invited', 'self', [], true],
    ['active', 'self', [MEMBER], false],
    ['archived', 'dependent', [MEMBER], false],
  ])('decides for an %s %s profile', (status, subjectType, members, expected) => {
    expect(canInviteMember({ status, subjectType, members })).toBe(expected);
  });
});

describe('buildInviteMessage', () => {
  it('yields the code when it is pasted whole into the Connect screen', () => {
    const message = buildInviteMessage({ code: 'K7PM4XWD', expiresAt: '2027-01-27T12:00:00Z' });

    expect(normalizeInviteCode(message)).toBe('K7PM4XWD');
  });
});

describe('describeClosedInvite', () => {
  it.each([
    [{ redeemedAt: null }, 'Created March 1, 2020'],
    [{ redeemedBy: 'member' }, 'By sam@example.org on March 2, 2020'],
    [{ redeemedBy: 'removed' }, 'By a former member on March 2, 2020'],
  ])('describes an invite with %j', (fields, expected) => {
    const invite = { createdAt: '2020-03-01T12:00', redeemedAt: '2020-03-02T12:00', ...fields };

    expect(describeClosedInvite(invite, [MEMBER])).toBe(expected);
  });
});
