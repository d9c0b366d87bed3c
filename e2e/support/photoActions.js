import { Buffer } from 'node:buffer';

import { setPermissions } from './preview.js';

/** Runs in the browser, and returns a base64 PNG of 2400 × 1800 pixels. */
function drawPlate() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 });
  const context = canvas.getContext('2d');
  const shapes = [
    ['burlywood', 0, 0, 2400, 1800, 0],
    ['white', 480, 180, 1440, 1440, 720],
    ['whitesmoke', 660, 360, 1080, 1080, 540],
    ['darkorange', 880, 620, 110, 560, 40],
    ['coral', 1030, 570, 110, 620, 40],
    ['darkorange', 1180, 650, 110, 560, 40],
    ['yellowgreen', 1380, 780, 100, 100, 50],
    ['olivedrab', 1490, 870, 100, 100, 50],
    ['yellowgreen', 1370, 940, 100, 100, 50],
  ];
  for (const [color, ...geometry] of shapes) {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(...geometry);
    context.fill();
  }
  return canvas.toDataURL().split(',')[1];
}

export async function choosePhoto(page) {
  const buffer = Buffer.from(await page.evaluate(drawPlate), 'base64');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose photo' }).click(),
  ]);
  await fileChooser.setFiles({ name: 'plate.png', mimeType: 'image/png', buffer });
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
}

export async function attachMessagePhoto(page) {
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await choosePhoto(page);
}

export function denyPhotoPermission(page) {
  return setPermissions(page.context(), new URL(page.url()).origin, []);
}

/** Resolves with 0 until the photo inside `container` has loaded. */
export function getPhotoWidth(container) {
  return container
    .getByRole('img', { name: 'Photo' })
    .last()
    .evaluate((image) => image.naturalWidth);
}

export function rejectPhotoUploads(page) {
  return page.route('**/photos/*', (route) =>
    route.fulfill({ status: 422, json: { error: { code: 'photo_unsupported' } } }),
  );
}
