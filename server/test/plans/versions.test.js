import { describe, expect, it } from 'vitest';
import { addMember, createActiveProfile, createClinicianClient } from '../support/factories.js';
import { publishPlan, publishPracticePlan, saveDraft } from '../support/recordFactories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('GET /plans', () => {
  it('pages the published versions, newest first, without the draft', async () => {
    const { profile, clinician } = await createActiveProfile(server);
    const { plan } = await publishPracticePlan(clinician, profile);
    await publishPlan(clinician, profile);
    await saveDraft(clinician, profile);
    const query = { profileId: profile.id, limit: 1 };

    const firstPage = await clinician.get('/plans', query);
    const lastPage = await clinician.get('/plans', { ...query, cursor: firstPage.body.nextCursor });

    expect(firstPage.body.items).toMatchObject([{ version: 2, status: 'active', stepCount: 0 }]);
    expect(lastPage.body).toEqual({
      items: [
        {
          id: plan.id,
          version: 1,
          status: 'superseded',
          effectiveDate: '2027-01-13',
          updatedAt: '2027-01-13T12:00:00.000Z',
          authorName: 'Dana Okafor',
          foodCount: 1,
          stepCount: 1,
        },
      ],
      nextCursor: null,
    });
  });
});

describe('GET /plans/{id}', () => {
  it('returns a superseded version with its content unchanged', async () => {
    const { profile, clinician } = await createActiveProfile(server);
    const { plan } = await publishPracticePlan(clinician, profile);
    server.clock.advanceBy({ days: 1 });
    await publishPlan(clinician, profile, { routineText: 'Replaced' });

    const response = await clinician.get(`/plans/${plan.id}`);

    expect(response.body).toEqual({ ...plan, status: 'superseded' });
  });

  it('returns 404 for the id of a draft', async () => {
    const { profile, clinician } = await createActiveProfile(server);
    const draft = await saveDraft(clinician, profile);

    const response = await clinician.get(`/plans/${draft.id}`);

    expect(response.status).toBe(404);
  });
});

describe.each([
  ['GET /plans', (client, { profileId }) => client.get('/plans', { profileId })],
  ['GET /plans/{id}', (client, { id }) => client.get(`/plans/${id}`)],
  ['GET /plans/draft', (client, { profileId }) => client.get('/plans/draft', { profileId })],
  ['PUT /plans/draft', (client, plan) => client.put('/plans/draft', plan)],
  ['POST /plans/publish', (client, plan) => client.post('/plans/publish', plan)],
  [
    'DELETE /plans/draft',
    (client, { profileId, revision }) => client.delete('/plans/draft', { profileId, revision }),
  ],
])('access to %s', (_, sendRequest) => {
  it.each([
    [
      'an unlisted clinician of the same clinic',
      ({ clinicId }) => createClinicianClient(server, { clinicId }),
    ],
    ['a member', (profile) => addMember(server, profile)],
  ])('returns 403 for %s', async (_, createClient) => {
    const { profile, clinician } = await createActiveProfile(server);
    const plan = await publishPlan(clinician, profile);
    const client = await createClient(profile);

    const response = await sendRequest(client, plan);

    expect(response.status).toBe(403);
  });
});
