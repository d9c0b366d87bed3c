import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRestoreProfile } from '../../hooks/patient/useProfiles';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ConfirmMutationDialog } from '../ConfirmMutationDialog';

export function PatientActions({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileId = profile.id;

  return (
    <ButtonRow>
      <Button
        variant="surface"
        icon="picture-as-pdf"
        label={t('report.title')}
        onPress={() => navigation.navigate('VisitReport', { profileId })}
      />
      {profile.status === 'archived' ? (
        <RestoreButton profile={profile} />
      ) : (
        <Button
          icon="edit"
          label={
            profile.activePlanVersion === null ? t('patient.writePlan') : t('patient.editPlan')
          }
          onPress={() => navigation.navigate('Plan', { profileId })}
        />
      )}
    </ButtonRow>
  );
}

function RestoreButton({ profile }) {
  const { t } = useTranslation();
  const restoreMutation = useRestoreProfile(profile.id);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <Button
        icon="unarchive"
        label={t('patient.restore.action')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmMutationDialog
        isVisible={isDialogVisible}
        mutation={restoreMutation}
        title={t('patient.restore.title', { name: profile.displayName })}
        message={t('patient.restore.message')}
        confirmLabel={t('patient.restore.confirm')}
        successMessage={t('patient.restore.success')}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
