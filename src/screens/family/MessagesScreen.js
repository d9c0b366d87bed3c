import { useTranslation } from 'react-i18next';

import { MessageThread } from '../../components/messages/MessageThread';
import { ThreadReaders } from '../../components/messages/ThreadReaders';
import { ThreadSwitcher } from '../../components/messages/ThreadSwitcher';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useActiveProfile } from '../../context/ActiveProfileContext';
import { getProfileLabel } from '../../utils/entries/labels';
import { getReplyHoursLabel } from '../../utils/messages/labels';
import { joinDetails } from '../../utils/text';

export function MessagesScreen() {
  const { t } = useTranslation();
  const { profile, hasSiblings } = useActiveProfile();
  const hasProfileLabel = hasSiblings || profile.subjectType === 'dependent';

  return (
    <MessageThread
      profile={profile}
      composerLabel={t('messages.composer.careTeam')}
      header={
        <ScreenHeader
          variant="root"
          title={t('messages.title')}
          subtitle={joinDetails(
            hasProfileLabel && getProfileLabel(profile),
            getReplyHoursLabel(profile.clinic),
          )}
          trailing={<ThreadReaders profile={profile} />}
        >
          {hasSiblings && <ThreadSwitcher />}
        </ScreenHeader>
      }
    />
  );
}
