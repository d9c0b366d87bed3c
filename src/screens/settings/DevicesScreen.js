import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmMutationDialog } from '../../components/ConfirmMutationDialog';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenList } from '../../components/ScreenList';
import { SessionCard } from '../../components/settings/SessionCard';
import { SignOutDialog } from '../../components/settings/SignOutDialog';
import { useRevokeSession, useSessions } from '../../hooks/account/useSessions';
import { useSignOut } from '../../hooks/account/useSignOut';

export function DevicesScreen() {
  const { t } = useTranslation();
  const sessionsQuery = useSessions();
  const revocation = useRevokeSession();
  const { requestSignOut, dialogProps } = useSignOut();
  const [selectedSessionId, setSelectedSessionId] = useState(null);

  function handleSignOutPress(session) {
    if (session.isCurrent) {
      requestSignOut();
    } else {
      setSelectedSessionId(session.id);
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('settings.devices.title')}
          subtitle={t('settings.devices.subtitle')}
        />
      }
    >
      <ScreenList
        query={sessionsQuery}
        data={sessionsQuery.data}
        errorTitle={t('settings.devices.loadError')}
        renderItem={({ item }) => (
          <SessionCard session={item} onSignOutPress={() => handleSignOutPress(item)} />
        )}
      />
      <ConfirmMutationDialog
        isVisible={selectedSessionId !== null}
        title={t('settings.devices.dialog.title')}
        message={t('settings.devices.dialog.message')}
        confirmLabel={t('settings.devices.dialog.confirm')}
        successMessage={t('settings.devices.signedOut')}
        mutation={revocation}
        variables={selectedSessionId}
        onClose={() => setSelectedSessionId(null)}
      />
      <SignOutDialog {...dialogProps} />
    </Screen>
  );
}
