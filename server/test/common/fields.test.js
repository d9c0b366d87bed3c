import { describe, expect, it } from 'vitest';
import * as fields from '../../src/common/fields.js';

describe('shared fields', () => {
  it.each([
    ['nameSchema', ' Zoë 🥕 ', 'Zoë 🥕'],
    ['noteSchema', ' \n', null],
    ['noteSchema', undefined, undefined],
    ['emailSchema', " O'Neil+app@Example.org ", "o'neil+app@example.org"],
    ['idSchema', 'ABCDEF00-0000-4000-8000-000000000000', 'abcdef00-0000-4000-8000-000000000000'],
    ['dateSchema', '2028-02-29', '2028-02-29'],
    ['recordedAtSchema', '2027-01-13T23:30:00.123+14:00', '2027-01-13T23:30:00.123+14:00'],
    ['timeZoneSchema', 'Europe/Kyiv', 'Europe/Kyiv'],
  ])('%s parses %j to %j', (schemaName, input, expected) => {
    expect(fields[schemaName].parse(input)).toBe(expected);
  });

  it.each([
    ['nameSchema', '  '],
    ['nameSchema', 'a\0b'],
    ['noteSchema', '\ud83e'],
    ['dateSchema', '0000-01-01'],
    ['dateSchema', '2027-02-29'],
    ['recordedAtSchema', '2027-01-13T12:00:00'],
    ['recordedAtSchema', '2027-01-13T12:00:00+23:00'],
    ['recordedAtSchema', '9999-12-31T23:59:59-12:00'],
    ['recordedAtSchema', '1970-01-01T00:00:00+01:00'],
    ['recordedAtSchema', '2999-12-31T23:59:59-12:00'],
    ['timestampSchema', '2027-01-13T12:00:00.00000000000000000000Z'],
    ['timeZoneSchema', 'Mars/Olympus'],
    ['timeZoneSchema', '+01:00'],
    ['levelSchema', 2.5],
  ])('%s rejects %j', (schemaName, input) => {
    expect(fields[schemaName].safeParse(input).success).toBe(false);
  });
});
