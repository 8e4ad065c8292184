import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { createDatabase, type Database } from '@/services/database/createDatabase';
import { createSqlJsClient } from '../../dev/database/createSqlJsClient';

/** `initialSql` runs before the migrations, to recreate the database of an earlier release. */
export async function createMemoryDatabase(initialSql = ''): Promise<Database> {
  const sqlJs = await initSqlJs();
  const sqlite = new sqlJs.Database();
  sqlite.exec(initialSql);
  return createDatabase(createSqlJsClient(sqlite));
}
