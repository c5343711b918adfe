import type { Database as SqlJsDatabase } from 'sql.js';
import type {
  Database,
  SqlRow,
  SqlStatement,
} from '../../src/services/database';

export function wrapSqlJsDatabase(database: SqlJsDatabase): Database {
  function executeStatement({ sql, parameters }: SqlStatement): SqlRow[] {
    const statement = database.prepare(sql, parameters);
    try {
      const rows: SqlRow[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as SqlRow);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    execute: async statement => executeStatement(statement),

    async executeTransaction(statements) {
      database.run('BEGIN');
      try {
        statements.forEach(executeStatement);
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
  };
}
