import { isMember, toVisibleProfile } from '../access';
import { ApiError } from '../errors';

function getMe({ db, user }) {
  const profiles = db.profiles
    .filter((profile) => isMember(user, profile))
    .map((profile) => toVisibleProfile(user, profile));
  const careTeamProfileIds = db.profiles
    .filter(({ clinicianIds }) => clinicianIds.includes(user.id))
    .map(({ id }) => id);
  return { status: 200, body: { user, profiles, careTeamProfileIds } };
}

function updateMe({ db, user, body }) {
  for (const [field, value] of Object.entries(body)) {
    user[field] = value || null;
  }
  return getMe({ db, user });
}

function updateClinic({ db, user, body }) {
  for (const { clinic } of [user, ...db.profiles]) {
    clinic.replyHours = body.replyHours || null;
  }
  return { status: 200, body: user.clinic };
}

/** Sessions have no age here, so none counts as a recent sign-in. */
function setPassword({ db, user, body: { password, currentPassword, code } }) {
  if (!currentPassword && !code) {
    throw new ApiError(403, 'reauthentication_required');
  }
  if (currentPassword && currentPassword !== db.passwordsByEmail.get(user.email)) {
    throw new ApiError(403, 'incorrect_password');
  }
  if (code && code !== db.signInCodesByEmail.get(user.email)) {
    throw new ApiError(403, 'incorrect_code');
  }
  db.passwordsByEmail.set(user.email, password);
  user.hasPassword = true;
  return { status: 204 };
}

function deleteAccount({ db, user }) {
  db.users.splice(db.users.indexOf(user), 1);
  return { status: 204 };
}

export const accountRoutes = {
  'GET /me': getMe,
  'PATCH /me': updateMe,
  'PATCH /clinic': updateClinic,
  'PUT /account/password': setPassword,
  'DELETE /account': deleteAccount,
};
