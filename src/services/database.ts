export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

export interface Database {
  execute(statement: SqlStatement): Promise<SqlRow[]>;
  /** Applies all of one or more statements, or none of them. */
  executeTransaction(statements: readonly SqlStatement[]): Promise<void>;
}
