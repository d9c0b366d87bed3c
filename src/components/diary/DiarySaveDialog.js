import { useTranslation } from 'react-i18next';

import { formatWeekday } from '../../utils/dateLabels';
import { formatTags } from '../../utils/entries/diary';
import { joinDetails } from '../../utils/text';
import { ConfirmDialog } from '../ConfirmDialog';

/** Asks the user to accept the warnings of `saveTarget`, for a form that opened on `openedDate`. */
export function DiarySaveDialog({ saveTarget, openedDate, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { entry, warnings } = saveTarget;
  const messageValues = {
    date: formatWeekday(openedDate),
    entry:
      entry &&
      joinDetails(t(`scores.${entry.kind}.${entry.score}`), formatTags(entry.tags), entry.note),
  };

  return (
    <ConfirmDialog
      isVisible
      title={t(`diary.warnings.${warnings[0]}.title`)}
      message={warnings
        .map((warning) => t(`diary.warnings.${warning}.message`, messageValues))
        .join('\n\n')}
      confirmLabel={t(`diary.warnings.${warnings[0]}.confirm`)}
      cancelLabel={t('common.discardChanges.cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
