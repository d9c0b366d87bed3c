import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  addMember,
  createActiveProfile,
  createFamilyClient,
  createInvite,
  redeemCode,
} from '../support/factories.js';
import {
  createCompletion,
  createMealLog,
  createProfileWithPlan,
  getToday,
} from '../support/recordFactories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('a second caregiver', () => {
  it("reads the first caregiver's meals after redeeming an invite", async () => {
    const { profile, family } = await createActiveProfile(server);
    const mealLog = await createMealLog(family, profile);
    const { code } = await createInvite(server, profile);
    const secondCaregiver = await createFamilyClient(server);

    await redeemCode(secondCaregiver, code);

    expect(await getToday(secondCaregiver, profile)).toMatchObject({ mealLogs: [mealLog] });
  });

  it("does not overwrite the first caregiver's done completion by skipping the step", async () => {
    const { profile, family, step } = await createProfileWithPlan(server);
    await createCompletion(family, profile, step);
    const secondCaregiver = await addMember(server, profile);

    await createCompletion(secondCaregiver, profile, step, {
      state: 'skipped',
      recordedAt: '2027-01-13T12:05:00Z',
    });

    const { completions } = await getToday(family, profile);
    expect(completions).toMatchObject([
      { createdBy: secondCaregiver.user.id, state: 'skipped' },
      { createdBy: family.user.id, state: 'done' },
    ]);
  });

  it("gets the higher of both caregivers' levels as the last practice result", async () => {
    const { profile, family, step } = await createProfileWithPlan(server);
    const secondCaregiver = await addMember(server, profile);
    await createCompletion(family, profile, step, { date: '2027-01-12', levelReached: 4 });
    await createCompletion(secondCaregiver, profile, step, { date: '2027-01-12', levelReached: 1 });

    const { lastPracticeResults } = await getToday(secondCaregiver, profile);

    expect(lastPracticeResults).toMatchObject([{ levelReached: 4 }]);
  });

  it("does not get the first caregiver's diary entry", async () => {
    const { profile, family } = await createActiveProfile(server);
    const secondCaregiver = await addMember(server, profile);

    await family.put('/diary/2027-01-13', {
      id: randomUUID(),
      profileId: profile.id,
      score: 4,
      tags: [],
      recordedAt: '2027-01-13T12:00:00Z',
    });

    expect(await getToday(family, profile)).toMatchObject({ diaryEntry: { score: 4 } });
    expect(await getToday(secondCaregiver, profile)).toMatchObject({ diaryEntry: null });
  });
});
