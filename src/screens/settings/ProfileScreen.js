import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { ArchivedProfilesNotice } from '../../components/settings/ArchivedProfilesNotice';
import { FamilyProfileCards } from '../../components/settings/FamilyProfileCards';
import { IdentityCard } from '../../components/settings/IdentityCard';
import { SettingsMenu } from '../../components/settings/SettingsMenu';
import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useSession } from '../../context/SessionContext';
import { useMe } from '../../hooks/account/useAccount';

/** A tab for families and clinicians, and a pushed screen for an account with no active profile. */
export function ProfileScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { profile } = useActiveProfile();
  const { refetch } = useMe();
  const isClinician = user.role === 'clinician';
  const isVisitor = !isClinician && !profile;

  return (
    <Screen header={isVisitor && <ScreenHeader title={t('settings.title')} />}>
      <ScreenScrollView onRefresh={refetch}>
        {profile && <FamilyProfileCards />}
        {!profile && (
          <IdentityCard
            name={user.name}
            title={user.name ?? t('settings.profile.unnamedAccount')}
            details={
              isClinician ? [user.title, user.clinic.name] : [t('settings.profile.notConnected')]
            }
          />
        )}
        <ArchivedProfilesNotice />
        <SettingsMenu />
      </ScreenScrollView>
    </Screen>
  );
}
