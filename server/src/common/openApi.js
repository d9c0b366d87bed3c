import { z } from '@hono/zod-openapi';

const GENERAL_ERROR_CODES =
  'payload_too_large (413), unsupported_media_type (415), internal_error (500)';

const errorSchema = z
  .object({ error: z.object({ code: z.string(), message: z.string() }) })
  .openapi('Error');

export function describeJsonBody(schema) {
  // Without `required`, zod-openapi skips validation when the body is absent.
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse(schema, description) {
  return { description, content: { 'application/json': { schema } } };
}

/** Describes the error responses of a route without a session, e.g. `{ 404: 'not_found' }`. */
export function describePublicErrors(codesByStatus) {
  return Object.fromEntries(
    Object.entries({ ...codesByStatus, default: GENERAL_ERROR_CODES }).map(([status, codes]) => [
      status,
      describeJsonResponse(errorSchema, codes),
    ]),
  );
}

/** Describes the error responses of every authenticated route, plus `codesByStatus`. */
export function describeErrors(codesByStatus) {
  return describePublicErrors({
    400: 'validation_failed',
    401: 'unauthenticated',
    ...codesByStatus,
  });
}

/** Describes the error responses of a route that calls requireProfileAccess. */
export function describeProfileErrors(codesByStatus) {
  return describeErrors({ 403: 'forbidden, profile_archived', ...codesByStatus });
}
