import { describe, expect, it } from 'vitest';
import { parseProviderCsv } from '../../src/providers/csvParser.js';

const HEADER = 'name,specialties,region,telehealth,phone,email,website';

function buildRow(overrides) {
  const cells = {
    name: 'Clínica Peña',
    specialties: '"Feeding therapy, Dietetics"',
    region: 'Texas',
    telehealth: 'yes',
    phone: '(512) 555-0100',
    email: 'hello@example.org',
    website: 'https://example.org',
    ...overrides,
  };
  return Object.values(cells).join(',');
}

function parseText(text, encoding) {
  return parseProviderCsv(Buffer.from(text, encoding));
}

const CSV = `${HEADER}\n${buildRow()}\n`;

describe('parseProviderCsv', () => {
  it.each([
    ['plain CSV', CSV, 'utf8'],
    ['a BOM', `\uFEFF${CSV}`, 'utf8'],
    ['semicolons', CSV.replaceAll(',', ';'), 'utf8'],
    ['CRLF', CSV.replaceAll('\n', '\r\n'), 'utf8'],
    ['empty rows', `\n${HEADER}\n,,,,,,\n\n${buildRow()}\n,,,,,,\n`, 'utf8'],
    ['header case', `${HEADER.toUpperCase()}\n${buildRow()}`, 'utf8'],
    [
      'header aliases',
      `Practice,Specialty,State,Telehealth?,Phone,E-mail,URL\n${buildRow()}`,
      'utf8',
    ],
    ['a title row', `Providers, January\n\n${CSV.replaceAll(',', ';')}`, 'utf8'],
    [
      'UTF-16 with tabs',
      `\uFEFF${CSV.replaceAll(/,(?! )/g, '\t').replaceAll('\n', '\r\n')}`,
      'utf16le',
    ],
  ])('reads %s', (_, text, encoding) => {
    const { providers } = parseText(text, encoding);

    expect(providers).toEqual([
      {
        name: 'Clínica Peña',
        specialties: ['Feeding therapy', 'Dietetics'],
        region: 'Texas',
        telehealth: true,
        phone: '(512) 555-0100',
        email: 'hello@example.org',
        website: 'https://example.org',
      },
    ]);
  });

  it.each([
    ['telehealth', 'TRUE', true],
    ['telehealth', ' No ', false],
    ['telehealth', '0', false],
    ['name', '" Willow   Clinic "', 'Willow Clinic'],
    ['specialties', 'Psychology; Dietetics;', ['Psychology', 'Dietetics']],
    ['phone', '+1 512.555.0100', '+1 512.555.0100'],
    ['phone', '', null],
    ['email', 'Hello@Example.org', 'hello@example.org'],
    ['website', 'www.example.org/care', 'https://www.example.org/care'],
  ])('parses %s %j to %j', (column, text, expectedValue) => {
    const { providers } = parseText(`${HEADER}\n${buildRow({ [column]: text })}`);

    expect(providers[0][column]).toEqual(expectedValue);
  });

  it('reports the headers that it ignored', () => {
    const { ignoredHeaders } = parseText(`${HEADER},Fax\n${buildRow()},555-0199`);

    expect(ignoredHeaders).toEqual(['Fax']);
  });

  it.each([
    ['name', ''],
    ['name', 'a'.repeat(81)],
    ['name', 'a\0b'],
    ['specialties', ';'],
    ['region', '"Texas'],
    ['telehealth', 'maybe'],
    ['telehealth', ''],
    ['phone', '5.12555E+09'],
    ['phone', '5125550100.0'],
    ['email', 'hello'],
    ['website', 'http://example.org'],
    ['website', 'javascript:void(0)'],
    ['website', 'hello@example.org'],
    ['website', 'n/a'],
  ])('names the spreadsheet row and the column of %s %j', (column, text) => {
    const csv = `Providers\n\n${HEADER}\n\n${buildRow({ [column]: text })}`;

    expect(() => parseText(csv)).toThrow(`row 5, column ${column}: `);
  });

  it.each([
    ['a missing column', 'name,specialties,region\nA,B,C', 'row 1, column telehealth: is missing'],
    [
      'a repeated column',
      `${HEADER},State`,
      'row 1, column region: keep only one of region, State',
    ],
    [
      'a repeated provider',
      CSV + buildRow({ name: 'clinica pena' }),
      'row 3, column name: repeats row 2',
    ],
    [
      'a value without a header',
      `${HEADER}\n${buildRow()},extra`,
      'row 2, column 8: has no header',
    ],
    ['a file without rows', HEADER, 'has no rows below its header'],
    ['an empty file', '', 'expected a UTF-8 CSV file'],
    ['a binary file', 'PK\x03\x04\0"\0\n"x"y\0', 'expected a UTF-8 CSV file'],
  ])('rejects %s', (_, text, expectedMessage) => {
    expect(() => parseText(text)).toThrow(expectedMessage);
  });

  it('rejects Latin-1 text and names the encoding to use', () => {
    expect(() => parseText(CSV, 'latin1')).toThrow(
      'row 2, column name: is not UTF-8 text; save the file as "CSV UTF-8"',
    );
  });
});
