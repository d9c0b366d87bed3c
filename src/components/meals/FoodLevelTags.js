import { useTranslation } from 'react-i18next';

import { LEVEL_ICONS } from '../../constants/levels';
import { joinDetails } from '../../utils/text';
import { Tag } from '../Tag';
import { WrapRow } from '../WrapRow';

export function FoodLevelTags({ foods }) {
  const { t } = useTranslation();

  return (
    <WrapRow>
      {foods.map(({ foodId, name, level }) => (
        <Tag
          key={foodId ?? name}
          icon={LEVEL_ICONS[level]}
          label={joinDetails(name, t(`levels.inline.${level}`))}
        />
      ))}
    </WrapRow>
  );
}
