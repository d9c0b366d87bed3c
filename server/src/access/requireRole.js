import { ApiError } from '../common/apiError.js';

/** Throws a 403 ApiError unless `user` has `role`. Routes of a profile use requireProfileAccess. */
export function requireRole(user, role) {
  if (user.role !== role) {
    throw new ApiError(403, 'forbidden', `this operation requires role ${role}`);
  }
}
