import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EDITOR_FOOD_CATEGORIES, FOOD_CATEGORY_STYLES } from '../../constants/plans';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Chip } from '../Chip';
import { WrapRow } from '../WrapRow';
import { FoodSelectField } from './FoodSelectField';

/** The `category` field of the food form, and for a chain food its `chainFromFoodId`. */
export function FoodCategoryFields({ control, sourceFoods }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ control, name: 'category' });
  const hasSourceFoods = sourceFoods.length > 0;

  return (
    <>
      <AppText variant="secondaryBold">{t('plan.foodForm.category')}</AppText>
      <WrapRow role="radiogroup" aria-label={t('plan.foodForm.category')}>
        {EDITOR_FOOD_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            icon={FOOD_CATEGORY_STYLES[category].icon}
            label={t(`plan.categories.${category}`)}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </WrapRow>
      {value === 'chain' && !hasSourceFoods && <Banner message={t('plan.foodForm.noSources')} />}
      {value === 'chain' && hasSourceFoods && (
        <FoodSelectField
          control={control}
          name="chainFromFoodId"
          label={t('plan.foodForm.source')}
          foods={sourceFoods}
        />
      )}
    </>
  );
}
