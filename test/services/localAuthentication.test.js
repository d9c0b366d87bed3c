import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { deviceLocalAuthentication } from '../../src/services/localAuthentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('maps the security level %s to hasPasscode %s', async (levelName, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);

  expect(await deviceLocalAuthentication.hasPasscode()).toBe(expected);
});

it.each([
  [{ success: true }, true],
  [{ success: false, error: 'user_cancel' }, false],
])('maps the prompt result %j to %s', async (result, expected) => {
  authenticateAsync.mockResolvedValue(result);

  const isAuthenticated = await deviceLocalAuthentication.authenticateUser({
    promptMessage: 'Unlock',
  });

  expect(isAuthenticated).toBe(expected);
});
