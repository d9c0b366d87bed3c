import { z } from '@hono/zod-openapi';
import { createOptionalTextSchema, idSchema } from '../common/fields.js';
import { MAX_NAME_LENGTH } from '../common/limits.js';
import { createPageQuerySchema, createPageSchema } from '../common/pagination.js';

export const clinicSchema = z
  .object({ id: idSchema, name: z.string(), replyHours: z.string().nullable() })
  .openapi('Clinic');

export const clinicUpdateSchema = z
  .object({ replyHours: createOptionalTextSchema(MAX_NAME_LENGTH).unwrap() })
  .openapi('ClinicUpdate');

export const clinicianSchema = z
  .object({ id: idSchema, name: z.string().nullable(), title: z.string().nullable() })
  .openapi('Clinician');

export const clinicianPageSchema = createPageSchema(clinicianSchema, 'ClinicianPage');

export const clinicianPageQuerySchema = createPageQuerySchema(
  z.object({ name: createOptionalTextSchema(MAX_NAME_LENGTH), id: idSchema }),
);
