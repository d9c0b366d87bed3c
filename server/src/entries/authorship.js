import { requireRole } from '../access/requireRole.js';
import { ApiError } from '../common/apiError.js';

/** Throws a 403 ApiError unless `user` wrote `entry` for `profileId`. Clients choose entry ids. */
export function requireOwnEntry(entry, { user, profileId }) {
  if (entry.createdBy !== user.id || entry.profileId !== profileId) {
    throw new ApiError(403, 'forbidden', 'id belongs to an entry of another author or profile');
  }
}

/** Authorizes a delete. `entry` is undefined when its first write has not arrived. */
export async function requireDeleteAccess(requireProfileAccess, { user, entry, action }) {
  if (!entry) {
    requireRole(user, 'family');
    return;
  }
  const { profileId } = entry;
  await requireProfileAccess({ user, profileId, action, role: 'family', isWrite: true });
  requireOwnEntry(entry, { user, profileId });
}
