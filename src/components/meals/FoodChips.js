import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { deduplicateFoods, isSameFood } from '../../utils/entries/meals';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { FormTextField } from '../FormTextField';
import { WrapRow } from '../WrapRow';

const COLLAPSED_CHIP_COUNT = 8;

export function FoodChips({ control, selectedFoods, mealFoods }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const { suggestedFoods, addFoods, addTypedFoods, removeFood } = mealFoods;
  const allFoods = deduplicateFoods([...suggestedFoods, ...selectedFoods]);
  const visibleFoods = isExpanded
    ? allFoods
    : deduplicateFoods([...suggestedFoods.slice(0, COLLAPSED_CHIP_COUNT), ...selectedFoods]);
  const hiddenCount = allFoods.length - visibleFoods.length;

  function submitTypedFoods() {
    addTypedFoods();
    setIsTyping(false);
  }

  return (
    <View style={styles.container}>
      <WrapRow>
        {visibleFoods.map((food) => {
          const isSelected = selectedFoods.some((selectedFood) => isSameFood(selectedFood, food));
          return (
            <Chip
              key={food.foodId ?? food.name}
              label={food.name}
              isSelected={isSelected}
              onPress={() => (isSelected ? removeFood(food) : addFoods([food]))}
            />
          );
        })}
        {hiddenCount > 0 && (
          <Chip
            role="button"
            label={t('meals.moreFoods', { count: hiddenCount })}
            trailingIcon="expand-more"
            onPress={() => setIsExpanded(true)}
          />
        )}
        {!isTyping && (
          <Chip
            role="button"
            icon="add"
            label={allFoods.length === 0 ? t('meals.firstFood') : t('meals.otherFood')}
            onPress={() => setIsTyping(true)}
          />
        )}
      </WrapRow>
      {isTyping && (
        <FormTextField
          autoFocus
          control={control}
          name="typedFoodText"
          label={t('meals.otherFoodLabel')}
          placeholder={t('meals.otherFoodPlaceholder')}
          enterKeyHint="done"
          trailing={
            <Button
              isCompact
              variant="text"
              label={t('meals.addFood')}
              onPress={submitTypedFoods}
            />
          }
          onSubmitEditing={submitTypedFoods}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingBottom: 2 },
});
