import { parse } from 'csv-parse/sync';
import { createImportError } from '../common/operatorError.js';
import { normalizeText } from '../common/text.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 20;
const PARSE_OPTIONS = {
  bom: true,
  trim: true,
  relax_column_count: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

const REQUIRED_FIELDS = ['name', 'specialties', 'region', 'telehealth'];
const HEADERS_BY_FIELD = {
  name: ['name', 'practice', 'practicename', 'provider', 'providername'],
  specialties: ['specialties', 'specialty', 'specialities', 'speciality'],
  region: ['region', 'state', 'stateregion', 'stateorregion'],
  telehealth: ['telehealth'],
  phone: ['phone', 'phonenumber', 'telephone'],
  email: ['email', 'emailaddress'],
  website: ['website', 'url'],
};

function findField(header) {
  const key = normalizeText(header).replace(/[^a-z0-9]/g, '');
  return Object.keys(HEADERS_BY_FIELD).find((field) => HEADERS_BY_FIELD[field].includes(key));
}

/** The header is the leading row that has the most known column names under any delimiter. */
function findHeader(bytes) {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const records = parse(bytes, {
      ...PARSE_OPTIONS,
      delimiter,
      to: MAX_HEADER_ROW_NUMBER,
      skip_records_with_error: true,
    });
    return records.map((cells, rowIndex) => {
      const fields = cells.map(findField);
      return { delimiter, rowIndex, cells, fields, fieldCount: fields.filter(Boolean).length };
    });
  });
  return candidates.sort((first, second) => second.fieldCount - first.fieldCount)[0];
}

function listHeaderIssues(header) {
  if (!header?.fieldCount) {
    return [`expected a UTF-8 CSV file with the columns ${REQUIRED_FIELDS.join(', ')}`];
  }
  const { fields, rowIndex } = header;
  const missingFields = REQUIRED_FIELDS.filter((field) => !fields.includes(field));
  const repeatedFields = fields.filter((field, index) => field && fields.indexOf(field) < index);
  return [
    ...missingFields.map((field) => `row ${rowIndex + 1}, column ${field}: is missing`),
    ...repeatedFields.map((field) => {
      const headers = header.cells.filter((_, index) => fields[index] === field);
      return `row ${rowIndex + 1}, column ${field}: keep only one of ${headers.join(', ')}`;
    }),
  ];
}

function parseRecords(bytes, header) {
  try {
    return parse(bytes, { ...PARSE_OPTIONS, delimiter: header.delimiter });
  } catch (error) {
    const column = header.fields[error.index] ?? error.index + 1;
    throw createImportError([`row ${error.records + 1}, column ${column}: ${error.message}`]);
  }
}

/**
 * Reads a provider table as a spreadsheet saves it, without its title and empty rows. Each row is
 * `{ rowNumber, values, extraColumnNumber }`: `values` maps fields to text, and
 * `extraColumnNumber` locates the first value that has no header, or is 0.
 */
export function readCsvTable(bytes) {
  const header = findHeader(bytes);
  const headerIssues = listHeaderIssues(header);
  if (headerIssues.length > 0) {
    throw createImportError(headerIssues);
  }

  function getCellText(cells, field) {
    return (cells[header.fields.indexOf(field)] ?? '').normalize().trim();
  }

  const rows = parseRecords(bytes, header)
    .map((cells, rowIndex) => ({ cells, rowNumber: rowIndex + 1 }))
    .slice(header.rowIndex + 1)
    .filter(({ cells }) => cells.some((cell) => cell.trim()))
    .map(({ cells, rowNumber }) => ({
      rowNumber,
      values: Object.fromEntries(
        Object.keys(HEADERS_BY_FIELD).map((field) => [field, getCellText(cells, field)]),
      ),
      extraColumnNumber: cells.findIndex((cell, index) => cell && index >= header.cells.length) + 1,
    }));
  const ignoredHeaders = header.cells.filter((cell, index) => cell && !header.fields[index]);
  return { rows, ignoredHeaders };
}
