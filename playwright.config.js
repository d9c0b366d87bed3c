const { existsSync } = require('node:fs');
const { availableParallelism } = require('node:os');
const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Each worker's server opens up to 11 connections, and PostgreSQL allows 100 by default. */
const MAX_WORKER_COUNT = 6;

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
  retries: process.env.CI ? 2 : 0,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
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
