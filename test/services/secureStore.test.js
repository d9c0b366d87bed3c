import * as SecureStore from 'expo-secure-store';

import { deviceSecureStore } from '../../src/services/secureStore';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const EXPECTED_OPTIONS = { keychainAccessible: 'whenUnlockedThisDeviceOnly' };

it('stores a value for this device only', async () => {
  await deviceSecureStore.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', EXPECTED_OPTIONS);
});

it('removes a value', async () => {
  await deviceSecureStore.removeItem('session');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', EXPECTED_OPTIONS);
});

it('rejects a failed read instead of reporting an absent value', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('keychain is locked'));

  await expect(deviceSecureStore.getItem('encryptionKey')).rejects.toThrow('keychain is locked');
});
