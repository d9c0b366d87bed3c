import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { InviteList } from '../../components/invites/InviteList';
import { OpenInviteCard } from '../../components/invites/OpenInviteCard';
import { PatientLoader } from '../../components/patient/PatientLoader';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../constants/theme';
import { useCreateInvite, useProfileInvites } from '../../hooks/patient/useProfileInvites';
import { getErrorMessage } from '../../utils/errorMessages';
import { canInviteMember } from '../../utils/patient/invites';

function getEmptyMessageKey(profile) {
  if (canInviteMember(profile)) {
    return 'invites.empty.message';
  }
  return profile.status === 'archived' ? 'patient.archivedNotice' : 'invites.empty.selfMessage';
}

export function InviteScreen({ route }) {
  const { t } = useTranslation();

  return (
    <PatientLoader profileId={route.params.profileId} title={t('invites.title')}>
      {(profile) => <InviteGenerator profile={profile} />}
    </PatientLoader>
  );
}

function InviteGenerator({ profile }) {
  const { t } = useTranslation();
  const invitesQuery = useProfileInvites(profile.id);
  const createMutation = useCreateInvite(profile.id);
  const name = profile.displayName;
  const openInvites = invitesQuery.data?.filter(({ status }) => status === 'open') ?? [];
  const hasOpenInvite = openInvites.length > 0;
  const canCreateInvite =
    Boolean(invitesQuery.data) &&
    canInviteMember(profile) &&
    !(hasOpenInvite && profile.subjectType === 'self');

  return (
    <Screen
      header={
        <ScreenHeader title={t('invites.title')} subtitle={t('common.forProfile', { name })} />
      }
      actions={
        canCreateInvite && (
          <>
            <ErrorBanner message={getErrorMessage(createMutation.error)} />
            <Button
              variant={hasOpenInvite ? 'surface' : 'primary'}
              icon="add"
              label={hasOpenInvite ? t('invites.createAnother') : t('invites.create')}
              isLoading={createMutation.isPending}
              onPress={() => createMutation.mutate()}
            />
          </>
        )
      }
    >
      <InviteList
        query={invitesQuery}
        members={profile.members}
        header={
          <View style={styles.openInvites}>
            {openInvites.map((invite) => (
              <OpenInviteCard key={invite.id} invite={invite} profile={profile} />
            ))}
            {!hasOpenInvite && (
              <EmptyState
                icon="vpn-key"
                title={t('invites.empty.title')}
                message={t(getEmptyMessageKey(profile), { name })}
              />
            )}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  openInvites: { gap: spacing.md, marginBottom: spacing.md },
});
