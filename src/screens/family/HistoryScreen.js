import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FamilyDayCard } from '../../components/history/FamilyDayCard';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenList } from '../../components/ScreenList';
import { ENTRY_WINDOW_DAYS } from '../../constants/limits';
import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useToday } from '../../hooks/entries/useToday';
import { useHistory } from '../../hooks/progress/useHistory';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { getProfileLabel } from '../../utils/entries/labels';
import { listFamilyDays } from '../../utils/progress/history';

export function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const { profile } = useActiveProfile();
  const currentDate = useCurrentDate();
  const { query, days } = useHistory(profile.id);
  const plan = useToday(profile.id, currentDate).data?.plan;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('history.title')}
          subtitle={getProfileLabel(profile)}
          trailing={
            <IconButton
              icon="edit-calendar"
              label={t('today.earlierDay.action')}
              onPress={() => navigation.navigate('EarlierDay')}
            />
          }
        />
      }
    >
      <ScreenList
        query={query}
        data={listFamilyDays(days, { activatedDate: profile.activatedDate, currentDate })}
        initialNumToRender={ENTRY_WINDOW_DAYS}
        keyExtractor={(day) => day.date}
        renderItem={({ item: day }) => (
          <FamilyDayCard day={day} plan={plan} currentDate={currentDate} />
        )}
        errorTitle={t('history.loadError.family')}
        emptyState={
          <EmptyState
            icon="history"
            title={t('history.empty.family.title')}
            message={t('history.empty.family.message')}
          >
            <Button
              isCompact
              variant="tonal"
              icon="restaurant"
              label={t('today.logMeal')}
              onPress={() => navigation.navigate('MealForm', { date: currentDate })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
