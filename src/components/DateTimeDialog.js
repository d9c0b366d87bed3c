import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { colors } from '../constants/theme';
import { useServices } from '../context/ServicesContext';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

/**
 * The system picker for a `mode` of `date` or `time`, open while mounted. Android's picker is a
 * dialog of its own; the iOS one is a view, so it gets a sheet and a confirm button.
 */
export function DateTimeDialog({ title, mode, value, maximumDate, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [selectedValue, setSelectedValue] = useState(value);
  const pickerProps = { mode, maximumDate, value: selectedValue };

  if (Platform.OS === 'android') {
    return <AndroidDateTimeDialog {...pickerProps} onConfirm={onConfirm} onDismiss={onDismiss} />;
  }
  return (
    <BottomSheet isVisible title={title} onDismiss={onDismiss}>
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={title}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant="light"
        accentColor={colors.primary}
        style={styles.picker}
        onValueChange={(event, date) => setSelectedValue(date)}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(selectedValue)} />
    </BottomSheet>
  );
}

function AndroidDateTimeDialog({ onConfirm, onDismiss, ...pickerProps }) {
  const { DateTimePicker } = useServices();
  // The dialog calls the handlers of its first render. New ones only reset the user's selection.
  const [handlers] = useState({ onValueChange: (event, date) => onConfirm(date), onDismiss });

  return <DateTimePicker {...pickerProps} {...handlers} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
