import { chunk } from 'es-toolkit';
import type { SqlRow, SqlStatement, SqlValue } from '../services/database';

/** Keeps a multi-row INSERT below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_INSERT = 500;

type ColumnType = 'scalar' | 'boolean' | 'json';

/** Converts one table's records to parameterized statements, and its rows to records. */
export interface Table<T> {
  name: string;
  parseRow(row: SqlRow): T;
  /** Inserts the records, and overwrites those whose `id` exists. */
  buildUpserts(records: readonly T[]): SqlStatement[];
  /** Inserts the records, and skips those whose `id` exists. */
  buildInserts(records: readonly T[]): SqlStatement[];
  buildUpdate(id: string, changes: Partial<T>): SqlStatement;
  buildDelete(column: keyof T & string, value: string): SqlStatement;
}

export function defineTable<T extends { id: string }>(
  name: string,
  columnTypes: Record<keyof T, ColumnType>,
): Table<T> {
  type Column = keyof T & string;
  const columns = Object.keys(columnTypes) as Column[];
  const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;
  const overwrites = columns.map(column => `${column} = excluded.${column}`);
  const encodedColumns = columns.filter(
    column => columnTypes[column] !== 'scalar',
  );

  /** Uses plain loops, because an analysis has tens of thousands of values. */
  function serializeRecords(
    records: readonly Partial<T>[],
    selectedColumns: Column[],
  ): SqlValue[] {
    const values: SqlValue[] = [];
    for (const record of records) {
      for (let index = 0; index < selectedColumns.length; index++) {
        const column = selectedColumns[index];
        values.push(serializeValue(record[column], columnTypes[column]));
      }
    }
    return values;
  }

  const buildBatches = (records: readonly T[], conflictAction: string) =>
    chunk(records, MAX_ROWS_PER_INSERT).map(batch => ({
      sql: `INSERT INTO ${name} (${columns.join(', ')})
        VALUES ${batch.map(() => rowPlaceholder).join(', ')}
        ON CONFLICT (id) ${conflictAction}`,
      parameters: serializeRecords(batch, columns),
    }));

  return {
    name,

    parseRow(row) {
      const record: Record<string, unknown> = { ...row };
      for (const column of encodedColumns) {
        record[column] = parseValue(row[column], columnTypes[column]);
      }
      return record as T;
    },

    buildUpserts: records =>
      buildBatches(records, `DO UPDATE SET ${overwrites.join(', ')}`),

    buildInserts: records => buildBatches(records, 'DO NOTHING'),

    buildUpdate(id, changes) {
      const changedColumns = columns.filter(
        column => changes[column] !== undefined,
      );
      // SET needs an assignment even when `changes` is empty.
      const assignments =
        changedColumns.map(column => `${column} = ?`).join(', ') || 'id = id';
      return {
        sql: `UPDATE ${name} SET ${assignments} WHERE id = ?`,
        parameters: [...serializeRecords([changes], changedColumns), id],
      };
    },

    buildDelete: (column, value) => ({
      sql: `DELETE FROM ${name} WHERE ${column} = ?`,
      parameters: [value],
    }),
  };
}

function serializeValue(value: unknown, type: ColumnType): SqlValue {
  if (value === null || type === 'scalar') {
    return value as SqlValue;
  }
  return type === 'boolean' ? Number(value) : JSON.stringify(value);
}

function parseValue(value: SqlValue, type: ColumnType): unknown {
  if (value === null) {
    return null;
  }
  return type === 'boolean' ? value === 1 : JSON.parse(String(value));
}
