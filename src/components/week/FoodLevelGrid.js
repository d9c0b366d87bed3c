import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET_SIZE, colors, levelTones, spacing } from '../../constants/theme';
import { formatWeekday } from '../../utils/dateLabels';
import { describeDailyValues } from '../../utils/progress/labels';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { Touchable } from '../Touchable';

const MAX_FONT_SCALE = 1.3;

function WeekdayRow({ week }) {
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.name} />
      <View style={styles.cells}>
        {week.dailySummaries.map(({ date }) => (
          <AppText
            key={date}
            variant="caption"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {formatWeekday(date, 'narrow')}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function LevelCell({ level }) {
  if (level === null) {
    return <View style={styles.cell} />;
  }
  const { color, containerColor } = levelTones[level];

  return (
    <View style={[styles.cell, { backgroundColor: containerColor }]}>
      <AppText variant="secondaryBold" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {level}
      </AppText>
    </View>
  );
}

function FoodLevelRow({ profileId, week, food }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { foodId, name, dailyMaxLevels } = food;
  const levelLabels = dailyMaxLevels.map((level) =>
    level === null ? null : t(`levels.inline.${level}`),
  );

  return (
    <Touchable
      aria-label={`${name}. ${describeDailyValues(week, levelLabels)}`}
      style={[styles.row, styles.foodRow]}
      onPress={() => navigation.navigate('Food', { profileId, foodId })}
    >
      <AppText variant="secondaryBold" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.name}>
        {name}
      </AppText>
      <View style={styles.cells}>
        {dailyMaxLevels.map((level, index) => (
          <LevelCell key={index} level={level} />
        ))}
      </View>
    </Touchable>
  );
}

/** Each food's best level on each day of `week`. */
export function FoodLevelGrid({ profileId, week }) {
  const { t } = useTranslation();
  const hasFoods = week.foodLevels.length > 0;

  return (
    <Card>
      <SectionHeader icon="grid-view" title={t('week.grid.title')} />
      {hasFoods && (
        <View>
          <WeekdayRow week={week} />
          {week.foodLevels.map((food) => (
            <FoodLevelRow key={food.foodId} profileId={profileId} week={week} food={food} />
          ))}
        </View>
      )}
      <AppText variant={hasFoods ? 'caption' : 'secondary'}>
        {hasFoods ? t('week.grid.legend') : t('week.grid.empty')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  // In a card narrower than both flex bases, the cells wrap below the name.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  foodRow: { alignContent: 'center', minHeight: MIN_TOUCH_TARGET_SIZE, paddingVertical: 2 },
  name: { flexBasis: 92, flexGrow: 2 },
  cells: { flexBasis: 196, flexGrow: 1, flexDirection: 'row', gap: 3 },
  weekday: { flex: 1 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 36,
    borderRadius: spacing.sm,
    backgroundColor: colors.inputBackground,
  },
});
