import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatReminderTime, getReminderDate } from '../../utils/notificationSettings';
import { Chip } from '../Chip';
import { DateTimeDialog } from '../DateTimeDialog';
import { SwitchRow } from '../SwitchRow';
import { WrapRow } from '../WrapRow';

/** The switch and the time of one `kind` of reminder. `onChange` receives the changed fields. */
export function ReminderRow({ kind, icon, tone, setting, isDisabled, onChange }) {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const timeTitle = t(`notifications.reminders.${kind}.time`);
  const time = formatReminderTime(setting);

  function handleConfirm(date) {
    setIsPickerVisible(false);
    onChange({ hour: date.getHours(), minute: date.getMinutes() });
  }

  return (
    <>
      <SwitchRow
        icon={icon}
        tone={tone}
        title={t(`notifications.reminders.${kind}.label`)}
        subtitle={t(`notifications.reminders.${kind}.description`)}
        isOn={setting.isEnabled}
        isDisabled={isDisabled}
        onChange={(isEnabled) => onChange({ isEnabled })}
      >
        {setting.isEnabled && (
          <WrapRow>
            <Chip
              role="button"
              aria-label={t('notifications.reminders.changeTime', { title: timeTitle, time })}
              icon="schedule"
              trailingIcon="expand-more"
              label={time}
              onPress={() => setIsPickerVisible(true)}
            />
          </WrapRow>
        )}
      </SwitchRow>
      {isPickerVisible && (
        <DateTimeDialog
          mode="time"
          title={timeTitle}
          value={getReminderDate(setting)}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}
