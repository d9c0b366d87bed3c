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

/** Returns the comparison key of `name`, which ignores case, accents and extra spaces. */
export function normalizeName(name) {
  return collapseWhitespace(name.normalize('NFKD').replace(/[\u0300-\u036f]/g, '')).toLowerCase();
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
