import { renderAsync } from '@testing-library/react-native';

import { createSession } from '../../dev/inMemoryServer/accounts';
import { createCredentialStore } from '../../src/services/session/credentialStore';
import { setAppState } from './appState';
import { createTestDevice } from './testDevice';

/** Renders `createElement(services)` on a new test device. `renderApp` documents the rest. */
export async function launchOnDevice(createElement, options) {
  const { server, user, isOnline = true } = options;
  const device = createTestDevice(server);
  const services = { ...device.services, ...options.services };

  if (user) {
    const credentialStore = createCredentialStore(services);
    await credentialStore.clearOnFirstLaunch();
    await credentialStore.saveSession(createSession(server.db, user));
  }
  if (!isOnline) {
    await device.goOffline();
  }

  let view;

  async function launchApp() {
    await setAppState('active');
    view = await renderAsync(createElement(services));
  }

  async function quitApp() {
    await setAppState('background');
    await view.unmountAsync();
  }

  async function restartApp() {
    await quitApp();
    await launchApp();
  }

  await launchApp();
  return { ...device, services, launchApp, quitApp, restartApp };
}
