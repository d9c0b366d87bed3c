import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { MessageThread } from '../../components/messages/MessageThread';
import { ThreadReaders } from '../../components/messages/ThreadReaders';
import { PatientLoader } from '../../components/patient/PatientLoader';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getReplyHoursLabel } from '../../utils/messages/labels';

export function ThreadScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { profileId } = route.params;

  return (
    <PatientLoader profileId={profileId} title={t('tabs.messages')}>
      {(profile) => (
        <MessageThread
          profile={profile}
          composerLabel={
            profile.subjectType === 'self'
              ? t('messages.composer.patient')
              : t('messages.composer.family')
          }
          header={
            <ScreenHeader
              title={profile.displayName}
              subtitle={getReplyHoursLabel(profile.clinic)}
              trailing={
                <>
                  <ThreadReaders profile={profile} />
                  <IconButton
                    icon="insights"
                    label={t('messages.openPatient')}
                    onPress={() => navigation.navigate('Patient', { profileId }, { pop: true })}
                  />
                </>
              }
            />
          }
        />
      )}
    </PatientLoader>
  );
}
