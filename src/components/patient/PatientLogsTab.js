import { useTranslation } from 'react-i18next';

import { useHistory } from '../../hooks/progress/useHistory';
import { EmptyState } from '../EmptyState';
import { PatientDayCard } from '../history/PatientDayCard';
import { ScreenList } from '../ScreenList';

export function PatientLogsTab({ profile }) {
  const { t } = useTranslation();
  const { query, days } = useHistory(profile.id);

  return (
    <ScreenList
      query={query}
      data={days}
      initialNumToRender={3}
      keyExtractor={(day) => day.date}
      renderItem={({ item: day }) => <PatientDayCard profileId={profile.id} day={day} />}
      errorTitle={t('history.loadError.clinician')}
      emptyState={
        <EmptyState
          icon="restaurant"
          title={t('history.empty.clinician.title')}
          message={t('history.empty.clinician.message')}
        />
      }
    />
  );
}
