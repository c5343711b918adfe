import { open } from '@op-engineering/op-sqlite';
import type { Database, SqlRow } from '../services/database';

/** On iOS this is Library/database, which AppDelegate.swift excludes from backups. */
const DATABASE_DIRECTORY = 'database';

export async function openDatabase(): Promise<Database> {
  const connection = open({
    name: 'partwise.sqlite',
    location: DATABASE_DIRECTORY,
  });
  return {
    async execute({ sql, parameters }) {
      const { rows } = await connection.execute(sql, parameters);
      // The library's row type also allows BLOBs, which the schema does not use.
      return rows as SqlRow[];
    },

    async executeTransaction(statements) {
      await connection.executeBatch(
        statements.map(({ sql, parameters }) =>
          parameters?.length ? [sql, parameters] : [sql],
        ),
      );
    },
  };
}
