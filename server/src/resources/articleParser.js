import { z } from 'zod';
import { createTextSchema, nameSchema } from '../common/fields.js';

const WORDS_PER_MINUTE = 200;
// The app caches every article, and Android cannot read a cached value of more than about 2 MB.
const MAX_BODY_LENGTH = 20_000;
const DOCUMENT_PATTERN = /^\s*---[ \t]*\n(?<frontMatter>.*?)\n---[ \t]*(?:\n|$)(?<body>.*)/s;
const FIELD_PATTERN = /^(?<key>\w+)[ \t]*:[ \t]*(?<quote>["']?)(?<value>.*?)\k<quote>[ \t]*$/gm;
const LINK_TARGET_PATTERN = /\]\(\s*<?([^)\s>]*)/g;

function hasOnlyAllowedLinks(body) {
  return [...body.matchAll(LINK_TARGET_PATTERN)].every(([, target]) =>
    /^(https|tel|mailto):/i.test(target),
  );
}

const fieldSchema = z.string('is missing from the front matter').pipe(nameSchema);

const articleSchema = z.object({
  title: fieldSchema,
  topic: fieldSchema,
  body: createTextSchema(MAX_BODY_LENGTH)
    .refine((body) => !body.includes('!['), 'must not contain images, which the app does not load')
    .refine(hasOnlyAllowedLinks, 'links must start with https:, tel: or mailto:'),
});

/** Reads `key: value` lines. As in YAML, a value can be quoted or continue on indented lines. */
function parseFrontMatter(frontMatter) {
  const matches = frontMatter.replace(/([>|]-?)?\n[ \t]+/g, ' ').matchAll(FIELD_PATTERN);
  return Object.fromEntries(
    [...matches].map(({ groups }) => [groups.key.toLowerCase(), groups.value]),
  );
}

/**
 * Parses markdown that starts with a front matter block holding `title` and `topic`.
 *
 * @returns {{ article?: object, issues: string[] }} `article` is set when `issues` is empty.
 */
export function parseArticle(text) {
  if (text.includes('\uFFFD')) {
    return { issues: ['must be encoded as UTF-8'] };
  }
  const sections = text.replace(/\r\n?/g, '\n').match(DOCUMENT_PATTERN)?.groups;
  if (!sections) {
    return { issues: ['must start with "title:" and "topic:" lines between two "---" lines'] };
  }

  const { data, error } = articleSchema.safeParse({
    ...parseFrontMatter(sections.frontMatter),
    body: sections.body,
  });
  if (error) {
    return { issues: error.issues.map(({ path, message }) => `${path[0]}: ${message}`) };
  }
  const minutes = Math.ceil(data.body.split(/\s+/).length / WORDS_PER_MINUTE);
  return { article: { ...data, minutes }, issues: [] };
}
