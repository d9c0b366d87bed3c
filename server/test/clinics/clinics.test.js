import { describe, expect, it } from 'vitest';
import { createClinicianClient, createFamilyClient } from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('PATCH /clinic', () => {
  it.each([
    [' Weekdays, 9 to 5 ', 'Weekdays, 9 to 5'],
    ['  ', null],
    [null, null],
  ])('stores replyHours %j as %j', async (replyHours, expected) => {
    const clinician = await createClinicianClient(server);

    const response = await clinician.patch('/clinic', { replyHours });

    expect(response.body).toMatchObject({ id: clinician.user.clinicId, replyHours: expected });
  });

  it('returns 403 for a family user', async () => {
    const family = await createFamilyClient(server);

    const response = await family.patch('/clinic', { replyHours: 'Weekdays' });

    expect(response.status).toBe(403);
  });
});

describe('GET /clinic/clinicians', () => {
  it("lists only the enabled clinicians of the caller's clinic", async () => {
    const clinician = await createClinicianClient(server, { name: 'Dana', title: 'Dietitian' });
    const { id, clinicId } = clinician.user;
    await createClinicianClient(server, { clinicId, disabledAt: server.clock.now() });
    await createClinicianClient(server);

    const response = await clinician.get('/clinic/clinicians');

    expect(response.body).toEqual({
      items: [{ id, name: 'Dana', title: 'Dietitian' }],
      nextCursor: null,
    });
  });

  it('continues in name order from nextCursor', async () => {
    const clinician = await createClinicianClient(server, { name: 'Carla' });
    await createClinicianClient(server, { clinicId: clinician.user.clinicId, name: 'ben' });
    await createClinicianClient(server, { clinicId: clinician.user.clinicId, name: 'Ada' });
    const firstPage = await clinician.get('/clinic/clinicians', { limit: 2 });

    const response = await clinician.get('/clinic/clinicians', {
      cursor: firstPage.body.nextCursor,
    });

    expect(response.body).toMatchObject({ items: [{ name: 'Carla' }], nextCursor: null });
  });

  it.each([{ cursor: 'invalid' }, { cursor: 'e30' }, { limit: 0 }, { limit: 101 }])(
    'returns 400 for query %j',
    async (query) => {
      const clinician = await createClinicianClient(server);

      const response = await clinician.get('/clinic/clinicians', query);

      expect(response.status).toBe(400);
    },
  );

  it('returns 403 for a family user', async () => {
    const family = await createFamilyClient(server);

    const response = await family.get('/clinic/clinicians');

    expect(response.status).toBe(403);
  });
});
