import { describe, expect, it } from 'vitest';
import { putDiaryEntry } from '../support/diaryFactories.js';
import { createActiveProfile, createFamilyClient, generateEmail } from '../support/factories.js';
import { sendMessage } from '../support/messageFactories.js';
import { createPhoto } from '../support/photoFactories.js';
import {
  buildPlanFood,
  buildStep,
  createCompletion,
  createFood,
  createMealLog,
  createProfileWithPlan,
  saveDraft,
} from '../support/recordFactories.js';
import { requestSignInCode, verifySignIn } from '../support/signIn.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe.each([undefined, null, ''])('an optional field with the value %j', (value) => {
  it('is no password beside a sign-in code', async () => {
    const email = generateEmail();
    const code = await requestSignInCode(server, email);

    const response = await verifySignIn(server, { email, code, password: value });

    expect(response.status).toBe(200);
  });

  it('is no sign-in code beside a password', async () => {
    const password = 'a long passphrase';
    const family = await createFamilyClient(server);
    await family.put('/account/password', { password });

    const response = await verifySignIn(server, {
      email: family.user.email,
      password,
      code: value,
    });

    expect(response.status).toBe(200);
  });

  it('is no food reference in a draft', async () => {
    const { profile, clinician } = await createActiveProfile(server);
    const food = await createFood(clinician, profile, 'Carrot');

    const draft = await saveDraft(clinician, profile, {
      foods: [buildPlanFood(food, { chainFromFoodId: value })],
      steps: [buildStep({ foodId: value })],
    });

    expect(draft).toMatchObject({ foods: [{ chainFromFoodId: null }], steps: [{ foodId: null }] });
  });

  it('is no photo, food id or food name in a meal', async () => {
    const { profile, clinician, family } = await createActiveProfile(server);
    const food = await createFood(clinician, profile, 'Carrot');
    const foods = [
      { foodId: food.id, freeName: value, level: 2 },
      { foodId: value, freeName: 'Pasta', level: 5 },
    ];

    const mealLog = await createMealLog(family, profile, { foods, photoId: value });

    expect(mealLog).toMatchObject({
      foods: [{ name: 'Carrot' }, { name: 'Pasta' }],
      photoId: null,
    });
  });

  it('is no level or note in a completion', async () => {
    const { profile, family, step } = await createProfileWithPlan(server);

    const completion = await createCompletion(family, profile, step, {
      levelReached: value,
      note: value,
    });

    expect(completion).toMatchObject({ levelReached: null, note: null });
  });

  it('is no photo in a message', async () => {
    const { profile, family } = await createActiveProfile(server);

    const message = await sendMessage(family, profile, { photoId: value });

    expect(message.photoId).toBeNull();
  });

  it('is an empty body in a message with a photo', async () => {
    const { profile, family } = await createActiveProfile(server);
    const photo = await createPhoto(family, profile);

    const message = await sendMessage(family, profile, { photoId: photo.id, body: value });

    expect(message.body).toBe('');
  });
});

it.each([undefined, null])('stores diary tags %j as an empty list', async (tags) => {
  const { profile, family } = await createActiveProfile(server);

  const response = await putDiaryEntry(family, profile, { tags });

  expect(response.body.tags).toEqual([]);
});

it.each([
  ['/meal-logs', { cursor: '', limit: '' }],
  ['/caseload', { status: '', search: '' }],
  ['/today', { date: '' }],
  ['/week', { endDate: '' }],
  ['/reports/visit', { startDate: '', endDate: '' }],
  ['/providers', { search: '', specialty: '', region: '', telehealth: '' }],
])('treats the empty parameters of GET %s in %j as absent', async (path, query) => {
  const { profile, clinician } = await createActiveProfile(server);
  const { body } = await clinician.get(path, { profileId: profile.id });

  const response = await clinician.get(path, { profileId: profile.id, ...query });

  expect(response).toMatchObject({ status: 200, body });
});
