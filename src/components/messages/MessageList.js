import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { useMessages } from '../../hooks/messages/useMessages';
import { useReadPosition } from '../../hooks/messages/useReadPosition';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { formatRelativeDate } from '../../utils/dateLabels';
import { buildMessageRows } from '../../utils/messages/thread';
import { MessageRow } from './MessageRow';
import { ThreadStart } from './ThreadStart';

/** A new message scrolls into view only when the list is already near its newest one. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export function MessageList({ ref, profile }) {
  const { user } = useSession();
  const currentDate = useCurrentDate();
  const { query, messages } = useMessages(profile.id);
  const firstUnreadId = useReadPosition(profile.id, { query, messages });
  const rows = useMemo(() => buildMessageRows(messages, firstUnreadId), [messages, firstUnreadId]);
  const isEmpty = rows.length === 0;

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      ref={ref}
      inverted
      tabIndex={0}
      data={rows}
      renderItem={({ item: { message, isFirstOfDay, isFirstUnread, hasSenderLabel } }) => (
        <MessageRow
          message={message}
          dayLabel={isFirstOfDay ? formatRelativeDate(message.recordedAt, currentDate) : null}
          isOwn={message.senderId === user.id}
          isFirstUnread={isFirstUnread}
          hasSenderLabel={hasSenderLabel}
        />
      )}
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={isEmpty ? undefined : SCROLL_ANCHOR}
      contentContainerStyle={styles.content}
      ListFooterComponent={<ThreadStart profile={profile} query={query} isEmpty={isEmpty} />}
      ListFooterComponentStyle={[styles.start, isEmpty && !query.isPending && styles.centered]}
      onEndReached={handleEndReached}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  start: { paddingVertical: spacing.sm },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
