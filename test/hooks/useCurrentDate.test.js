import { act, renderHook } from '@testing-library/react-native';

import { useCurrentDate } from '../../src/hooks/useCurrentDate';
import { setAppState } from '../support/appState';

beforeEach(() => jest.setSystemTime(new Date(2026, 11, 31, 23, 59, 30)));

it.each([
  [29_999, '2026-12-31'],
  [30_000, '2027-01-01'],
])('%i ms after 23:59:30 returns %s', (elapsedMs, expectedDate) => {
  const { result } = renderHook(useCurrentDate);

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expectedDate);
});

it('changes on return to the foreground when timers were suspended', async () => {
  const { result } = renderHook(useCurrentDate);
  await setAppState('background');
  jest.setSystemTime(new Date(2027, 0, 2, 8));

  await setAppState('active');

  expect(result.current).toBe('2027-01-02');
});
