import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addMember } from '../support/factories.js';
import {
  buildCompletion,
  createCompletion,
  createProfileWithPlan,
  getToday,
} from '../support/recordFactories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('DELETE /completions/{id}', () => {
  it('removes the completion from the day', async () => {
    const { profile, family, step } = await createProfileWithPlan(server);
    const { id } = await createCompletion(family, profile, step);

    const response = await family.delete(`/completions/${id}`);

    expect(response.status).toBe(204);
    expect(await getToday(family, profile)).toMatchObject({ completions: [] });
  });

  it('wins over a later write of the same id with a newer recordedAt', async () => {
    const { profile, family, step } = await createProfileWithPlan(server);
    const { id } = await createCompletion(family, profile, step);
    await family.delete(`/completions/${id}`);

    await createCompletion(family, profile, step, { id, recordedAt: '2027-01-13T12:05:00Z' });

    expect(await getToday(family, profile)).toMatchObject({ completions: [] });
  });

  it('wins when it arrives before the first write', async () => {
    const { profile, family, step } = await createProfileWithPlan(server);
    const id = randomUUID();
    await family.delete(`/completions/${id}`);

    await createCompletion(family, profile, step, { id });

    expect(await getToday(family, profile)).toMatchObject({ completions: [] });
  });

  it('allows completing the step again with a new id', async () => {
    const { profile, family, step } = await createProfileWithPlan(server);
    const undone = await createCompletion(family, profile, step);
    await family.delete(`/completions/${undone.id}`);
    const request = buildCompletion(profile, step);

    const response = await family.post('/completions', request);

    expect(response.status).toBe(201);
    expect(await getToday(family, profile)).toMatchObject({ completions: [{ id: request.id }] });
  });

  it('returns 204 for a repeat and leaves a later completion of the step', async () => {
    const { profile, family, step } = await createProfileWithPlan(server);
    const undone = await createCompletion(family, profile, step);
    await family.delete(`/completions/${undone.id}`);
    const { id } = await createCompletion(family, profile, step);

    const response = await family.delete(`/completions/${undone.id}`);

    expect(response.status).toBe(204);
    expect(await getToday(family, profile)).toMatchObject({ completions: [{ id }] });
  });

  it.each([
    ['first', 0],
    ['second', 1],
  ])('undoes a completion from two devices by the %s id', async (_, index) => {
    const { profile, family, step } = await createProfileWithPlan(server);
    const ids = [randomUUID(), randomUUID()];
    await createCompletion(family, profile, step, { id: ids[0] });
    await createCompletion(family, profile, step, { id: ids[1] });

    await family.delete(`/completions/${ids[index]}`);

    expect(await getToday(family, profile)).toMatchObject({ completions: [] });
  });

  it("wins over a replay of the second device's write", async () => {
    const { profile, family, step } = await createProfileWithPlan(server);
    const { id } = await createCompletion(family, profile, step);
    const secondRequest = buildCompletion(profile, step);
    await family.post('/completions', secondRequest);
    await family.delete(`/completions/${id}`);

    const response = await family.post('/completions', secondRequest);

    expect(response.status).toBe(200);
    expect(await getToday(family, profile)).toMatchObject({ completions: [] });
  });

  it("returns 403 for another member's completion", async () => {
    const { profile, family, step } = await createProfileWithPlan(server);
    const { id } = await createCompletion(family, profile, step);
    const otherMember = await addMember(server, profile);

    const response = await otherMember.delete(`/completions/${id}`);

    expect(response.status).toBe(403);
  });
});
