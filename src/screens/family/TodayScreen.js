import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DiaryCard } from '../../components/diary/DiaryCard';
import { EmptyState } from '../../components/EmptyState';
import { RejectedItemsBanner } from '../../components/outbox/RejectedItemsBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { DaySteps } from '../../components/today/DaySteps';
import { GreetingCard } from '../../components/today/GreetingCard';
import { MealLogsCard } from '../../components/today/MealLogsCard';
import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useToday } from '../../hooks/entries/useToday';
import { useCurrentDate } from '../../hooks/useCurrentDate';

export function TodayScreen({ navigation }) {
  const { t } = useTranslation();
  const { profile } = useActiveProfile();
  const date = useCurrentDate();
  const todayQuery = useToday(profile.id, date);
  const day = todayQuery.data;
  const { mealLogs, diaryEntry } = todayQuery.entries;

  function openDiary() {
    navigation.navigate('Diary', { date });
  }

  return (
    <Screen>
      <ScreenScrollView onRefresh={todayQuery.refetch}>
        <GreetingCard
          profile={profile}
          date={date}
          onLogMealPress={() => navigation.navigate('MealForm', { date })}
          onDiaryPress={openDiary}
        />
        <RejectedItemsBanner />
        {!day && <QueryFallback query={todayQuery} errorTitle={t('today.loadError')} />}
        {day?.plan && <DaySteps profileId={profile.id} day={day} />}
        {day && !day.plan && (
          <EmptyState
            icon="event-note"
            title={t('today.noPlan.title')}
            message={t('today.noPlan.message')}
          >
            <Button
              isCompact
              variant="tonal"
              icon="chat-bubble"
              label={t('today.noPlan.action')}
              onPress={() => navigation.navigate('Messages')}
            />
          </EmptyState>
        )}
        {(day || mealLogs.length > 0) && (
          <MealLogsCard title={t('today.loggedToday')} mealLogs={mealLogs} />
        )}
        {diaryEntry && <DiaryCard entry={diaryEntry} onPress={openDiary} />}
        {day && (
          <Button
            isCompact
            variant="text"
            icon="history"
            label={t('today.earlierDay.action')}
            onPress={() => navigation.navigate('EarlierDay')}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
