import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addMember, createActiveProfile, createFamilyClient } from '../support/factories.js';
import { beginTransaction, waitForBlockedStatements } from '../support/locks.js';
import { listMessages, sendMessage } from '../support/messageFactories.js';
import { listAllPages } from '../support/pages.js';
import { runInParallel, runInSequence } from '../support/responses.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

/** Holds `messageId` in an open transaction, so that its insert waits after taking a sequence. */
async function blockMessageInsert(messageId) {
  const { profile } = await createActiveProfile(server);
  const connection = await beginTransaction(server);
  await connection.query(
    `insert into messages (id, profile_id, sender_role, body, recorded_at, sent_at)
     values ($1, $2, 'family', '', now(), now())`,
    [messageId, profile.id],
  );
  return () => connection.query('rollback');
}

describe('GET /messages', () => {
  it('orders by arrival, not by recordedAt', async () => {
    const { profile, family, clinician } = await createActiveProfile(server);
    await sendMessage(clinician, profile, { body: 'online', recordedAt: '2027-01-13T10:00:00Z' });
    await sendMessage(family, profile, { body: 'queued', recordedAt: '2027-01-11T10:00:00Z' });

    const messages = await listMessages(clinician, profile);

    expect(messages.map((message) => message.body)).toEqual(['queued', 'online']);
  });

  it('pages through more than a page of concurrent sends without a gap or a repeat', async () => {
    const { profile, family, clinician } = await createActiveProfile(server);
    const sentMessages = await runInParallel(10, () => sendMessage(clinician, profile));

    const messages = await listAllPages(family, '/messages', { profileId: profile.id, limit: 3 });

    expect(messages).toEqual(
      sentMessages.sort((first, second) => second.sequence - first.sequence),
    );
  });

  it('returns 50 messages by default', async () => {
    const { profile, family } = await createActiveProfile(server);
    await runInSequence(51, () => sendMessage(family, profile));

    const messages = await listMessages(family, profile);

    expect(messages).toHaveLength(50);
  });

  it('keeps the next page stable when a message arrives between requests', async () => {
    const { profile, family } = await createActiveProfile(server);
    await sendMessage(family, profile, { body: 'first' });
    await sendMessage(family, profile, { body: 'second' });
    const firstPage = await family.get('/messages', { profileId: profile.id, limit: 1 });
    await sendMessage(family, profile, { body: 'third' });

    const response = await family.get('/messages', {
      profileId: profile.id,
      cursor: firstPage.body.nextCursor,
    });

    expect(response.body).toMatchObject({ items: [{ body: 'first' }], nextCursor: null });
  });

  it('shows no message while one with a lower sequence is uncommitted', async () => {
    const { profile, family, clinician } = await createActiveProfile(server);
    const id = randomUUID();
    const unblockInsert = await blockMessageInsert(id);
    const slowSend = sendMessage(family, profile, { id });
    await waitForBlockedStatements(server, 1);
    const laterSend = sendMessage(clinician, profile);
    await waitForBlockedStatements(server, 2);

    const messages = await listMessages(clinician, profile);
    await Promise.all([unblockInsert(), slowSend, laterSend]);

    expect(messages).toEqual([]);
  });

  it('hides earlier messages from a later member', async () => {
    const { profile, family } = await createActiveProfile(server);
    const { sequence } = await sendMessage(family, profile, { body: 'before' });
    const laterMember = await addMember(server, profile, { visibleAfterSequence: sequence });
    await sendMessage(family, profile, { body: 'after' });

    const messages = await listMessages(laterMember, profile);

    expect(messages).toMatchObject([{ body: 'after' }]);
  });

  it("keeps a deleted account's message on its side of the thread", async () => {
    const { profile, clinician } = await createActiveProfile(server);
    const member = await addMember(server, profile, { name: 'Sam' });
    await sendMessage(member, profile);
    await member.delete('/account');

    const messages = await listMessages(clinician, profile);

    expect(messages).toMatchObject([{ senderId: null, senderName: null, senderRole: 'family' }]);
  });

  it('returns 403 for another family', async () => {
    const { profile } = await createActiveProfile(server);
    const otherFamily = await createFamilyClient(server);

    const response = await otherFamily.get('/messages', { profileId: profile.id });

    expect(response.status).toBe(403);
  });
});
