import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

import { formatRelativeDate, formatTime } from '../dateLabels';
import { joinDetails } from '../text';

/** The sender may have no name, or may have deleted their account. */
function getSenderName({ senderId, senderName, senderRole }) {
  if (senderName) {
    return senderName;
  }
  return senderId ? t(`messages.roles.${senderRole}`) : t(`messages.formerRoles.${senderRole}`);
}

/** The line under a message: its delivery state for the sender, its sender for everyone else. */
export function getMessageCaption(message, { isOwn, hasSenderLabel }) {
  if (message.syncStatus === 'pending') {
    return t('messages.sending');
  }
  const time = formatTime(message.recordedAt);
  if (isOwn) {
    return joinDetails(time, message.readAt ? t('messages.read') : t('messages.sent'));
  }
  const senderLabel = [getSenderName(message), message.senderTitle].filter(Boolean).join(', ');
  return joinDetails(hasSenderLabel && senderLabel, time);
}

export function getMessagePreview(message, userId) {
  return t('messages.inbox.preview', {
    sender: message.senderId === userId ? t('messages.you') : getSenderName(message),
    text: message.body || t('photos.photo'),
  });
}

/** The time of a message written on `currentDate`, else its day. */
export function formatMessageAge({ recordedAt }, currentDate) {
  return isSameDay(recordedAt, parseISO(currentDate))
    ? formatTime(recordedAt)
    : formatRelativeDate(recordedAt, currentDate);
}

/** Returns null when the clinic has not set its reply hours. */
export function getReplyHoursLabel({ replyHours }) {
  return replyHours && t('messages.replyHours', { replyHours });
}
