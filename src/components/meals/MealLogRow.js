import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MEAL_TYPE_ICONS } from '../../constants/meals';
import { radii } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { getAuthorLabel } from '../../utils/entries/authorLabels';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { Chevron, ListRow } from '../ListRow';
import { SyncStatusTag } from '../outbox/SyncStatusTag';
import { PhotoImage } from '../photos/PhotoImage';
import { FoodLevelTags } from './FoodLevelTags';

/** Opens the form for the meal's author, and the read-only detail for anyone else. */
export const MealLogRow = memo(function MealLogRow({ mealLog }) {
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
      footnote={<SyncStatusTag syncStatus={mealLog.syncStatus} />}
      trailing={
        <>
          {Boolean(mealLog.photoId) && (
            <PhotoImage photoId={mealLog.photoId} style={styles.thumbnail} />
          )}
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
});

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 44, borderRadius: radii.field },
});
