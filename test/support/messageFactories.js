import { randomUUID } from 'node:crypto';

import { insertMessage } from '../../dev/inMemoryServer/messages';

/** Stores and publishes a message. Its `sender` defaults to the profile's first clinician. */
export function createMessage(server, { profile, sender = profile.clinicians[0], ...fields }) {
  const user = server.db.users.find(({ id }) => id === sender.id);
  return insertMessage(server, user, {
    id: randomUUID(),
    profileId: profile.id,
    body: 'How did lunch go?',
    recordedAt: new Date().toISOString(),
    ...fields,
  });
}
