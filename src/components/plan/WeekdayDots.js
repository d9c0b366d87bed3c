import { StyleSheet, View } from 'react-native';

import { WEEKDAYS } from '../../constants/plans';
import { colors, radii, spacing } from '../../constants/theme';
import { formatIsoWeekday } from '../../utils/dateLabels';
import { formatWeekdays } from '../../utils/plan/labels';
import { AppText } from '../AppText';

export function WeekdayDots({ weekdays }) {
  return (
    <View accessible role="img" aria-label={formatWeekdays(weekdays)} style={styles.row}>
      {WEEKDAYS.map((weekday) => (
        <WeekdayDot
          key={weekday}
          label={formatIsoWeekday(weekday, 'initial')}
          size={24}
          isSelected={weekdays.includes(weekday)}
        />
      ))}
    </View>
  );
}

/** Seven scaled labels would not fit in a row, so the enclosing element's label names the days. */
export function WeekdayDot({ label, size, isSelected }) {
  return (
    <View style={[styles.dot, { width: size }, isSelected && styles.selected]}>
      <AppText
        variant="captionBold"
        color={isSelected ? colors.textInverse : colors.textMuted}
        allowFontScaling={false}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3, marginVertical: spacing.xs },
  dot: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderRadius: radii.full,
    backgroundColor: colors.neutralContainer,
  },
  selected: { backgroundColor: colors.primary },
});
