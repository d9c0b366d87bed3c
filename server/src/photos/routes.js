import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { ApiError } from '../common/apiError.js';
import { idParamsSchema, profileQuerySchema } from '../common/fields.js';
import { describeJsonResponse, describeProfileErrors } from '../common/openApi.js';
import { processImage } from './imageProcessing.js';
import { isOwnPhoto, requireVisiblePhoto } from './photoAccess.js';
import { getPhotoUrl } from './photoUrl.js';
import { findPhoto, insertPhoto, readPhotoBytes } from './queries.js';
import { binaryFileSchema, photoQuerySchema, photoSchema, photoUploadSchema } from './schemas.js';

const uploadPhotoRoute = createRoute({
  operationId: 'uploadPhoto',
  summary: 'Upload a JPEG, PNG or WebP photo for a meal or message of the caller',
  method: 'put',
  path: '/photos/{id}',
  request: {
    params: idParamsSchema,
    query: profileQuerySchema,
    body: { required: true, content: { 'multipart/form-data': { schema: photoUploadSchema } } },
  },
  responses: {
    200: describeJsonResponse(photoSchema, 'A repeat; the stored photo is unchanged'),
    201: describeJsonResponse(photoSchema, 'The new photo'),
    ...describeProfileErrors({ 413: 'payload_too_large', 422: 'photo_unsupported' }),
  },
});

const getPhotoRoute = createRoute({
  operationId: 'getPhoto',
  summary: 'Download a photo or its thumbnail',
  method: 'get',
  path: '/photos/{id}',
  request: { params: idParamsSchema, query: photoQuerySchema },
  responses: {
    200: {
      description: 'An upright JPEG without metadata',
      content: { 'image/jpeg': { schema: binaryFileSchema } },
    },
    ...describeProfileErrors({ 404: 'not_found' }),
  },
});

export function createPhotoRoutes({ db, clock, requireProfileAccess }) {
  const routes = new OpenAPIHono();

  routes.openapi(uploadPhotoRoute, async (context) => {
    const { user } = context.var;
    const { id } = context.req.valid('param');
    const { profileId } = context.req.valid('query');
    await requireProfileAccess({ user, profileId, action: 'uploadPhoto', isWrite: true });

    const images = await processImage(context.req.valid('form').file);
    const isCreated = await insertPhoto(db, {
      id,
      profileId,
      ...images,
      createdBy: user.id,
      createdAt: clock.now(),
    });
    if (!isCreated && !(await isOwnPhoto(db, { photoId: id, profileId, userId: user.id }))) {
      throw new ApiError(403, 'forbidden', `photo ${id} belongs to another profile or user`);
    }
    return context.json({ id, profileId, photoUrl: getPhotoUrl(id) }, isCreated ? 201 : 200);
  });

  routes.openapi(getPhotoRoute, async (context) => {
    const { user } = context.var;
    const { id } = context.req.valid('param');
    const { size } = context.req.valid('query');

    const photo = await findPhoto(db, id);
    if (!photo) {
      throw new ApiError(404, 'not_found', `photo ${id} does not exist`);
    }
    const { profileId } = photo;
    const profile = await requireProfileAccess({ user, profileId, action: 'getPhoto' });
    await requireVisiblePhoto(db, { user, profile, photo });

    return context.body(await readPhotoBytes(db, id, size), 200, { 'Content-Type': 'image/jpeg' });
  });

  return routes;
}
