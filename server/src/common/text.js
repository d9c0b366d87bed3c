// Only the Combining Diacritical Marks block: other marks, such as Devanagari vowel signs and
// Japanese dakuten, distinguish words.
const ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Orders names alphabetically, whatever the locale of the process is. */
export const compareNames = new Intl.Collator('en', { sensitivity: 'base', numeric: true }).compare;

/** Returns a comparison key that ignores case, accents, apostrophe style and extra spaces. */
export function normalizeText(text) {
  return text
    .normalize('NFKD')
    .toUpperCase() // Folds "ß" to "ss", which toLowerCase alone does not.
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Returns a typed or pasted code in upper case, without spaces, dashes or invisible characters. */
export function normalizeCode(code) {
  return code
    .normalize('NFKC')
    .replace(/[\s\p{Dash}\p{Format}]/gu, '')
    .toUpperCase();
}
