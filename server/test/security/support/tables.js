import { getTableColumns, getTableName, is, Table } from 'drizzle-orm';

import * as schema from '../../../src/db/schema/index.js';

const TABLES = Object.values(schema).filter((value) => is(value, Table));
const TABLE_NAMES = TABLES.map(getTableName);

/** Omits the tables that a refused request, or the Socket.IO adapter, may write. */
export const DATA_TABLE_NAMES = TABLE_NAMES.filter(
  (name) => !['audit_events', 'rate_limits', 'socket_io_attachments'].includes(name),
);

/** Foreign keys are checked at the end of a statement, so the table order is irrelevant. */
function combineWrites(writes) {
  return `with ${writes.map((write, index) => `write_${index} as (${write})`).join()} select`;
}

function buildRestoreStatement(table) {
  const tableName = getTableName(table);
  const columnNames = Object.values(getTableColumns(table))
    .filter((column) => !column.generated)
    .map((column) => column.name)
    .join();
  return `insert into ${tableName} (${columnNames}) overriding system value
    select ${columnNames} from backup.${tableName}`;
}

/** Copies every table, and returns a function that restores the copied rows. */
export async function backUpTables({ db }) {
  const copies = TABLE_NAMES.map((name) => `create table backup.${name} as table ${name}`);
  await db.$client.query(['create schema backup', ...copies].join(';'));

  const deletion = combineWrites(TABLE_NAMES.map((name) => `delete from ${name}`));
  const insertion = combineWrites(TABLES.map(buildRestoreStatement));
  return async function restoreTables() {
    await db.$client.query(`${deletion}; ${insertion}`);
  };
}

/** Resolves to every row of DATA_TABLE_NAMES, as sorted text. */
export async function dumpRows({ db }) {
  const selections = DATA_TABLE_NAMES.map((name) => `select ${name}::text as text from ${name}`);
  const { rows } = await db.$client.query(`${selections.join(' union all ')} order by 1`);
  return rows.map((row) => row.text);
}
