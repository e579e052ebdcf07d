import { sql } from 'drizzle-orm';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import type { SqlDriver } from '../device/sqlDriver';
import { createSerialQueue } from '../utils/serialQueue';

/** The database or an open transaction. Inside a transaction, awaiting the database deadlocks. */
export type Database = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/** Orders records that have equal times by insertion. */
export const insertionOrder = sql`rowid`;

/**
 * Creates a client that runs one statement or transaction at a time. There is one connection, so
 * without the queue a rollback would also erase unrelated concurrent writes.
 */
export function createDatabase(driver: SqlDriver): Database {
  const enqueueTask = createSerialQueue();
  const unqueuedDatabase = createClient(driver.execute);
  const database = createClient((statement, parameters) =>
    enqueueTask(() => driver.execute(statement, parameters)),
  );
  database.transaction = (callback, config) =>
    enqueueTask(() => unqueuedDatabase.transaction(callback, config));
  return database;
}

/** Repositories read with `all`; this client does not implement drizzle's `get`. */
function createClient(execute: SqlDriver['execute']): Database {
  return drizzle(
    async (statement, parameters) => ({ rows: await execute(statement, parameters) }),
    // The driver reads `casing` only from its third parameter.
    undefined,
    { casing: 'snake_case' },
  );
}
