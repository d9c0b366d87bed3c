import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const deviceLocalAuthentication = {
  /** Both platforms require a passcode, PIN or pattern before biometrics can be enrolled. */
  hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  /** Shows the biometric prompt, which falls back to the passcode. Resolves to true on success. */
  async authenticateUser({ promptMessage, cancelLabel }) {
    const { success } = await authenticateAsync({ promptMessage, cancelLabel });
    return success;
  },
};
