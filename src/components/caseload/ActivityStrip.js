import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';

/** A tall bar for each day with a log, else a dot. The enclosing row's label states the count. */
export function ActivityStrip({ activity }) {
  return (
    <View aria-hidden style={styles.strip}>
      {activity.map(({ date, hasLog }) => (
        <View key={date} style={[styles.day, hasLog && styles.logged]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  day: { width: 6, height: 6, borderRadius: radii.full, backgroundColor: colors.outlineLight },
  logged: { height: 18, backgroundColor: colors.primaryLight },
});
