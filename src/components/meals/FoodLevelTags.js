import { LEVEL_ICONS } from '../../constants/levels';
import { describeFoodLevel } from '../../utils/entries/labels';
import { Tag } from '../Tag';
import { WrapRow } from '../WrapRow';

export function FoodLevelTags({ foods }) {
  return (
    <WrapRow>
      {foods.map(({ foodId, name, level }) => (
        <Tag
          key={foodId ?? name}
          icon={LEVEL_ICONS[level]}
          label={describeFoodLevel(name, level)}
        />
      ))}
    </WrapRow>
  );
}
