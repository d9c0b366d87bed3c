import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { PatientActions } from '../../components/patient/PatientActions';
import { PatientLoader } from '../../components/patient/PatientLoader';
import { PatientMenu } from '../../components/patient/PatientMenu';
import { PatientSetup } from '../../components/patient/PatientSetup';
import { PATIENT_TABS } from '../../components/patient/patientTabs';
import { ThreadButton } from '../../components/patient/ThreadButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { joinDetails } from '../../utils/text';

export function PatientScreen({ route }) {
  const { t } = useTranslation();

  return (
    <PatientLoader profileId={route.params.profileId} title={t('patient.title')}>
      {(profile) =>
        // A profile that lost its last member is `invited` too, but has records to show.
        profile.status === 'invited' && profile.activatedDate === null ? (
          <Screen header={<PatientHeader profile={profile} />}>
            <PatientSetup profile={profile} />
          </Screen>
        ) : (
          <PatientRecords key={profile.id} profile={profile} />
        )
      }
    </PatientLoader>
  );
}

function PatientRecords({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tabName, setTabName] = useState('week');
  const TabBody = PATIENT_TABS[tabName];

  return (
    <Screen
      header={
        <PatientHeader profile={profile}>
          {profile.status === 'archived' && (
            <Banner icon="inventory-2" message={t('patient.archivedNotice')} />
          )}
          {profile.status === 'invited' && (
            <Banner
              icon="vpn-key"
              message={t('patient.disconnectedNotice')}
              onPress={() => navigation.navigate('Invite', { profileId: profile.id })}
            />
          )}
          <SegmentedControl
            label={t('patient.tabs.label')}
            options={Object.keys(PATIENT_TABS).map((value) => ({
              value,
              label: t(`patient.tabs.${value}`),
            }))}
            value={tabName}
            onChange={setTabName}
          />
        </PatientHeader>
      }
      actions={<PatientActions profile={profile} />}
    >
      <TabBody profile={profile} />
    </Screen>
  );
}

function PatientHeader({ profile, children }) {
  const { t } = useTranslation();
  const version = profile.activePlanVersion;

  return (
    <ScreenHeader
      title={profile.displayName}
      subtitle={joinDetails(
        t(`patient.ageBands.${profile.ageBand}`),
        version === null ? t('patient.noPlan') : t('patient.planVersion', { version }),
      )}
      trailing={
        <>
          <ThreadButton profile={profile} />
          <PatientMenu profile={profile} />
        </>
      }
    >
      {children}
    </ScreenHeader>
  );
}
