const OUTCOME_KEY = 'localAuthenticationOutcome';

/**
 * A browser has no biometric prompt, so authentication succeeds at once. To preview the other
 * outcomes, set `localStorage.localAuthenticationOutcome` to 'canceled' or 'noPasscode'.
 */
export const browserLocalAuthentication = {
  hasPasscode: async () => localStorage.getItem(OUTCOME_KEY) !== 'noPasscode',
  authenticateUser: async () => localStorage.getItem(OUTCOME_KEY) === null,
};
