import { describe, expect, it } from 'vitest';
import { putDiaryEntry } from '../support/diaryFactories.js';
import { addMember, createActiveProfile, createFamilyClient } from '../support/factories.js';
import { getFailure } from '../support/responses.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('PUT /diary/{date}', () => {
  it('returns 201 with the new entry', async () => {
    const family = await createFamilyClient(server, { name: 'Jordan' });
    const { profile } = await createActiveProfile(server, { family });

    const response = await putDiaryEntry(family, profile, {
      id: '0b9c7a52-6f0e-4d55-9a43-1f4f6f1d2c01',
      score: 2,
      tags: [' Tired ', 'Hopeful', 'Tired'],
      note: 'He stayed at the table.',
      recordedAt: '2027-01-13T06:30:00-05:00',
    });

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      id: '0b9c7a52-6f0e-4d55-9a43-1f4f6f1d2c01',
      profileId: profile.id,
      date: '2027-01-13',
      kind: 'caregiverStress',
      score: 2,
      tags: ['Tired', 'Hopeful'],
      note: 'He stayed at the table.',
      createdBy: family.user.id,
      authorName: 'Jordan',
      recordedAt: '2027-01-13T11:30:00.000Z',
    });
  });

  it('sets kind to selfMood on a self profile, whatever the client sends', async () => {
    const { profile, family } = await createActiveProfile(server, { subjectType: 'self' });

    const response = await putDiaryEntry(family, profile, { kind: 'caregiverStress' });

    expect(response.body.kind).toBe('selfMood');
  });

  it.each([
    ['an equal', '2027-01-13T19:00:00Z'],
    ['an older', '2027-01-13T18:00:00Z'],
  ])('returns 200 with the stored entry for %s recordedAt', async (_, recordedAt) => {
    const { profile, family } = await createActiveProfile(server);
    const { body: entry } = await putDiaryEntry(family, profile, { score: 2 });

    const response = await putDiaryEntry(family, profile, { id: entry.id, score: 5, recordedAt });

    expect(response).toMatchObject({ status: 200, body: { score: 2 } });
  });

  it('replaces the content on a same-day edit', async () => {
    const { profile, family } = await createActiveProfile(server);
    const { body: entry } = await putDiaryEntry(family, profile, { tags: ['Tired'], note: 'Late' });

    const response = await putDiaryEntry(family, profile, {
      id: entry.id,
      score: 1,
      recordedAt: '2027-01-13T20:00:00Z',
    });

    expect(response).toMatchObject({ status: 200, body: { score: 1, tags: [], note: null } });
  });

  it("edits the day's entry when a second device sends another id", async () => {
    const { profile, family } = await createActiveProfile(server);
    const { body: entry } = await putDiaryEntry(family, profile, { score: 2 });

    const response = await putDiaryEntry(family, profile, {
      score: 4,
      recordedAt: '2027-01-13T20:00:00Z',
    });

    expect(response).toMatchObject({ status: 200, body: { id: entry.id, score: 4 } });
  });

  it('keeps the newest of concurrent writes', async () => {
    const { profile, family } = await createActiveProfile(server);

    await Promise.all(
      [3, 5, 1, 4, 2].map((score) =>
        putDiaryEntry(family, profile, { score, recordedAt: `2027-01-13T0${score}:00:00Z` }),
      ),
    );

    const { body } = await family.get('/diary', { profileId: profile.id });
    expect(body.items).toMatchObject([{ score: 5 }]);
  });

  it('stores an entry that syncs three days late under its own date', async () => {
    const { profile, family } = await createActiveProfile(server);

    const response = await putDiaryEntry(family, profile, { date: '2027-01-10' });

    expect(response).toMatchObject({ status: 201, body: { date: '2027-01-10' } });
  });

  it("accepts a day's first entry that was saved after midnight", async () => {
    const { profile, family } = await createActiveProfile(server);

    const response = await putDiaryEntry(family, profile, {
      date: '2027-01-12',
      recordedAt: '2027-01-13T00:05:00Z',
    });

    expect(response.status).toBe(201);
  });

  it('accepts an edit from the same local day that syncs three days late', async () => {
    const { profile, family } = await createActiveProfile(server);
    await putDiaryEntry(family, profile, { date: '2027-01-10', score: 2 });

    const response = await putDiaryEntry(family, profile, {
      date: '2027-01-10',
      score: 4,
      recordedAt: '2027-01-10T23:50:00-08:00',
    });

    expect(response).toMatchObject({ status: 200, body: { score: 4 } });
  });

  it('returns 422 and keeps the entry for an edit after local midnight', async () => {
    const { profile, family } = await createActiveProfile(server);
    await putDiaryEntry(family, profile, { date: '2027-01-12', score: 2 });

    const response = await putDiaryEntry(family, profile, {
      date: '2027-01-12',
      score: 4,
      recordedAt: '2027-01-13T00:10:00+02:00',
    });

    const { body } = await family.get('/diary', { profileId: profile.id });
    expect(getFailure(response)).toEqual([422, 'diary_edit_closed']);
    expect(body.items).toMatchObject([{ score: 2 }]);
  });

  it.each([
    ['2027-01-14', 201],
    ['2027-01-15', 422],
    ['2027-02-30', 400],
    ['0000-01-01', 400],
  ])('answers date %s with status %i on 2027-01-13', async (date, expectedStatus) => {
    const { profile, family } = await createActiveProfile(server);

    const response = await putDiaryEntry(family, profile, {
      date,
      recordedAt: '2027-01-13T12:00:00Z',
    });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['score', 0],
    ['score', 6],
    ['tags', ['a', 'b', 'c', 'd']],
    ['tags', ['x'.repeat(31)]],
    ['tags', ['\0']],
    ['note', 'x'.repeat(2001)],
  ])('returns 400 that names an invalid %s (case %#)', async (field, value) => {
    const { profile, family } = await createActiveProfile(server);

    const response = await putDiaryEntry(family, profile, { [field]: value });

    expect(response.status).toBe(400);
    expect(response.body.error.message).toContain(field);
  });

  it('stores tags that contain array literal syntax unchanged', async () => {
    const { profile, family } = await createActiveProfile(server);

    const response = await putDiaryEntry(family, profile, { tags: ['a,"b"}', 'NULL', '\\{'] });

    expect(response.body.tags).toEqual(['a,"b"}', 'NULL', '\\{']);
  });

  it("returns 403 for the id of another member's entry, and keeps that entry", async () => {
    const { profile, family } = await createActiveProfile(server);
    const secondMember = await addMember(server, profile);
    const { body: entry } = await putDiaryEntry(family, profile, { score: 2 });

    const response = await putDiaryEntry(secondMember, profile, {
      id: entry.id,
      score: 5,
      recordedAt: '2027-01-13T21:00:00Z',
    });

    const { body } = await family.get('/diary', { profileId: profile.id });
    expect(getFailure(response)).toEqual([403, 'forbidden']);
    expect(body.items).toEqual([entry]);
  });

  it('returns 403 for a clinician', async () => {
    const { profile, clinician } = await createActiveProfile(server);

    const response = await putDiaryEntry(clinician, profile);

    expect(response.status).toBe(403);
  });

  it('publishes profile:changed to the care team', async () => {
    const { profile, family, clinician } = await createActiveProfile(server);
    const event = waitForEvent(await connectSocket(server, clinician), 'profile:changed');

    await putDiaryEntry(family, profile);

    expect(await event).toEqual({ profileId: profile.id });
  });
});
