import { readFileSync } from 'node:fs';

import { createApiClient } from '../../support/apiClient.js';

export const openApiDocument = JSON.parse(
  readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'),
);

export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({ ...operation, method, path })),
);

export function getOperation(operationId) {
  return OPERATIONS.find((operation) => operation.operationId === operationId);
}

function formatParameter(value) {
  return typeof value === 'string' ? value.toWellFormed() : String(JSON.stringify(value));
}

function buildUrl(pathTemplate, { path, query = {}, cursor }) {
  const pathname = pathTemplate.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(formatParameter(path[name])),
  );
  const encodedCursor =
    cursor === undefined ? undefined : Buffer.from(JSON.stringify(cursor)).toString('base64url');
  const queryEntries = Object.entries({ cursor: encodedCursor, ...query })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, formatParameter(value)]);
  return `${pathname}?${new URLSearchParams(queryEntries)}`;
}

function buildForm(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.set(name, value);
  }
  return form;
}

/**
 * Sends `request` with the token of `client`. `request` has the optional keys `path` and `query`
 * (parameters), `cursor` (a decoded sort key), and either `body` or `form`.
 */
export function sendOperation(server, client, operationId, request) {
  const { method, path } = getOperation(operationId);
  const apiClient = createApiClient(server, client);
  const body = request.form ? buildForm(request.form) : request.body;
  return apiClient[method](buildUrl(path, request), body);
}
