import { describe, expect, it } from 'vitest';
import { archiveProfile } from '../../src/profiles/lifecycle.js';
import {
  addMember,
  createActiveProfile,
  createClinicianClient,
  createInvitedProfile,
} from '../support/factories.js';
import { sendMessage } from '../support/messageFactories.js';
import { listAllPages } from '../support/pages.js';
import { runInParallel } from '../support/responses.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

/** Creates one profile for each entry of `messageCounts`, with that many family messages. */
async function createInbox(messageCounts) {
  const clinician = await createClinicianClient(server);
  for (const [displayName, messageCount] of Object.entries(messageCounts)) {
    const { profile, family } = await createActiveProfile(server, { clinician, displayName });
    await runInParallel(messageCount, () => sendMessage(family, profile));
  }
  return clinician;
}

describe('GET /message-threads', () => {
  it("returns each thread's last message and unread count", async () => {
    const { profile, family, clinician } = await createActiveProfile(server);
    await sendMessage(clinician, profile);
    const lastMessage = await sendMessage(clinician, profile);

    const response = await family.get('/message-threads');

    expect(response.body).toEqual({
      items: [
        {
          profileId: profile.id,
          displayName: 'Milo',
          profileStatus: 'active',
          lastMessage,
          unreadCount: 2,
        },
      ],
      nextCursor: null,
      totalUnreadCount: 2,
    });
  });

  it('pages by latest message, with empty threads last', async () => {
    const clinician = await createInbox({ Ada: 2, Ben: 0, Cleo: 1, Dev: 0 });

    const threads = await listAllPages(clinician, '/message-threads', { limit: 1 });

    expect(threads).toMatchObject([
      { displayName: 'Cleo' },
      { displayName: 'Ada' },
      { lastMessage: null },
      { lastMessage: null },
    ]);
  });

  it('sums totalUnreadCount over all pages', async () => {
    const clinician = await createInbox({ Ada: 2, Ben: 1 });

    const response = await clinician.get('/message-threads', { limit: 1 });

    expect(response.body.totalUnreadCount).toBe(3);
  });

  it('neither previews nor counts a message from before a later member joined', async () => {
    const { profile, clinician } = await createActiveProfile(server);
    const { sequence } = await sendMessage(clinician, profile);
    const laterMember = await addMember(server, profile, { visibleAfterSequence: sequence });

    const response = await laterMember.get('/message-threads');

    expect(response.body.items).toMatchObject([{ lastMessage: null, unreadCount: 0 }]);
  });

  it.each([
    ['family', 0],
    ['clinician', 1],
  ])('gives the %s of an archived profile %i threads', async (role, expectedCount) => {
    const { profile, ...clients } = await createActiveProfile(server);
    await sendMessage(clients.clinician, profile);
    await archiveProfile(server.db, profile.id);

    const response = await clients[role].get('/message-threads');

    expect(response.body.items).toHaveLength(expectedCount);
  });

  it('omits an invited profile without messages', async () => {
    const { clinician } = await createInvitedProfile(server);

    const response = await clinician.get('/message-threads');

    expect(response.body.items).toEqual([]);
  });

  it('returns nothing to an unlisted colleague', async () => {
    const { profile, family } = await createActiveProfile(server);
    await sendMessage(family, profile);
    const colleague = await createClinicianClient(server, { clinicId: profile.clinicId });

    const response = await colleague.get('/message-threads');

    expect(response.body).toEqual({ items: [], nextCursor: null, totalUnreadCount: 0 });
  });
});
