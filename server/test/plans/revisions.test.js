import { describe, expect, it } from 'vitest';
import { addClinician, createInvitedProfile } from '../support/factories.js';
import { beginTransaction, waitForBlockedStatements } from '../support/locks.js';
import {
  buildDraft,
  buildStep,
  getDraft,
  publishPlan,
  saveDraft,
} from '../support/recordFactories.js';
import { getFailure, listSortedStatuses } from '../support/responses.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function createCareTeam() {
  const { profile, clinician } = await createInvitedProfile(server);
  return { profile, clinician, colleague: await addClinician(server, profile) };
}

describe('saving a draft', () => {
  it("returns 409 for a stale revision and keeps the colleague's text", async () => {
    const { profile, clinician, colleague } = await createCareTeam();
    await saveDraft(colleague, profile, { routineText: 'Colleague' });

    const response = await clinician.put('/plans/draft', buildDraft(profile, { revision: 0 }));

    expect(getFailure(response)).toEqual([409, 'revision_conflict']);
    expect(await getDraft(clinician, profile)).toMatchObject({ routineText: 'Colleague' });
  });

  it('returns 409 when the same clinician sends other content with a stale revision', async () => {
    const { profile, clinician } = await createCareTeam();
    await saveDraft(clinician, profile, { routineText: 'First device' });

    const response = await clinician.put(
      '/plans/draft',
      buildDraft(profile, { revision: 0, routineText: 'Second device' }),
    );

    expect(getFailure(response)).toEqual([409, 'revision_conflict']);
  });

  it('returns the saved draft for a retry of the same request', async () => {
    const { profile, clinician } = await createCareTeam();
    const request = buildDraft(profile, { steps: [buildStep()] });
    const { body } = await clinician.put('/plans/draft', request);

    const response = await clinician.put('/plans/draft', request);

    expect(response).toMatchObject({ status: 200, body });
  });

  it('accepts exactly one of two concurrent saves', async () => {
    const { profile, clinician, colleague } = await createCareTeam();

    const responses = await Promise.all(
      [clinician, colleague].map((client) => client.put('/plans/draft', buildDraft(profile))),
    );

    expect(listSortedStatuses(responses)).toEqual([200, 409]);
  });
});

describe('publishing', () => {
  it("returns 409 after a colleague's newer save", async () => {
    const { profile, clinician, colleague } = await createCareTeam();
    const { revision } = await saveDraft(clinician, profile);
    await saveDraft(colleague, profile);

    const response = await clinician.post('/plans/publish', { profileId: profile.id, revision });

    expect(getFailure(response)).toEqual([409, 'revision_conflict']);
  });

  it("returns the published plan for a retry and leaves a colleague's later draft", async () => {
    const { profile, clinician, colleague } = await createCareTeam();
    const { revision } = await saveDraft(clinician, profile);
    const { body } = await clinician.post('/plans/publish', { profileId: profile.id, revision });
    const laterDraft = await saveDraft(colleague, profile);

    const response = await clinician.post('/plans/publish', { profileId: profile.id, revision });

    expect(response).toMatchObject({ status: 200, body });
    expect(await getDraft(colleague, profile)).toMatchObject(laterDraft);
  });

  it('leaves one active plan after two concurrent publishes', async () => {
    const { profile, clinician, colleague } = await createCareTeam();
    await publishPlan(clinician, profile);
    const { revision } = await saveDraft(clinician, profile);

    const responses = await Promise.all(
      [clinician, colleague].map((client) =>
        client.post('/plans/publish', { profileId: profile.id, revision }),
      ),
    );

    const { body } = await clinician.get('/plans', { profileId: profile.id });
    expect(listSortedStatuses(responses)).toEqual([200, 409]);
    expect(body.items).toMatchObject([
      { version: 2, status: 'active' },
      { version: 1, status: 'superseded' },
    ]);
  });

  it('returns 403 when the profile is archived after the access check', async () => {
    const { profile, clinician } = await createCareTeam();
    const { revision } = await saveDraft(clinician, profile);
    const connection = await beginTransaction(server);
    await connection.query("update profiles set status = 'archived' where id = $1", [profile.id]);

    const response = clinician.post('/plans/publish', { profileId: profile.id, revision });
    await waitForBlockedStatements(server, 1);
    await connection.query('commit');

    expect(getFailure(await response)).toEqual([403, 'profile_archived']);
  });

  it('returns 409 when no draft is saved', async () => {
    const { profile, clinician } = await createCareTeam();

    const response = await clinician.post('/plans/publish', { profileId: profile.id, revision: 0 });

    expect(getFailure(response)).toEqual([409, 'no_draft']);
  });
});
