import { describe, expect, it } from 'vitest';
import { insertAuditEvents } from '../support/auditFactories.js';
import { addClinician, createActiveProfile, createFamilyClient } from '../support/factories.js';
import { listMessages } from '../support/messageFactories.js';
import { listAllPages } from '../support/pages.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

/** Omits the views of `client`, whose request is itself a view. */
async function listOtherViews(client, profile, limit) {
  const views = await listAllPages(client, '/profile-views', { profileId: profile.id, limit });
  return views.filter((view) => view.viewerId !== client.user.id);
}

describe('GET /profile-views', () => {
  it("groups a person's requests of one day into one row", async () => {
    const { profile, family } = await createActiveProfile(server);
    const dietitian = await addClinician(server, profile, {
      name: 'Amir Khan',
      title: 'Dietitian',
    });
    await listMessages(dietitian, profile);
    server.clock.advanceBy({ hours: 2 });
    await listMessages(dietitian, profile);

    const views = await listOtherViews(family, profile);

    expect(views).toEqual([
      {
        date: '2027-01-13',
        viewerId: dietitian.user.id,
        viewerName: 'Amir Khan',
        viewerTitle: 'Dietitian',
        viewerRole: 'clinician',
        lastViewedAt: '2027-01-13T14:00:00.000Z',
      },
    ]);
  });

  it("splits days at the profile's midnight, across a daylight saving change", async () => {
    const { profile, family, clinician } = await createActiveProfile(server, {
      timeZone: 'America/Los_Angeles',
    });
    await insertAuditEvents(server, clinician, profile, [
      '2026-10-31T23:59:00-07:00',
      '2026-11-01T00:00:00-07:00',
      '2026-11-01T23:59:00-08:00',
      '2026-11-02T00:00:00-08:00',
    ]);

    const views = await listOtherViews(family, profile);

    expect(views.map((view) => view.date)).toEqual(['2026-11-02', '2026-11-01', '2026-10-31']);
  });

  it.each([1, 2, 50])('pages through tied and sparse views with limit %i', async (limit) => {
    const { profile, family, clinician } = await createActiveProfile(server);
    const colleague = await addClinician(server, profile);
    await insertAuditEvents(server, clinician, profile, [
      '2027-01-12T08:00Z',
      '2027-01-12T09:00Z',
      '2026-06-03T09:00Z',
      '2026-06-02T09:00Z',
    ]);
    await insertAuditEvents(server, colleague, profile, ['2027-01-12T09:00Z', '2025-03-01T09:00Z']);

    const views = await listOtherViews(family, profile, limit);

    expect(views.map((view) => view.date)).toEqual([
      '2027-01-12',
      '2027-01-12',
      '2026-06-03',
      '2026-06-02',
      '2025-03-01',
    ]);
  });

  it("keeps a deleted account's views without its identity", async () => {
    const { profile, family } = await createActiveProfile(server);
    const colleague = await addClinician(server, profile);
    await listMessages(colleague, profile);
    await colleague.delete('/account');

    const views = await listOtherViews(family, profile);

    expect(views).toMatchObject([{ viewerId: null, viewerName: null, viewerRole: 'clinician' }]);
  });

  it('omits refused requests', async () => {
    const { profile, family } = await createActiveProfile(server);
    await listMessages(await createFamilyClient(server), profile);

    expect(await listOtherViews(family, profile)).toEqual([]);
  });

  it('omits views of other profiles', async () => {
    const { profile, family, clinician } = await createActiveProfile(server);
    const other = await createActiveProfile(server, { clinician });
    await listMessages(clinician, other.profile);

    expect(await listOtherViews(family, profile)).toEqual([]);
  });

  it('returns 403 for another family', async () => {
    const { profile } = await createActiveProfile(server);
    const otherFamily = await createFamilyClient(server);

    const response = await otherFamily.get('/profile-views', { profileId: profile.id });

    expect(response.status).toBe(403);
  });
});
