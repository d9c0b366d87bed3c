import { readFile } from 'node:fs/promises';
import { parseProviderCsv } from '../../providers/csvParser.js';
import { importProviders } from '../../providers/importProviders.js';
import { importResources } from '../../resources/importResources.js';

export async function importResourceDirectory(dependencies, directory, { replace: isReplacement }) {
  const { articleCount } = await importResources(dependencies, { directory, isReplacement });
  return `Articles imported: ${articleCount}.`;
}

export async function importProviderFile({ db }, filePath, { replace: isReplacement }) {
  const { providers, ignoredHeaders } = parseProviderCsv(await readFile(filePath));
  await importProviders(db, providers, { isReplacement });

  const summary = `Providers imported: ${providers.length}.`;
  return ignoredHeaders.length > 0
    ? `${summary} Ignored columns: ${ignoredHeaders.join(', ')}.`
    : summary;
}
