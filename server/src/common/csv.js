/** csv-stringify options for a file that is safe to open in a spreadsheet. */
export const CSV_EXPORT_OPTIONS = {
  header: true,
  // Excel reads a file as UTF-8 only when it starts with a byte order mark.
  bom: true,
  escape_formulas: true,
  // A spreadsheet that also splits on semicolons could start a formula inside unquoted text.
  quoted_string: true,
  cast: { boolean: String, date: (date) => date.toISOString() },
};
