/**
 * Rows have the shape of the API's responses, so routes return them as they are. Data that no
 * response contains, such as a password, has a table of its own.
 */
export function createDatabase() {
  return {
    users: [],
    passwordsByEmail: new Map(),
    signInCodesByEmail: new Map(),
    userIdsByToken: new Map(),
    isPushGatewayConfigured: false,
    pushDevicesBySessionToken: new Map(),
    resources: [],
    providers: [],
    profiles: [],
    invites: [],
    foods: [],
    plans: [],
    planWrites: [],
    planTemplates: [],
    mealLogs: [],
    completions: [],
    diaryEntries: [],
    weeks: [],
    foodProgress: [],
    messages: [],
    messageReadPositions: new Map(),
    deletedRecordIds: new Set(),
  };
}
