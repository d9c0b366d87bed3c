import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';

import { deviceAppSwitcherProtection } from './appSwitcherProtection';
import { deviceCrypto } from './crypto';
import { getDeviceName } from './deviceName';
import { deviceLocalAuthentication } from './localAuthentication';
import { createNetworkMonitor } from './network';
import { devicePushService } from './notifications/pushService';
import { createReminderScheduler } from './notifications/reminderScheduler';
import { openPhotoFiles } from './photos/photoFiles';
import { createPhotoPicker } from './photos/photoPicker';
import { deviceSecureStore } from './secureStore';
import { createSharing } from './sharing';
import { createSocket } from './socket';

/** Everything that the app needs from the device. Components read it with `useServices()`. */
export function createDeviceServices({ apiUrl }) {
  return {
    apiUrl,
    deviceName: getDeviceName(),
    httpAdapter: 'xhr',
    createSocket,
    network: createNetworkMonitor({ apiUrl }),
    storage: AsyncStorage,
    secureStore: deviceSecureStore,
    crypto: deviceCrypto,
    localAuthentication: deviceLocalAuthentication,
    appSwitcherProtection: deviceAppSwitcherProtection,
    photoPicker: createPhotoPicker(),
    openPhotoFiles,
    push: devicePushService,
    reminderScheduler: createReminderScheduler(),
    sharing: createSharing(),
    DateTimePicker,
  };
}
