import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020.js';
import fastCheck from 'fast-check';
import { expect } from 'vitest';

import { createResponseCheck } from '../../support/responseContract.js';
import { listBoundaryValues } from './boundaryValues.js';
import { openApiDocument } from './operations.js';
import { listRequestFields, replaceField } from './requestFields.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RANDOM_RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 15);
const MAX_MUTATION_COUNT = 3;

const findViolation = createResponseCheck(addFormats(new Ajv({ strict: false })), openApiDocument);

/** Asserts that `response` is no server error, and that openapi.json describes all of it. */
export function expectDocumentedResponse(operation, response) {
  expect(response.status).toBeLessThan(500);
  expect(findViolation(operation, response)).toBeNull();
}

/** Runs `checkValue` on each of `examples`, and then on seeded random values of `arbitrary`. */
export function assertProperty(arbitrary, examples, checkValue) {
  return fastCheck.assert(fastCheck.asyncProperty(arbitrary, checkValue), {
    seed: SEED,
    examples: examples.map((example) => [example]),
    numRuns: examples.length + RANDOM_RUN_COUNT,
  });
}

/** Keeps an oversized value out of fast-check's failure report. */
function createMutation({ fieldPath }, value) {
  const describeMutation = () => `${fieldPath} = ${JSON.stringify(value)?.slice(0, 100)}`;
  return { fieldPath, value, [fastCheck.toStringMethod]: describeMutation };
}

/** A URL with an empty or dot segment belongs to another route. */
function isOnSameRoute({ fieldPath, value }) {
  return !fieldPath.startsWith('path.') || !['', '.', '..'].includes(value);
}

function listBoundaryMutations(field) {
  return [undefined, null, ...listBoundaryValues(field)]
    .map((value) => createMutation(field, value))
    .filter(isOnSameRoute);
}

function createRandomMutationArbitrary(fields) {
  const valueArbitrary = fastCheck.oneof(
    fastCheck.string({ unit: 'binary' }),
    fastCheck.integer(),
    fastCheck.jsonValue({ maxDepth: 2 }),
  );
  return fastCheck
    .tuple(fastCheck.constantFrom(...fields), valueArbitrary)
    .map(([field, value]) => createMutation(field, value))
    .filter(isOnSameRoute);
}

/**
 * Runs `checkRequest` on copies of `validRequest`: first with each boundary value of each field,
 * one at a time so that the rest stays valid, and then with random combinations of mutations.
 */
export function fuzzRequest(operation, validRequest, checkRequest) {
  const fields = listRequestFields(operation, validRequest);
  const boundaryMutations = fields.flatMap(listBoundaryMutations);
  const mutationArbitrary = fastCheck.oneof(
    fastCheck.constantFrom(...boundaryMutations),
    createRandomMutationArbitrary(fields),
  );

  function applyMutation(request, { fieldPath, value }) {
    return replaceField(request, fieldPath, value);
  }

  return assertProperty(
    fastCheck.array(mutationArbitrary, { minLength: 1, maxLength: MAX_MUTATION_COUNT }),
    boundaryMutations.map((mutation) => [mutation]),
    (mutations) => checkRequest(mutations.reduce(applyMutation, validRequest)),
  );
}
