import { selectionAsync } from 'expo-haptics';

import { playSelectionHaptic } from '../../src/services/haptics';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

it('resolves on a device without a vibration motor', async () => {
  selectionAsync.mockRejectedValue(new Error('haptics are unavailable'));

  await expect(playSelectionHaptic()).resolves.toBeUndefined();
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
