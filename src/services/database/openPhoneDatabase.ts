import { openDatabaseSync } from 'expo-sqlite';
import { createDatabase, type Database } from './createDatabase';

export function openPhoneDatabase(): Promise<Database> {
  const client = openDatabaseSync('paddlekin.db');
  client.execSync('PRAGMA journal_mode = WAL');
  return createDatabase(client);
}
