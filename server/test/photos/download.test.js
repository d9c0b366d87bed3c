import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { archiveProfile } from '../../src/profiles/lifecycle.js';
import { createApiClient } from '../support/apiClient.js';
import { addMember, createActiveProfile } from '../support/factories.js';
import { sendMessage } from '../support/messageFactories.js';
import { createPhoto } from '../support/photoFactories.js';
import { createMealLog } from '../support/recordFactories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function createProfileWithPhoto() {
  const { profile, family, clinician } = await createActiveProfile(server);
  const { id: photoId, photoUrl } = await createPhoto(family, profile);
  return { profile, family, clinician, photoId, photoUrl };
}

describe('GET /photos/{id}', () => {
  it('serves an uncacheable JPEG to the care team', async () => {
    const { clinician, photoUrl } = await createProfileWithPhoto();

    const response = await clinician.get(photoUrl);

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  });

  it.each([
    ['message', sendMessage],
    ['meal', createMealLog],
  ])('serves the photo of a %s to another member', async (_, createEntry) => {
    const { profile, family, photoId, photoUrl } = await createProfileWithPhoto();
    const member = await addMember(server, profile);
    await createEntry(family, profile, { photoId });

    const response = await member.get(photoUrl);

    expect(response.status).toBe(200);
  });

  it('returns 403 to a later member for the photo of an earlier message', async () => {
    const { profile, family, photoId, photoUrl } = await createProfileWithPhoto();
    const { sequence } = await sendMessage(family, profile, { photoId });
    const laterMember = await addMember(server, profile, { visibleAfterSequence: sequence });

    const response = await laterMember.get(photoUrl, { size: 'thumbnail' });

    expect(response.status).toBe(403);
  });

  it('returns 403 to another member for the photo of a deleted meal', async () => {
    const { profile, family, photoId, photoUrl } = await createProfileWithPhoto();
    const member = await addMember(server, profile);
    const mealLog = await createMealLog(family, profile, { photoId });
    await family.delete(`/meal-logs/${mealLog.id}`);

    const response = await member.get(photoUrl);

    expect(response.status).toBe(403);
  });

  it.each(['family', 'clinician'])("returns 403 for another profile's %s", async (role) => {
    const { photoUrl } = await createProfileWithPhoto();
    const other = await createActiveProfile(server);

    const response = await other[role].get(photoUrl);

    expect(response.status).toBe(403);
  });

  it('returns 403 for the uploader once the profile is archived', async () => {
    const { profile, family, photoUrl } = await createProfileWithPhoto();
    await archiveProfile(server.db, profile.id);

    const response = await family.get(photoUrl);

    expect(response.status).toBe(403);
  });

  it('returns 401 without a session', async () => {
    const { photoUrl } = await createProfileWithPhoto();

    const response = await createApiClient(server).get(photoUrl);

    expect(response.status).toBe(401);
  });

  it('returns 404 for an unknown id', async () => {
    const { family } = await createActiveProfile(server);

    const response = await family.get(`/photos/${randomUUID()}`);

    expect(response.status).toBe(404);
  });
});
