import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useRemoveClinician } from '../../hooks/patient/useMemberships';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Card } from '../Card';
import { DividedList } from '../DividedList';
import { SectionHeader } from '../SectionHeader';
import { ColleaguePicker } from './ColleaguePicker';
import { PersonRow } from './PersonRow';

export function CliniciansCard({ profile }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const removeMutation = useRemoveClinician(profile.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isEditable = profile.status !== 'archived';
  const hasColleagues = profile.clinicians.length > 1;

  return (
    <Card>
      <SectionHeader icon="groups" title={t('patient.access.clinicians')} />
      <DividedList>
        {profile.clinicians.map(({ id, name, title }) => (
          <PersonRow
            key={id}
            userId={id}
            name={name ?? t('patient.access.unnamedClinician')}
            subtitle={joinDetails(id === user.id && t('patient.access.currentUser'), title)}
            canRemove={isEditable && hasColleagues}
            removeMutation={removeMutation}
            removeMessage={
              id === user.id
                ? t('patient.access.removeSelfMessage')
                : t('patient.access.removeClinicianMessage')
            }
          />
        ))}
      </DividedList>
      {isEditable && !hasColleagues && (
        <AppText variant="secondary">{t('patient.access.lastClinician')}</AppText>
      )}
      {isEditable && (
        <Button
          isCompact
          variant="tonal"
          icon="person-add"
          label={t('patient.access.addColleague')}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('patient.access.addColleague')}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <ColleaguePicker profile={profile} onAdd={() => setIsSheetVisible(false)} />
      </BottomSheet>
    </Card>
  );
}
