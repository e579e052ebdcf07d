import { open, type DB } from '@op-engineering/op-sqlite';
import type { SqlDriver } from '../sqlDriver';

const DATABASE_NAME = 'journal.sqlite';
const BUSY_TIMEOUT_MS = 5000;

let sharedConnection: DB | undefined;

/** Every call uses the same connection, so retrying start-up never opens a second writer. */
export async function openNativeSqlDriver(): Promise<SqlDriver> {
  const connection = (sharedConnection ??= open({ name: DATABASE_NAME }));
  const driver: SqlDriver = {
    execute: async (statement, parameters) =>
      (await connection.executeRaw(statement, parameters)).rawRows,
  };
  await driver.execute(`pragma busy_timeout = ${BUSY_TIMEOUT_MS}`, []);
  await driver.execute('pragma journal_mode = wal', []);
  return driver;
}
