import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '../../utils/calendarDates';
import { DateTimeDialog } from '../DateTimeDialog';
import { IconButton } from '../IconButton';

// Each `selection` prop is the result of useWeek.

export function PreviousWeekButton({ selection, variant }) {
  const { t } = useTranslation();

  return (
    <IconButton
      icon="chevron-left"
      variant={variant}
      label={t('week.previous')}
      isDisabled={!selection.hasPreviousWeek}
      onPress={selection.selectPreviousWeek}
    />
  );
}

export function NextWeekButton({ selection, variant }) {
  const { t } = useTranslation();

  return (
    <IconButton
      icon="chevron-right"
      variant={variant}
      label={t('week.next')}
      isDisabled={selection.isLatestWeek}
      onPress={selection.selectNextWeek}
    />
  );
}

export function WeekPickerButton({ selection, currentDate }) {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function handleConfirm(day) {
    setIsDialogVisible(false);
    selection.selectEndDate(toCalendarDate(day));
  }

  return (
    <>
      <IconButton
        icon="calendar-month"
        label={t('week.select')}
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && (
        <DateTimeDialog
          mode="date"
          title={t('week.selectTitle')}
          value={parseISO(selection.endDate)}
          maximumDate={parseISO(currentDate)}
          onConfirm={handleConfirm}
          onDismiss={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}
