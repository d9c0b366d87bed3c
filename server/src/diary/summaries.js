import { computeAverage } from '../progress/aggregates.js';

export function summarizeDiary({ kind, entries }) {
  const average = computeAverage(entries.map((entry) => entry.score));
  return { kind, average, entryCount: entries.length };
}

/** `entries` are one author's, and not empty. */
export function summarizeAuthor(entries) {
  const [{ kind, createdBy, authorName }] = entries;
  const { average, entryCount } = summarizeDiary({ kind, entries });
  return { authorId: createdBy, authorName, average, entryCount };
}
