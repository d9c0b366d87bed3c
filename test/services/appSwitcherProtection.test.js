import { Platform } from 'react-native';

import { deviceAppSwitcherProtection } from '../../src/services/appSwitcherProtection';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

function listCalledFunctionNames() {
  return Object.entries(jest.requireMock('expo-screen-capture'))
    .filter(([, mockFunction]) => mockFunction.mock.calls.length > 0)
    .map(([functionName]) => functionName);
}

afterEach(() => jest.clearAllMocks());

it.each([
  [
    'enableProtection',
    { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' },
  ],
  [
    'disableProtection',
    { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' },
  ],
])("%s calls only the current platform's function", async (methodName, expectedByPlatform) => {
  await deviceAppSwitcherProtection[methodName]();

  expect(listCalledFunctionNames()).toEqual([expectedByPlatform[Platform.OS]]);
});
