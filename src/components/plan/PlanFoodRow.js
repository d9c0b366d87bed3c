import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import { formatTarget } from '../../utils/plan/labels';
import { FoodIcon } from '../foods/FoodIcon';
import { IconText } from '../IconText';
import { Chevron } from '../ListRow';
import { PlanItemRow } from './PlanItemRow';

/** `recentLevel` is highlighted once it reaches the target, unless the food is already safe. */
export function PlanFoodRow({ food, recentLevel = null, annotations, onPress }) {
  const { t } = useTranslation();
  const isAtTarget = food.category !== 'safe' && recentLevel >= food.targetLevel;

  return (
    <PlanItemRow
      {...annotations}
      leading={<FoodIcon category={food.category} level={food.targetLevel} />}
      title={food.name}
      subtitle={formatTarget(food)}
      trailing={onPress && <Chevron />}
      onPress={onPress}
    >
      {recentLevel !== null && (
        <IconText
          icon={isAtTarget ? 'flag' : 'history'}
          variant={isAtTarget ? 'secondaryBold' : 'secondary'}
          color={isAtTarget ? colors.success : colors.textMuted}
        >
          {t('plan.foods.recentBest', { level: t(`levels.inline.${recentLevel}`) })}
        </IconText>
      )}
    </PlanItemRow>
  );
}
