/** Returns the uppercase first letters of the first and last words of `name`. */
export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text) {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns a comparison key that ignores case, accents, apostrophe style and extra spaces. */
export function normalizeName(name) {
  return collapseWhitespace(name)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
