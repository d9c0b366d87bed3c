import { describe, expect, it } from 'vitest';
import { parseArticle } from '../../src/resources/articleParser.js';

const FRONT_MATTER = '---\ntitle: ARFID: a guide\ntopic: ARFID\n---\n';

describe('parseArticle', () => {
  it.each([
    ['plain front matter', `${FRONT_MATTER}Text`],
    ['a BOM and CRLF', `\uFEFF${FRONT_MATTER.replaceAll('\n', '\r\n')}Text\r\n`],
    ['quoted values', `---\ntitle: "ARFID: a guide"\ntopic: 'ARFID'\n---\nText`],
    [
      'capitalized and unknown keys',
      '---\nTopic: ARFID\ntags: x\nTitle: ARFID: a guide\n---\nText',
    ],
    ['a folded value', '---\ntitle: >-\n  ARFID:\n  a guide\ntopic: ARFID\n---\nText'],
  ])('reads %s', (_, text) => {
    const { article } = parseArticle(text);

    expect(article).toEqual({ title: 'ARFID: a guide', topic: 'ARFID', body: 'Text', minutes: 1 });
  });

  it('keeps a horizontal rule in the body', () => {
    const { article } = parseArticle(`${FRONT_MATTER}Above\n\n---\n\nBelow`);

    expect(article.body).toBe('Above\n\n---\n\nBelow');
  });

  it('rounds the reading time up at 200 words a minute', () => {
    const { article } = parseArticle(FRONT_MATTER + 'word '.repeat(401));

    expect(article.minutes).toBe(3);
  });

  it.each([
    ['no front matter', '# Title', 'must start with "title:" and "topic:"'],
    ['a missing topic', '---\ntitle: Rest\n---\nText', 'topic: is missing'],
    ['an empty body', FRONT_MATTER, 'body: '],
    ['an image', `${FRONT_MATTER}![](https://example.org/a.png)`, 'must not contain images'],
    ['an http link', `${FRONT_MATTER}[Site](http://example.org)`, 'links must start with https:'],
    ['undecodable bytes', `${FRONT_MATTER}Caf\uFFFD`, 'must be encoded as UTF-8'],
  ])('reports %s', (_, text, expectedIssue) => {
    expect(parseArticle(text)).toEqual({ issues: [expect.stringContaining(expectedIssue)] });
  });
});
