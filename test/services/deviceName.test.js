import Constants from 'expo-constants';

import { getDeviceName } from '../../src/services/deviceName';

jest.mock('expo-constants', () => ({}));

it.each([
  [' Pixel 9 ', 'Pixel 9'],
  ['  ', null],
  [undefined, null],
  ['🍐'.repeat(41), '🍐'.repeat(40)],
])('maps the system name %j to %j', (systemName, expected) => {
  Constants.deviceName = systemName;

  expect(getDeviceName()).toBe(expected);
});
