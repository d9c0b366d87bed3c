import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FOOD_CATEGORY_STYLES } from '../../constants/plans';
import { colors, radii, spacing } from '../../constants/theme';
import { findFood } from '../../utils/plan/content';
import { describeFood } from '../../utils/plan/labels';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { Icon } from '../Icon';
import { IconCircle } from '../IconCircle';
import { OptionSheet } from '../OptionSheet';
import { Touchable } from '../Touchable';

/** Sets the form field `name` to the id of one of `foods`, or to null if `isOptional`. */
export function FoodSelectField({ control, name, label, foods, isOptional = false, onAddPress }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const selectedFood = findFood(foods, value);
  const emptyText = isOptional ? t('plan.foodSelect.none') : t('plan.foodSelect.placeholder');
  const valueText = selectedFood?.name ?? emptyText;
  const foodOptions = foods.map((food) => ({
    value: food.foodId,
    label: food.name,
    description: describeFood(food, foods),
    leading: <IconCircle {...FOOD_CATEGORY_STYLES[food.category]} />,
  }));
  const emptyOption = {
    value: null,
    label: emptyText,
    leading: <IconCircle icon="remove" tone="neutral" />,
  };

  function handleAddPress() {
    setIsSheetVisible(false);
    onAddPress();
  }

  return (
    <View style={styles.field}>
      <AppText variant="secondaryBold">{label}</AppText>
      <Touchable
        aria-label={t('plan.foodSelect.label', { label, value: valueText })}
        style={[styles.select, error && styles.invalid]}
        onPress={() => setIsSheetVisible(true)}
      >
        <AppText color={selectedFood ? colors.text : colors.textMuted} style={styles.value}>
          {valueText}
        </AppText>
        <Icon name="expand-more" color={colors.textMuted} />
      </Touchable>
      <FieldError message={error?.message} />
      <OptionSheet
        isVisible={isSheetVisible}
        title={label}
        options={isOptional ? [emptyOption, ...foodOptions] : foodOptions}
        value={value}
        onChange={onChange}
        onDismiss={() => setIsSheetVisible(false)}
      >
        {onAddPress && (
          <Button
            variant="tonal"
            icon="add"
            label={t('plan.foodSelect.add')}
            onPress={handleAddPress}
          />
        )}
      </OptionSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  select: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.field,
    backgroundColor: colors.inputBackground,
  },
  invalid: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  value: { flex: 1 },
});
