import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';

import openApiDocument from '../../server/openapi.json';

const validator = addFormats(new Ajv({ strict: false }));
validator.addSchema(openApiDocument, 'openapi');

function parseRoute(route) {
  const [method, path] = route.split(' ');
  return { method: method.toLowerCase(), path };
}

export function isDocumentedRoute(route) {
  const { method, path } = parseRoute(route);
  return Boolean(openApiDocument.paths[path]?.[method]);
}

function findViolation({ route, response: { status, body } }) {
  const { method, path } = parseRoute(route);
  const documentedResponse = openApiDocument.paths[path]?.[method]?.responses[status];
  if (!documentedResponse) {
    return `${route}: status ${status} is not in openapi.json`;
  }
  if (!documentedResponse.content?.['application/json']) {
    return null;
  }

  const pointer = ['paths', path, method, 'responses', status, 'content', 'application/json']
    .map((segment) => encodeURIComponent(String(segment).replaceAll('/', '~1')))
    .join('/');
  const isValid = validator.validate(`openapi#/${pointer}/schema`, body);
  return isValid ? null : `${route} ${status}: ${validator.errorsText()}`;
}

/** Describes each response in the in-memory server's `requests` that openapi.json does not allow. */
export function listContractViolations(requests) {
  return [...new Set(requests.map(findViolation).filter(Boolean))];
}
