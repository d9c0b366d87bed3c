import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { matchLiveSession } from '../auth/sessions.js';
import {
  profileClinicians,
  profileMembers,
  profiles,
  sessions,
  users,
} from '../db/schema/index.js';
import { getSessionRoom, getUserRoom } from './rooms.js';

const PROFILE_CHANGED_EVENT = 'profile:changed';

function prepareRecipientQuery(db) {
  const profileId = sql.placeholder('profileId');
  const clinicianIds = db
    .select({ userId: profileClinicians.userId })
    .from(profileClinicians)
    .where(eq(profileClinicians.profileId, profileId));
  const memberIds = db
    .select({ userId: profileMembers.userId })
    .from(profileMembers)
    .innerJoin(profiles, eq(profiles.id, profileMembers.profileId))
    .where(and(eq(profiles.id, profileId), ne(profiles.status, 'archived')));

  return db
    .select({ sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, matchLiveSession(sql.placeholder('now')))
    .where(inArray(sessions.userId, clinicianIds.unionAll(memberIds)))
    .prepare('list_event_recipients');
}

/**
 * Sends events to the sockets of every instance; call it after the commit. Each event reads its
 * recipients from PostgreSQL, so there is no profile room that could outlive a user's access.
 */
export function createPublisher({ io, db, clock, logger }) {
  const recipientQuery = prepareRecipientQuery(db);

  function emitToRooms(rooms, eventName, payload) {
    // Socket.IO treats an empty list of rooms as every socket.
    if (rooms.length > 0) {
      io.to(rooms).emit(eventName, payload);
    }
  }

  /** Never rejects: the write has committed, so its request must succeed. */
  async function publishProfileEvent(profileId, eventName, payload) {
    try {
      const recipients = await recipientQuery.execute({ profileId, now: clock.now() });
      const rooms = recipients.map(({ sessionId }) => getSessionRoom(sessionId));
      emitToRooms(rooms, eventName, payload);
    } catch (error) {
      logger.error({ error, eventName }, 'event was not published');
    }
  }

  /** `formerUserIds` lost access through this change, and receive it as their last event. */
  async function publishProfileChanged(profileId, { formerUserIds = [] } = {}) {
    emitToRooms(formerUserIds.map(getUserRoom), PROFILE_CHANGED_EVENT, { profileId });
    await publishProfileEvent(profileId, PROFILE_CHANGED_EVENT, { profileId });
  }

  function closeSessionSockets(sessionId) {
    io.in(getSessionRoom(sessionId)).disconnectSockets(true);
  }

  function closeUserSockets(userId) {
    io.in(getUserRoom(userId)).disconnectSockets(true);
  }

  return { publishProfileEvent, publishProfileChanged, closeSessionSockets, closeUserSockets };
}
