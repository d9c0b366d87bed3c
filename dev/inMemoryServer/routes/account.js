import { isMember, toVisibleProfile } from '../access';

function getMe({ db, user }) {
  const profiles = db.profiles
    .filter((profile) => isMember(user, profile))
    .map((profile) => toVisibleProfile(user, profile));
  return { status: 200, body: { user, profiles } };
}

export const accountRoutes = {
  'GET /me': getMe,
};
