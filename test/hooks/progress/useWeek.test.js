import { act, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { useWeek } from '../../../src/hooks/progress/useWeek';
import { renderDataHook } from '../../support/renderDataHook';
import { createFamilyFixture } from '../../support/testServer';

async function renderWeek(profileFields) {
  const { server, user, profile } = createFamilyFixture(profileFields);

  function useWeekWithDate() {
    const [currentDate, setCurrentDate] = useState('2027-01-13');
    const { query, ...selection } = useWeek(profile, currentDate);
    return { ...selection, week: query.data, isError: query.isError, setCurrentDate };
  }

  const app = await renderDataHook(useWeekWithDate, { server, user });
  await waitFor(() => expect(app.result.current?.week).toBeDefined());
  return app;
}

it('loads the new latest week when the date changes', async () => {
  const { result } = await renderWeek();

  await act(async () => result.current.setCurrentDate('2027-01-14'));

  await waitFor(() => expect(result.current.week.endDate).toBe('2027-01-14'));
});

it('keeps the cached week with its own range when the date changes offline', async () => {
  const { result, goOffline } = await renderWeek();
  await goOffline();

  await act(async () => result.current.setCurrentDate('2027-01-14'));

  await waitFor(() => expect(result.current.isError).toBe(true));
  expect(result.current).toMatchObject({ endDate: '2027-01-13', week: { endDate: '2027-01-13' } });
});

it('limits the next week to the latest one', async () => {
  const { result } = await renderWeek();
  await act(async () => result.current.selectEndDate('2027-01-10'));

  await act(async () => result.current.selectNextWeek());

  expect(result.current).toMatchObject({ endDate: '2027-01-13', isLatestWeek: true });
});

it.each([
  ['2027-01-06', true],
  ['2027-01-07', false],
])(
  'for a profile activated on %s, hasPreviousWeek is %p',
  async (activatedDate, expectedResult) => {
    const { result } = await renderWeek({ activatedDate });

    expect(result.current.hasPreviousWeek).toBe(expectedResult);
  },
);
