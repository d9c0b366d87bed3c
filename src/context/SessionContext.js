import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import { getMeQueryOptions } from '../services/cache/meQuery';
import { createSessionManager } from '../services/session/sessionManager';
import { useServices } from './ServicesContext';

const SessionContext = createContext(null);
const UserScopeContext = createContext(null);

export function SessionProvider({ children }) {
  const services = useServices();
  const queryClient = useQueryClient();
  const [manager] = useState(() => createSessionManager({ services, queryClient }));
  const state = useSyncExternalStore(manager.subscribe, manager.getState);
  const { status, userScope, isNewSignIn, expiredEmail, signInEmail } = state;

  const isSignedIn = status === 'signedIn';
  const { data: me } = useQuery({ ...getMeQueryOptions(userScope?.client), enabled: isSignedIn });
  const user = isSignedIn ? (me?.user ?? state.user) : null;

  useEffect(() => {
    manager.actions.restoreSession();
    return () => {
      manager.closeSession();
    };
  }, [manager]);

  const session = useMemo(
    () => ({ status, user, isNewSignIn, expiredEmail, signInEmail, ...manager.actions }),
    [status, user, isNewSignIn, expiredEmail, signInEmail, manager],
  );

  return (
    <SessionContext value={session}>
      <UserScopeContext value={userScope}>{children}</UserScopeContext>
    </SessionContext>
  );
}

/**
 * Returns the session's state and the actions of `createSessionManager`.
 *
 * - `status`: 'loading', 'signedOut', 'signedIn', or 'unavailable' when the phone's storage could
 *   not be read, which `restoreSession()` retries.
 * - `isNewSignIn`: the user signed in during this launch.
 * - `expiredEmail`: the address of the last session if the server ended it, else null.
 * - `signInEmail`: the address that last requested a code, kept across launches.
 */
export function useSession() {
  return useContext(SessionContext);
}

/** Returns the result of `openUserScope`, or null unless signed in. */
export function useUserScope() {
  return useContext(UserScopeContext);
}

/** Returns the signed-in user's axios instance, the first argument of every `api/` function. */
export function useApiClient() {
  return useUserScope()?.client;
}
