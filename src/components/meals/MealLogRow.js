import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MEAL_TYPE_ICONS } from '../../constants/meals';
import { useSession } from '../../context/SessionContext';
import { getAuthorLabel } from '../../utils/authorLabels';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { Chevron, ListRow } from '../ListRow';
import { SyncStatusTag } from '../outbox/SyncStatusTag';
import { FoodLevelTags } from './FoodLevelTags';

/** Opens the form for the meal's author, and the read-only detail for anyone else. */
export function MealLogRow({ mealLog }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const isAuthor = mealLog.createdBy === user.id;

  return (
    <ListRow
      icon={MEAL_TYPE_ICONS[mealLog.mealType]}
      title={t(`meals.types.${mealLog.mealType}`)}
      subtitle={joinDetails(
        t(`scores.calmness.${mealLog.calmness}`),
        !isAuthor && t('meals.loggedBy', { name: getAuthorLabel(mealLog) }),
      )}
      trailing={
        <>
          <SyncStatusTag syncStatus={mealLog.syncStatus} />
          <Chevron />
        </>
      }
      onPress={() => navigation.navigate(isAuthor ? 'MealForm' : 'MealDetail', { mealLog })}
    >
      <FoodLevelTags foods={mealLog.foods} />
      {Boolean(mealLog.note) && (
        <AppText variant="secondary" numberOfLines={2}>
          {mealLog.note}
        </AppText>
      )}
    </ListRow>
  );
}
