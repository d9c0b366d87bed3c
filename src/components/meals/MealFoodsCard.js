import { memo, useImperativeHandle } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSubjectType } from '../../context/ActiveProfileContext';
import { useMealFoods } from '../../hooks/entries/useMealFoods';
import { Card } from '../Card';
import { DividedList } from '../DividedList';
import { FieldError } from '../FieldError';
import { LevelPicker } from '../LevelPicker';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';
import { FoodChips } from './FoodChips';

/** Selects the foods of the meal `form` and a level for each. `ref` receives `addTypedFoods`. */
export function MealFoodsCard({ ref, form, profileId }) {
  const { t } = useTranslation();
  const { control } = form;
  const mealFoods = useMealFoods(form, profileId);
  const subjectType = useSubjectType();
  const [foods, mealType] = useWatch({ control, name: ['foods', 'mealType'] });
  const foodErrors = useFormState({ control, name: 'foods' }).errors.foods;
  const lastMeal = mealFoods.lastMeals.find((meal) => meal.mealType === mealType);

  useImperativeHandle(ref, () => ({ addTypedFoods: mealFoods.addTypedFoods }));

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
