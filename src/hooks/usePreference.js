import { useCallback } from 'react';

import { useUserScope } from '../context/SessionContext';
import { useOptionalStore } from './useOptionalStore';

/**
 * Returns `[value, setValue]` for a JSON setting of the signed-in user on this phone. `value` is
 * undefined until set, available on the first render, stored encrypted and erased on sign-out.
 */
export function usePreference(name) {
  const preferences = useUserScope()?.preferences;
  const value = useOptionalStore(preferences, (store) => store.getPreference(name));
  const setValue = useCallback(
    (nextValue) => preferences.setPreference(name, nextValue),
    [preferences, name],
  );
  return [value, setValue];
}
