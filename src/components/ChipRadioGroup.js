import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';

/** One line of radio chips, which scrolls sideways to the edges of the screen. */
export function ChipRadioGroup({ label, children }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

// The top padding keeps a chip's badge from being clipped.
const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginTop: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
