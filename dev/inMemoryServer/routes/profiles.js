import { requireProfileAccess, toVisibleProfile } from '../access';
import { ApiError } from '../errors';

function updateProfile({ db, user, params, body, publishEvent }) {
  const profile = requireProfileAccess(db, user, params.id);
  if (user.role === 'family' && Object.keys(body).some((field) => field !== 'timeZone')) {
    throw new ApiError(403, 'forbidden');
  }

  Object.assign(profile, body);
  publishEvent(profile.id, 'profile:changed', { profileId: profile.id });
  return { status: 200, body: toVisibleProfile(user, profile) };
}

export const profileRoutes = {
  'PATCH /profiles/{id}': updateProfile,
};
