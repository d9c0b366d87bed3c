import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceCrypto } from '../src/services/crypto';
import { createSocket } from '../src/services/socket';
import { noopAppSwitcherProtection } from './standIns/appSwitcherProtection';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import { createFakePushService } from './standIns/fakePushService';
import { createFakeReminderScheduler } from './standIns/fakeReminderScheduler';
import { browserLocalAuthentication } from './standIns/localAuthentication';
import { browserNetworkMonitor } from './standIns/network';
import { openBrowserPhotoFiles } from './standIns/photoFiles';
import { browserPhotoPicker } from './standIns/photoPicker';
import { browserSecureStore } from './standIns/secureStore';
import { browserSharing } from './standIns/sharing';

/** The services of `createDeviceServices`, with stand-ins for those that a browser lacks. */
export function createBrowserServices({ apiUrl }) {
  const push = createFakePushService();
  // Browser tests and the developer console emit, inspect and tap notifications through it.
  window.pushService = push;

  return {
    apiUrl,
    deviceName: 'Browser preview',
    httpAdapter: 'xhr',
    createSocket,
    network: browserNetworkMonitor,
    storage: AsyncStorage,
    secureStore: browserSecureStore,
    crypto: deviceCrypto,
    localAuthentication: browserLocalAuthentication,
    appSwitcherProtection: noopAppSwitcherProtection,
    photoPicker: browserPhotoPicker,
    openPhotoFiles: openBrowserPhotoFiles,
    push,
    reminderScheduler: createFakeReminderScheduler(),
    sharing: browserSharing,
    DateTimePicker: BrowserDateTimePicker,
  };
}
