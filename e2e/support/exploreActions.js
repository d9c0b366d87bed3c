import { buildProviders } from '../../server/dev/seed/providers.js';
import { importProviders } from '../../server/src/providers/importProviders.js';
import { importResources } from '../../server/src/resources/importResources.js';
import { signIn } from './preview.js';

export async function importExploreContent(server) {
  await importResources(server);
  await importProviders(server.db, buildProviders());
}

/** Signs in to a new account and skips Connect, which opens Resources. */
export async function signInAsVisitor(page, server) {
  await signIn(page, server, 'visitor@example.org');
  await page.getByRole('button', { name: 'Not yet' }).click();
}
