import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  describePatient,
  formatPatientSummary,
  formatReviewReason,
} from '../../utils/patient/caseload';
import { Avatar } from '../Avatar';
import { CardSegment } from '../CardSegment';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';
import { Tag } from '../Tag';
import { WrapRow } from '../WrapRow';
import { ActivityStrip } from './ActivityStrip';

const GROUP_STYLES = {
  review: { icon: 'flag', tone: 'accent' },
  others: { icon: 'groups', tone: 'primary' },
};

const REASON_STYLES = {
  unreadMessages: { icon: 'chat-bubble', tone: 'primary' },
  noActivePlan: { icon: 'event-note', tone: 'secondary' },
  noRecentLog: { icon: 'schedule', tone: 'warning' },
  highStress: { icon: 'edit-note', tone: 'accent' },
  lowMood: { icon: 'edit-note', tone: 'accent' },
  targetReached: { icon: 'flag', tone: 'success' },
};

export const CaseloadRow = memo(function CaseloadRow({ patient, group, isFirst, isLast }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: profileId, displayName, status, activity, reviewReasons } = patient;

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {isFirst && group && (
        <SectionHeader title={t(`caseload.groups.${group}`)} {...GROUP_STYLES[group]} />
      )}
      <ListRow
        aria-label={describePatient(patient)}
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={formatPatientSummary(patient)}
        trailing={status === 'active' ? <ActivityStrip activity={activity} /> : undefined}
        onPress={() => navigation.navigate('Patient', { profileId })}
      >
        {reviewReasons.length > 0 && (
          <WrapRow style={styles.reasons}>
            {reviewReasons.map((reason) => (
              <Tag
                key={reason.type}
                label={formatReviewReason(reason)}
                {...REASON_STYLES[reason.type]}
              />
            ))}
          </WrapRow>
        )}
      </ListRow>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  reasons: { gap: 6 },
});
