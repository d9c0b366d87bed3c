import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { listEntryDates, shiftDate } from '../../utils/calendarDates';
import { formatDayHeading, formatRelativeDate } from '../../utils/dateLabels';
import { findStepOfSeries } from '../../utils/entries/planSteps';
import { Card } from '../Card';
import { DiaryEntryRow } from '../diary/DiaryEntryRow';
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

  function getPracticePressHandler(completion) {
    const step = plan && findStepOfSeries(plan, completion.seriesId);
    if (!step || !isInEntryWindow || completion.createdBy !== user.id) {
      return undefined;
    }
    return () => navigation.navigate('Practice', { date, step, completion });
  }

  return (
    <Card>
      <SectionHeader
        title={
          isToday || isYesterday ? formatRelativeDate(date, currentDate) : formatDayHeading(date)
        }
        actionLabel={isInEntryWindow && !isToday && t('history.add')}
        onActionPress={() => navigation.navigate('EarlierDay', { date })}
      />
      <DayEntryList day={day} getPracticePressHandler={getPracticePressHandler}>
        {day.diaryEntries.map((entry) => (
          <DiaryEntryRow
            key={entry.id}
            entry={entry}
            onPress={isToday ? () => navigation.navigate('Diary', { date }) : undefined}
          />
        ))}
      </DayEntryList>
    </Card>
  );
}
