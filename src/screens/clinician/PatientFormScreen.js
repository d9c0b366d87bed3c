import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PatientForm } from '../../components/patient/PatientForm';
import { PatientLoader } from '../../components/patient/PatientLoader';
import { useServices } from '../../context/ServicesContext';
import { useCreateProfile, useUpdateProfile } from '../../hooks/patient/useProfiles';

export function PatientFormScreen({ route }) {
  const { t } = useTranslation();
  const profileId = route.params?.profileId;

  if (!profileId) {
    return <NewPatientForm />;
  }
  return (
    <PatientLoader profileId={profileId} title={t('patient.menu.edit')}>
      {(profile) => <ExistingPatientForm profile={profile} />}
    </PatientLoader>
  );
}

function NewPatientForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { crypto } = useServices();
  const [profileId] = useState(crypto.createUuid);
  const createMutation = useCreateProfile(profileId);

  function openPatient() {
    navigation.popTo('Tabs', { screen: 'Caseload', params: { status: 'invited' } });
    navigation.navigate('Patient', { profileId });
  }

  return (
    <PatientForm
      title={t('patient.form.newTitle')}
      submitLabel={t('patient.form.create')}
      onSubmit={({ values }) => createMutation.mutateAsync(values)}
      onSuccess={openPatient}
    />
  );
}

function ExistingPatientForm({ profile }) {
  const { t } = useTranslation();
  const updateMutation = useUpdateProfile(profile.id);

  // Sending an unchanged field would overwrite a colleague's edit of it since the form opened.
  function updatePatient({ changedValues }) {
    return updateMutation.mutateAsync(changedValues);
  }

  return (
    <PatientForm
      profile={profile}
      title={t('patient.menu.edit')}
      submitLabel={t('common.saveChanges')}
      successMessage={t('patient.form.saved')}
      onSubmit={updatePatient}
    />
  );
}
