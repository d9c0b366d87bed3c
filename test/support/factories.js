import { randomUUID } from 'node:crypto';

import { insertUser, toMember } from '../../dev/inMemoryServer/accounts';
import { findOrCreateFood } from '../../dev/inMemoryServer/foods';
import { getDeviceDate, getDeviceTimeZone } from '../../src/utils/deviceTime';

// Each factory inserts a row into the in-memory `server` and returns it. Its remaining options
// override the row's fields.

const CLINIC = {
  id: '7d0c5b1e-3f52-4a86-9d14-6c2b8e7f0a31',
  name: 'Willow Feeding Clinic',
  replyHours: 'Mon to Fri, 9 to 5',
};

export function createFamilyUser(server, { password, ...fields } = {}) {
  const email = fields.email ?? `user${server.db.users.length}@example.org`;
  server.db.passwordsByEmail.set(email, password);
  return insertUser(server.db, { email, hasPassword: Boolean(password), ...fields });
}

export function createClinician(server, fields) {
  const defaults = { name: 'Dana Okafor', title: 'Feeding therapist', clinic: { ...CLINIC } };
  return createFamilyUser(server, { role: 'clinician', ...defaults, ...fields });
}

export function createInvitedProfile(server, options = {}) {
  const { clinicians = [createClinician(server)], ...fields } = options;
  const profile = {
    id: randomUUID(),
    clinicId: CLINIC.id,
    clinic: { ...CLINIC },
    displayName: 'Maya',
    subjectType: null,
    ageBand: 'child',
    status: 'invited',
    ownerUserId: null,
    timeZone: getDeviceTimeZone(),
    activatedDate: null,
    safetyNote: null,
    clinicianIds: clinicians.map(({ id }) => id),
    clinicians: clinicians.map(({ id, name, title }) => ({ id, name, title })),
    members: [],
    ...fields,
  };
  server.db.profiles.push(profile);
  return profile;
}

/** `members` and `clinicians` are lists of users. */
export function createActiveProfile(server, options = {}) {
  const { members = [createFamilyUser(server)], ...fields } = options;
  return createInvitedProfile(server, {
    status: 'active',
    subjectType: 'dependent',
    activatedDate: '2026-01-05',
    ownerUserId: members[0].id,
    members: members.map(toMember),
    ...fields,
  });
}

export function createInvite(server, { profile = createInvitedProfile(server), ...fields } = {}) {
  const invite = { code: 'K7MP4RTX', profileId: profile.id, status: 'open', ...fields };
  server.db.invites.push(invite);
  return invite;
}

/**
 * Each of `foods` needs a `name`, and names its chain source with `chainFromName`. Each of `steps`
 * needs a `title`, and names its food with `foodName`.
 */
export function createPlan(server, { profile, foods = [], steps = [], ...fields }) {
  const getFoodId = (name) => (name ? findOrCreateFood(server.db, profile.id, name).id : null);
  const plan = {
    id: randomUUID(),
    profileId: profile.id,
    version: 1,
    revision: 1,
    status: 'active',
    routineText: '',
    effectiveDate: '2026-01-05',
    updatedAt: '2026-01-05T09:00:00.000Z',
    foods: foods.map(({ chainFromName, ...food }) => ({
      id: randomUUID(),
      foodId: getFoodId(food.name),
      category: 'explore',
      targetLevel: 3,
      chainFromFoodId: getFoodId(chainFromName),
      ...food,
    })),
    steps: steps.map(({ foodName, ...step }, order) => ({
      id: randomUUID(),
      seriesId: randomUUID(),
      kind: 'routine',
      instructions: '',
      foodId: getFoodId(foodName),
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      order,
      ...step,
    })),
    ...fields,
  };
  server.db.plans.push(plan);
  return plan;
}

/** The record is dated today, and its `author` defaults to the profile's first member. */
function insertRecord(table, { profile, author = profile.members[0], ...fields }) {
  const record = {
    id: randomUUID(),
    profileId: profile.id,
    date: getDeviceDate(),
    note: null,
    createdBy: author.id,
    authorName: author.name,
    recordedAt: new Date().toISOString(),
    ...fields,
  };
  table.push(record);
  return record;
}

/** `foods` is `[{ name, level }]`. */
export function createMealLog(server, { foods = [{ name: 'Carrot', level: 2 }], ...fields }) {
  return insertRecord(server.db.mealLogs, {
    mealType: 'lunch',
    calmness: 3,
    photoId: null,
    photoUrl: null,
    foods: foods.map((food) => ({
      foodId: findOrCreateFood(server.db, fields.profile.id, food.name).id,
      ...food,
    })),
    ...fields,
  });
}

export function createCompletion(server, { step, ...fields }) {
  return insertRecord(server.db.completions, {
    state: 'done',
    levelReached: null,
    stepId: step.id,
    seriesId: step.seriesId,
    stepKind: step.kind,
    stepTitle: step.title,
    foodId: step.foodId,
    foodName: server.db.foods.find(({ id }) => id === step.foodId)?.name ?? null,
    ...fields,
  });
}

export function createDiaryEntry(server, fields) {
  const kind = fields.profile.subjectType === 'self' ? 'selfMood' : 'caregiverStress';
  return insertRecord(server.db.diaryEntries, { kind, score: 3, tags: [], ...fields });
}
