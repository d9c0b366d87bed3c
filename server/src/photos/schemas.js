import { z } from '@hono/zod-openapi';
import { idSchema, ignoreEmptyString } from '../common/fields.js';

export const binaryFileSchema = z.instanceof(File).openapi({ type: 'string', format: 'binary' });

export const photoUploadSchema = z.object({ file: binaryFileSchema }).openapi('PhotoUpload');

export const photoSchema = z
  .object({ id: idSchema, profileId: idSchema, photoUrl: z.string() })
  .openapi('Photo');

export const photoQuerySchema = z.object({
  size: ignoreEmptyString(z.enum(['full', 'thumbnail']).default('full')),
});
