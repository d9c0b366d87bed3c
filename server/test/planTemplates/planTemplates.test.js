import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { foods } from '../../src/db/schema/index.js';
import {
  createClinicianClient,
  createFamilyClient,
  createInvitedProfile,
} from '../support/factories.js';
import { createFood, publishPracticePlan, saveDraft } from '../support/recordFactories.js';
import { buildTemplate, createTemplate } from '../support/templateFactories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function applyTemplate(clinician, template, profile) {
  return clinician.post(`/plan-templates/${template.id}/apply`, {
    profileId: profile.id,
    revision: 0,
  });
}

describe('POST /plan-templates', () => {
  it('returns 201 and stores no id of the source plan', async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    const { plan, step } = await publishPracticePlan(clinician, profile);

    const response = await clinician.post(
      '/plan-templates',
      buildTemplate({ foods: plan.foods, steps: [{ ...step, foodName: 'Carrot', weekdays: [1] }] }),
    );

    expect(response.status).toBe(201);
    expect(response.body.foods).toEqual([
      { name: 'Carrot', category: 'explore', targetLevel: 3, chainFromName: null },
    ]);
    expect(response.body.steps).toEqual([
      {
        kind: 'practice',
        title: 'Build a tower',
        instructions: '',
        foodName: 'Carrot',
        weekdays: [1],
      },
    ]);
  });

  it('returns 200 with the stored template for a repeated id', async () => {
    const clinician = await createClinicianClient(server);
    const { id } = await createTemplate(clinician);

    const response = await clinician.post('/plan-templates', buildTemplate({ id, name: 'Other' }));

    expect(response).toMatchObject({ status: 200, body: { name: 'Crunchy chain' } });
  });

  it('returns 400 for two foods with the same normalized name', async () => {
    const clinician = await createClinicianClient(server);
    const template = buildTemplate({
      foods: ['Toast', 'toast'].map((name) => ({ name, category: 'safe', targetLevel: 5 })),
    });

    const response = await clinician.post('/plan-templates', template);

    expect(response.status).toBe(400);
  });

  it('returns 403 for a family account', async () => {
    const family = await createFamilyClient(server);

    const response = await family.post('/plan-templates', buildTemplate());

    expect(response.status).toBe(403);
  });
});

describe('GET /plan-templates', () => {
  it("pages only the templates of the caller's clinic, newest first", async () => {
    const author = await createClinicianClient(server);
    const colleague = await createClinicianClient(server, { clinicId: author.user.clinicId });
    await createTemplate(await createClinicianClient(server), { name: 'Other clinic' });
    await createTemplate(author, { name: 'Older' });
    server.clock.advanceBy({ days: 1 });
    await createTemplate(author, { name: 'Newer' });

    const firstPage = await colleague.get('/plan-templates', { limit: 1 });
    const lastPage = await colleague.get('/plan-templates', { cursor: firstPage.body.nextCursor });

    expect(firstPage.body.items).toMatchObject([{ name: 'Newer' }]);
    expect(lastPage.body).toMatchObject({ items: [{ name: 'Older' }], nextCursor: null });
  });
});

describe('DELETE /plan-templates/{id}', () => {
  it('removes the template from the list', async () => {
    const clinician = await createClinicianClient(server);
    const template = await createTemplate(clinician);

    await clinician.delete(`/plan-templates/${template.id}`);

    expect(await clinician.get('/plan-templates')).toMatchObject({ body: { items: [] } });
  });
});

describe('POST /plan-templates/{id}/apply', () => {
  it("saves a draft that reuses the profile's foods and creates the others", async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    const crackers = await createFood(clinician, profile, 'CRACKERS');
    const template = await createTemplate(clinician);

    const { body: draft } = await applyTemplate(clinician, template, profile);

    expect(draft).toMatchObject({
      status: 'draft',
      revision: 1,
      routineText: 'Meals at the table',
      foods: [{ foodId: crackers.id }, { name: 'Toast', chainFromFoodId: crackers.id }],
      steps: [{ title: 'Toast tower', foodId: draft.foods[1].foodId, weekdays: [1, 3] }],
    });
  });

  it('returns the same draft for a retry', async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    const template = await createTemplate(clinician);
    const { body } = await applyTemplate(clinician, template, profile);

    const response = await applyTemplate(clinician, template, profile);

    expect(response).toMatchObject({ status: 200, body });
  });

  it('returns 409 for a stale revision and creates no food', async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    const template = await createTemplate(clinician);
    await saveDraft(clinician, profile);

    const response = await applyTemplate(clinician, template, profile);

    expect(response.status).toBe(409);
    expect(await server.db.$count(foods, eq(foods.profileId, profile.id))).toBe(0);
  });

  it('returns 404 for an unknown template', async () => {
    const { profile, clinician } = await createInvitedProfile(server);

    const response = await applyTemplate(clinician, buildTemplate(), profile);

    expect(response.status).toBe(404);
  });
});

it.each([
  ['create', (clinician, { id }) => clinician.post('/plan-templates', buildTemplate({ id }))],
  ['delete', (clinician, { id }) => clinician.delete(`/plan-templates/${id}`)],
  ['apply', applyTemplate],
])("returns 403 for %s with the id of another clinic's template", async (_, sendRequest) => {
  const template = await createTemplate(await createClinicianClient(server));
  const { profile, clinician } = await createInvitedProfile(server);

  const response = await sendRequest(clinician, template, profile);

  expect(response.status).toBe(403);
});
