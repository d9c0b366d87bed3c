import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { colors, radii, spacing } from '../constants/theme';
import { screenContentStyle } from './ScreenScrollView';

/** The `contentContainerStyle` of a ScreenList whose rows are CardSegments. */
export const segmentedListStyle = { ...screenContentStyle, gap: 0 };

/** One row of a virtualized list. Consecutive rows from `isFirst` to `isLast` look like a Card. */
export function CardSegment({ isFirst, isLast, children }) {
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider bold />}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
  first: {
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    marginBottom: spacing.md,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
