import { t } from 'i18next';

import { formatRelativeDate } from '../dateLabels';
import { joinDetails } from '../text';

/** "For Milo", or "For you" on a self profile. */
export function getProfileLabel({ subjectType, displayName }) {
  return subjectType === 'self'
    ? t('common.forSelf')
    : t('common.forProfile', { name: displayName });
}

/** Confirms a save, with the profile when `hasSiblings` and the `date` unless it is today. */
export function describeSavedEntry({ profile, hasSiblings, date, currentDate }) {
  const hasName = hasSiblings && profile.subjectType === 'dependent';
  return joinDetails(
    hasName ? t('outbox.savedForProfile', { name: profile.displayName }) : t('outbox.saved'),
    date !== currentDate && formatRelativeDate(date, currentDate),
  );
}

/** Lists the unanswered fields among the meal form's values, or returns null without any. */
export function describeMissingMealFields({ foods, calmness }) {
  const fields = [
    foods.length === 0 && t('meals.missing.foods'),
    ...foods.map(({ name, level }) => level === null && t('meals.missing.level', { name })),
    calmness === null && t('meals.missing.calmness'),
  ].filter(Boolean);
  return fields.length > 0 ? t('meals.missing.summary', { fields: fields.join(', ') }) : null;
}

export function describeDoneCompletion({ levelReached }) {
  return levelReached === null
    ? t('today.done')
    : t('today.doneAtLevel', { level: t(`levels.inline.${levelReached}`) });
}

/** "Carrot · touched", or `name` alone for a null `level`. */
export function describeFoodLevel(name, level) {
  return joinDetails(name, level !== null && t(`levels.inline.${level}`));
}
