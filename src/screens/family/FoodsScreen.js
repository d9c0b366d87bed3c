import { useTranslation } from 'react-i18next';

import { FoodProgressList } from '../../components/foods/FoodProgressList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useActiveProfile } from '../../context/ActiveProfileContext';
import { getProfileLabel } from '../../utils/entries/labels';

export function FoodsScreen() {
  const { t } = useTranslation();
  const { profile } = useActiveProfile();

  return (
    <Screen header={<ScreenHeader title={t('foods.title')} subtitle={getProfileLabel(profile)} />}>
      <FoodProgressList profileId={profile.id} />
    </Screen>
  );
}
