import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useArchiveProfile } from '../../hooks/patient/useProfiles';
import { ActionSheet } from '../ActionSheet';
import { ConfirmMutationDialog } from '../ConfirmMutationDialog';
import { IconButton } from '../IconButton';

export function PatientMenu({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const archiveMutation = useArchiveProfile(profile.id);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isArchived = profile.status === 'archived';

  function openScreen(routeName) {
    navigation.navigate(routeName, { profileId: profile.id });
  }

  const actions = [
    isArchived && {
      icon: 'event-note',
      label: t('patient.menu.viewPlan'),
      onPress: () => openScreen('Plan'),
    },
    !isArchived && {
      icon: 'edit',
      label: t('patient.menu.edit'),
      description: t('patient.menu.editDescription'),
      onPress: () => openScreen('PatientForm'),
    },
    {
      icon: 'groups',
      label: t('patient.menu.people'),
      description: t('patient.menu.peopleDescription'),
      onPress: () => openScreen('PatientAccess'),
    },
    !isArchived && {
      icon: 'vpn-key',
      label: t('invites.title'),
      description: t('patient.menu.inviteDescription'),
      onPress: () => openScreen('Invite'),
    },
    !isArchived && {
      icon: 'inventory-2',
      label: t('patient.archive.action'),
      isDestructive: true,
      onPress: () => setIsDialogVisible(true),
    },
  ].filter(Boolean);

  return (
    <>
      <IconButton
        icon="more-vert"
        label={t('patient.menu.label')}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title={profile.displayName}
        actions={actions}
        onDismiss={() => setIsMenuVisible(false)}
      />
      <ConfirmMutationDialog
        isDestructive
        isVisible={isDialogVisible}
        mutation={archiveMutation}
        title={t('patient.archive.title', { name: profile.displayName })}
        message={t('patient.archive.message')}
        confirmLabel={t('patient.archive.confirm')}
        successMessage={t('patient.archive.success')}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
