import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';

import openApiDocument from '../../server/openapi.json';

/** A JSON reviver that makes each body, property and array item refuse undocumented fields. */
function closeSchemas(key, value) {
  const closeSchema = (schema) => ({ ...schema, unevaluatedProperties: false });
  if (key === 'properties') {
    return Object.fromEntries(
      Object.entries(value).map(([name, schema]) => [name, closeSchema(schema)]),
    );
  }
  return key === 'schema' || key === 'items' ? closeSchema(value) : value;
}

const validator = addFormats(new Ajv({ strict: false }));
validator.addSchema(JSON.parse(JSON.stringify(openApiDocument), closeSchemas), 'openapi');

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
