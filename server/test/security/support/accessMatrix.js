function removeMember({ clinician, profile, member }) {
  return clinician.delete(`/profiles/${profile.id}/members/${member.user.id}`);
}

function archiveProfile({ clinician, profile }) {
  return clinician.post(`/profiles/${profile.id}/archive`);
}

/** These two callers are the member who wrote every entry, after the care team's change. */
export const ACCESS_REVOCATIONS = { removedMember: removeMember, archivedFamily: archiveProfile };

const MEMBER = ['member'];
const CARE_TEAM = ['clinician'];
const MEMBER_AND_CARE_TEAM = [...CARE_TEAM, ...MEMBER];
const MEMBER_ACCOUNT = [...MEMBER, ...Object.keys(ACCESS_REVOCATIONS)];
const ANY_FAMILY = [...MEMBER_ACCOUNT, 'unconnected', 'otherFamily'];
const ANY_CLINICIAN = [...CARE_TEAM, 'unlistedColleague', 'otherClinic'];
export const SIGNED_IN = [...ANY_FAMILY, ...ANY_CLINICIAN];
export const ANYONE = [...SIGNED_IN, 'anonymous'];

/** Maps each operationId to `[status, allowedCallers]`. Every other caller must be refused. */
export const OPERATION_ACCESS = {
  getHealth: [200, ANYONE],
  requestSignIn: [202, ANYONE],
  verifySignIn: [200, ANYONE],

  signOut: [204, SIGNED_IN],
  listSessions: [200, SIGNED_IN],
  revokeSession: [204, MEMBER_ACCOUNT],
  getAccount: [200, SIGNED_IN],
  updateAccount: [200, SIGNED_IN],
  setPassword: [204, SIGNED_IN],
  exportAccountData: [200, SIGNED_IN],
  deleteAccount: [204, SIGNED_IN],
  getPushConfig: [200, SIGNED_IN],
  registerPushToken: [204, SIGNED_IN],
  deletePushToken: [204, SIGNED_IN],
  listResources: [200, SIGNED_IN],
  listProviders: [200, SIGNED_IN],

  listCaseload: [200, ANY_CLINICIAN],
  listClinicians: [200, ANY_CLINICIAN],
  updateClinic: [200, ANY_CLINICIAN],
  createProfile: [201, ANY_CLINICIAN],
  getProfile: [200, MEMBER_AND_CARE_TEAM],
  updateProfile: [200, MEMBER_AND_CARE_TEAM],
  archiveProfile: [200, CARE_TEAM],
  restoreProfile: [200, CARE_TEAM],
  addClinician: [200, CARE_TEAM],
  removeClinician: [204, CARE_TEAM],
  removeMember: [204, CARE_TEAM],
  listProfileViews: [200, MEMBER_AND_CARE_TEAM],
  createInvite: [201, CARE_TEAM],
  listInvites: [200, CARE_TEAM],
  revokeInvite: [200, CARE_TEAM],
  redeemInvite: [200, ANY_FAMILY],

  createFood: [201, CARE_TEAM],
  renameFood: [200, CARE_TEAM],
  getPlanDraft: [200, CARE_TEAM],
  savePlanDraft: [200, CARE_TEAM],
  discardPlanDraft: [204, CARE_TEAM],
  publishPlan: [200, CARE_TEAM],
  listPlans: [200, CARE_TEAM],
  getPlan: [200, CARE_TEAM],
  listPlanTemplates: [200, ANY_CLINICIAN],
  createPlanTemplate: [201, ANY_CLINICIAN],
  deletePlanTemplate: [204, [...CARE_TEAM, 'unlistedColleague']],
  applyPlanTemplate: [200, CARE_TEAM],

  createMealLog: [201, MEMBER],
  updateMealLog: [200, MEMBER],
  deleteMealLog: [204, MEMBER],
  getMealLog: [200, MEMBER_AND_CARE_TEAM],
  listMealLogs: [200, MEMBER_AND_CARE_TEAM],
  saveCompletion: [201, MEMBER],
  deleteCompletion: [204, MEMBER],
  saveDiaryEntry: [201, MEMBER],
  listDiaryEntries: [200, MEMBER_AND_CARE_TEAM],
  getToday: [200, MEMBER_AND_CARE_TEAM],
  getWeek: [200, MEMBER_AND_CARE_TEAM],
  listHistory: [200, MEMBER_AND_CARE_TEAM],
  listFoodProgress: [200, MEMBER_AND_CARE_TEAM],
  getFoodProgress: [200, MEMBER_AND_CARE_TEAM],
  getVisitReport: [200, CARE_TEAM],

  createMessage: [201, MEMBER_AND_CARE_TEAM],
  listMessages: [200, MEMBER_AND_CARE_TEAM],
  markMessagesRead: [204, MEMBER_AND_CARE_TEAM],
  listMessageThreads: [200, SIGNED_IN],
  uploadPhoto: [201, MEMBER_AND_CARE_TEAM],
  getPhoto: [200, MEMBER_AND_CARE_TEAM],
};

/**
 * Maps each socket event to `[operationId, allowedCallers]`. A client event takes the body of
 * that operation, and a server event is caused by it.
 */
export const CLIENT_EVENT_ACCESS = {
  'message:send': ['createMessage', MEMBER_AND_CARE_TEAM],
};
export const SERVER_EVENT_ACCESS = {
  'message:new': ['createMessage', MEMBER_AND_CARE_TEAM],
  'message:read': ['markMessagesRead', MEMBER_AND_CARE_TEAM],
  'profile:changed': ['archiveProfile', MEMBER_AND_CARE_TEAM],
};

export function getCallerClient(fixture, caller) {
  if (caller === 'anonymous') {
    return { token: undefined };
  }
  return caller in ACCESS_REVOCATIONS ? fixture.member : fixture[caller];
}

export function getAllowedClient(fixture, operationId) {
  const [, [caller]] = OPERATION_ACCESS[operationId];
  return getCallerClient(fixture, caller);
}

export function excludeCallers(callers, excludedCallers) {
  return callers.filter((caller) => !excludedCallers.includes(caller));
}
