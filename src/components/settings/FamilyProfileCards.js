import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useSession } from '../../context/SessionContext';
import { getReplyHoursLabel } from '../../utils/messages/labels';
import { Avatar, getProfileTone } from '../Avatar';
import { Banner } from '../Banner';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { IdentityCard } from './IdentityCard';
import { SettingsCard } from './SettingsCard';

/** The active profile, the account's other profiles, and the people who share the active one. */
export function FamilyProfileCards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const { profile, profiles, selectProfile } = useActiveProfile();
  const otherProfiles = profiles.filter(({ id }) => id !== profile.id);
  const otherMembers = profile.members.filter(({ id }) => id !== user.id);

  return (
    <>
      <IdentityCard
        name={profile.displayName}
        tone={getProfileTone(profile.id, profiles)}
        details={[t(`settings.profile.relationship.${profile.subjectType}`)]}
      >
        {otherProfiles.map(({ id, displayName }) => (
          <ListRow
            key={id}
            leading={<Avatar name={displayName} tone={getProfileTone(id, profiles)} />}
            title={t('settings.profile.switchTo', { name: displayName })}
            trailing={<Icon name="swap-horiz" color={colors.outline} />}
            onPress={() => selectProfile(id)}
          />
        ))}
      </IdentityCard>
      {!user.name && profile.subjectType === 'dependent' && (
        <Banner
          icon="waving-hand"
          message={t('settings.profile.nameInvitation')}
          onPress={() => navigation.navigate('Settings', { screen: 'AccountName' })}
        />
      )}
      <SettingsCard title={t('settings.profile.careTeam')}>
        {profile.clinicians.map(({ id, name, title }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name ?? t('settings.unnamedUser.clinician')}
            subtitle={title}
          />
        ))}
        <ListRow
          icon="apartment"
          tone="neutral"
          title={profile.clinic.name}
          subtitle={getReplyHoursLabel(profile.clinic)}
        />
      </SettingsCard>
      {otherMembers.length > 0 && (
        <SettingsCard title={t('settings.profile.otherCaregivers')}>
          {otherMembers.map(({ id, name }) => (
            <ListRow
              key={id}
              leading={<Avatar name={name} />}
              title={name ?? t('settings.unnamedUser.family')}
              subtitle={t('settings.profile.caregiverAccess')}
            />
          ))}
        </SettingsCard>
      )}
    </>
  );
}
