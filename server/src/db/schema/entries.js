import { isNotNull, isNull, not, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { checkRange, timestamptz } from './columns.js';
import { photos } from './photos.js';
import { foods, planSteps } from './plans.js';
import { profiles } from './profiles.js';
import { referenceAuthor, referenceOwner } from './references.js';

export const mealTypeEnum = pgEnum('meal_type', ['breakfast', 'lunch', 'dinner', 'snack']);
export const completionStateEnum = pgEnum('completion_state', ['done', 'skipped']);
export const diaryKindEnum = pgEnum('diary_kind', ['caregiverStress', 'selfMood']);

function createEntryColumns() {
  return {
    id: uuid('id').primaryKey(),
    profileId: uuid('profile_id')
      .notNull()
      .references(() => profiles.id),
    date: date('date').notNull(),
    note: text('note'),
    createdBy: referenceAuthor('created_by'),
    // Device time of the last accepted write.
    recordedAt: timestamptz('recorded_at').notNull(),
    // Server time of the first write.
    createdAt: timestamptz('created_at').notNull().defaultNow(),
  };
}

export const mealLogs = pgTable(
  'meal_logs',
  {
    ...createEntryColumns(),
    mealType: mealTypeEnum('meal_type').notNull(),
    calmness: smallint('calmness').notNull(),
    photoId: uuid('photo_id'),
    deletedAt: timestamptz('deleted_at'),
    // A foreign key does not cascade from a null value, so mealFoods cannot copy deletedAt itself.
    isDeleted: boolean('is_deleted')
      .notNull()
      .generatedAlwaysAs(sql`deleted_at is not null`),
  },
  (table) => [
    unique('meal_logs_copied_columns_unique').on(
      table.id,
      table.date,
      table.createdAt,
      table.isDeleted,
    ),
    index('meal_logs_date_index')
      .on(table.profileId, table.date, table.recordedAt, table.id)
      .where(isNull(table.deletedAt)),
    index('meal_logs_meal_type_index')
      .on(table.profileId, table.mealType, table.date, table.recordedAt, table.id)
      .where(isNull(table.deletedAt)),
    index('meal_logs_author_index').on(table.createdBy),
    index('meal_logs_photo_index').on(table.photoId).where(isNotNull(table.photoId)),
    foreignKey({
      name: 'meal_logs_photo_fk',
      columns: [table.profileId, table.photoId],
      foreignColumns: [photos.profileId, photos.id],
    }),
    checkRange('meal_logs_calmness_range', table.calmness, 1, 5),
  ],
);

export const mealFoods = pgTable(
  'meal_foods',
  {
    mealLogId: uuid('meal_log_id').notNull(),
    foodId: uuid('food_id')
      .notNull()
      .references(() => foods.id),
    // Copies of the meal's columns, so that one index yields a food's offers in order. The foreign
    // key keeps them equal to the meal's.
    date: date('date').notNull(),
    createdAt: timestamptz('created_at').notNull(),
    isDeleted: boolean('is_deleted').notNull().default(false),
    level: smallint('level').notNull(),
    order: smallint('sort_order').notNull(),
  },
  (table) => [
    // Client ids are random. Leading with createdAt keeps recent meals on the same few index pages.
    primaryKey({ columns: [table.createdAt, table.mealLogId, table.foodId] }),
    index('meal_foods_food_index')
      .on(table.foodId, table.date, table.createdAt, table.level)
      .where(not(table.isDeleted)),
    foreignKey({
      name: 'meal_foods_meal_log_fk',
      columns: [table.mealLogId, table.date, table.createdAt, table.isDeleted],
      foreignColumns: [mealLogs.id, mealLogs.date, mealLogs.createdAt, mealLogs.isDeleted],
    })
      .onUpdate('cascade')
      .onDelete('cascade'),
    checkRange('meal_foods_level_range', table.level, 0, 5),
  ],
);

/** The predicate of completions_food_index. A bound state would not match it in a generic plan. */
export function matchPracticeOffer({ state, levelReached, deletedAt }) {
  return sql`${state} = 'done' and ${levelReached} is not null and ${deletedAt} is null`;
}

export const completions = pgTable(
  'completions',
  {
    ...createEntryColumns(),
    stepId: uuid('step_id')
      .notNull()
      .references(() => planSteps.id),
    seriesId: uuid('series_id').notNull(),
    // A copy of the step's food when the step is a practice, for the index of a food's offers.
    practiceFoodId: uuid('practice_food_id').references(() => foods.id),
    state: completionStateEnum('state').notNull(),
    levelReached: smallint('level_reached'),
    deletedAt: timestamptz('deleted_at'),
  },
  (table) => [
    uniqueIndex('completions_member_series_date_unique')
      .on(table.profileId, table.date, table.seriesId, table.createdBy)
      .where(isNull(table.deletedAt)),
    index('completions_series_index')
      .on(table.profileId, table.seriesId, table.date)
      .where(isNull(table.deletedAt)),
    // Holds every column that a food's offers need, so that they are read without the table.
    index('completions_food_index')
      .on(
        table.practiceFoodId,
        table.date,
        table.createdAt,
        table.levelReached,
        table.seriesId,
        table.id,
      )
      .where(matchPracticeOffer(table)),
    index('completions_step_index').on(table.stepId),
    index('completions_author_index').on(table.createdBy),
    checkRange('completions_level_reached_range', table.levelReached, 0, 5),
  ],
);

/** Further client ids of a completion, from a member who ticked one step on several devices. */
export const completionAliases = pgTable('completion_aliases', {
  id: uuid('id').primaryKey(),
  completionId: uuid('completion_id')
    .notNull()
    .references(() => completions.id),
});

/** The client ids that a user has deleted, so that a delete also wins over a later first write. */
export const tombstones = pgTable(
  'tombstones',
  {
    userId: referenceOwner('user_id'),
    entryId: uuid('entry_id').notNull(),
    deletedAt: timestamptz('deleted_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.entryId] })],
);

export const diaryEntries = pgTable(
  'diary_entries',
  {
    ...createEntryColumns(),
    kind: diaryKindEnum('kind').notNull(),
    score: smallint('score').notNull(),
    tags: text('tags').array().notNull(),
  },
  (table) => [
    unique('diary_entries_author_date_unique').on(table.profileId, table.date, table.createdBy),
    index('diary_entries_author_index').on(table.createdBy),
    checkRange('diary_entries_score_range', table.score, 1, 5),
    check('diary_entries_tag_count', sql`cardinality(${table.tags}) <= 3`),
  ],
);
