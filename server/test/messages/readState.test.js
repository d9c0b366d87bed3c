import { describe, expect, it } from 'vitest';
import { archiveProfile } from '../../src/profiles/lifecycle.js';
import { addClinician, addMember, createActiveProfile } from '../support/factories.js';
import { listMessages, markMessageRead, sendMessage } from '../support/messageFactories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function getUnreadCount(client) {
  const response = await client.get('/message-threads');
  return response.body.totalUnreadCount;
}

describe('POST /messages/read', () => {
  it('sets readAt up to lastMessageId only', async () => {
    const { profile, family, clinician } = await createActiveProfile(server);
    await sendMessage(family, profile);
    const secondMessage = await sendMessage(family, profile);
    await sendMessage(family, profile);

    const response = await markMessageRead(clinician, secondMessage);

    expect(response.status).toBe(204);
    expect(await listMessages(family, profile)).toMatchObject([
      { readAt: null },
      { readAt: '2027-01-13T12:00:00.000Z' },
      { readAt: '2027-01-13T12:00:00.000Z' },
    ]);
  });

  it("keeps the first reader's readAt", async () => {
    const { profile, family, clinician } = await createActiveProfile(server);
    const message = await sendMessage(family, profile);
    await markMessageRead(clinician, message);
    server.clock.advanceBy({ hours: 1 });

    await markMessageRead(await addClinician(server, profile), message);

    expect(await listMessages(family, profile)).toMatchObject([
      { readAt: '2027-01-13T12:00:00.000Z' },
    ]);
  });

  it("leaves readAt null when the reader is on the sender's side", async () => {
    const { profile, family } = await createActiveProfile(server);
    const member = await addMember(server, profile);
    const message = await sendMessage(family, profile);

    await markMessageRead(member, message);

    expect(await listMessages(family, profile)).toMatchObject([{ readAt: null }]);
  });

  it('leaves readAt null on a message that a later member cannot see', async () => {
    const { profile, clinician } = await createActiveProfile(server);
    const { sequence } = await sendMessage(clinician, profile);
    const laterMember = await addMember(server, profile, { visibleAfterSequence: sequence });

    await markMessageRead(laterMember, await sendMessage(clinician, profile));

    expect(await listMessages(clinician, profile)).toMatchObject([
      { readAt: '2027-01-13T12:00:00.000Z' },
      { readAt: null },
    ]);
  });

  it('never moves the read position backward', async () => {
    const { profile, family, clinician } = await createActiveProfile(server);
    const firstMessage = await sendMessage(clinician, profile);
    const secondMessage = await sendMessage(clinician, profile);
    await markMessageRead(family, secondMessage);

    await markMessageRead(family, firstMessage);

    const response = await family.get('/messages', { profileId: profile.id });
    expect(response.body.lastReadSequence).toBe(secondMessage.sequence);
  });

  it("returns 404 for another profile's lastMessageId", async () => {
    const { profile, family } = await createActiveProfile(server);
    const other = await createActiveProfile(server);
    const { id } = await sendMessage(other.family, other.profile);

    const response = await markMessageRead(family, { id, profileId: profile.id });

    expect(response.status).toBe(404);
  });
});

describe('unread count', () => {
  it('counts the messages after the read position', async () => {
    const { profile, family, clinician } = await createActiveProfile(server);
    await markMessageRead(family, await sendMessage(clinician, profile));

    await sendMessage(clinician, profile);
    await sendMessage(clinician, profile);

    expect(await getUnreadCount(family)).toBe(2);
  });

  it("omits the user's own messages", async () => {
    const { profile, family } = await createActiveProfile(server);

    await sendMessage(family, profile);

    expect(await getUnreadCount(family)).toBe(0);
  });

  it("is not cleared by a colleague's reading", async () => {
    const { profile, family, clinician } = await createActiveProfile(server);
    const colleague = await addClinician(server, profile);

    await markMessageRead(clinician, await sendMessage(family, profile));

    expect([await getUnreadCount(clinician), await getUnreadCount(colleague)]).toEqual([0, 1]);
  });

  it("includes a deleted account's messages", async () => {
    const { profile, clinician } = await createActiveProfile(server);
    const member = await addMember(server, profile);
    await sendMessage(member, profile);

    await member.delete('/account');

    expect(await getUnreadCount(clinician)).toBe(1);
  });

  it('can be cleared by a clinician of an archived profile', async () => {
    const { profile, family, clinician } = await createActiveProfile(server);
    const message = await sendMessage(family, profile);
    await archiveProfile(server.db, profile.id);

    await markMessageRead(clinician, message);

    expect(await getUnreadCount(clinician)).toBe(0);
  });
});
