import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Resolves to the path of a directory with `contentsByFileName`, removed when the test ends. */
export async function createTemporaryDirectory(contentsByFileName) {
  const directory = await mkdtemp(path.join(tmpdir(), 'sideplate-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [fileName, content] of Object.entries(contentsByFileName)) {
    await writeFile(path.join(directory, fileName), content);
  }
  return directory;
}
