import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { colors } from '../constants/theme';
import { useActiveProfile } from '../context/ActiveProfileContext';
import { useSession } from '../context/SessionContext';
import { useNotificationCleanup } from '../hooks/notifications/useNotificationCleanup';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { AuthNavigator } from './AuthNavigator';
import { ClinicianNavigator } from './ClinicianNavigator';
import { FamilyNavigator } from './FamilyNavigator';
import { VisitorNavigator } from './VisitorNavigator';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

export function RootNavigator() {
  const { status, restoreSession } = useSession();
  useNotificationCleanup();

  useEffect(() => {
    if (status !== 'loading') {
      SplashScreen.hide();
    }
  }, [status]);

  if (status === 'loading') {
    return null;
  }
  if (status === 'signedIn') {
    return <SignedInNavigator />;
  }
  return (
    <FlowContainer key={status}>
      {status === 'signedOut' ? <AuthNavigator /> : <RecoveryScreen onRetry={restoreSession} />}
    </FlowContainer>
  );
}

/** Mounts only the navigator of the user's role, so the other roles' screens are unreachable. */
function SignedInNavigator() {
  const { user } = useSession();
  const { profile } = useActiveProfile();

  if (user.role === 'clinician') {
    return (
      <FlowContainer key="clinician">
        <ClinicianNavigator />
      </FlowContainer>
    );
  }
  if (profile) {
    return (
      <FlowContainer key="family">
        <FamilyNavigator />
      </FlowContainer>
    );
  }
  return (
    <FlowContainer key="visitor">
      <VisitorNavigator />
    </FlowContainer>
  );
}

/** Each flow passes its own `key`, which discards the previous flow's navigation state. */
function FlowContainer({ children }) {
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <ErrorBoundary FallbackComponent={RecoveryScreen}>{children}</ErrorBoundary>
    </NavigationContainer>
  );
}
