import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';

import openApiDocument from '../../server/openapi.json';
import { createResponseCheck } from '../../server/test/support/responseContract';

const findViolation = createResponseCheck(addFormats(new Ajv({ strict: false })), openApiDocument);

function parseRoute(route) {
  const [method, path] = route.split(' ');
  return { method: method.toLowerCase(), path };
}

export function isDocumentedRoute(route) {
  const { method, path } = parseRoute(route);
  return Boolean(openApiDocument.paths[path]?.[method]);
}

function describeViolation({ route, response }) {
  const violation = findViolation(parseRoute(route), response);
  return violation && `${route}: ${violation}`;
}

/** Describes each response in the in-memory server's `requests` that openapi.json does not allow. */
export function listContractViolations(requests) {
  return [...new Set(requests.map(describeViolation).filter(Boolean))];
}
