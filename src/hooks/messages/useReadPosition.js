import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { markMessagesRead } from '../../api/messages';
import { useAppLock } from '../../context/AppLockContext';
import { useApiClient, useSession } from '../../context/SessionContext';
import { invalidateThreadQueries } from '../../services/cache/invalidation';
import { listUnreadMessages } from '../../utils/messages/thread';
import { useIsAppActive } from '../useIsAppActive';

function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const { isLocked } = useAppLock();
  return isFocused && isAppActive && !isLocked;
}

/**
 * Marks `messages` as read while their screen is visible. Returns the id of the first one that was
 * unread during this visit, or null. `query` and `messages` are the result of `useMessages`.
 */
export function useReadPosition(profileId, { query, messages }) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { user } = useSession();
  const isVisible = useIsScreenVisible();
  const [firstUnreadId, setFirstUnreadId] = useState(null);
  const { mutate: markRead } = useMutation({
    mutationFn: (lastMessageId) => markMessagesRead(client, { profileId, lastMessageId }),
    onSuccess: () => invalidateThreadQueries(queryClient, profileId),
  });

  const lastReadSequence = query.data?.[0].lastReadSequence;
  const unreadMessages = listUnreadMessages(messages, { userId: user.id, lastReadSequence });
  const lastUnreadId = unreadMessages.at(-1)?.id;

  const nextFirstUnreadId = isVisible ? (firstUnreadId ?? unreadMessages[0]?.id ?? null) : null;
  if (nextFirstUnreadId !== firstUnreadId) {
    setFirstUnreadId(nextFirstUnreadId);
  }

  // `dataUpdatedAt` repeats a request that failed, once a refetch succeeds.
  useEffect(() => {
    if (isVisible && lastUnreadId) {
      markRead(lastUnreadId);
    }
  }, [isVisible, lastUnreadId, markRead, query.dataUpdatedAt]);

  return firstUnreadId;
}
