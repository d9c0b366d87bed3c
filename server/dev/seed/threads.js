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

export async function insertThread(db, patient, calendar) {
  const readers = listReaders(patient);
  const messageRows = patient.messages.map(([daysAgo, time, senderKey, body], index) => {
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
  const insertedRows = await db.insert(messages).values(messageRows).returning();

  await db.insert(messageReadPositions).values(
    readers.map(({ userId, readCount }) => ({
      userId,
      profileId: patient.id,
      lastReadSequence: insertedRows[readCount - 1]?.sequence ?? 0,
    })),
  );
}
