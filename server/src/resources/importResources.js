import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createImportError } from '../common/operatorError.js';
import { parseArticle } from './articleParser.js';
import { deleteResourcesExcept, upsertResource } from './queries.js';

const BUNDLED_CONTENT_DIRECTORY = fileURLToPath(new URL('../../content', import.meta.url));
const ARTICLE_FILE_PATTERN = /^[^.].*\.md$/i;

async function readArticles(directory) {
  const fileNames = (await readdir(directory)).filter((name) => ARTICLE_FILE_PATTERN.test(name));
  if (fileNames.length === 0) {
    throw createImportError([`${directory} contains no .md file`]);
  }

  const articles = [];
  const issues = [];
  for (const fileName of fileNames) {
    const result = parseArticle(await readFile(path.join(directory, fileName), 'utf8'));
    articles.push({ ...result.article, slug: path.parse(fileName).name });
    issues.push(...result.issues.map((issue) => `${fileName}: ${issue}`));
  }
  if (issues.length > 0) {
    throw createImportError(issues);
  }
  return articles;
}

/**
 * Imports every .md file of `directory`, or none of them. The file name identifies an article.
 * With `isReplacement`, stored articles that have no file are deleted.
 */
export async function importResources(
  { db, clock },
  { directory = BUNDLED_CONTENT_DIRECTORY, isReplacement = false } = {},
) {
  const articles = await readArticles(directory);
  const slugs = articles.map((article) => article.slug);
  const publishedAt = clock.now();

  await db.transaction(async (transaction) => {
    for (const article of articles) {
      await upsertResource(transaction, article, publishedAt);
    }
    if (isReplacement) {
      await deleteResourcesExcept(transaction, slugs);
    }
  });
  return { articleCount: articles.length };
}
