import { useTranslation } from 'react-i18next';

import { FoodChainCard } from '../../components/foods/FoodChainCard';
import { FoodLevelCard } from '../../components/foods/FoodLevelCard';
import { RecentOffersCard } from '../../components/foods/RecentOffersCard';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useActiveProfile, useSubjectType } from '../../context/ActiveProfileContext';
import { useFoodProgress } from '../../hooks/progress/useFoodProgress';
import { getProfileLabel } from '../../utils/entries/labels';
import { describeFoodStatus } from '../../utils/progress/labels';
import { joinDetails } from '../../utils/text';

/** One food's progress, for a member or a clinician. */
export function FoodScreen({ route }) {
  const { t } = useTranslation();
  const { profile, hasSiblings } = useActiveProfile();
  const subjectType = useSubjectType();
  const { profileId, foodId } = route.params;
  const query = useFoodProgress(profileId, foodId);
  const food = query.data;

  return (
    <Screen
      header={
        <ScreenHeader
          title={food?.name ?? t('foods.detail.title')}
          subtitle={joinDetails(
            hasSiblings && getProfileLabel(profile),
            food && describeFoodStatus(food, subjectType),
          )}
        />
      }
    >
      <ScreenScrollView onRefresh={query.refetch}>
        {!food && <QueryFallback query={query} errorTitle={t('foods.detail.loadError')} />}
        {food && <FoodLevelCard food={food} />}
        {food?.chain.length > 0 && <FoodChainCard profileId={profileId} food={food} />}
        {food?.recentOffers.length > 0 && <RecentOffersCard offers={food.recentOffers} />}
      </ScreenScrollView>
    </Screen>
  );
}
