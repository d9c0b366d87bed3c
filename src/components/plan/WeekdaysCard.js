import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WEEKDAYS } from '../../constants/plans';
import { Card } from '../Card';
import { FieldError } from '../FieldError';
import { SectionHeader } from '../SectionHeader';
import { WeekdayPicker } from './WeekdayPicker';

/** The `weekdays` field of the step form, kept in ascending order. */
export function WeekdaysCard({ control }) {
  const { t } = useTranslation();
  const {
    field: { value: weekdays, onChange },
    fieldState: { error },
  } = useController({ control, name: 'weekdays' });
  const isEveryDay = weekdays.length === WEEKDAYS.length;

  function toggleWeekday(toggledWeekday) {
    const otherWeekdays = weekdays.filter((weekday) => weekday !== toggledWeekday);
    onChange(
      weekdays.includes(toggledWeekday) ? otherWeekdays : [...weekdays, toggledWeekday].sort(),
    );
  }

  return (
    <Card>
      <SectionHeader
        title={t('plan.stepForm.weekdays')}
        actionLabel={isEveryDay ? t('plan.stepForm.clearWeekdays') : t('plan.everyDay')}
        onActionPress={() => onChange(isEveryDay ? [] : WEEKDAYS)}
      />
      <WeekdayPicker
        role="checkbox"
        label={t('plan.stepForm.weekdays')}
        selectedWeekdays={weekdays}
        onWeekdayPress={toggleWeekday}
      />
      <FieldError message={error?.message} />
    </Card>
  );
}
