import { useTranslation } from 'react-i18next';

import { CardSegment, segmentedListStyle } from '../../components/CardSegment';
import { EmptyState } from '../../components/EmptyState';
import { ThreadRow } from '../../components/messages/ThreadRow';
import { RejectedItemsBanner } from '../../components/outbox/RejectedItemsBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenList } from '../../components/ScreenList';
import { useMessageThreads } from '../../hooks/messages/useMessageThreads';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { sortThreads } from '../../utils/messages/thread';

export function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const { query, threads, totalUnreadCount } = useMessageThreads();
  useRefetchOnFocus(query);

  return (
    <Screen
      header={
        <ScreenHeader
          variant="root"
          title={t('tabs.messages')}
          subtitle={query.data && t('messages.inbox.unread', { count: totalUnreadCount })}
        >
          <RejectedItemsBanner />
        </ScreenHeader>
      }
    >
      <ScreenList
        query={query}
        data={sortThreads(threads)}
        keyExtractor={(thread) => thread.profileId}
        renderItem={({ item: thread, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === threads.length - 1}>
            <ThreadRow
              thread={thread}
              currentDate={currentDate}
              onPress={() => navigation.navigate('Thread', { profileId: thread.profileId })}
            />
          </CardSegment>
        )}
        contentContainerStyle={segmentedListStyle}
        errorTitle={t('messages.loadError')}
        emptyState={
          <EmptyState
            icon="chat-bubble"
            title={t('messages.empty.title')}
            message={t('messages.inbox.empty')}
          />
        }
      />
    </Screen>
  );
}
