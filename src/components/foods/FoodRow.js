import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../ListRow';
import { FoodIcon } from './FoodIcon';

/** A row that shows `food` at `level` and opens its page. Other props reach ListRow. */
export function FoodRow({ profileId, food, level, ...rowProps }) {
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<FoodIcon category={food.category} level={level} />}
      title={food.name}
      onPress={() => navigation.navigate('Food', { profileId, foodId: food.foodId })}
      {...rowProps}
    />
  );
}
