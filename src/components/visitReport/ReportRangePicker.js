import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_REPORT_DAYS } from '../../constants/limits';
import { colors, radii, shadows, spacing } from '../../constants/theme';
import { useSnackbar } from '../../context/SnackbarContext';
import { toCalendarDate } from '../../utils/calendarDates';
import { formatReportDate } from '../../utils/visitReport/labels';
import { setRangeBoundary } from '../../utils/visitReport/range';
import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { DateTimeDialog } from '../DateTimeDialog';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const BOUNDARIES = ['startDate', 'endDate'];

export function ReportRangePicker({ range, maxDate, onChange }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [editedBoundary, setEditedBoundary] = useState(null);

  function selectDate(value) {
    const date = toCalendarDate(value);
    const nextRange = setRangeBoundary(range, editedBoundary, date);
    if (BOUNDARIES.every((boundary) => nextRange[boundary] !== range[boundary])) {
      showSnackbar(t('report.range.limit', { maxCount: MAX_REPORT_DAYS }), 'info-outline');
    }
    setEditedBoundary(null);
    onChange(nextRange);
  }

  return (
    <>
      <ButtonRow>
        {BOUNDARIES.map((boundary) => (
          <DateButton
            key={boundary}
            label={t(`report.range.${boundary}`)}
            date={formatReportDate(range[boundary])}
            onPress={() => setEditedBoundary(boundary)}
          />
        ))}
      </ButtonRow>
      {editedBoundary && (
        <DateTimeDialog
          mode="date"
          title={t(`report.range.${editedBoundary}`)}
          value={parseISO(range[editedBoundary])}
          maximumDate={parseISO(maxDate)}
          onConfirm={selectDate}
          onDismiss={() => setEditedBoundary(null)}
        />
      )}
    </>
  );
}

function DateButton({ label, date, onPress }) {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={t('report.range.change', { label, date })}
      style={styles.button}
      onPress={onPress}
    >
      <View style={styles.text}>
        <AppText variant="caption">{label}</AppText>
        <AppText variant="secondaryBold">{date}</AppText>
      </View>
      <Icon name="calendar-today" size={18} color={colors.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  text: { flexShrink: 1 },
});
