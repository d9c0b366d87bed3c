import { z } from 'zod';
import { createTextSchema, emailSchema, nameSchema } from '../common/fields.js';
import { createImportError } from '../common/operatorError.js';
import { normalizeText } from '../common/text.js';
import { readCsvTable } from './csvTable.js';

const MAX_WEBSITE_LENGTH = 500;
const PHONE_PATTERN = /^\(?\+?(?:[\s().\-–/]{0,3}\d){7,15}$/;
const DECIMAL_NUMBER_PATTERN = /^\d+\.0{1,2}$/;

const labelSchema = z
  .string()
  .min(1, 'must not be empty')
  .refine((text) => !text.includes('\uFFFD'), 'is not UTF-8 text; save the file as "CSV UTF-8"')
  .overwrite((text) => text.replace(/\s+/g, ' '))
  .pipe(nameSchema);

const specialtiesSchema = z
  .string()
  .transform((text) => text.split(/[,;|\r\n]/).filter((specialty) => specialty.trim()))
  .pipe(z.array(labelSchema).min(1, 'must not be empty'));

const phoneSchema = z
  .string()
  .refine(
    (text) => PHONE_PATTERN.test(text) && !DECIMAL_NUMBER_PATTERN.test(text),
    'must be one number of 7 to 15 digits, such as (503) 555-0100, in a cell formatted as text',
  )
  .pipe(labelSchema);

const websiteSchema = createTextSchema(MAX_WEBSITE_LENGTH)
  .overwrite((text) => (/^[a-z]+:/i.test(text) ? text : `https://${text}`))
  .refine((text) => !/^https:\/\/[^/]*@/i.test(text), 'must be a web address, not an email address')
  .pipe(
    z.url({
      protocol: /^https$/,
      hostname: z.regexes.domain,
      error: 'must be an https address such as https://example.org',
    }),
  );

function allowEmptyCell(schema) {
  return z.preprocess((text) => text || null, schema.nullable());
}

const providerRowSchema = z.object({
  name: labelSchema,
  specialties: specialtiesSchema,
  region: labelSchema,
  telehealth: z.stringbool({ error: 'must be yes or no' }),
  phone: allowEmptyCell(phoneSchema),
  email: allowEmptyCell(emailSchema),
  website: allowEmptyCell(websiteSchema),
});

/**
 * Parses the `bytes` of a provider CSV file to `{ providers, ignoredHeaders }`. Throws an
 * OperatorError that names the row and column of each invalid cell.
 */
export function parseProviderCsv(bytes) {
  const { rows, ignoredHeaders } = readCsvTable(bytes);
  const issues = rows.length === 0 ? ['the file has no rows below its header'] : [];
  const providers = [];
  const rowNumbersByKey = new Map();

  for (const { rowNumber, values, extraColumnNumber } of rows) {
    const { data, error } = providerRowSchema.safeParse(values);
    const cellIssues = error?.issues.map(({ path, message }) => `${path[0]}: ${message}`) ?? [];
    if (extraColumnNumber) {
      cellIssues.push(`${extraColumnNumber}: has no header; quote values that contain a delimiter`);
    }

    const key = [values.name, values.region].map(normalizeText).join('\n');
    if (rowNumbersByKey.has(key)) {
      cellIssues.push(`name: repeats row ${rowNumbersByKey.get(key)} in the same region`);
    }
    rowNumbersByKey.set(key, rowNumber);

    issues.push(...cellIssues.map((issue) => `row ${rowNumber}, column ${issue}`));
    providers.push(data);
  }

  if (issues.length > 0) {
    throw createImportError(issues);
  }
  return { providers, ignoredHeaders };
}
