import { auditEvents } from '../../src/db/schema/index.js';

/** Records an allowed read of `profile` by the user of `client` at each of `times`. */
export async function insertAuditEvents(server, client, profile, times) {
  const event = {
    userId: client.user.id,
    userRole: client.user.role,
    profileId: profile.id,
    action: 'getToday',
    isWrite: false,
    isAllowed: true,
  };
  const events = times.map((time) => ({ ...event, occurredAt: new Date(time) }));
  await server.db.insert(auditEvents).values(events);
}
