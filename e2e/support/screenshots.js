import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { setTextScale } from './textScale.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const BLOCKING_IMPACTS = ['serious', 'critical'];

/** Longer than the stack, dialog and selection animations, which run in JavaScript. */
const ANIMATION_DURATION_MS = 400;

// The tall viewports show the content below the fold.
const VARIANTS = [
  { suffix: '320', width: 320, height: 1400, textScale: 1 },
  { suffix: '430', width: 430, height: 1400, textScale: 1 },
  { suffix: 'large-text', width: 390, height: 1400, textScale: 2 },
];

async function saveScreenshot(page, name) {
  await page.clock.runFor(ANIMATION_DURATION_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}

async function saveOfflineScreenshot(page, name) {
  const isOnline = await page.evaluate(() => navigator.onLine);
  await page.context().setOffline(true);
  await saveScreenshot(page, name);
  await page.context().setOffline(!isOnline);
}

async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Saves screenshots/`name`.png, and fails on a serious or critical axe violation. */
export async function captureScreen(page, name) {
  await saveScreenshot(page, name);
  expect(await listAccessibilityViolations(page)).toEqual([]);
}

/** Like `captureScreen`, plus variants: offline, 320 and 430 points wide, and 200% text. */
export async function captureScreenVariants(page, name) {
  await captureScreen(page, name);
  await saveOfflineScreenshot(page, `variants/${name}-offline`);
  for (const { suffix, width, height, textScale } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await setTextScale(page, textScale);
    await saveScreenshot(page, `variants/${name}-${suffix}`);
  }
}
