import { and, eq, isNull, sql } from 'drizzle-orm';
import { buildPage } from '../common/pagination.js';
import { clinics, users } from '../db/schema/index.js';

export const clinicColumns = { id: clinics.id, name: clinics.name, replyHours: clinics.replyHours };
export const clinicianColumns = { id: users.id, name: users.name, title: users.title };

export async function updateClinic(db, clinicId, changes) {
  const [clinic] = await db
    .update(clinics)
    .set(changes)
    .where(eq(clinics.id, clinicId))
    .returning(clinicColumns);
  return clinic;
}

export async function listEnabledClinicians(db, { clinicId, cursor, limit }) {
  const sortName = sql`lower(coalesce(${users.name}, ''))`;
  const rows = await db
    .select(clinicianColumns)
    .from(users)
    .where(
      and(
        eq(users.clinicId, clinicId),
        isNull(users.disabledAt),
        cursor && sql`(${sortName}, ${users.id}) > (lower(${cursor.name ?? ''}), ${cursor.id})`,
      ),
    )
    .orderBy(sortName, users.id)
    .limit(limit + 1);
  return buildPage(rows, limit, ({ name, id }) => ({ name, id }));
}
