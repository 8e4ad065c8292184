import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { createDatabase, type Database } from '@/services/database/createDatabase';
import { createSqlJsClient } from '../../dev/database/createSqlJsClient';

export async function createMemoryDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs();
  return createDatabase(createSqlJsClient(new sqlJs.Database()));
}
