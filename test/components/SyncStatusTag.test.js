import { onlineManager } from '@tanstack/react-query';
import { act, renderAsync, screen } from '@testing-library/react-native';

import { SyncStatusTag } from '../../src/components/outbox/SyncStatusTag';
import '../../src/locales';

it.each([
  [1999, 0],
  [2000, 1],
])('after %i ms online, shows %i pending tags', async (elapsedMs, expectedCount) => {
  await renderAsync(<SyncStatusTag syncStatus="pending" />);

  await act(async () => jest.advanceTimersByTime(elapsedMs));

  expect(screen.queryAllByText('Pending')).toHaveLength(expectedCount);
});

it('keeps the tag of a record that is still pending after a reconnect', async () => {
  onlineManager.setOnline(false);
  await renderAsync(<SyncStatusTag syncStatus="pending" />);

  await act(async () => onlineManager.setOnline(true));

  expect(screen.getByText('Pending')).toBeOnTheScreen();
});
