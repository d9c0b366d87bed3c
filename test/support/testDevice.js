import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';

import { createHttpAdapter } from '../../dev/inMemoryServer/httpAdapter';
import { createSocketEmitter } from '../../dev/socketEmitter';
import { noopAppSwitcherProtection } from '../../dev/standIns/appSwitcherProtection';
import { createFakePushService } from '../../dev/standIns/fakePushService';
import { createFakeReminderScheduler } from '../../dev/standIns/fakeReminderScheduler';
import { createObservableValue } from '../../src/utils/observableValue';
import { nodeCrypto } from './nodeCrypto';
import { createTestPhotoServices } from './photoServices';
import { TestDateTimePicker } from './TestDateTimePicker';

function createMemorySecureStore() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

function createNetworkMonitor(connectivity) {
  return {
    subscribe(listener) {
      listener(connectivity.getValue());
      return connectivity.subscribe(() => listener(connectivity.getValue()));
    },
  };
}

/** A phone connected to the in-memory `server`: its `services`, and its network's switches. */
export function createTestDevice(server) {
  const connectivity = createObservableValue(true);
  const socketReachability = createObservableValue(true);

  async function setOnline(isOnline) {
    await act(async () => {
      connectivity.setValue(isOnline);
      socketReachability.setValue(isOnline);
    });
  }

  async function setSocketReachable(isReachable) {
    await act(async () => socketReachability.setValue(isReachable));
  }

  const services = {
    apiUrl: 'https://api.example.org',
    deviceName: 'Test phone',
    httpAdapter: createHttpAdapter(server, connectivity.getValue),
    createSocket: ({ token }) =>
      createSocketEmitter({ server, token, reachability: socketReachability }),
    network: createNetworkMonitor(connectivity),
    // A copy, so that a method that one test replaces is intact in the next.
    storage: { ...AsyncStorage },
    secureStore: createMemorySecureStore(),
    crypto: nodeCrypto,
    // Without a passcode the app never locks.
    localAuthentication: { hasPasscode: async () => false, authenticateUser: async () => false },
    appSwitcherProtection: noopAppSwitcherProtection,
    ...createTestPhotoServices(),
    push: createFakePushService(),
    reminderScheduler: createFakeReminderScheduler(),
    sharing: {
      shareMessage: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
      shareTextFile: jest.fn(async () => {}),
    },
    DateTimePicker: TestDateTimePicker,
  };

  return {
    services,
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    setSocketReachable,
  };
}
