import { requireProfileAccess } from '../access';

function uploadPhoto({ db, user, params: { id }, query: { profileId } }) {
  requireProfileAccess(db, user, profileId);
  return { status: 201, body: { id, profileId, photoUrl: `/photos/${id}` } };
}

export const photoRoutes = {
  'PUT /photos/{id}': uploadPhoto,
};
