import { requireProfileAccess, toVisibleProfile } from '../access';
import { ApiError } from '../errors';
import { findPlanByStatus } from '../planDrafts';

export function findActivePlanVersion(db, profileId) {
  return findPlanByStatus(db, profileId, 'active')?.version ?? null;
}

function createProfile({ db, user, body }) {
  if (db.profiles.some(({ id }) => id === body.id)) {
    return { status: 200, body: requireProfileAccess(db, user, body.id) };
  }
  const profile = {
    ...body,
    clinicId: user.clinic.id,
    clinic: user.clinic,
    status: 'invited',
    ownerUserId: null,
    activatedDate: null,
    clinicianIds: [user.id],
    clinicians: [{ id: user.id, name: user.name, title: user.title }],
    members: [],
  };
  db.profiles.push(profile);
  return { status: 201, body: profile };
}

function getProfile({ db, user, params }) {
  const profile = requireProfileAccess(db, user, params.id);
  const activePlanVersion = findActivePlanVersion(db, profile.id);
  return {
    status: 200,
    body: { unreadCount: 0, activePlanVersion, ...toVisibleProfile(user, profile) },
  };
}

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
  'POST /profiles': createProfile,
  'GET /profiles/{id}': getProfile,
  'PATCH /profiles/{id}': updateProfile,
};
