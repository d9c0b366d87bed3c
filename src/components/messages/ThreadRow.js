import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { formatMessageAge, getMessagePreview } from '../../utils/messages/labels';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { CountBadge } from '../CountBadge';
import { Touchable } from '../Touchable';

/** A row of the clinician's inbox. */
export function ThreadRow({ thread, currentDate, onPress }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { displayName, profileStatus, lastMessage, unreadCount } = thread;
  const isUnread = unreadCount > 0;
  const preview = lastMessage ? getMessagePreview(lastMessage, user.id) : t('messages.empty.title');
  const details = joinDetails(
    profileStatus === 'archived' && t('messages.inbox.archived'),
    lastMessage && formatMessageAge(lastMessage, currentDate),
  );
  const unreadLabel = isUnread && t('messages.inbox.unread', { count: unreadCount });

  return (
    <Touchable
      aria-label={joinDetails(displayName, unreadLabel, details, preview)}
      style={styles.row}
      onPress={onPress}
    >
      <Avatar name={displayName} size={44} />
      <View style={styles.fill}>
        <View style={styles.heading}>
          <AppText variant="bodyBold" numberOfLines={2} style={styles.name}>
            {displayName}
          </AppText>
          <AppText variant="caption">{details}</AppText>
        </View>
        <View style={styles.preview}>
          <AppText
            variant={isUnread ? 'secondaryBold' : 'secondary'}
            numberOfLines={2}
            style={styles.fill}
          >
            {preview}
          </AppText>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
