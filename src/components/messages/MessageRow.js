import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { getMessageCaption } from '../../utils/messages/labels';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { RejectedItemActions } from '../outbox/RejectedItemActions';
import { PhotoPreview } from '../photos/PhotoPreview';
import { Tag } from '../Tag';

const TAIL_RADIUS = 6;
const PHOTO_INSET = 3;

export const MessageRow = memo(function MessageRow({
  message,
  dayLabel,
  isOwn,
  isFirstUnread,
  hasSenderLabel,
}) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      {dayLabel && (
        <AppText
          role="heading"
          variant="captionBold"
          color={colors.textMuted}
          style={styles.separator}
        >
          {dayLabel}
        </AppText>
      )}
      {isFirstUnread && (
        <Tag tone="accent" label={t('messages.unreadSeparator')} style={styles.separator} />
      )}
      <MessageBubble message={message} isOwn={isOwn} />
      {message.syncStatus === 'rejected' ? (
        <Card style={styles.rejection}>
          <AppText variant="secondaryBold">{t('outbox.rejected')}</AppText>
          <RejectedItemActions itemId={message.outboxItemId} errorCode={message.errorCode} />
        </Card>
      ) : (
        <AppText variant="caption" align={isOwn ? 'right' : 'left'} style={styles.caption}>
          {getMessageCaption(message, { isOwn, hasSenderLabel })}
        </AppText>
      )}
    </View>
  );
});

function MessageBubble({ message: { body, photoId }, isOwn }) {
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.received,
        photoId && styles.withPhoto,
        body === '' && styles.photoOnly,
      ]}
    >
      {photoId && <PhotoPreview photoId={photoId} style={styles.photo} />}
      {body !== '' && (
        <AppText selectable color={isOwn ? colors.textInverse : colors.text} style={styles.body}>
          {body}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.xs },
  separator: { alignSelf: 'center', marginVertical: spacing.xs },
  bubble: { maxWidth: '80%', borderRadius: radii.card },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primary,
  },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surface,
  },
  withPhoto: { width: 248 },
  photoOnly: { backgroundColor: 'transparent' },
  photo: { height: 182, margin: PHOTO_INSET, borderRadius: radii.card - PHOTO_INSET },
  body: { paddingHorizontal: 14, paddingVertical: 10 },
  caption: { paddingHorizontal: 6 },
  rejection: { alignSelf: 'flex-end', gap: spacing.sm, width: '80%', padding: spacing.md },
});
