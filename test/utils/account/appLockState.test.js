import {
  getNextLockState,
  LOCKED_STATE,
  UNLOCKED_STATE,
} from '../../../src/utils/account/appLockState';

it.each([
  [0, 'unlocked'],
  [59_999, 'unlocked'],
  [60_000, 'locked'],
  [-1, 'locked'],
])('after %i ms in the background, the status is %s', (elapsedMs, expected) => {
  const state = getNextLockState(UNLOCKED_STATE, { appState: 'background', timeMs: 0 });

  const { status } = getNextLockState(state, { appState: 'active', timeMs: elapsedMs });

  expect(status).toBe(expected);
});

it('does not restart the timeout on a repeated background event', () => {
  const state = { status: 'suspended', suspendedAtMs: 0 };

  const nextState = getNextLockState(state, { appState: 'background', timeMs: 50_000 });

  expect(nextState.suspendedAtMs).toBe(0);
});

it('stays unlocked while the app is only inactive', () => {
  const { status } = getNextLockState(UNLOCKED_STATE, { appState: 'inactive', timeMs: 0 });

  expect(status).toBe('unlocked');
});

it.each(['inactive', 'background', 'active'])('stays locked on a change to %s', (appState) => {
  const { status } = getNextLockState(LOCKED_STATE, { appState, timeMs: 0 });

  expect(status).toBe('locked');
});
