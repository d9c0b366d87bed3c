import { t } from 'i18next';

import { formatInviteCode } from '../codes';
import { formatCalendarDate } from '../dateLabels';

/** An archived profile accepts no member, and a self profile has exactly one. */
export function canInviteMember({ status, subjectType, members }) {
  return status !== 'archived' && (subjectType !== 'self' || members.length === 0);
}

/** The text leaves through another app, so it names neither the patient nor the clinic. */
export function buildInviteMessage({ code, expiresAt }) {
  return t('invites.message', {
    code: formatInviteCode(code),
    date: formatCalendarDate(expiresAt),
  });
}

/** Says when a closed `invite` was created, or when and by which of `members` it was redeemed. */
export function describeClosedInvite({ createdAt, redeemedAt, redeemedBy }, members) {
  if (!redeemedAt) {
    return t('invites.createdOn', { date: formatCalendarDate(createdAt) });
  }
  const member = members.find(({ id }) => id === redeemedBy);
  return t('invites.redeemedBy', {
    name: member?.name ?? member?.email ?? t('common.formerAuthor'),
    date: formatCalendarDate(redeemedAt),
  });
}
