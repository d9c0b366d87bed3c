import '../../../src/locales';
import { describeMissingMealFields, describeSavedEntry } from '../../../src/utils/entries/labels';

it.each([
  ['dependent', false, '2027-01-13', 'Saved'],
  ['dependent', true, '2027-01-13', 'Saved for Milo'],
  ['dependent', true, '2027-01-11', 'Saved for Milo · Monday'],
  ['self', true, '2027-01-12', 'Saved · Yesterday'],
])(
  'describes a save to a %s profile with hasSiblings %p on %s as %p',
  (subjectType, hasSiblings, date, expected) => {
    const profile = { subjectType, displayName: 'Milo' };

    expect(describeSavedEntry({ profile, hasSiblings, date, currentDate: '2027-01-13' })).toBe(
      expected,
    );
  },
);

it.each([
  [{ foods: [], calmness: 3 }, 'Still to choose: a food.'],
  [{ foods: [{ name: 'Peas', level: 0 }], calmness: 3 }, null],
])('describes the missing fields of %j as %p', (values, expected) => {
  expect(describeMissingMealFields(values)).toBe(expected);
});
