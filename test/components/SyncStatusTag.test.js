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
