import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlDriver } from '../../src/device/sqlDriver';
import { createSqlJsDriver, WRITE_STATEMENT_PATTERN } from '../../test/fakes/sqlDriver';
import { readControl } from '../controls';

const STORAGE_KEY = 'database';

/** SQLite in memory, saved to IndexedDB after each committed write. */
export async function openBrowserSqlDriver(): Promise<SqlDriver> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const database = new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY));
  const driver = createSqlJsDriver(database);
  let isInTransaction = false;
  let hasUnsavedWrites = false;

  async function saveDatabase(): Promise<void> {
    hasUnsavedWrites = false;
    const bytes = database.export();
    // export() reopens the connection, which resets its pragmas.
    database.run('pragma foreign_keys = on');
    await set(STORAGE_KEY, bytes);
  }

  return {
    execute: async (statement, parameters) => {
      performance.mark('sql');
      const rows = await driver.execute(statement, parameters);
      if (/^(begin|commit|rollback)$/.test(statement)) isInTransaction = statement === 'begin';
      hasUnsavedWrites ||= WRITE_STATEMENT_PATTERN.test(statement);
      if (hasUnsavedWrites && !isInTransaction && readControl('saveDatabase') === 'on')
        await saveDatabase();
      return rows;
    },
  };
}

/** Applies the storage control to `driver`. */
export function addStorageFaults(driver: SqlDriver): SqlDriver {
  return {
    execute: async (statement, parameters) => {
      const storage = readControl('storage');
      const isRead = statement.startsWith('select');
      if (storage === 'readsHang' && isRead) await new Promise(() => undefined);
      if (
        storage === 'startupFails' ||
        (storage === 'readsFail' && isRead) ||
        (storage === 'writesFail' && WRITE_STATEMENT_PATTERN.test(statement))
      ) {
        throw new Error(`Simulated storage fault: ${storage}`);
      }
      return driver.execute(statement, parameters);
    },
  };
}
