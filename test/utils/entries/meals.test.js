import {
  appendFoods,
  inferMealType,
  parseTypedFoods,
  sortMealLogs,
} from '../../../src/utils/entries/meals';

describe('inferMealType', () => {
  it.each([
    ['07:30', 'breakfast'],
    ['10:30', 'snack'],
    ['12:00', 'lunch'],
    ['15:00', 'snack'],
    ['21:59', 'dinner'],
    ['23:00', 'snack'],
  ])('maps %s to %s', (time, expectedMealType) => {
    expect(inferMealType(new Date(`2027-01-13T${time}`))).toBe(expectedMealType);
  });
});

describe('parseTypedFoods', () => {
  it.each([
    ['  green   beans ', ['green beans']],
    ['peas, rice;corn,', ['peas', 'rice', 'corn']],
    [' , ', []],
  ])('parses %j as %j', (text, expectedNames) => {
    expect(parseTypedFoods(text, []).map(({ name }) => name)).toEqual(expectedNames);
  });

  it.each([
    ['PUREE ', 'Purée'],
    ['shepherd’s pie', "Shepherd's pie"],
    ['pasta, plain', 'Pasta, plain'],
  ])('resolves %j to the known food %j', (text, name) => {
    expect(parseTypedFoods(text, [{ foodId: 'food-1', name }])).toEqual([
      { foodId: 'food-1', name },
    ]);
  });
});

describe('appendFoods', () => {
  it('appends a food without its earlier level', () => {
    const foods = appendFoods([], [{ foodId: 'food-1', name: 'Pear', level: 5 }]);

    expect(foods).toEqual([{ foodId: 'food-1', name: 'Pear', level: null }]);
  });

  it('keeps the level of a food that is already in the meal', () => {
    const foods = appendFoods(
      [{ foodId: null, name: 'pear', level: 2 }],
      [{ foodId: 'food-1', name: 'Pear' }],
    );

    expect(foods).toEqual([{ foodId: null, name: 'pear', level: 2 }]);
  });
});

describe('sortMealLogs', () => {
  it('puts a breakfast that was logged last before a dinner', () => {
    const mealLogs = sortMealLogs([
      { mealType: 'dinner', recordedAt: '2027-01-13T18:00:00Z' },
      { mealType: 'breakfast', recordedAt: '2027-01-13T21:00:00Z' },
    ]);

    expect(mealLogs.map(({ mealType }) => mealType)).toEqual(['breakfast', 'dinner']);
  });
});
