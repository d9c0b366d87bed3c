import { and, desc, eq } from 'drizzle-orm';
import { ApiError } from '../common/apiError.js';
import { buildPage, getCreationSortKey, matchCreatedBefore } from '../common/pagination.js';
import { planTemplates, users } from '../db/schema/index.js';

function selectTemplates(db) {
  return db
    .select({
      id: planTemplates.id,
      clinicId: planTemplates.clinicId,
      name: planTemplates.name,
      routineText: planTemplates.routineText,
      foods: planTemplates.foods,
      steps: planTemplates.steps,
      authorName: users.name,
      createdAt: planTemplates.createdAt,
    })
    .from(planTemplates)
    .leftJoin(users, eq(users.id, planTemplates.createdBy));
}

/** Returns undefined for an unknown `id`. Throws a 403 ApiError for another clinic's template. */
export async function findClinicTemplate(db, clinicId, id) {
  const [template] = await selectTemplates(db).where(eq(planTemplates.id, id));
  if (template && template.clinicId !== clinicId) {
    throw new ApiError(403, 'forbidden', `plan template ${id} belongs to another clinic`);
  }
  return template;
}

export async function listTemplates(db, clinicId, { cursor, limit }) {
  const rows = await selectTemplates(db)
    .where(and(eq(planTemplates.clinicId, clinicId), matchCreatedBefore(planTemplates, cursor)))
    .orderBy(desc(planTemplates.createdAt), desc(planTemplates.id))
    .limit(limit + 1);
  return buildPage(rows, limit, getCreationSortKey);
}

/** Returns false, and changes nothing, when a template with `request.id` already exists. */
export async function insertTemplate(db, { user, request, now }) {
  const { rowCount } = await db
    .insert(planTemplates)
    .values({
      id: request.id,
      clinicId: user.clinicId,
      name: request.name,
      routineText: request.routineText ?? '',
      foods: request.foods.map((food) => ({
        ...food,
        chainFromName: food.chainFromName ?? null,
      })),
      steps: request.steps.map((step) => ({
        ...step,
        instructions: step.instructions ?? '',
        foodName: step.foodName ?? null,
      })),
      createdBy: user.id,
      createdAt: now,
    })
    .onConflictDoNothing();
  return rowCount > 0;
}

export async function deleteTemplate(db, id) {
  await db.delete(planTemplates).where(eq(planTemplates.id, id));
}
