import * as accountApi from '../../api/account';
import * as authApi from '../../api/auth';
import { createApiClient } from '../../api/client';
import { classifyFailure } from '../../api/errors';
import { createMutex } from '../../utils/mutex';
import { createObservableValue } from '../../utils/observableValue';
import { getMeQueryOptions } from '../cache/meQuery';
import { createCredentialStore } from './credentialStore';
import { openUserScope } from './userScope';

const INITIAL_STATE = {
  status: 'loading',
  user: null,
  userScope: null,
  isNewSignIn: false,
  expiredEmail: null,
  signInEmail: null,
};

async function isTokenRevoked(client) {
  try {
    await accountApi.getMe(client);
    return false;
  } catch (error) {
    return classifyFailure(error) === 'unauthenticated';
  }
}

/** The session's state machine. Its transitions run one at a time. */
export function createSessionManager({ services, queryClient }) {
  const clientOptions = { apiUrl: services.apiUrl, adapter: services.httpAdapter };
  const anonymousClient = createApiClient(clientOptions);
  const credentialStore = createCredentialStore(services);
  const state = createObservableValue(INITIAL_STATE);
  const mutex = createMutex();
  // Outlives its session: after an account deletion, a 401 can arrive before clearSession() runs.
  let lastUserScope = null;

  /** Closes the user scope and applies `getNextState`. A storage failure gives 'unavailable'. */
  function runTransition(getNextState) {
    return mutex.runExclusive(async () => {
      lastUserScope?.close();
      const nextState = await getNextState().catch(() => ({ status: 'unavailable' }));
      state.setValue({ ...INITIAL_STATE, ...nextState });
      if (nextState.status !== 'signedIn') {
        queryClient.clear();
      }
    });
  }

  async function openSession(session) {
    lastUserScope = await openUserScope({
      services,
      queryClient,
      session,
      encryptionKey: await credentialStore.getOrCreateEncryptionKey(),
      onUnauthenticated: expireSession,
    });
    return { status: 'signedIn', user: session.user, userScope: lastUserScope };
  }

  function restoreSession() {
    return runTransition(async () => {
      await credentialStore.clearOnFirstLaunch();
      const session = await credentialStore.readSession();
      if (session) {
        return openSession(session);
      }
      return { status: 'signedOut', signInEmail: await credentialStore.readSignInEmail() };
    });
  }

  async function requestSignInCode(email) {
    await authApi.requestSignInCode(anonymousClient, { email });
    await credentialStore.saveSignInEmail(email);
    state.setValue({ ...state.getValue(), signInEmail: email });
  }

  async function signIn(credentials) {
    const session = await authApi.verifyCredentials(anonymousClient, {
      ...credentials,
      deviceName: services.deviceName,
    });
    await runTransition(async () => {
      await credentialStore.saveSession(session);
      await credentialStore.removeSignInEmail();
      const nextState = await openSession(session);
      // /me decides the first screen. If it fails here, useMe() requests it again.
      await queryClient.query(getMeQueryOptions(nextState.userScope.client)).catch(() => {});
      return { ...nextState, isNewSignIn: true };
    });
  }

  /** Keeps the outbox, which is sent when the same user signs in again. */
  function expireSession() {
    return runTransition(async () => {
      await lastUserScope.eraseCachedData();
      await credentialStore.removeSession();
      // A request in flight during a sign-out also answers 401, which is no expiry.
      const { user, expiredEmail } = state.getValue();
      return { status: 'signedOut', expiredEmail: user?.email ?? expiredEmail };
    });
  }

  /** Removes the session and all of its user's data from the phone, without a request. */
  function clearSession() {
    return runTransition(async () => {
      await lastUserScope.eraseAllData();
      await credentialStore.removeSession();
      return { status: 'signedOut' };
    });
  }

  function signOut() {
    const { token } = lastUserScope;
    // Sign-out works offline too: the token is erased here, and then expires on the server.
    authApi.deleteSession(createApiClient({ ...clientOptions, token })).catch(() => {});
    return clearSession();
  }

  async function deleteAccount() {
    // Not the scope's client: the deletion expires the session, which aborts that one's requests.
    const { token } = lastUserScope;
    const client = createApiClient({ ...clientOptions, token, onUnauthenticated: expireSession });
    try {
      await accountApi.deleteAccount(client);
    } catch (error) {
      // The server may have deleted the account before the response was lost.
      const isDeleted = classifyFailure(error) === 'transient' && (await isTokenRevoked(client));
      if (!isDeleted) {
        throw error;
      }
    }
    await clearSession();
  }

  return {
    getState: state.getValue,
    subscribe: state.subscribe,
    closeSession: () => runTransition(async () => INITIAL_STATE),
    actions: {
      restoreSession,
      requestSignInCode,
      verifySignInCode: (code) => signIn({ email: state.getValue().signInEmail, code }),
      signInWithPassword: ({ email, password }) => signIn({ email, password }),
      signOut,
      deleteAccount,
    },
  };
}
