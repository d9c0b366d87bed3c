import { z } from 'zod';

import { openApiDocument } from './operations.js';

const STRING_FORMATS = { uuid: z.uuid(), date: z.iso.date(), 'date-time': z.iso.datetime() };

function resolveSchema(schema) {
  return schema.$ref ? openApiDocument.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

/** A cursor is opaque in openapi.json, so the schema of its sort key comes from a real `value`. */
function inferSchema(value) {
  if (typeof value === 'object') {
    const entries = Object.entries(value).map(([name, item]) => [name, inferSchema(item)]);
    return { type: 'object', properties: Object.fromEntries(entries) };
  }
  const format = Object.keys(STRING_FORMATS).find(
    (name) => STRING_FORMATS[name].safeParse(value).success,
  );
  return { type: Number.isInteger(value) ? 'integer' : typeof value, format };
}

/** Includes the optional properties that `value` lacks, and the first item of each array. */
function listFields(fieldPath, schemaOrReference, value) {
  const schema = resolveSchema(schemaOrReference);
  const children = Object.entries(schema.items ? [schema.items] : (schema.properties ?? {}));
  return [
    { fieldPath, schema, value },
    ...children.flatMap(([key, child]) => listFields(`${fieldPath}.${key}`, child, value?.[key])),
  ];
}

/** Lists `{ fieldPath, schema, value }` for each parameter, cursor field and JSON body field. */
export function listRequestFields({ parameters = [], requestBody }, request) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  return [
    ...parameters.flatMap(({ in: location, name, schema }) =>
      listFields(`${location}.${name}`, schema, request[location]?.[name]),
    ),
    ...(request.cursor ? listFields('cursor', inferSchema(request.cursor), request.cursor) : []),
    ...(bodySchema ? listFields('body', bodySchema, request.body) : []),
  ];
}

/** Returns a copy of `target` with `value` at `fieldPath`, such as 'body.foods.0.level'. */
export function replaceField(target, fieldPath, value) {
  const [key, ...remainingKeys] = fieldPath.split('.');
  const copy = Array.isArray(target) ? [...target] : { ...target };
  copy[key] =
    remainingKeys.length === 0 ? value : replaceField(copy[key], remainingKeys.join('.'), value);
  return copy;
}
