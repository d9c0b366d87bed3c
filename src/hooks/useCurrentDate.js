import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getDeviceDate } from '../utils/deviceTime';

// The clock or the time zone can change while the timer waits for midnight.
const MAX_CHECK_INTERVAL_MS = 60_000;

function subscribeToDateChange(listener) {
  let timer;

  function scheduleCheck() {
    const delayMs = Math.min(startOfTomorrow().getTime() - Date.now(), MAX_CHECK_INTERVAL_MS);
    timer = setTimeout(() => {
      listener();
      scheduleCheck();
    }, delayMs);
  }

  scheduleCheck();
  const subscription = AppState.addEventListener('change', listener);

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the device's day as YYYY-MM-DD, updated at midnight and on return to the foreground. */
export function useCurrentDate() {
  return useSyncExternalStore(subscribeToDateChange, getDeviceDate);
}
