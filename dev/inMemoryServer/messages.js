/** Stores a message of `sender` and publishes it to the thread's sockets. */
export function insertMessage({ db, publishEvent }, sender, fields) {
  const message = {
    sequence: db.messages.length + 1,
    senderId: sender.id,
    senderName: sender.name,
    senderTitle: sender.title,
    senderRole: sender.role,
    photoId: null,
    photoUrl: fields.photoId ? `/photos/${fields.photoId}` : null,
    sentAt: new Date().toISOString(),
    readAt: null,
    ...fields,
  };
  db.messages.push(message);
  publishEvent(message.profileId, 'message:new', message);
  return message;
}
