import { eq } from 'drizzle-orm';
import { profiles, users } from '../../src/db/schema/index.js';

export async function archiveProfile(server, profile) {
  await server.db.update(profiles).set({ status: 'archived' }).where(eq(profiles.id, profile.id));
}

export async function deleteUser(server, client) {
  await server.db.delete(users).where(eq(users.id, client.user.id));
}
