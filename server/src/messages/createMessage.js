import { ApiError } from '../common/apiError.js';
import { requireOwnPhoto } from '../photos/photoAccess.js';
import { listRecipientDevices } from '../push/queries.js';
import { findMessage, insertMessage, updateOlderMessage } from './queries.js';

/**
 * Stores and delivers a message, for both POST /messages and `message:send`. A `request.id` that is
 * already stored is an edit if `request.recordedAt` is newer, and otherwise changes nothing.
 *
 * @returns {Promise<{ message: object, isCreated: boolean }>}
 */
export async function createMessage(dependencies, user, request) {
  const { db, clock, realtime, pushSender, requireProfileAccess } = dependencies;
  const { id, profileId, photoId = null } = request;

  await requireProfileAccess({ user, profileId, action: 'createMessage', isWrite: true });
  if (photoId) {
    await requireOwnPhoto(db, { photoId, profileId, userId: user.id });
  }

  const now = clock.now();
  const values = {
    id,
    profileId,
    senderId: user.id,
    senderRole: user.role,
    body: request.body ?? '',
    photoId,
    recordedAt: new Date(request.recordedAt),
    sentAt: now,
  };
  const isCreated = await insertMessage(db, values);
  const isEdited = !isCreated && (await updateOlderMessage(db, values));

  const message = await findMessage(db, id);
  if (message.profileId !== profileId || message.senderId !== user.id) {
    throw new ApiError(403, 'forbidden', `message ${id} belongs to another profile or sender`);
  }

  if (isEdited) {
    await realtime.publishProfileChanged(profileId);
  }
  if (isCreated) {
    await realtime.publishProfileEvent(profileId, 'message:new', message);
  }
  if (isCreated && pushSender) {
    const devices = await listRecipientDevices(db, { profileId, senderId: user.id, now });
    // Not awaited: a slow gateway must not delay the acknowledgement.
    pushSender.sendMessageNotifications(profileId, devices);
  }
  return { message, isCreated };
}
