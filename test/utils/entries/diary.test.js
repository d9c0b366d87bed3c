import '../../../src/locales';
import {
  canSaveToTarget,
  listTagOptions,
  resolveSaveTarget,
} from '../../../src/utils/entries/diary';

const ENTRY = { recordedAt: '2027-01-13T20:00:00+01:00' };
const ENTRY_VERSION = Date.parse('2027-01-13T19:00:00Z');
const LATER_ENTRY = { recordedAt: '2027-01-14T00:05:00+01:00' };

function buildDay(date, fields) {
  return { date, entry: null, isLoaded: true, ...fields };
}

describe('resolveSaveTarget', () => {
  it.each([
    ['a first entry', {}, null, []],
    ['an edit of the displayed entry', { entry: ENTRY }, ENTRY_VERSION, []],
    [
      'an edit of a pending entry before the day has loaded',
      { entry: ENTRY, isLoaded: false },
      ENTRY_VERSION,
      [],
    ],
    ['an entry that loaded after the first change', { entry: ENTRY }, null, ['unseenEntry']],
    ['an entry that another device edited', { entry: LATER_ENTRY }, ENTRY_VERSION, ['unseenEntry']],
    ['a day that has not loaded', { isLoaded: false }, null, ['notLoaded']],
  ])('returns the warnings for %s', (description, dayFields, editedVersion, expectedWarnings) => {
    const day = buildDay('2027-01-13', dayFields);

    const saveTarget = resolveSaveTarget({ openedDay: day, currentDay: day, editedVersion });

    expect(saveTarget.warnings).toEqual(expectedWarnings);
  });

  it('keeps the opening date for a first entry that is saved after midnight', () => {
    const saveTarget = resolveSaveTarget({
      openedDay: buildDay('2027-01-13'),
      currentDay: buildDay('2027-01-14'),
      editedVersion: null,
    });

    expect(saveTarget).toEqual({ date: '2027-01-13', entry: null, warnings: [] });
  });

  it.each([
    ['has no entry', null, ['dayEnded']],
    ['has an entry', LATER_ENTRY, ['dayEnded', 'unseenEntry']],
  ])(
    'moves an edit after midnight to the new day, which %s',
    (description, entry, expectedWarnings) => {
      const saveTarget = resolveSaveTarget({
        openedDay: buildDay('2027-01-13', { entry: ENTRY }),
        currentDay: buildDay('2027-01-14', { entry }),
        editedVersion: ENTRY_VERSION,
      });

      expect(saveTarget).toEqual({ date: '2027-01-14', entry, warnings: expectedWarnings });
    },
  );
});

describe('canSaveToTarget', () => {
  const saveTarget = { date: '2027-01-13', entry: ENTRY, warnings: ['unseenEntry'] };

  it.each([
    ['nothing', null, false],
    ['the same target', saveTarget, true],
    ['a target whose entry had not loaded', { date: '2027-01-13', entry: null }, false],
    ['another date', { date: '2027-01-12', entry: ENTRY }, false],
  ])('evaluates an acceptance of %s', (description, acceptedTarget, expectedResult) => {
    expect(canSaveToTarget(saveTarget, acceptedTarget)).toBe(expectedResult);
  });
});

it('keeps a selected tag of another diary kind among the options', () => {
  expect(listTagOptions('selfMood', ['Had help'])).toContain('Had help');
});
