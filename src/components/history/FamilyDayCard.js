import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { listEntryDates, shiftDate } from '../../utils/calendarDates';
import { formatFullDate, formatRelativeDate } from '../../utils/dateLabels';
import { findStepOfSeries } from '../../utils/entries/planSteps';
import { hasEntries } from '../../utils/progress/history';
import { Card } from '../Card';
import { DiaryEntryRow } from '../diary/DiaryEntryRow';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';
import { DayEntryList } from './DayEntryList';

/** A `day` as a member sees it. `plan` is the active plan, whose steps the Practice form needs. */
export function FamilyDayCard({ day, plan, currentDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const { date } = day;
  const isToday = date === currentDate;
  const isYesterday = date === shiftDate(currentDate, -1);
  const isInEntryWindow = listEntryDates(currentDate).includes(date);
  const title =
    isToday || isYesterday ? formatRelativeDate(date, currentDate) : formatFullDate(date);

  function openDay() {
    navigation.navigate('EarlierDay', { date });
  }

  function getPracticePressHandler(completion) {
    const step = plan && findStepOfSeries(plan, completion.seriesId);
    if (!step || !isInEntryWindow || completion.createdBy !== user.id) {
      return undefined;
    }
    return () => navigation.navigate('Practice', { date, step, completion });
  }

  if (!hasEntries(day)) {
    return (
      <Card>
        <ListRow icon="add" title={title} subtitle={t('history.addToEmptyDay')} onPress={openDay} />
      </Card>
    );
  }

  return (
    <Card>
      <SectionHeader
        title={title}
        actionLabel={isInEntryWindow && !isToday && t('history.add')}
        onActionPress={openDay}
      />
      <DayEntryList day={day} getPracticePressHandler={getPracticePressHandler}>
        {day.diaryEntries.map((entry) => (
          <DiaryEntryRow
            key={entry.id}
            entry={entry}
            subtitle={t('diary.title')}
            onPress={isToday ? () => navigation.navigate('Diary', { date }) : undefined}
          />
        ))}
      </DayEntryList>
    </Card>
  );
}
