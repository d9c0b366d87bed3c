import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentDate } from '../hooks/useCurrentDate';
import { listEntryDates } from '../utils/calendarDates';
import { formatMonthDay, formatRelativeDate } from '../utils/dateLabels';
import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';

/** Shows the calendar date `value`, and selects another among the last seven days. */
export function EntryDateChip({ value, onChange }) {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = formatRelativeDate(value, currentDate);

  return (
    <>
      <Chip
        role="button"
        aria-label={t('common.changeDate', { date: label })}
        icon="calendar-today"
        label={label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('common.selectDate')}
        options={listEntryDates(currentDate).map((date) => ({
          value: date,
          label: formatRelativeDate(date, currentDate),
          description: formatMonthDay(date),
        }))}
        value={value}
        onChange={onChange}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
