import { randomUUID } from 'node:crypto';

import { beforeAll, beforeEach } from 'vitest';

import { hashSecret } from '../../../src/auth/secrets.js';
import { importProviders } from '../../../src/providers/importProviders.js';
import { importResources } from '../../../src/resources/importResources.js';
import { putDiaryEntry } from '../../support/diaryFactories.js';
import {
  addClinician,
  createActiveProfile,
  createClinicianClient,
  createFamilyClient,
  createInvite,
  createInvitedProfile,
  createSessionClient,
} from '../../support/factories.js';
import { sendMessage } from '../../support/messageFactories.js';
import { buildImage, createPhoto } from '../../support/photoFactories.js';
import {
  buildPlanFood,
  buildPracticeStep,
  createCompletion,
  createFood,
  createMealLog,
  publishPlan,
  saveDraft,
} from '../../support/recordFactories.js';
import { getSessionId } from '../../support/signIn.js';
import { createTemplate } from '../../support/templateFactories.js';
import { useTestServer } from '../../support/testServer.js';
import { MARKER, RECORD_MARKER } from './markers.js';
import { backUpTables } from './tables.js';

export const PASSWORD = `${MARKER} password`;

export function buildMarkedTemplate() {
  const food = { name: MARKER, category: 'explore', targetLevel: 3 };
  const step = { kind: 'practice', title: MARKER, weekdays: [1], foodName: MARKER };
  return { id: randomUUID(), name: MARKER, routineText: MARKER, foods: [food], steps: [step] };
}

async function createPlans({ profile, clinician }) {
  const safeFood = await createFood(clinician, profile, `${RECORD_MARKER} toast`);
  const food = await createFood(clinician, profile, `${RECORD_MARKER} carrot`);
  const planContent = {
    routineText: RECORD_MARKER,
    foods: [
      buildPlanFood(food, { category: 'chain', chainFromFoodId: safeFood.id }),
      buildPlanFood(safeFood, { category: 'safe' }),
    ],
    steps: [buildPracticeStep(food, { title: RECORD_MARKER, instructions: RECORD_MARKER })],
  };
  const plan = await publishPlan(clinician, profile, planContent);
  const draft = await saveDraft(clinician, profile, planContent);
  return { food, planContent, plan, draft, step: plan.steps[0] };
}

/** Creates one record of each type on `date`, written by `family` and `clinician`. */
async function createRecords(server, { profile, clinician, family }, { date, level }) {
  const plans = await createPlans({ profile, clinician });
  const photo = await createPhoto(family, profile);
  const entry = { date, note: RECORD_MARKER };
  const foods = [{ foodId: plans.food.id, level }];
  const completionFields = { ...entry, levelReached: level };
  return {
    ...plans,
    profile,
    photo,
    mealLog: await createMealLog(family, profile, { ...entry, foods, photoId: photo.id }),
    completion: await createCompletion(family, profile, plans.step, completionFields),
    diaryEntry: (await putDiaryEntry(family, profile, entry)).body,
    message: await sendMessage(family, profile, { body: RECORD_MARKER, photoId: photo.id }),
    invite: await createInvite(server, profile),
    template: await createTemplate(clinician, buildMarkedTemplate()),
  };
}

async function createExploreContent(server) {
  const provider = { specialties: ['Dietitian'], region: 'Oregon', telehealth: true };
  const providers = ['Alder', 'Birch'].map((name) => ({ ...provider, name: `${name} ${MARKER}` }));
  await importProviders(server.db, providers);
  await importResources(server);
}

/** Every list has at least two rows, so that a page of one row has a cursor. */
async function createFixture(server) {
  const member = await createFamilyClient(server, {
    name: MARKER,
    email: `${MARKER}@example.org`,
    passwordHash: await hashSecret(PASSWORD),
  });
  const clinician = await createClinicianClient(server, { name: MARKER, title: MARKER });
  const profileFields = { displayName: MARKER, safetyNote: RECORD_MARKER };
  const patient = await createActiveProfile(server, {
    ...profileFields,
    clinician,
    family: member,
  });
  const otherPatient = await createActiveProfile(server, { clinician });
  // A profile's only clinician cannot delete their account.
  await addClinician(server, otherPatient.profile);
  const { profile: invitedProfile } = await createInvitedProfile(server);
  await createActiveProfile(server, { family: member });
  await createRecords(server, patient, { date: '2027-01-05', level: 1 });
  await createExploreContent(server);

  return {
    ...(await createRecords(server, patient, { date: '2027-01-13', level: 3 })),
    member,
    clinician,
    listedColleague: await addClinician(server, patient.profile),
    unlistedColleague: await createClinicianClient(server, { clinicId: clinician.user.clinicId }),
    otherClinic: await createClinicianClient(server),
    otherFamily: otherPatient.family,
    unconnected: await createFamilyClient(server),
    unusedInvite: await createInvite(server, invitedProfile),
    secondSessionId: await getSessionId(await createSessionClient(server, member.user)),
    jpegBytes: await buildImage().jpeg().toBuffer(),
  };
}

/** Creates another profile with one record of each type. `overrides` are createActiveProfile's. */
export async function createProfileWithRecords(server, overrides) {
  const patient = await createActiveProfile(server, overrides);
  return createRecords(server, patient, { date: '2027-01-13', level: 3 });
}

/**
 * Runs a server with one populated profile, whose rows are restored before each test. The result
 * of `createExtraFields(server, fixture)` becomes part of `fixture`.
 */
export function useFixture(createExtraFields) {
  const server = useTestServer({ pushSender: { sendMessageNotifications() {} } });
  const fixture = {};

  beforeAll(async () => {
    Object.assign(fixture, await createFixture(server));
    Object.assign(fixture, await createExtraFields?.(server, fixture));
    fixture.restoreTables = await backUpTables(server);
  });
  beforeEach(() => fixture.restoreTables());

  return { server, fixture };
}
