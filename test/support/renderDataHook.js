import { useEffect } from 'react';

import { DataProviders } from '../../src/context/DataProviders';
import { useSession } from '../../src/context/SessionContext';
import { launchOnDevice } from './launchOnDevice';

function HookProbe({ useValue, onRender }) {
  const value = useValue();
  useEffect(() => {
    onRender(value);
    return () => onRender(undefined);
  });
  return null;
}

function SignedInGate({ children }) {
  return useSession().status === 'signedIn' ? children : null;
}

/**
 * Like `renderApp`, with the data layer alone. `result.current` is the value of `useHook`, which
 * runs only while signed in, as in a screen. `session.current` is the value of `useSession`.
 */
export async function renderDataHook(useHook, options) {
  const result = { current: undefined };
  const session = { current: undefined };

  const device = await launchOnDevice(
    (services) => (
      <DataProviders services={services}>
        <HookProbe useValue={useSession} onRender={(value) => (session.current = value)} />
        <SignedInGate>
          <HookProbe useValue={useHook} onRender={(value) => (result.current = value)} />
        </SignedInGate>
      </DataProviders>
    ),
    options,
  );
  return { ...device, result, session };
}
