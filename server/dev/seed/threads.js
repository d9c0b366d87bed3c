import { messageReadPositions, messages } from '../../src/db/schema/index.js';
import { getUserId, getUserRole } from './accounts.js';
import { getSeedId } from './random.js';

function listReaders(patient) {
  return [...patient.clinicians, ...patient.members].map((userKey) => ({
    userId: getUserId(userKey),
    role: getUserRole(userKey),
    readCount: patient.messages.length - (patient.unreadCountByUser[userKey] ?? 0),
  }));
}

function buildMessageRows(patient, calendar) {
  const readers = listReaders(patient);
  return patient.messages.map(([daysAgo, time, senderKey, body], index) => {
    const senderRole = getUserRole(senderKey);
    const sentAt = calendar.getInstant(daysAgo, time);
    const isRead = readers.some(({ role, readCount }) => role !== senderRole && readCount > index);
    return {
      id: getSeedId(patient.id, 'message', index),
      profileId: patient.id,
      senderId: getUserId(senderKey),
      senderRole,
      body,
      recordedAt: sentAt,
      sentAt,
      readAt: isRead ? sentAt : null,
    };
  });
}

function buildReadPositionRows(patient, insertedRows) {
  const threadRows = insertedRows.filter(({ profileId }) => profileId === patient.id);
  return listReaders(patient).map(({ userId, readCount }) => ({
    userId,
    profileId: patient.id,
    lastReadSequence: threadRows[readCount - 1]?.sequence ?? 0,
  }));
}

/** Inserts the messages of all `patients` in time order, because the inbox sorts by arrival. */
export async function insertThreads(db, patients, calendar) {
  const messageRows = patients
    .flatMap((patient) => buildMessageRows(patient, calendar))
    .sort((first, second) => first.sentAt - second.sentAt);
  const insertedRows = await db.insert(messages).values(messageRows).returning();

  await db
    .insert(messageReadPositions)
    .values(patients.flatMap((patient) => buildReadPositionRows(patient, insertedRows)));
}
