import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useSubjectType } from '../../context/ActiveProfileContext';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { FoodIcon } from './FoodIcon';

const ICON_SIZE = 44;
const ARROW_SIZE = 16;

function describeFood({ name, category, level = null }, subjectType) {
  if (category === 'safe') {
    return joinDetails(name, t('foods.safeFood'));
  }
  return joinDetails(
    name,
    level === null ? t(`foods.offers.${subjectType}.none`) : t(`levels.full.${level}`),
  );
}

function ChainFood({ food, hasArrow, isCurrent, onPress }) {
  const subjectType = useSubjectType();
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={describeFood(food, subjectType)}
      style={styles.food}
      onPress={onPress}
    >
      {hasArrow && (
        <Icon name="arrow-forward" size={ARROW_SIZE} color={colors.outline} style={styles.arrow} />
      )}
      <FoodIcon category={food.category} level={food.level} size={ICON_SIZE} />
      <AppText
        variant="captionBold"
        align="center"
        color={isCurrent ? colors.primaryText : colors.text}
        maxFontSizeMultiplier={1.3}
      >
        {food.name}
      </AppText>
    </Container>
  );
}

/**
 * Draws `foods`, each `{ foodId, name, category, level }`, in order with arrows between them. With
 * `onFoodPress(food)`, every food except `currentFoodId` is a button.
 */
export function FoodChain({ foods, currentFoodId, onFoodPress }) {
  return (
    <View style={styles.chain}>
      {foods.map((food, index) => {
        const isCurrent = food.foodId === currentFoodId;
        return (
          <ChainFood
            key={food.foodId}
            food={food}
            hasArrow={index > 0}
            isCurrent={isCurrent}
            onPress={onFoodPress && !isCurrent ? () => onFoodPress(food) : undefined}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chain: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  food: { alignItems: 'center', gap: spacing.xs, width: '25%', minWidth: 64, paddingHorizontal: 2 },
  arrow: { position: 'absolute', top: (ICON_SIZE - ARROW_SIZE) / 2, left: -ARROW_SIZE / 2 },
});
