// Renders the production entry with the real device services. Only their libraries are mocked.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';

import { pressButton } from './support/interactions';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-crypto', () =>
  jest.requireActual('./support/expoCryptoMock').createExpoCryptoMock(),
);
jest.mock('expo-notifications', () =>
  jest.requireActual('./support/expoNotificationsMock').createExpoNotificationsMock(),
);
jest.mock('expo-secure-store');
jest.mock('expo-splash-screen');
jest.mock('socket.io-client', () => ({
  io: () => ({
    on: jest.fn(),
    off: jest.fn(),
    connect: jest.fn(),
    disconnect: jest.fn(),
    removeAllListeners: jest.fn(),
  }),
}));

process.env.EXPO_PUBLIC_API_URL = 'https://api.example.org';
require('../index');

function renderRootComponent() {
  const [RootComponent] = registerRootComponent.mock.lastCall;
  return renderAsync(<RootComponent />);
}

async function storeSession(user) {
  const values = { session: JSON.stringify({ token: 'token-1', user }) };
  SecureStore.getItemAsync.mockImplementation(async (key) => values[key] ?? null);
  await AsyncStorage.setItem('isInstalled', 'true');
}

beforeEach(() => {
  SecureStore.getItemAsync.mockResolvedValue(null);
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
  SplashScreen.hide.mockClear();
});

it('replaces the splash screen with the sign-in screen on a first launch', async () => {
  await renderRootComponent();

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('keeps the splash screen until the secure store answers', async () => {
  SecureStore.getItemAsync.mockReturnValue(new Promise(() => {}));

  await renderRootComponent();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it('recovers from a failed secure store read on retry', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('keychain is locked'));
  await renderRootComponent();

  await pressButton('Try again');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

it("restores a clinician's session behind the app lock", async () => {
  await storeSession({ id: 'user-1', role: 'clinician' });

  await renderRootComponent();

  expect(await screen.findByText('Sideplate is locked')).toBeOnTheScreen();
  expect(screen.getByLabelText('Caseload', { includeHiddenElements: true })).not.toBeVisible();
});
