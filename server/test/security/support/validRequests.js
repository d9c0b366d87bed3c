import { randomUUID } from 'node:crypto';

import { buildMessage } from '../../support/messageFactories.js';
import { buildCompletion, buildMealLog } from '../../support/recordFactories.js';
import { buildMarkedTemplate, PASSWORD } from './fixture.js';
import { MARKED_TEXT, MARKER } from './markers.js';

// Later than every recordedAt of the fixture, so a write to a stored id is an edit.
const RECORDED_AT = '2027-01-13T23:00:00Z';

function buildAccountRequests({ member, secondSessionId }) {
  const { email } = member.user;
  return {
    getHealth: {},
    requestSignIn: { body: { email } },
    verifySignIn: { body: { email, password: PASSWORD, deviceName: MARKER } },
    signOut: {},
    listSessions: {},
    revokeSession: { path: { id: secondSessionId } },
    getAccount: {},
    updateAccount: { body: { name: MARKER } },
    setPassword: { body: { password: `new ${PASSWORD}` } },
    exportAccountData: {},
    deleteAccount: {},
    getPushConfig: {},
    registerPushToken: { body: { platform: 'ios', token: MARKER, bundleId: 'org.example.app' } },
    deletePushToken: {},
    listResources: {},
    listProviders: { query: { search: MARKER } },
  };
}

function buildProfileRequests(fixture) {
  const { profile, member, listedColleague, unlistedColleague, invite, unusedInvite } = fixture;
  const path = { id: profile.id };
  const query = { profileId: profile.id };
  const timeZone = 'Europe/Paris';
  const profileFields = { displayName: MARKER, ageBand: 'teen', safetyNote: MARKED_TEXT };
  return {
    listCaseload: {},
    listClinicians: {},
    updateClinic: { body: { replyHours: MARKER } },
    createProfile: { body: { ...profileFields, id: randomUUID(), timeZone } },
    getProfile: { path },
    updateProfile: { path, body: { timeZone } },
    archiveProfile: { path },
    restoreProfile: { path },
    addClinician: { path: { ...path, userId: unlistedColleague.user.id } },
    removeClinician: { path: { ...path, userId: listedColleague.user.id } },
    removeMember: { path: { ...path, userId: member.user.id } },
    listProfileViews: { query },
    createInvite: { body: query },
    listInvites: { query },
    revokeInvite: { path: { id: invite.id } },
    redeemInvite: { body: { code: unusedInvite.code, subjectType: 'dependent', timeZone } },
  };
}

function buildPlanRequests({ profile, food, plan, planContent, draft, template }) {
  const query = { profileId: profile.id };
  const currentRevision = { ...query, revision: draft.revision };
  return {
    createFood: { body: { ...query, name: MARKER } },
    renameFood: { path: { id: food.id }, body: { name: MARKER } },
    getPlanDraft: { query },
    savePlanDraft: { body: { ...currentRevision, ...planContent, routineText: MARKED_TEXT } },
    discardPlanDraft: { query: currentRevision },
    publishPlan: { body: currentRevision },
    listPlans: { query },
    getPlan: { path: { id: plan.id } },
    listPlanTemplates: {},
    createPlanTemplate: { body: buildMarkedTemplate() },
    deletePlanTemplate: { path: { id: template.id } },
    applyPlanTemplate: { path: { id: template.id }, body: currentRevision },
  };
}

function buildEntryRequests({ profile, food, step, photo, mealLog, completion }) {
  const query = { profileId: profile.id };
  const entry = { note: MARKED_TEXT, recordedAt: RECORDED_AT };
  const foods = [
    { freeName: MARKER, level: 2 },
    { foodId: food.id, level: 5 },
  ];
  const mealLogBody = buildMealLog(profile, { ...entry, foods, photoId: photo.id });
  const diaryBody = { ...entry, ...query, id: randomUUID(), score: 4, tags: [MARKER] };
  return {
    createMealLog: { body: mealLogBody },
    updateMealLog: { path: { id: mealLog.id }, body: { ...mealLogBody, id: mealLog.id } },
    deleteMealLog: { path: { id: mealLog.id } },
    getMealLog: { path: { id: mealLog.id } },
    listMealLogs: { query },
    saveCompletion: { body: buildCompletion(profile, step, { ...entry, date: '2027-01-12' }) },
    deleteCompletion: { path: { id: completion.id } },
    saveDiaryEntry: { path: { date: '2027-01-12' }, body: diaryBody },
    listDiaryEntries: { query },
    getToday: { query },
    getWeek: { query },
    listHistory: { query },
    listFoodProgress: { query },
    getFoodProgress: { path: { id: food.id }, query },
    getVisitReport: { query },
  };
}

function buildMessageRequests({ profile, message, photo, jpegBytes }) {
  const query = { profileId: profile.id };
  const file = new File([jpegBytes], `${MARKER}.jpg`);
  return {
    createMessage: { body: buildMessage(profile, { body: MARKED_TEXT, recordedAt: RECORDED_AT }) },
    listMessages: { query },
    markMessagesRead: { body: { ...query, lastMessageId: message.id } },
    listMessageThreads: {},
    uploadPhoto: { path: { id: randomUUID() }, query, form: { file } },
    getPhoto: { path: { id: photo.id } },
  };
}

/** Maps each operationId to a request, in sendOperation's format, that succeeds on `fixture`. */
export function buildValidRequests(fixture) {
  return {
    ...buildAccountRequests(fixture),
    ...buildProfileRequests(fixture),
    ...buildPlanRequests(fixture),
    ...buildEntryRequests(fixture),
    ...buildMessageRequests(fixture),
  };
}
