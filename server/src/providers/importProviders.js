import { normalizeText } from '../common/text.js';
import { deleteAllProviders, listFilterValues, upsertProvider } from './queries.js';

/** Returns a function that maps equivalent texts, such as "Québec" and "quebec", to the first. */
function createSpellingResolver(knownTexts) {
  const spellings = new Map(knownTexts.map((text) => [normalizeText(text), text]));
  return function resolveSpelling(text) {
    const key = normalizeText(text);
    if (!spellings.has(key)) {
      spellings.set(key, text);
    }
    return spellings.get(key);
  };
}

/**
 * Adds or updates all of `providers`, or none of them. Each region and specialty keeps one
 * spelling, so that a filter lists it once. With `isReplacement`, the directory is emptied first.
 */
export function importProviders(db, providers, { isReplacement = false } = {}) {
  return db.transaction(async (transaction) => {
    if (isReplacement) {
      await deleteAllProviders(transaction);
    }
    const { regions, specialties } = await listFilterValues(transaction);
    const resolveRegion = createSpellingResolver(regions);
    const resolveSpecialty = createSpellingResolver(specialties);

    for (const provider of providers) {
      await upsertProvider(transaction, {
        ...provider,
        region: resolveRegion(provider.region),
        specialties: [...new Set(provider.specialties.map(resolveSpecialty))],
      });
    }
  });
}
