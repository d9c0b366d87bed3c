import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/DividedList';
import { ListRow } from '../../components/ListRow';
import { ProfileChips } from '../../components/ProfileChips';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { FamilyWeekSummary } from '../../components/week/FamilyWeekSummary';
import { LocalEntriesBanner } from '../../components/week/LocalEntriesBanner';
import {
  NextWeekButton,
  PreviousWeekButton,
  WeekPickerButton,
} from '../../components/week/WeekButtons';
import { WeekFallback } from '../../components/week/WeekFallback';
import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useWeek } from '../../hooks/progress/useWeek';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { formatWeekRange } from '../../utils/dateLabels';

function ProfileWeek({ navigation, profile }) {
  const { t } = useTranslation();
  const { hasSiblings } = useActiveProfile();
  const currentDate = useCurrentDate();
  const selection = useWeek(profile, currentDate);
  const { query, startDate, endDate, isLatestWeek } = selection;

  return (
    <Screen
      header={
        <ScreenHeader
          variant="root"
          title={t(`week.title.${profile.subjectType}`, { name: profile.displayName })}
          subtitle={formatWeekRange(startDate, endDate)}
          trailing={
            <>
              <PreviousWeekButton selection={selection} />
              {isLatestWeek ? (
                <WeekPickerButton selection={selection} currentDate={currentDate} />
              ) : (
                <NextWeekButton selection={selection} />
              )}
            </>
          }
        >
          {hasSiblings && <ProfileChips />}
        </ScreenHeader>
      }
    >
      <ScreenScrollView onRefresh={query.refetch}>
        {!isLatestWeek && (
          <Button
            isCompact
            variant="surface"
            icon="today"
            label={t('week.showLatest')}
            onPress={selection.selectLatestWeek}
          />
        )}
        {query.data ? (
          <>
            <LocalEntriesBanner
              profileId={profile.id}
              weekQuery={query}
              endDate={isLatestWeek ? currentDate : endDate}
            />
            <FamilyWeekSummary profileId={profile.id} week={query.data} />
          </>
        ) : (
          <WeekFallback query={query} />
        )}
        <Card>
          <DividedList>
            <ListRow
              icon="history"
              title={t('history.title')}
              subtitle={t('week.links.history')}
              onPress={() => navigation.navigate('History')}
            />
            <ListRow
              icon="eco"
              tone="success"
              title={t('foods.title')}
              subtitle={t('week.links.foods')}
              onPress={() => navigation.navigate('Foods')}
            />
          </DividedList>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

export function WeekScreen({ navigation }) {
  const { profile } = useActiveProfile();

  // The key resets the selected week when the user switches profiles.
  return <ProfileWeek key={profile.id} navigation={navigation} profile={profile} />;
}
