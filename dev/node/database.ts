import initSqlJs from 'sql.js';
import type { Database } from '../../src/services/database';
import { wrapSqlJsDatabase } from '../common/sqlJsDatabase';

export async function openMemoryDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs();
  return wrapSqlJsDatabase(new sqlJs.Database());
}
