import type { Database as SqlJsDatabase } from 'sql.js';
import type { SqlDriver } from '../../src/device/sqlDriver';

export interface FakeSqlDriver extends SqlDriver {
  /** Statements that match fail as they do on a full disk. */
  failingPattern: RegExp | null;
  statementCount: number;
}

export const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete)/i;

/** Real SQLite, compiled to WebAssembly. */
export function createSqlJsDriver(database: SqlJsDatabase): FakeSqlDriver {
  const driver: FakeSqlDriver = {
    failingPattern: null,
    statementCount: 0,
    execute: async (statement, parameters) => {
      driver.statementCount += 1;
      if (driver.failingPattern?.test(statement)) throw new Error('database or disk is full');
      return database.exec(statement, parameters)[0]?.values ?? [];
    },
  };
  return driver;
}
