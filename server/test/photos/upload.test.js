import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createActiveProfile, createFamilyClient } from '../support/factories.js';
import { buildImage, createPhoto, uploadPhoto } from '../support/photoFactories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"><rect width="8" height="8"/></svg>';
const jpegBytes = await buildImage({ width: 800, height: 800 }).jpeg().toBuffer();

async function uploadAndDownload(bytes, query) {
  const { profile, family } = await createActiveProfile(server);
  const { photoUrl } = await createPhoto(family, profile, { bytes });
  const response = await family.get(photoUrl, query);
  return response.body;
}

/** Black on the left and white on the right, with a GPS position and a clockwise EXIF rotation. */
function createCameraJpeg() {
  return buildImage({ width: 20, height: 20, background: 'black' })
    .extend({ right: 20, background: 'white' })
    .withExif({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 31/1 0/1', GPSMapDatum: 'WGS-84' },
    })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

describe.each(['full', 'thumbnail'])('the %s image', (size) => {
  it('is rotated upright', async () => {
    const output = await uploadAndDownload(await createCameraJpeg(), { size });

    const quadrants = await sharp(output)
      .resize(2, 2, { fit: 'fill' })
      .threshold()
      .extractChannel(0)
      .raw()
      .toBuffer();
    expect([...quadrants]).toEqual([0, 0, 255, 255]);
    expect(await sharp(output).metadata()).toMatchObject({ width: 20, height: 40 });
  });

  it('has no GPS data or other metadata', async () => {
    const input = await createCameraJpeg();

    const output = await uploadAndDownload(input, { size });

    const { exif, icc, xmp, orientation } = await sharp(output).metadata();
    expect([input.includes('WGS-84'), output.includes('WGS-84')]).toEqual([true, false]);
    expect({ exif, icc, xmp, orientation }).toEqual({});
  });
});

describe('PUT /photos/{id}', () => {
  it.each([
    ['full', { width: 2048, height: 1024 }],
    ['thumbnail', { width: 640, height: 320 }],
  ])('scales a large image down to size %s', async (size, expectedDimensions) => {
    const input = await buildImage({ width: 3000, height: 1500 }).jpeg().toBuffer();

    const output = await uploadAndDownload(input, { size });

    expect(await sharp(output).metadata()).toMatchObject(expectedDimensions);
  });

  it.each(['png', 'webp'])('converts %s to JPEG', async (format) => {
    const output = await uploadAndDownload(await buildImage().toFormat(format).toBuffer());

    expect(await sharp(output).metadata()).toMatchObject({ format: 'jpeg' });
  });

  it('returns 200 for a repeat and keeps the stored image', async () => {
    const { profile, family } = await createActiveProfile(server);
    const photo = await createPhoto(family, profile, { bytes: jpegBytes });

    const response = await uploadPhoto(family, profile, { id: photo.id });

    const download = await family.get(photo.photoUrl);
    expect(response).toMatchObject({ status: 200, body: photo });
    expect(await sharp(download.body).metadata()).toMatchObject({ width: 800 });
  });

  it.each([
    ['an SVG', SVG],
    ['a text file named .jpg', 'Shopping list'],
    ['an empty file', ''],
    ['a truncated JPEG', jpegBytes.subarray(0, 1000)],
  ])('returns 422 for %s', async (_, bytes) => {
    const { profile, family } = await createActiveProfile(server);

    const response = await uploadPhoto(family, profile, { bytes });

    expect(response.status).toBe(422);
    expect(response.body.error).toEqual({
      code: 'photo_unsupported',
      message: 'file: must be a complete JPEG, PNG or WebP image',
    });
  });

  it('returns 413 for an image of more than 50 megapixels', async () => {
    const { profile, family } = await createActiveProfile(server);
    const bytes = await buildImage({ width: 10_000, height: 5001 }).jpeg().toBuffer();

    const response = await uploadPhoto(family, profile, { bytes });

    expect(response.status).toBe(413);
    expect(response.body.error.message).toBe('file: exceeds 50000000 pixels');
  });

  it.each([10_485_761, 12_000_000])('returns 413 for a file of %i bytes', async (byteCount) => {
    const { profile, family } = await createActiveProfile(server);

    const response = await uploadPhoto(family, profile, {
      bytes: Buffer.concat([jpegBytes], byteCount),
    });

    expect(response.status).toBe(413);
    expect(response.body.error.message).toBe('file: exceeds 10485760 bytes');
  });

  it('returns 400 when the file field is text', async () => {
    const { profile, family } = await createActiveProfile(server);
    const form = new FormData();
    form.set('file', '[object Object]');

    const response = await family.put(`/photos/${randomUUID()}?profileId=${profile.id}`, form);

    expect(response.status).toBe(400);
  });

  it("returns 403 for the id of another profile's photo", async () => {
    const { profile, family } = await createActiveProfile(server);
    const other = await createActiveProfile(server);
    const { id } = await createPhoto(other.family, other.profile);

    const response = await uploadPhoto(family, profile, { id });

    expect(response.status).toBe(403);
  });

  it('returns 403 for another family', async () => {
    const { profile } = await createActiveProfile(server);

    const response = await uploadPhoto(await createFamilyClient(server), profile);

    expect(response.status).toBe(403);
  });
});
