import { z } from '@hono/zod-openapi';
import { idSchema, optionalNameSchema } from '../common/fields.js';
import { createPageQuerySchema, createPageSchema } from '../common/pagination.js';

export const clinicSchema = z
  .object({ id: idSchema, name: z.string(), replyHours: z.string().nullable() })
  .openapi('Clinic');

export const clinicUpdateSchema = z
  .object({ replyHours: optionalNameSchema.unwrap() })
  .openapi('ClinicUpdate');

export const clinicianSchema = z
  .object({ id: idSchema, name: z.string().nullable(), title: z.string().nullable() })
  .openapi('Clinician');

export const clinicianPageSchema = createPageSchema(clinicianSchema, 'ClinicianPage');

export const clinicianPageQuerySchema = createPageQuerySchema(
  z.object({ name: optionalNameSchema, id: idSchema }),
);
