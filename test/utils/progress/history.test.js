import {
  listDoneChecklistTitles,
  listFamilyDays,
  listUnrecordedPractice,
  mergeHistory,
} from '../../../src/utils/progress/history';

function buildMealLog(id, date) {
  return { id, date, recordedAt: '2027-01-13T12:00:00Z' };
}

/** Builds a page with one day per item of `mealLogs`. */
function buildPage(mealLogs, nextCursor = null) {
  const items = mealLogs.map((mealLog) => ({
    date: mealLog.date,
    mealLogs: [mealLog],
    completions: [],
    scheduledPractice: [],
    diaryEntry: null,
  }));
  return { items, nextCursor };
}

function buildWrite(action, record) {
  return { recordType: 'mealLog', status: 'pending', action, record };
}

function listMealIdsByDate(days) {
  return days.map(({ date, mealLogs }) => [date, ...mealLogs.map(({ id }) => id)]);
}

describe('mergeHistory', () => {
  const storedMeal = buildMealLog('stored', '2027-01-12');

  it.each([
    [
      'adds a day for a local meal',
      buildWrite('create', buildMealLog('local', '2027-01-13')),
      [
        ['2027-01-13', 'local'],
        ['2027-01-12', 'stored'],
      ],
    ],
    [
      'moves an edited meal to its new date',
      buildWrite('update', buildMealLog('stored', '2027-01-10')),
      [['2027-01-10', 'stored']],
    ],
    ['removes a day whose only meal is deleted', buildWrite('delete', storedMeal), []],
  ])('%s', (title, write, expectedDays) => {
    const days = mergeHistory([buildPage([storedMeal])], [write]);

    expect(listMealIdsByDate(days)).toEqual(expectedDays);
  });

  it('omits a local meal of a page that is not loaded yet', () => {
    const write = buildWrite('create', buildMealLog('local', '2026-12-01'));

    const days = mergeHistory([buildPage([storedMeal], 'next')], [write]);

    expect(listMealIdsByDate(days)).toEqual([['2027-01-12', 'stored']]);
  });
});

it('does not list skipped practice as unrecorded', () => {
  const day = {
    scheduledPractice: [{ seriesId: 'skipped' }, { seriesId: 'unrecorded' }],
    completions: [{ seriesId: 'skipped', state: 'skipped' }],
  };

  expect(listUnrecordedPractice(day)).toEqual([{ seriesId: 'unrecorded' }]);
});

it('lists a routine step once when two members completed it', () => {
  const completion = {
    seriesId: 'table',
    stepKind: 'routine',
    state: 'done',
    stepTitle: 'Set the table',
  };

  expect(listDoneChecklistTitles([completion, completion])).toEqual(['Set the table']);
});

it('lists the empty days from activatedDate to yesterday among the logged ones', () => {
  const days = mergeHistory([buildPage([buildMealLog('stored', '2027-01-11')])], []);

  const familyDays = listFamilyDays(days, {
    activatedDate: '2027-01-10',
    currentDate: '2027-01-13',
  });

  expect(listMealIdsByDate(familyDays)).toEqual([
    ['2027-01-12'],
    ['2027-01-11', 'stored'],
    ['2027-01-10'],
  ]);
});
