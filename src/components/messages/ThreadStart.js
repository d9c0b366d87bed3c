import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { getReadersSentence } from '../../utils/messages/readers';
import { EmptyState } from '../EmptyState';
import { IconText } from '../IconText';
import { NextPageStatus } from '../NextPageStatus';
import { QueryFallback } from '../QueryFallback';
import { SkeletonBlock } from '../Skeleton';

/** What precedes the oldest loaded message: the state of `query`, or who reads the thread. */
export function ThreadStart({ profile, query, isEmpty }) {
  const { t } = useTranslation();
  const { user } = useSession();

  if (!query.data) {
    return (
      <QueryFallback
        query={query}
        errorTitle={t('messages.loadError')}
        skeleton={<MessageSkeletons />}
      />
    );
  }
  if (query.hasNextPage) {
    return <NextPageStatus query={query} />;
  }
  const readersNote = (
    <IconText icon="lock-outline" style={styles.readers}>
      {getReadersSentence(profile, user.id)}
    </IconText>
  );
  if (!isEmpty) {
    return readersNote;
  }
  return (
    <EmptyState
      icon="chat-bubble"
      title={t('messages.empty.title')}
      message={t(`messages.empty.${user.role}`)}
    >
      {readersNote}
    </EmptyState>
  );
}

function MessageSkeletons() {
  return (
    <>
      <SkeletonBlock width="72%" height={64} style={styles.skeleton} />
      <SkeletonBlock width="56%" height={44} style={[styles.skeleton, styles.own]} />
      <SkeletonBlock width="64%" height={86} style={styles.skeleton} />
      <SkeletonBlock width="72%" height={64} style={[styles.skeleton, styles.own]} />
    </>
  );
}

const styles = StyleSheet.create({
  readers: { justifyContent: 'center', paddingHorizontal: spacing.sm },
  skeleton: { borderRadius: radii.card, backgroundColor: colors.surfaceTranslucent },
  own: { alignSelf: 'flex-end' },
});
