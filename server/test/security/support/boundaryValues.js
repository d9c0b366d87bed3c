const DEFAULT_MAX_LENGTH = 80;
const MAX_INT32 = 2 ** 31 - 1;

const VALUES_BY_FORMAT = {
  uuid: ['00000000-0000-0000-0000-000000000000', 'ABCDEF01-2345-4678-9ABC-DEF012345678', '1'],
  date: ['0000-01-01', '1970-01-01', '2027-01-14', '2027-02-29', '2999-12-31', 'infinity'],
  'date-time': [
    '0000-01-01T00:00:00Z',
    '1970-01-01T00:00:00Z',
    '1970-01-01T00:00:00+14:59',
    '2016-12-31T23:59:60Z',
    '2027-01-13T12:00Z',
    '2027-01-13T12:00:00+23:59',
    '2999-12-31T23:59:59.99999999999999Z',
    '2999-12-31T23:59:59-14:59',
  ],
};

// Both nearly fill the 1 MB body limit. Normalizing unordered combining marks takes quadratic time.
const OVERSIZED_TEXT = `a${'\u0301'.repeat(240_000)}${'\u0316'.repeat(240_000)}`;
const OVERSIZED_ARRAY = Array(300_000).fill({});

function listStrings({ maxLength = DEFAULT_MAX_LENGTH }, validText = 'text') {
  return [
    '',
    ' \t\n',
    '\u0301',
    `${validText}\0`,
    `${validText}\ud800`,
    `'"\\{,}%_$1--`,
    // Of all characters, U+FDFA has the longest compatibility decomposition.
    '\ufdfa'.repeat(maxLength),
    'x'.repeat(maxLength + 1),
  ];
}

function listIntegers({ minimum = 0, maximum = MAX_INT32 }) {
  return [minimum - 1, minimum, minimum + 0.5, maximum, maximum + 1, Number.MAX_SAFE_INTEGER];
}

function listArrays({ maxItems }, [validItem]) {
  return [0, maxItems, maxItems + 1].map((length) => Array(length).fill(validItem));
}

/** Lists the values at and past the limits of a field from listRequestFields. */
export function listBoundaryValues({ fieldPath, schema, value }) {
  if (schema.enum) {
    return [...schema.enum, 'constructor'];
  }
  if (schema.format in VALUES_BY_FORMAT) {
    return VALUES_BY_FORMAT[schema.format];
  }

  const [type] = [schema.type].flat();
  switch (type) {
    case 'string':
      // Node.js refuses a URL over 16 KB before the application runs.
      return fieldPath.startsWith('body.')
        ? [...listStrings(schema, value), OVERSIZED_TEXT]
        : listStrings(schema, value);
    case 'integer':
      return listIntegers(schema);
    case 'array':
      return [...listArrays(schema, value), OVERSIZED_ARRAY];
    case 'boolean':
      return [true, false, 'true'];
    case 'object':
      return [{}, [], { ...value, ['__proto__']: { role: 'clinician' }, deletedAt: 'unknown' }];
    default:
      throw new Error(`${fieldPath}: no boundary values for schema type ${type}`);
  }
}
