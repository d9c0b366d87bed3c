import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

const CHANGE_EVENT = 'mockAppStateChange';

/** React Native's own AppState mock never emits; this one follows `setAppState`. */
export function mockAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener = (eventName, listener) =>
    DeviceEventEmitter.addListener(eventName === 'change' ? CHANGE_EVENT : eventName, listener);
}

/** @param {'active' | 'inactive' | 'background'} appState */
export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => DeviceEventEmitter.emit(CHANGE_EVENT, appState));
}

/** Moves the app to the background for `durationMs`, during which no timer runs, and back. */
export async function suspendApp(durationMs = 0) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}
