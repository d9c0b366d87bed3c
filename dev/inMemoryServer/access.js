import { ApiError } from './errors';

export function isMember(user, profile) {
  return profile.members.some((member) => member.id === user.id);
}

export function hasProfileAccess(user, profile) {
  if (user.role === 'clinician') {
    return profile.clinicianIds.includes(user.id);
  }
  return isMember(user, profile) && profile.status === 'active';
}

/** Returns the profile, or throws a 403 ApiError unless `user` has access to it. */
export function requireProfileAccess(db, user, profileId) {
  const profile = db.profiles.find(({ id }) => id === profileId);
  if (profile && hasProfileAccess(user, profile)) {
    return profile;
  }
  throw new ApiError(403, profile && isMember(user, profile) ? 'profile_archived' : 'forbidden');
}

/** Returns `profile` without the fields that `user` may not read. */
export function toVisibleProfile(user, profile) {
  if (user.role === 'clinician') {
    return profile;
  }
  if (profile.status === 'archived') {
    return { ...profile, safetyNote: null, members: [] };
  }
  return { ...profile, members: profile.members.map((member) => ({ ...member, email: null })) };
}
