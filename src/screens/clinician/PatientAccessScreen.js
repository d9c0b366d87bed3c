import { useTranslation } from 'react-i18next';

import { CliniciansCard } from '../../components/patient/CliniciansCard';
import { MembersCard } from '../../components/patient/MembersCard';
import { PatientLoader } from '../../components/patient/PatientLoader';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useProfile } from '../../hooks/patient/useProfiles';

export function PatientAccessScreen({ route }) {
  const { t } = useTranslation();
  const { profileId } = route.params;
  const { refetch } = useProfile(profileId);
  const title = t('patient.menu.people');

  return (
    <PatientLoader profileId={profileId} title={title}>
      {(profile) => (
        <Screen
          header={
            <ScreenHeader
              title={title}
              subtitle={t('common.forProfile', { name: profile.displayName })}
            />
          }
        >
          <ScreenScrollView onRefresh={refetch}>
            <MembersCard profile={profile} />
            <CliniciansCard profile={profile} />
          </ScreenScrollView>
        </Screen>
      )}
    </PatientLoader>
  );
}
