import { App } from '../../App';
import { launchOnDevice } from './launchOnDevice';

/**
 * Launches the whole app against the in-memory server. Resolves with `services` and the async
 * controls `goOffline()`, `goOnline()`, `setSocketReachable(isReachable)` and `restartApp()`,
 * a cold start on the same storage that consists of `quitApp()` and `launchApp()`.
 *
 * @param {object} options
 * @param {object} options.server From `createTestServer`.
 * @param {object} [options.user] Signed in by an earlier launch. Omit it to start signed out.
 * @param {boolean} [options.isOnline]
 * @param {object} [options.services] Replaces some of the test services.
 */
export function renderApp(options) {
  return launchOnDevice((services) => <App services={services} />, options);
}
