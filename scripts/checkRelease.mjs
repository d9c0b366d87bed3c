// Prints the sizes of the output of `npm run export:release`, and fails when a bundle contains a
// module of the project's tooling.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = path.resolve(import.meta.dirname, '../dist');
// A source map's paths are relative to the project root, with a leading slash.
const APP_MODULE_PATH = '/App.js';
const TOOLING_PATH_PATTERN = /^\/(bench|dev|e2e|scripts|server|test)\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, filePath), 'utf8'));
}

function formatTotalSize(filePaths) {
  const sizeBytes = [...new Set(filePaths)]
    .map((filePath) => statSync(path.join(EXPORT_DIRECTORY, filePath)).size)
    .reduce((sum, size) => sum + size, 0);
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

function checkModules(bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  if (!sources.includes(APP_MODULE_PATH)) {
    throw new Error(`${bundlePath}.map lacks ${APP_MODULE_PATH}, so its path format is unknown`);
  }
  const toolingPaths = sources.filter((source) => TOOLING_PATH_PATTERN.test(source));
  if (toolingPaths.length > 0) {
    throw new Error(`${bundlePath} contains tooling modules: ${toolingPaths.join(', ')}`);
  }
}

const { fileMetadata } = readJson('metadata.json');
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(`${platform}: ${formatTotalSize([bundle])} of bytecode, ${assetSize} of assets`);
  checkModules(bundle);
}
