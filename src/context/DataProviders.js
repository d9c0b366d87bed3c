import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createQueryClient } from '../services/cache/queryClient';
import { ActiveProfileProvider } from './ActiveProfileContext';
import { ServicesProvider } from './ServicesContext';
import { SessionProvider } from './SessionContext';

function handleAppStateChange(appState) {
  focusManager.setFocused(appState === 'active');
}

export function DataProviders({ services, children }) {
  const [queryClient] = useState(createQueryClient);
  const { network } = services;

  useEffect(() => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [network]);

  useEffect(() => {
    handleAppStateChange(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleAppStateChange);
    return () => subscription.remove();
  }, []);

  return (
    <ServicesProvider services={services}>
      <QueryClientProvider client={queryClient}>
        <SessionProvider>
          <ActiveProfileProvider>{children}</ActiveProfileProvider>
        </SessionProvider>
      </QueryClientProvider>
    </ServicesProvider>
  );
}
