import { ApiError } from './apiError.js';

const MAX_REPORTED_ISSUES = 5;

/** Converts a ZodError to a 400 ApiError that names each invalid field and its constraint. */
export function createValidationError(zodError) {
  const descriptions = zodError.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`);
  return new ApiError(400, 'validation_failed', descriptions.join('; '));
}

/** Validates input that no route definition covers, such as a socket payload. */
export function parseOrThrow(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createValidationError(result.error);
  }
  return result.data;
}
