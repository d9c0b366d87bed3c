import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { archiveProfile } from '../../src/profiles/lifecycle.js';
import { addMember, createActiveProfile, createClinicianClient } from '../support/factories.js';
import { buildMessage, listMessages, sendMessage } from '../support/messageFactories.js';
import { createPhoto, uploadPhoto } from '../support/photoFactories.js';
import { getFailure, listSortedStatuses, runInParallel } from '../support/responses.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('POST /messages', () => {
  it('returns the new message with its sender', async () => {
    const clinician = await createClinicianClient(server, {
      name: 'Dana Reyes',
      title: 'Dietitian',
    });
    const { profile } = await createActiveProfile(server, { clinician });
    const request = buildMessage(profile, { body: '  That is a big step.\n' });

    const response = await clinician.post('/messages', request);

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      id: request.id,
      profileId: profile.id,
      sequence: expect.any(Number),
      senderId: clinician.user.id,
      senderName: 'Dana Reyes',
      senderTitle: 'Dietitian',
      senderRole: 'clinician',
      body: 'That is a big step.',
      photoId: null,
      photoUrl: null,
      recordedAt: '2027-01-13T11:30:00.000Z',
      sentAt: '2027-01-13T12:00:00.000Z',
      readAt: null,
    });
  });

  it.each([
    ['an older', '2027-01-13T11:00:00Z', 'original'],
    ['an equal', '2027-01-13T11:30:00Z', 'original'],
    ['a newer', '2027-01-13T11:31:00Z', 'changed'],
  ])('returns 200 for a stored id with %s recordedAt', async (_, recordedAt, expectedBody) => {
    const { profile, family } = await createActiveProfile(server);
    const { id, sequence } = await sendMessage(family, profile, { body: 'original' });

    const response = await family.post(
      '/messages',
      buildMessage(profile, { id, body: 'changed', recordedAt }),
    );

    expect(response).toMatchObject({ status: 200, body: { sequence, body: expectedBody } });
  });

  it('stores concurrent repeats once', async () => {
    const { profile, family } = await createActiveProfile(server);
    const request = buildMessage(profile);

    const responses = await runInParallel(3, () => family.post('/messages', request));

    expect(listSortedStatuses(responses)).toEqual([200, 200, 201]);
  });

  it('stores text, a photo and text once each and in order when a queue is replayed', async () => {
    const { profile, family, clinician } = await createActiveProfile(server);
    const photoId = randomUUID();
    const firstText = buildMessage(profile, { body: 'first' });
    const photoMessage = buildMessage(profile, { body: '', photoId });
    await family.post('/messages', firstText);
    await uploadPhoto(family, profile, { id: photoId });
    await family.post('/messages', photoMessage);

    await family.post('/messages', firstText);
    await uploadPhoto(family, profile, { id: photoId });
    await family.post('/messages', photoMessage);
    await sendMessage(family, profile, { body: 'last' });

    expect(await listMessages(clinician, profile)).toMatchObject([
      { body: 'last' },
      { body: '', photoUrl: `/photos/${photoId}` },
      { body: 'first' },
    ]);
  });

  it("neither returns nor edits another sender's message", async () => {
    const { profile, family, clinician } = await createActiveProfile(server);
    const { id } = await sendMessage(clinician, profile, { body: 'original' });

    const response = await family.post(
      '/messages',
      buildMessage(profile, { id, recordedAt: '2027-01-14T00:00:00Z' }),
    );

    expect(response.status).toBe(403);
    expect(await listMessages(family, profile)).toMatchObject([{ body: 'original' }]);
  });

  it("refuses the id of the sender's message on another profile", async () => {
    const { profile, family } = await createActiveProfile(server);
    const sibling = await createActiveProfile(server, { family });
    const { id } = await sendMessage(family, sibling.profile);

    const response = await family.post('/messages', buildMessage(profile, { id }));

    expect(response.status).toBe(403);
  });

  it.each([
    ['is blank', '  '],
    ['exceeds 4,000 characters', 'a'.repeat(4001)],
    ['contains NUL', 'a\0b'],
  ])('returns 400 when body %s', async (_, body) => {
    const { profile, family } = await createActiveProfile(server);

    const response = await family.post('/messages', buildMessage(profile, { body }));

    expect(response.status).toBe(400);
    expect(response.body.error.message).toMatch(/^body: /);
  });

  it('returns 422 for a photoId that was never uploaded', async () => {
    const { profile, family } = await createActiveProfile(server);

    const response = await family.post(
      '/messages',
      buildMessage(profile, { photoId: randomUUID() }),
    );

    expect(getFailure(response)).toEqual([422, 'unknown_photo']);
  });

  it("returns 422 for another member's photoId", async () => {
    const { profile, family } = await createActiveProfile(server);
    const photo = await createPhoto(await addMember(server, profile), profile);

    const response = await family.post('/messages', buildMessage(profile, { photoId: photo.id }));

    expect(response.status).toBe(422);
  });

  it("returns 422 for another profile's photoId", async () => {
    const { profile, family } = await createActiveProfile(server);
    const sibling = await createActiveProfile(server, { family });
    const photo = await createPhoto(family, sibling.profile);

    const response = await family.post('/messages', buildMessage(profile, { photoId: photo.id }));

    expect(response.status).toBe(422);
  });

  it.each(['family', 'clinician'])('refuses the %s of an archived profile', async (role) => {
    const { profile, ...clients } = await createActiveProfile(server);
    await archiveProfile(server.db, profile.id);

    const response = await clients[role].post('/messages', buildMessage(profile));

    expect(response.body.error.code).toBe('profile_archived');
  });
});
