import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { LEVELS, LEVEL_ICONS, MAX_LEVEL } from '../constants/levels';
import { colors, radii, spacing } from '../constants/theme';
import { playSelectionHaptic } from '../services/haptics';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { SelectionAnimation } from './SelectionAnimation';
import { Touchable } from './Touchable';

const NARROW_WINDOW_WIDTH = 360;
const NARROW_STOP_SIZE = { diameter: 38, fontSize: 11 };
const REGULAR_STOP_SIZE = { diameter: 44, fontSize: 12 };
const TRACK_HEIGHT = 3;

function getStopColors(level, selectedLevel) {
  if (level === selectedLevel) {
    return { backgroundColor: colors.primary, color: colors.textInverse };
  }
  if (selectedLevel !== null && level < selectedLevel) {
    return { backgroundColor: colors.primaryContainer, color: colors.primary };
  }
  return { backgroundColor: colors.neutralContainer, color: colors.textMuted };
}

/** Selects an engagement level. `value` is null until one is chosen; `targetLevel` is outlined. */
export const LevelPicker = memo(function LevelPicker({
  label,
  labelVariant = 'bodyBold',
  value,
  targetLevel,
  errorMessage,
  onChange,
}) {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const stopSize = isNarrow ? NARROW_STOP_SIZE : REGULAR_STOP_SIZE;

  function selectLevel(level) {
    playSelectionHaptic();
    onChange(level);
  }

  return (
    <View style={styles.picker}>
      <View style={styles.header}>
        <AppText variant={labelVariant} style={styles.label}>
          {label}
        </AppText>
        {value !== null && <AppText variant="secondary">{t(`levels.full.${value}`)}</AppText>}
      </View>
      <View role="radiogroup" aria-label={label} style={styles.stops}>
        <View style={[styles.track, { top: (stopSize.diameter - TRACK_HEIGHT) / 2 }]}>
          <View style={[styles.progress, { width: `${((value ?? 0) / MAX_LEVEL) * 100}%` }]} />
        </View>
        {LEVELS.map((level) => (
          <LevelStop
            key={level}
            level={level}
            selectedLevel={value}
            size={stopSize}
            isTarget={level === targetLevel}
            onPress={() => selectLevel(level)}
          />
        ))}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
});

function LevelStop({ level, selectedLevel, size, isTarget, onPress }) {
  const { t } = useTranslation();
  const isSelected = level === selectedLevel;
  const { backgroundColor, color } = getStopColors(level, selectedLevel);

  return (
    <Touchable
      role="radio"
      aria-label={t(`levels.full.${level}`)}
      aria-checked={isSelected}
      style={styles.stop}
      onPress={onPress}
    >
      <SelectionAnimation
        isSelected={isSelected}
        style={[
          styles.circle,
          isTarget && !isSelected && styles.target,
          { width: size.diameter, height: size.diameter, backgroundColor },
        ]}
      >
        <Icon name={LEVEL_ICONS[level]} size={size.diameter / 2} color={color} />
      </SelectionAnimation>
      {/* Six scaled captions would overlap. The full label in the header scales instead. */}
      <AppText
        variant={isSelected ? 'captionBold' : 'caption'}
        color={isSelected ? colors.primary : colors.textMuted}
        align="center"
        allowFontScaling={false}
        style={[styles.caption, { fontSize: size.fontSize }]}
      >
        {t(`levels.short.${level}`)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
  stops: { flexDirection: 'row', marginHorizontal: -6 },
  track: {
    position: 'absolute',
    left: `${50 / LEVELS.length}%`,
    right: `${50 / LEVELS.length}%`,
    backgroundColor: colors.divider,
  },
  progress: { height: TRACK_HEIGHT, backgroundColor: colors.primaryLight },
  stop: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  target: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.primaryLight },
  caption: { width: 56 },
});
