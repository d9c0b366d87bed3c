import {
  findEffectiveCompletion,
  findLastPracticeResult,
  selectStepsForWeekday,
} from '../../../src/utils/entries/planSteps';

describe('selectStepsForWeekday', () => {
  it.each([
    [3, 1],
    [4, 0],
  ])(
    'on ISO weekday %i selects %i steps of a Monday and Wednesday plan',
    (weekday, expectedCount) => {
      const plan = { foods: [], steps: [{ weekdays: [1, 3] }] };

      expect(selectStepsForWeekday(plan, weekday)).toHaveLength(expectedCount);
    },
  );
});

describe('findEffectiveCompletion', () => {
  const step = { seriesId: 'series-1' };

  it("prefers one member's done to another's skip", () => {
    const completion = findEffectiveCompletion(step, [
      { seriesId: 'series-1', state: 'skipped', levelReached: null },
      { seriesId: 'series-1', state: 'done', levelReached: 0 },
    ]);

    expect(completion.state).toBe('done');
  });

  it('prefers the highest level among done completions', () => {
    const completion = findEffectiveCompletion(step, [
      { seriesId: 'series-1', state: 'done', levelReached: 1 },
      { seriesId: 'series-1', state: 'done', levelReached: 4 },
    ]);

    expect(completion.levelReached).toBe(4);
  });

  it('ignores completions of another series', () => {
    expect(
      findEffectiveCompletion(step, [{ seriesId: 'series-2', state: 'done' }]),
    ).toBeUndefined();
  });
});

describe('findLastPracticeResult', () => {
  it.each([
    [0, { seriesId: 'series-1', levelReached: 0 }],
    [null, undefined],
  ])('maps a result with levelReached %p to %j', (levelReached, expectedResult) => {
    const results = [{ seriesId: 'series-1', levelReached }];

    expect(findLastPracticeResult({ seriesId: 'series-1' }, results)).toEqual(expectedResult);
  });
});
