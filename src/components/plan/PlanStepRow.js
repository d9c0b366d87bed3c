import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { getStepTitle } from '../../utils/plan/labels';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { LevelRing } from '../LevelRing';
import { PlanItemRow } from './PlanItemRow';
import { WeekdayDots } from './WeekdayDots';

/** A read-only row has no `onPress` to open the step's form, so it also shows the instructions. */
export function PlanStepRow({ step, food, annotations, onPress, onMenuPress }) {
  const { t } = useTranslation();
  const title = getStepTitle(step);
  const isPractice = step.kind === 'practice';
  const target = food && t('plan.steps.target', { level: t(`levels.inline.${food.targetLevel}`) });

  return (
    <View style={styles.row}>
      <View style={styles.item}>
        <PlanItemRow
          {...annotations}
          leading={isPractice && <LevelRing level={food?.targetLevel} />}
          title={title}
          subtitle={joinDetails(food?.name, isPractice && target)}
          onPress={onPress}
        >
          {!onPress && Boolean(step.instructions) && (
            <AppText variant="secondary" color={colors.text}>
              {step.instructions}
            </AppText>
          )}
          <WeekdayDots weekdays={step.weekdays} />
        </PlanItemRow>
      </View>
      {onMenuPress && (
        <IconButton
          variant="plain"
          icon="more-vert"
          label={t('plan.steps.menu', { title })}
          style={styles.menuButton}
          onPress={onMenuPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  item: { flex: 1 },
  menuButton: { marginRight: -spacing.sm },
});
