import path from 'node:path';

const EXPORT_DIRECTORY = path.resolve(import.meta.dirname, '../../dev/dist');
const EXPORT_PATH_PATTERN = /^\/($|_expo\/|assets\/)/;
const SAFE_AREA_INSETS = { top: 47, bottom: 20 };

/** Grants `permissions` to the preview at `origin`. Chromium denies every other permission. */
export async function setPermissions(context, origin, permissions) {
  await context.clearPermissions();
  // Chromium treats a page served from disk as public, so its socket to `origin` needs permission.
  await context.grantPermissions(['local-network-access', ...permissions], { origin });
}

/**
 * Opens the exported preview in a new page of `context`. Its files are served from disk, so a
 * reload works offline, as a cold start does on a phone.
 */
export async function openPreview(context, server) {
  await context.route(
    ({ pathname }) => EXPORT_PATH_PATTERN.test(pathname),
    (route) => {
      const pathname = decodeURIComponent(new URL(route.request().url()).pathname);
      const fileName = pathname === '/' ? 'index.html' : pathname;
      return route.fulfill({ path: path.join(EXPORT_DIRECTORY, fileName) });
    },
  );
  await setPermissions(context, server.url, ['camera']);
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.goto(`${server.url}/?apiUrl=${server.url}`);
  return page;
}

/** Signs in on the welcome screen with the code that `server` mails to `email`. */
export async function signIn(page, server, email) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
  const codeInput = page.getByLabel('Sign-in code');
  await codeInput.waitFor();
  const mail = server.mailer.messages.findLast(({ to }) => to === email);
  await codeInput.fill(mail.text.match(/code=(\d{8})/)[1]);
  await codeInput.waitFor({ state: 'detached' });
}
