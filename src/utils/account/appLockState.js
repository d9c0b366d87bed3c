const BACKGROUND_TIMEOUT_MS = 60_000;

export const LOCKED_STATE = { status: 'locked' };
export const UNLOCKED_STATE = { status: 'unlocked' };

/**
 * Returns the app lock's state after React Native's AppState changes to `appState` at `timeMs`.
 *
 * An unlocked app is 'suspended' in the background: already covered, so that no content is drawn
 * between a late return and the lock. A locked app ignores every change, including those that the
 * system's authentication prompt causes.
 */
export function getNextLockState(state, { appState, timeMs }) {
  if (state.status === 'unlocked' && appState === 'background') {
    return { status: 'suspended', suspendedAtMs: timeMs };
  }
  if (state.status === 'suspended' && appState === 'active') {
    // Negative when the device's clock was set back.
    const elapsedMs = timeMs - state.suspendedAtMs;
    return elapsedMs >= 0 && elapsedMs < BACKGROUND_TIMEOUT_MS ? UNLOCKED_STATE : LOCKED_STATE;
  }
  return state;
}
