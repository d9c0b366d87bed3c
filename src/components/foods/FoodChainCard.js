import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { listFoodChains } from '../../utils/progress/foodChains';
import { Card } from '../Card';
import { DividedList } from '../DividedList';
import { SectionHeader } from '../SectionHeader';
import { FoodChain } from './FoodChain';

/** Each branch of the chain through `food`. */
export function FoodChainCard({ profileId, food }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chainFoods = food.chain.map((chainFood) => ({ ...chainFood, level: chainFood.bestLevel }));

  return (
    <Card>
      <SectionHeader icon="link" tone="success" title={t('foods.detail.chain')} />
      <DividedList>
        {listFoodChains(chainFoods).map((foods) => (
          <FoodChain
            key={foods.at(-1).foodId}
            foods={foods}
            currentFoodId={food.foodId}
            onFoodPress={({ foodId }) => navigation.push('Food', { profileId, foodId })}
          />
        ))}
      </DividedList>
    </Card>
  );
}
