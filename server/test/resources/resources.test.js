import { beforeEach, describe, expect, it } from 'vitest';
import { resources } from '../../src/db/schema/index.js';
import { importResources } from '../../src/resources/importResources.js';
import { createFamilyClient } from '../support/factories.js';
import { listAllPages } from '../support/pages.js';
import { PROHIBITED_WORD_PATTERN } from '../support/prohibitedWords.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function buildMarkdown(title) {
  return `---\ntitle: ${title}\ntopic: Caregivers\n---\n\nSome **text**.\n`;
}

async function importFiles(contentsByFileName, options) {
  const directory = await createTemporaryDirectory(contentsByFileName);
  await importResources(server, { directory, ...options });
}

async function listArticles(query) {
  return listAllPages(await createFamilyClient(server), '/resources', query);
}

beforeEach(async () => {
  await server.db.delete(resources);
});

describe('GET /resources', () => {
  it('returns articles with their bodies to a user without a profile', async () => {
    await importFiles({ 'rest.md': buildMarkdown('Rest'), 'notes.txt': 'Not an article' });

    const articles = await listArticles();

    expect(articles).toEqual([
      {
        id: expect.any(String),
        slug: 'rest',
        title: 'Rest',
        topic: 'Caregivers',
        minutes: 1,
        body: 'Some **text**.',
        publishedAt: '2027-01-13T12:00:00.000Z',
      },
    ]);
  });

  it('pages newest first, then by slug', async () => {
    await importFiles({ '2.md': buildMarkdown('Second'), '1.md': buildMarkdown('First') });
    server.clock.advanceBy({ days: 1 });
    await importFiles({ '3.md': buildMarkdown('Newest') });

    const articles = await listArticles({ limit: 1 });

    expect(articles.map((article) => article.title)).toEqual(['Newest', 'First', 'Second']);
  });
});

describe('importResources', () => {
  it('updates an article in place on a repeated import', async () => {
    await importFiles({ 'rest.md': buildMarkdown('Rest') });
    const [original] = await listArticles();
    server.clock.advanceBy({ days: 1 });

    await importFiles({ 'rest.md': buildMarkdown('More rest') });

    expect(await listArticles()).toEqual([{ ...original, title: 'More rest' }]);
  });

  it('deletes articles without a file when isReplacement is set', async () => {
    await importFiles({ 'old.md': buildMarkdown('Old') });

    await importFiles({ 'new.md': buildMarkdown('New') }, { isReplacement: true });

    expect(await listArticles()).toMatchObject([{ title: 'New' }]);
  });

  it('imports nothing and names the file when one is invalid', async () => {
    const result = importFiles({ 'a.md': buildMarkdown('Valid'), 'b.md': buildMarkdown('') });

    await expect(result).rejects.toThrow('b.md: title: ');
    expect(await listArticles()).toEqual([]);
  });

  it('rejects a directory without markdown files', async () => {
    await expect(importFiles({}, { isReplacement: true })).rejects.toThrow('contains no .md file');
  });
});

describe('bundled articles', () => {
  it('cover the four topics', async () => {
    await importResources(server);

    const topics = new Set((await listArticles()).map((article) => article.topic));

    expect([...topics]).toEqual(['Finding care', 'ARFID', 'Caregivers', 'Teens and adults']);
  });

  it('contain no wording about quantities or grades', async () => {
    await importResources(server);

    const text = JSON.stringify(await listArticles());

    expect(text).not.toMatch(PROHIBITED_WORD_PATTERN);
  });
});
