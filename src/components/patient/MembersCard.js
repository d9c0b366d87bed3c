import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRemoveMember } from '../../hooks/patient/useMemberships';
import { formatCalendarDate } from '../../utils/dateLabels';
import { canInviteMember } from '../../utils/patient/invites';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { DividedList } from '../DividedList';
import { SectionHeader } from '../SectionHeader';
import { PersonRow } from './PersonRow';

export function MembersCard({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removeMutation = useRemoveMember(profile.id);
  const hasMembers = profile.members.length > 0;

  function describeMember({ name, email, joinedAt }) {
    const joinedLabel = t('patient.access.joined', { date: formatCalendarDate(joinedAt) });
    return name ? `${email}\n${joinedLabel}` : joinedLabel;
  }

  return (
    <Card>
      <SectionHeader icon="home" tone="secondary" title={t('patient.access.members')} />
      {hasMembers ? (
        <DividedList>
          {profile.members.map((member) => (
            <PersonRow
              key={member.id}
              userId={member.id}
              name={member.name ?? member.email}
              subtitle={describeMember(member)}
              canRemove={profile.status !== 'archived'}
              removeMutation={removeMutation}
              removeMessage={t('patient.access.removeMemberMessage')}
            />
          ))}
        </DividedList>
      ) : (
        <AppText variant="secondary">{t('patient.access.noMembers')}</AppText>
      )}
      {canInviteMember(profile) && (
        <Button
          isCompact
          variant="tonal"
          icon="vpn-key"
          label={hasMembers ? t('patient.access.inviteAnother') : t('patient.setup.inviteTitle')}
          onPress={() => navigation.navigate('Invite', { profileId: profile.id })}
        />
      )}
    </Card>
  );
}
