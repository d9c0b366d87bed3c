import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { App } from '../App';
import { enableTextInputSizing } from './standIns/textInputSizing';

const DEV_SERVER_PORT = 3000;

function getDevApiUrl(hostname) {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}

// Each branch loads its module on demand: some native modules throw when a browser evaluates them.
function createServices() {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = require('./browserServices');
    enableTextInputSizing();
    // Each browser test starts its own server and passes that address in the `apiUrl` parameter.
    const apiUrl = new URLSearchParams(window.location.search).get('apiUrl');
    return createBrowserServices({ apiUrl: apiUrl ?? getDevApiUrl(window.location.hostname) });
  }
  const { createDeviceServices } = require('../src/services/deviceServices');
  const [bundlerHostname] = Constants.expoConfig.hostUri.split(':');
  return createDeviceServices({ apiUrl: getDevApiUrl(bundlerHostname) });
}

const services = createServices();

// The default on a phone. Without it, a browser keeps the controls of inactive tabs focusable.
enableScreens();
registerRootComponent(() => <App services={services} />);
