import { eq, sql } from 'drizzle-orm';
import { OperatorError } from '../../common/operatorError.js';
import { clinics, profileMembers, sessions, users } from '../../db/schema/index.js';

export async function createClinic({ db, clock }, { name, region, replyHours }) {
  const { rowCount } = await db
    .insert(clinics)
    .values({ name, region, replyHours, createdAt: clock.now() })
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw new OperatorError(`A clinic named "${name}" already exists.`);
  }
  return `Created the clinic "${name}".`;
}

async function requireClinic(db, name) {
  const [clinic] = await db
    .select()
    .from(clinics)
    .where(sql`lower(${clinics.name}) = lower(${name})`);
  if (!clinic) {
    const rows = await db.select({ name: clinics.name }).from(clinics).orderBy(clinics.name);
    const clinicNames = rows.map((row) => `"${row.name}"`).join(', ') || 'none';
    throw new OperatorError(`No clinic is named "${name}". Existing clinics: ${clinicNames}.`);
  }
  return clinic;
}

/**
 * A clinician who signs in before this command runs gets a family account. That account is
 * converted, provided that it is a member of no profile.
 */
export async function createClinician({ db, clock }, { email, name, title, clinic: clinicName }) {
  const clinic = await requireClinic(db, clinicName);
  const values = { role: 'clinician', name, title, clinicId: clinic.id };

  await db.transaction(async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ ...values, email, createdAt: clock.now() })
      .onConflictDoUpdate({ target: users.email, set: values, setWhere: eq(users.role, 'family') })
      .returning();
    if (!user) {
      throw new OperatorError(`${email} is already a clinician.`);
    }
    if (user.disabledAt) {
      throw new OperatorError(`${email} is disabled. Run enable-user first.`);
    }
    if ((await transaction.$count(profileMembers, eq(profileMembers.userId, user.id))) > 0) {
      throw new OperatorError(`${email} is a family member of a profile. Use another address.`);
    }
    // A family session lasts longer than a clinician's may.
    await transaction.delete(sessions).where(eq(sessions.userId, user.id));
  });
  return `Created the clinician ${email} at "${clinic.name}".`;
}
