import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/DividedList';
import { LevelRing } from '../../components/LevelRing';
import { ListRow } from '../../components/ListRow';
import { MealPhoto } from '../../components/meals/MealPhoto';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { SCORE_ICONS } from '../../constants/scores';
import { useActiveProfile, useSubjectType } from '../../context/ActiveProfileContext';
import { useSession } from '../../context/SessionContext';
import { formatFullDate } from '../../utils/dateLabels';
import { getAuthorLabel } from '../../utils/entries/authorLabels';
import { getProfileLabel } from '../../utils/entries/labels';
import { joinDetails } from '../../utils/text';

/** Shows `route.params.mealLog` to another caregiver or to a clinician. */
export function MealDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { profile, hasSiblings } = useActiveProfile();
  const subjectType = useSubjectType();
  const { mealLog } = route.params;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`meals.types.${mealLog.mealType}`)}
          subtitle={joinDetails(
            hasSiblings && getProfileLabel(profile),
            formatFullDate(mealLog.date),
          )}
        />
      }
    >
      <ScreenScrollView>
        <Card>
          <ListRow
            icon={SCORE_ICONS.calmness[mealLog.calmness]}
            tone="secondary"
            title={t(`scores.calmness.${mealLog.calmness}`)}
            subtitle={
              mealLog.createdBy !== user.id &&
              t('today.recordedBy', { name: getAuthorLabel(mealLog) })
            }
          />
        </Card>
        <Card>
          <SectionHeader icon="restaurant" title={t(`meals.detail.foods.${subjectType}`)} />
          <DividedList>
            {mealLog.foods.map(({ foodId, name, level }) => (
              <ListRow
                key={foodId}
                leading={<LevelRing level={level} />}
                title={name}
                subtitle={t(`levels.full.${level}`)}
                onPress={() =>
                  navigation.navigate('Food', { profileId: mealLog.profileId, foodId })
                }
              />
            ))}
          </DividedList>
        </Card>
        {Boolean(mealLog.photoId) && <MealPhoto photoId={mealLog.photoId} />}
        {Boolean(mealLog.note) && (
          <Card>
            <SectionHeader icon="sticky-note-2" tone="warning" title={t('meals.detail.note')} />
            <AppText selectable>{mealLog.note}</AppText>
          </Card>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
