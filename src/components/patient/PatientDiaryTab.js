import { useTranslation } from 'react-i18next';

import { useDiaryEntries } from '../../hooks/entries/useDiary';
import { formatFullDate } from '../../utils/dateLabels';
import { getAuthorLabel } from '../../utils/entries/authorLabels';
import { joinDetails } from '../../utils/text';
import { Card } from '../Card';
import { DiaryEntryRow } from '../diary/DiaryEntryRow';
import { DividedList } from '../DividedList';
import { EmptyState } from '../EmptyState';
import { ScreenList } from '../ScreenList';
import { SectionHeader } from '../SectionHeader';

function DiaryDayCard({ day, members }) {
  const { t } = useTranslation();

  return (
    <Card>
      <SectionHeader title={formatFullDate(day.date)} />
      <DividedList>
        {day.items.map((entry) => (
          <DiaryEntryRow
            key={entry.id}
            entry={entry}
            subtitle={joinDetails(
              t(`diary.score.${entry.kind}`, { score: entry.score }),
              getAuthorLabel(entry, members),
            )}
          />
        ))}
      </DividedList>
    </Card>
  );
}

export function PatientDiaryTab({ profile }) {
  const { t } = useTranslation();
  const query = useDiaryEntries(profile.id);

  return (
    <ScreenList
      tabIndex={0}
      query={query}
      data={query.data}
      keyExtractor={(day) => day.date}
      renderItem={({ item: day }) => <DiaryDayCard day={day} members={profile.members} />}
      errorTitle={t('diary.loadError')}
      emptyState={
        <EmptyState
          icon="edit-note"
          tone="secondary"
          title={t('diary.empty.title')}
          message={t('diary.empty.message')}
        />
      }
    />
  );
}
