import { t } from 'i18next';

import { describeFoodLevel } from '../entries/labels';

/** Returns `{ icon, title, lines }`: what the user entered in the record of an outbox item. */
export function describeOutboxRecord({ recordType, record }) {
  switch (recordType) {
    case 'mealLog':
      return {
        icon: 'restaurant',
        title: t(`meals.types.${record.mealType}`),
        lines: [
          ...record.foods.map(({ name, level }) => describeFoodLevel(name, level)),
          record.note,
        ],
      };
    case 'completion':
      return {
        icon: 'task-alt',
        title: record.stepTitle,
        lines: [describeFoodLevel(record.foodName, record.levelReached), record.note],
      };
    case 'diaryEntry':
      return {
        icon: 'edit-note',
        title: t('outbox.diaryEntry'),
        lines: [t(`scores.${record.kind}.${record.score}`), record.note],
      };
    case 'message':
      return {
        icon: 'chat-bubble',
        title: t('outbox.message'),
        lines: [record.body || t('photos.photo')],
      };
    default:
      throw new Error(`unknown recordType "${recordType}"`);
  }
}
