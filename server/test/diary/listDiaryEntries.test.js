import { describe, expect, it } from 'vitest';
import { createDiaryEntries } from '../support/diaryFactories.js';
import { addMember, createActiveProfile, createFamilyClient } from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function createTwoDiaries() {
  const { profile, family, clinician } = await createActiveProfile(server);
  const secondMember = await addMember(server, profile);
  await createDiaryEntries(family, profile, { '2027-01-12': 1, '2027-01-13': 2 });
  await createDiaryEntries(secondMember, profile, { '2027-01-12': 5 });
  return { profileId: profile.id, family, clinician };
}

function listScores(...responses) {
  return responses.flatMap(({ body }) => body.items.map((entry) => entry.score));
}

describe('GET /diary', () => {
  it("returns only a member's own entries, newest first", async () => {
    const { profileId, family } = await createTwoDiaries();

    const response = await family.get('/diary', { profileId });

    expect(listScores(response)).toEqual([2, 1]);
  });

  it("returns two caregivers' entries of one day to the care team", async () => {
    const { profileId, clinician } = await createTwoDiaries();

    const response = await clinician.get('/diary', { profileId });

    expect(listScores(response).sort()).toEqual([1, 2, 5]);
  });

  it('returns each entry once when a page ends within a day', async () => {
    const { profileId, clinician } = await createTwoDiaries();
    const firstPage = await clinician.get('/diary', { profileId, limit: 2 });

    const secondPage = await clinician.get('/diary', {
      profileId,
      cursor: firstPage.body.nextCursor,
    });

    expect(listScores(firstPage, secondPage).sort()).toEqual([1, 2, 5]);
    expect(secondPage.body.nextCursor).toBeNull();
  });

  it('returns 403 for another family', async () => {
    const { profileId } = await createTwoDiaries();
    const otherFamily = await createFamilyClient(server);

    const response = await otherFamily.get('/diary', { profileId });

    expect(response.status).toBe(403);
  });
});
