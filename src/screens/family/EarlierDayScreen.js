import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EntryDateChip } from '../../components/EntryDateChip';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { DaySteps } from '../../components/today/DaySteps';
import { MealLogsCard } from '../../components/today/MealLogsCard';
import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useToday } from '../../hooks/entries/useToday';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { shiftDate } from '../../utils/calendarDates';
import { getProfileLabel } from '../../utils/entries/labels';

/** Records steps and meals for one of the last seven days: `route.params.date`, or yesterday. */
export function EarlierDayScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { profile } = useActiveProfile();
  const currentDate = useCurrentDate();
  const [date, setDate] = useState(() => route.params?.date ?? shiftDate(currentDate, -1));
  const dayQuery = useToday(profile.id, date);
  const day = dayQuery.data;
  const { mealLogs } = dayQuery.entries;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('today.earlierDay.title')}
          subtitle={getProfileLabel(profile)}
          trailing={<EntryDateChip value={date} onChange={setDate} />}
        />
      }
      actions={
        <Button
          icon="restaurant"
          label={t('today.logMeal')}
          onPress={() => navigation.navigate('MealForm', { date })}
        />
      }
    >
      <ScreenScrollView onRefresh={dayQuery.refetch}>
        {!day && <QueryFallback query={dayQuery} errorTitle={t('today.earlierDay.loadError')} />}
        {day?.plan && <DaySteps profileId={profile.id} day={day} />}
        {(day || mealLogs.length > 0) && (
          <MealLogsCard title={t('today.earlierDay.meals')} mealLogs={mealLogs} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
