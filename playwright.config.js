const { existsSync } = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns undefined when PATH has no Chromium, which selects Playwright's own build. */
function findChromiumOnPath() {
  return process.env.PATH.split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
    .find((file) => existsSync(file));
}

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  build: { external: ['**/server/**'] },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    launchOptions: {
      args: ['--disable-gpu', '--font-render-hinting=none'],
      executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath(),
    },
  },
});
