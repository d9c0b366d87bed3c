import { set } from 'date-fns/set';
import { t } from 'i18next';

import { formatTime } from './dateLabels';

const DEFAULT_SETTINGS = {
  messages: { isEnabled: true },
  steps: { isEnabled: false, hour: 17, minute: 0 },
  diary: { isEnabled: false, hour: 20, minute: 0 },
};

/** Returns the settings in effect: nothing is enabled unless `permission` is granted. */
export function resolveSettings(storedSettings, permission) {
  const entries = Object.entries(DEFAULT_SETTINGS).map(([kind, defaults]) => {
    const setting = { ...defaults, ...storedSettings?.[kind] };
    return [kind, { ...setting, isEnabled: setting.isEnabled && permission === 'granted' }];
  });
  return Object.fromEntries(entries);
}

/** Returns the ascending ISO weekdays on which any of `plans` has a step. A plan can be null. */
export function listStepWeekdays(plans) {
  const weekdays = plans.flatMap((plan) => plan?.steps ?? []).flatMap((step) => step.weekdays);
  return [...new Set(weekdays)].sort((first, second) => first - second);
}

/** Returns `[{ kind, hour, minute, isoWeekday }]`. A null `isoWeekday` repeats daily. */
export function listReminders(settings, stepWeekdays) {
  const weekdaysByKind = { steps: stepWeekdays, diary: [null] };

  return Object.entries(weekdaysByKind).flatMap(([kind, weekdays]) => {
    const { isEnabled, hour, minute } = settings[kind];
    return isEnabled ? weekdays.map((isoWeekday) => ({ kind, hour, minute, isoWeekday })) : [];
  });
}

/** Returns today's Date at the reminder's time. */
export function getReminderDate({ hour, minute }) {
  return set(new Date(), { hours: hour, minutes: minute });
}

export function formatReminderTime(reminder) {
  return formatTime(getReminderDate(reminder).toISOString());
}

export function summarizeSettings({ messages, steps, diary }) {
  const times = { stepsTime: formatReminderTime(steps), diaryTime: formatReminderTime(diary) };

  if (steps.isEnabled && diary.isEnabled) {
    return t('notifications.summary.stepsAndDiary', times);
  }
  if (steps.isEnabled) {
    return t('notifications.summary.steps', times);
  }
  if (diary.isEnabled) {
    return t('notifications.summary.diary', times);
  }
  return messages.isEnabled ? t('notifications.summary.messages') : t('notifications.summary.off');
}
