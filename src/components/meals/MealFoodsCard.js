import { memo } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSubjectType } from '../../context/ActiveProfileContext';
import { Card } from '../Card';
import { DividedList } from '../DividedList';
import { FieldError } from '../FieldError';
import { LevelPicker } from '../LevelPicker';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';
import { FoodChips } from './FoodChips';

/** Selects a meal's foods and a level for each. `mealFoods` is the result of `useMealFoods`. */
export function MealFoodsCard({ control, mealFoods }) {
  const { t } = useTranslation();
  const subjectType = useSubjectType();
  const [foods, mealType] = useWatch({ control, name: ['foods', 'mealType'] });
  const foodErrors = useFormState({ control, name: 'foods' }).errors.foods;
  const lastMeal = mealFoods.lastMeals.find((meal) => meal.mealType === mealType);

  return (
    <Card>
      <SectionHeader title={t(`meals.foodsQuestion.${subjectType}`)} />
      <FieldError message={foodErrors?.message ?? foodErrors?.root?.message} />
      <DividedList>
        <FoodChips control={control} selectedFoods={foods} mealFoods={mealFoods} />
        {foods.length === 0 && lastMeal && (
          <ListRow
            icon="replay"
            title={t(`meals.reuseFoods.${mealType}`)}
            subtitle={lastMeal.foods.map((food) => food.name).join(', ')}
            trailing={null}
            onPress={() => mealFoods.addFoods(lastMeal.foods)}
          />
        )}
        {foods.map((food, index) => (
          <FoodLevelPicker
            key={food.foodId ?? food.name}
            index={index}
            label={food.name}
            value={food.level}
            errorMessage={foodErrors?.[index]?.name?.message ?? foodErrors?.[index]?.level?.message}
            onLevelChange={mealFoods.setFoodLevel}
          />
        ))}
      </DividedList>
    </Card>
  );
}

const FoodLevelPicker = memo(function FoodLevelPicker({ index, onLevelChange, ...pickerProps }) {
  return <LevelPicker {...pickerProps} onChange={(level) => onLevelChange(index, level)} />;
});
