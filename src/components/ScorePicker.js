import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCORES, SCORE_ICONS } from '../constants/scores';
import { colors, radii, spacing } from '../constants/theme';
import { playSelectionHaptic } from '../services/haptics';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { SectionHeader } from './SectionHeader';
import { SelectionAnimation } from './SelectionAnimation';
import { Touchable } from './Touchable';

/** Selects 1 to 5 on a `scale` of `calmness`, `caregiverStress` or `selfMood`. */
export const ScorePicker = memo(function ScorePicker({
  label,
  scale,
  value,
  errorMessage,
  onChange,
}) {
  const { t } = useTranslation();

  function selectScore(score) {
    playSelectionHaptic();
    onChange(score);
  }

  return (
    <View style={styles.picker}>
      <SectionHeader title={label} />
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {SCORES.map((score) => (
          <Touchable
            key={score}
            role="radio"
            aria-label={t(`scores.${scale}.${score}`)}
            aria-checked={score === value}
            style={styles.option}
            onPress={() => selectScore(score)}
          >
            <SelectionAnimation
              isSelected={score === value}
              style={[styles.circle, score === value && styles.selected]}
            >
              <Icon
                name={SCORE_ICONS[scale][score]}
                size={30}
                color={score === value ? colors.textInverse : colors.secondary}
              />
            </SelectionAnimation>
          </Touchable>
        ))}
      </View>
      <View aria-hidden style={styles.row}>
        <AppText variant="caption" style={styles.endLabel}>
          {t(`scores.${scale}.1`)}
        </AppText>
        <AppText variant="caption" align="right" style={styles.endLabel}>
          {t(`scores.${scale}.5`)}
        </AppText>
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
});

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  option: { flex: 1, maxWidth: 52 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderRadius: radii.full,
    backgroundColor: colors.secondaryContainer,
  },
  selected: { backgroundColor: colors.secondary },
  endLabel: { flex: 1 },
});
