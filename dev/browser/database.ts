import initSqlJs from 'sql.js';
import type { Database } from '../../src/services/database';
import { wrapSqlJsDatabase } from '../common/sqlJsDatabase';
import { getFileHandle } from './storageHandles';

/** Opens an in-memory SQLite database that is saved to a file after each transaction. */
export async function openBrowserDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => '/preview/sql.wasm' });
  const fileHandle = await getFileHandle('/partwise.sqlite', { create: true });
  const sqlJsDatabase = new sqlJs.Database(
    await (await fileHandle.getFile()).bytes(),
  );
  const { execute, executeTransaction } = wrapSqlJsDatabase(sqlJsDatabase);

  async function saveDatabase() {
    const [{ foreign_keys: foreignKeys }] = await execute({
      sql: 'PRAGMA foreign_keys',
    });
    // `export` reopens the connection, which resets its pragmas.
    const bytes = sqlJsDatabase.export();
    sqlJsDatabase.run(`PRAGMA foreign_keys = ${foreignKeys}`);

    const stream = await fileHandle.createWritable();
    await stream.write(bytes as Uint8Array<ArrayBuffer>);
    await stream.close();
  }

  return {
    execute,
    async executeTransaction(statements) {
      await executeTransaction(statements);
      await saveDatabase();
    },
  };
}
