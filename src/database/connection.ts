import { createSerialQueue } from '../domain/serialQueue';
import type {
  Database,
  SqlRow,
  SqlStatement,
  SqlValue,
} from '../services/database';
import type { Table } from './table';

/** The JS thread converts a whole result in one step. */
export const PAGE_ROW_COUNT = 500;

export interface Connection {
  /** `clauses` is the SQL that follows `SELECT * FROM table`. */
  selectRecords<T>(
    table: Table<T>,
    clauses?: string,
    parameters?: SqlValue[],
  ): Promise<T[]>;
  /** Like `selectRecords`, for thousands of rows. `clauses` must order them without ties. */
  selectRecordsInPages<T>(
    table: Table<T>,
    clauses: string,
    parameters: SqlValue[],
  ): Promise<T[]>;
  /** Returns a text column's non-null values, without the cost of parsing whole rows. */
  selectColumn<T>(table: Table<T>, column: keyof T & string): Promise<string[]>;
  /** Applies all of the statements or none. */
  commitStatements(statements: readonly SqlStatement[]): Promise<void>;
}

/** Runs calls one at a time in call order, so that a read never sees half a transaction. */
export function createConnection(database: Database): Connection {
  const { runExclusively } = createSerialQueue();

  return {
    async selectRecords(table, clauses = '', parameters = []) {
      const sql = `SELECT * FROM ${table.name} ${clauses}`;
      const rows = await runExclusively(() =>
        database.execute({ sql, parameters }),
      );
      return rows.map(table.parseRow);
    },

    selectRecordsInPages: (table, clauses, parameters) =>
      runExclusively(async () => {
        const sql = `SELECT * FROM ${table.name} ${clauses} LIMIT ? OFFSET ?`;
        const records = [];
        let rows: SqlRow[];
        do {
          rows = await database.execute({
            sql,
            parameters: [...parameters, PAGE_ROW_COUNT, records.length],
          });
          records.push(...rows.map(table.parseRow));
        } while (rows.length === PAGE_ROW_COUNT);
        return records;
      }),

    async selectColumn(table, column) {
      const sql = `SELECT ${column} FROM ${table.name} WHERE ${column} IS NOT NULL`;
      const rows = await runExclusively(() => database.execute({ sql }));
      return rows.map(row => String(row[column]));
    },

    async commitStatements(statements) {
      if (statements.length > 0) {
        await runExclusively(() => database.executeTransaction(statements));
      }
    },
  };
}
