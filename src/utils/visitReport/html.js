const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class HtmlFragment {
  constructor(markup) {
    this.markup = markup;
  }
}

function renderValue(value) {
  if (value instanceof HtmlFragment) {
    return value.markup;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value === false || value === null || value === undefined) {
    return '';
  }
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every value except the results of other `html` templates. Arrays are
 * concatenated; false, null and undefined render nothing. The string is the result's `markup`.
 */
export function html(strings, ...values) {
  return new HtmlFragment(strings.map((text, index) => text + renderValue(values[index])).join(''));
}

/** Returns `text` as a CSS string for an `html` template, with every code point escaped. */
export function quoteCssString(text) {
  const escapes = [...text].map((character) => `\\${character.codePointAt(0).toString(16)}`);
  return new HtmlFragment(`"${escapes.join('')}"`);
}
