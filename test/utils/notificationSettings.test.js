import '../../src/locales';
import {
  listReminders,
  listStepWeekdays,
  resolveSettings,
  summarizeSettings,
} from '../../src/utils/notificationSettings';

const ENABLED = { isEnabled: true };

it('lists each step weekday of several plans once', () => {
  const plans = [{ steps: [{ weekdays: [7, 3] }] }, null, { steps: [{ weekdays: [1, 3] }] }];

  expect(listStepWeekdays(plans)).toEqual([1, 3, 7]);
});

it('lists a weekly reminder per step weekday and one daily diary reminder', () => {
  const settings = resolveSettings({ steps: ENABLED, diary: ENABLED }, 'granted');

  expect(listReminders(settings, [1, 3])).toEqual([
    { kind: 'steps', hour: 17, minute: 0, isoWeekday: 1 },
    { kind: 'steps', hour: 17, minute: 0, isoWeekday: 3 },
    { kind: 'diary', hour: 20, minute: 0, isoWeekday: null },
  ]);
});

it('lists no reminder by default', () => {
  expect(listReminders(resolveSettings(undefined, 'granted'), [1])).toEqual([]);
});

it.each([
  [{ messages: { isEnabled: false } }, 'Off'],
  [{}, 'On for new messages'],
  [{ steps: ENABLED }, 'Steps reminder at 5:00 PM'],
  [{ diary: { isEnabled: true, hour: 0, minute: 5 } }, 'Diary reminder at 12:05 AM'],
  [{ steps: ENABLED, diary: ENABLED }, 'Reminders at 5:00 PM and 8:00 PM'],
])('summarizes %j as "%s"', (storedSettings, expectedSummary) => {
  expect(summarizeSettings(resolveSettings(storedSettings, 'granted'))).toBe(expectedSummary);
});
