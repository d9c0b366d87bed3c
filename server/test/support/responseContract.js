// The app's tests check their in-memory server with this module too, so it imports no package.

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

/** The `default` response stands only for the statuses that its description lists. */
function findResponseKey(responses, status) {
  if (responses?.[status]) {
    return String(status);
  }
  return responses?.default.description.includes(`(${status})`) ? 'default' : null;
}

/**
 * Returns `findViolation({ method, path }, { status, body })`, which describes how a response
 * differs from `openApiDocument`, or returns null. `validator` is an Ajv 2020 instance.
 */
export function createResponseCheck(validator, openApiDocument) {
  validator.addSchema(JSON.parse(JSON.stringify(openApiDocument), closeSchemas), 'openapi');

  return function findViolation({ method, path }, { status, body }) {
    const responses = openApiDocument.paths[path]?.[method]?.responses;
    const responseKey = findResponseKey(responses, status);
    if (!responseKey) {
      return `status ${status} is not in openapi.json`;
    }
    const { content, description } = responses[responseKey];
    if (!content?.['application/json']) {
      return null;
    }

    const pointer = ['paths', path, method, 'responses', responseKey, 'content', 'application/json']
      .map((segment) => encodeURIComponent(segment.replaceAll('/', '~1')))
      .join('/');
    if (!validator.validate(`openapi#/${pointer}/schema`, body)) {
      return `status ${status}: ${validator.errorsText()}`;
    }
    if (body.error && !description.includes(body.error.code)) {
      return `status ${status}: error code ${body.error.code} is not in openapi.json`;
    }
    return null;
  };
}
