import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useSession } from '../../context/SessionContext';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useOutboxItems } from '../../hooks/outbox/useOutbox';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../ListRow';
import { NotificationsRow } from '../notifications/NotificationsRow';
import { SettingsCard } from './SettingsCard';
import { SignOutDialog } from './SignOutDialog';

export function SettingsMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const { profile } = useActiveProfile();
  const unsentCount = useOutboxItems().length;
  const { requestSignOut, dialogProps } = useSignOut();
  const isClinician = user.role === 'clinician';

  function openSettings(screen) {
    navigation.navigate('Settings', { screen });
  }

  return (
    <>
      <SettingsCard>
        {unsentCount > 0 && (
          <ListRow
            icon="cloud-upload"
            tone="warning"
            title={t('outbox.title')}
            subtitle={t('settings.profile.unsentCount', { count: unsentCount })}
            onPress={() => navigation.navigate('Outbox')}
          />
        )}
        {!isClinician && (
          <ListRow
            icon="vpn-key"
            title={t('settings.profile.addProfile')}
            onPress={() => navigation.navigate('Connect')}
          />
        )}
        <ListRow
          icon="badge"
          title={t(`settings.name.title.${user.role}`)}
          subtitle={joinDetails(user.name, user.title) || t('settings.notSet')}
          onPress={() => openSettings('AccountName')}
        />
        {isClinician && (
          <ListRow
            icon="schedule"
            title={t('settings.replyHours.title')}
            subtitle={user.clinic.replyHours ?? t('settings.notSet')}
            onPress={() => openSettings('ReplyHours')}
          />
        )}
        {(isClinician || profile) && <NotificationsRow />}
        <ListRow
          icon="lock"
          title={t('settings.security.title')}
          onPress={() => openSettings('Security')}
        />
        <ListRow
          icon="info"
          title={t('settings.about.title')}
          onPress={() => openSettings('About')}
        />
      </SettingsCard>
      <SettingsCard>
        <ListRow
          icon="logout"
          title={t('settings.signOut.action')}
          subtitle={user.email}
          trailing={null}
          onPress={requestSignOut}
        />
        <ListRow
          icon="delete"
          tone="accent"
          title={t('settings.deletion.title')}
          titleColor={colors.accent}
          onPress={() => openSettings('DeleteAccount')}
        />
      </SettingsCard>
      <SignOutDialog {...dialogProps} />
    </>
  );
}
