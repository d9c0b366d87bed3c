import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceCrypto } from '../src/services/crypto';
import { createSocket } from '../src/services/socket';
import { noopAppSwitcherProtection } from './standIns/appSwitcherProtection';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import { browserLocalAuthentication } from './standIns/localAuthentication';
import { browserNetworkMonitor } from './standIns/network';
import { openBrowserPhotoFiles } from './standIns/photoFiles';
import { browserPhotoPicker } from './standIns/photoPicker';
import { browserSecureStore } from './standIns/secureStore';
import { browserSharing } from './standIns/sharing';

/** The services of `createDeviceServices`, with stand-ins for those that a browser lacks. */
export function createBrowserServices({ apiUrl }) {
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
    sharing: browserSharing,
    DateTimePicker: BrowserDateTimePicker,
  };
}
