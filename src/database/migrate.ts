import type { SqlDriver } from '../device/sqlDriver';
import bundledMigrations from './migrations/migrations.json';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database version ${storedVersion} is above supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies the pending migrations in one transaction. `user_version` counts the applied ones. */
export async function migrateDatabase(
  driver: SqlDriver,
  migrations: string[][] = bundledMigrations,
): Promise<void> {
  const versionRows = await driver.execute('pragma user_version', []);
  const storedVersion = Number(versionRows[0]?.[0]);
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }

  if (storedVersion < migrations.length) {
    // With foreign keys on, rebuilding a table would cascade-delete its child rows.
    await driver.execute('pragma foreign_keys = off', []);
    await runInTransaction(driver, [
      ...migrations.slice(storedVersion).flat(),
      `pragma user_version = ${migrations.length}`,
    ]);
  }
  await driver.execute('pragma foreign_keys = on', []);
}

async function runInTransaction(driver: SqlDriver, statements: string[]): Promise<void> {
  await driver.execute('begin', []);
  try {
    for (const statement of statements) await driver.execute(statement, []);
    await driver.execute('commit', []);
  } catch (error) {
    await driver.execute('rollback', []);
    throw error;
  }
}
