import { eq } from 'drizzle-orm';
import { findUserByEmail, updateUser } from '../../account/queries.js';
import { OperatorError } from '../../common/operatorError.js';
import { sessions } from '../../db/schema/index.js';
import { requireHandover } from '../../profiles/careTeam.js';
import { withRealtimePublisher } from '../../realtime/realtimeServer.js';

export async function requireUser(db, email) {
  const user = await findUserByEmail(db, email);
  if (!user) {
    throw new OperatorError(`No user has the address ${email}.`);
  }
  return user;
}

export async function disableUser(dependencies, { email }) {
  const { db, clock } = dependencies;
  const user = await requireUser(db, email);

  const profileIds = await db.transaction(async (transaction) => {
    const caseloadProfileIds = await requireHandover(transaction, user.id);
    await updateUser(transaction, user.id, { disabledAt: user.disabledAt ?? clock.now() });
    await transaction.delete(sessions).where(eq(sessions.userId, user.id));
    return caseloadProfileIds;
  });

  await withRealtimePublisher(dependencies, async (realtime) => {
    realtime.closeUserSockets(user.id);
    for (const profileId of profileIds) {
      await realtime.publishProfileChanged(profileId);
    }
  });
  return `Disabled ${email} and ended its sessions.`;
}

export async function enableUser({ db }, { email }) {
  const user = await requireUser(db, email);
  await updateUser(db, user.id, { disabledAt: null });
  return `Enabled ${email}.`;
}
