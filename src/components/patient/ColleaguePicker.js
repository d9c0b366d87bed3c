import { useTranslation } from 'react-i18next';

import { useAddClinician, useClinicians } from '../../hooks/patient/useMemberships';
import { getErrorMessage } from '../../utils/errorMessages';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { DividedList } from '../DividedList';
import { ErrorBanner } from '../ErrorBanner';
import { ListRow } from '../ListRow';
import { NextPageStatus } from '../NextPageStatus';
import { QueryFallback } from '../QueryFallback';
import { SkeletonBlock } from '../Skeleton';

/** Lists the clinic's other clinicians, and adds the selected one to the care team of `profile`. */
export function ColleaguePicker({ profile, onAdd }) {
  const { t } = useTranslation();
  const cliniciansQuery = useClinicians();
  const addMutation = useAddClinician(profile.id);
  const colleagues = cliniciansQuery.data?.filter(({ id }) => !profile.clinicianIds.includes(id));

  if (!colleagues) {
    return (
      <QueryFallback
        query={cliniciansQuery}
        errorTitle={t('patient.access.colleaguesLoadError')}
        skeleton={<SkeletonBlock height={96} />}
      />
    );
  }
  if (colleagues.length === 0 && !cliniciansQuery.hasNextPage) {
    return <AppText variant="secondary">{t('patient.access.noColleagues')}</AppText>;
  }

  function renderColleague({ id, name, title }) {
    const displayName = name ?? t('patient.access.unnamedClinician');
    return (
      <ListRow
        key={id}
        leading={<Avatar name={name} />}
        title={displayName}
        subtitle={title}
        trailing={
          <Button
            isCompact
            variant="tonal"
            icon="add"
            label={t('patient.access.add')}
            aria-label={t('patient.access.addLabel', { name: displayName })}
            isLoading={addMutation.isPending && addMutation.variables.userId === id}
            onPress={() => addMutation.mutate({ userId: id }, { onSuccess: onAdd })}
          />
        }
      />
    );
  }

  return (
    <>
      <AppText variant="secondary">
        {t('patient.access.addMessage', { name: profile.displayName })}
      </AppText>
      <ErrorBanner message={getErrorMessage(addMutation.error)} />
      <DividedList>{colleagues.map(renderColleague)}</DividedList>
      {cliniciansQuery.hasNextPage && <NextPageStatus query={cliniciansQuery} />}
    </>
  );
}
