import { test as baseTest, expect } from '@playwright/test';

import { seedDemoData } from '../../server/dev/seed/index.js';
import { openPreview, signIn } from './preview.js';
import { startTestServer } from './server.js';

const EXPECTED_CONSOLE_MESSAGES = [
  // Chromium logs every request that fails or is refused, which tests cause on purpose.
  /^Failed to load resource/,
  /^WebSocket connection to/,
  // Paper requests the native animation driver, which a browser lacks.
  /^Animated: `useNativeDriver` is not supported/,
];

function recordBrowserErrors(context, errors) {
  context.on('weberror', (webError) => errors.push(webError.error().stack));
  context.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !EXPECTED_CONSOLE_MESSAGES.some((pattern) => pattern.test(message.text()))) {
      errors.push(message.text());
    }
  });
}

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  async server({}, provideFixture) {
    const server = await startTestServer();
    await provideFixture(server);
    await server.stopServer();
  },

  /**
   * `openApp(user?)` returns the page of a separate phone, signed in as `user.email` if given. A
   * console warning or an unhandled rejection on any phone fails the test.
   */
  async openApp({ browser, server }, provideFixture) {
    const contexts = [];
    const browserErrors = [];

    await provideFixture(async (user) => {
      const context = await browser.newContext();
      contexts.push(context);
      recordBrowserErrors(context, browserErrors);
      await context.clock.install({ time: server.clock.now() });
      const page = await openPreview(context, server);
      if (user) {
        await signIn(page, server, user.email);
      }
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(browserErrors).toEqual([]);
  },

  /** `openDemoApp(email)` is `openApp` for a test login of the demo seed. */
  async openDemoApp({ server, openApp }, provideFixture) {
    await seedDemoData(server);
    await provideFixture((email) => openApp({ email }));
  },
});

export { expect };
