import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion } from 'react-native';

import { mockAppState } from './appState';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

/** Wednesday at noon, in the machine's time zone. */
const START_TIME = new Date(2027, 0, 13, 12);

// Measured on the fake clock, so it does not depend on the machine's speed.
configure({ asyncUtilTimeout: 5_000 });

// The preset reports version 1000, for which the stack navigator loads the deprecated
// InteractionManager.
const { major, minor, patch } = ReactNativeVersion;
Platform.constants.reactNativeVersion = { major, minor, patch };

// By default, query updates reach React on a timer, which fires after `act` has returned.
notifyManager.setScheduler((notifyObservers) => Promise.resolve().then(notifyObservers));

beforeEach(async () => {
  // Timers, and so animations, run only when a test, `waitFor` or a `findBy` query advances them.
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  mockAppState();
  await AsyncStorage.clear();
});
