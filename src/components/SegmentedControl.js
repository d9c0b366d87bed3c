import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET_SIZE, colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Selects one of `options`, each `{ value, label }`. Segments wrap at large text sizes. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.indicator, isSelected && styles.selected]}>
              <AppText
                variant="secondaryBold"
                maxFontSizeMultiplier={1.4}
                color={isSelected ? colors.textInverse : colors.text}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: MIN_TOUCH_TARGET_SIZE / 2,
    backgroundColor: colors.surfaceTranslucent,
  },
  segment: { flexGrow: 1, minHeight: MIN_TOUCH_TARGET_SIZE, padding: 3 },
  indicator: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.primary },
});
