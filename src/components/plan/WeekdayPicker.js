import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { WEEKDAYS } from '../../constants/plans';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../../constants/theme';
import { playSelectionHaptic } from '../../services/haptics';
import { formatIsoWeekday } from '../../utils/dateLabels';
import { Touchable } from '../Touchable';
import { WeekdayDot } from './WeekdayDots';

/** Below this width, a card cannot hold seven touch targets in one row. */
const SINGLE_ROW_WINDOW_WIDTH = 360;

/** `role` is `checkbox` to select several weekdays, or `radio` to select one. */
export function WeekdayPicker({ label, role, selectedWeekdays, onWeekdayPress }) {
  const isNarrow = useWindowDimensions().width < SINGLE_ROW_WINDOW_WIDTH;

  function handlePress(weekday) {
    playSelectionHaptic();
    onWeekdayPress(weekday);
  }

  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      style={[styles.row, isNarrow && styles.wrappedRow]}
    >
      {WEEKDAYS.map((weekday) => {
        const isSelected = selectedWeekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role={role}
            aria-label={formatIsoWeekday(weekday, 'long')}
            aria-checked={isSelected}
            style={[styles.option, isNarrow ? styles.wrappedOption : styles.singleRowOption]}
            onPress={() => handlePress(weekday)}
          >
            <WeekdayDot
              label={formatIsoWeekday(weekday, 'short')}
              size={42}
              isSelected={isSelected}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -6 },
  wrappedRow: { flexWrap: 'wrap', justifyContent: 'center', rowGap: spacing.sm },
  option: { alignItems: 'center', justifyContent: 'center', minHeight: MIN_TOUCH_TARGET_SIZE },
  singleRowOption: { flex: 1 },
  wrappedOption: { width: '24%' },
});
