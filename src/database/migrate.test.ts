import { createFakeDevice } from '../../test/fakeDevice';
import { migrateDatabase, NewerDatabaseError } from './migrate';

const FIRST_MIGRATION = [
  'create table parents (id primary key)',
  'create table children (parent_id references parents (id) on delete cascade)',
  'insert into parents values (1)',
  'insert into children values (1)',
];

async function createMigratedDriver() {
  const { sqlDriver } = await createFakeDevice();
  await migrateDatabase(sqlDriver, [FIRST_MIGRATION]);
  return sqlDriver;
}

test('rebuilding a parent table keeps its child rows', async () => {
  const driver = await createMigratedDriver();
  const rebuild = [
    'create table rebuilt (id primary key)',
    'insert into rebuilt select * from parents',
    'drop table parents',
    'alter table rebuilt rename to parents',
  ];

  await migrateDatabase(driver, [FIRST_MIGRATION, rebuild]);

  expect(await driver.execute('select * from children', [])).toEqual([[1]]);
});

test('a failed migration leaves the data and the version as they were', async () => {
  const driver = await createMigratedDriver();

  await expect(
    migrateDatabase(driver, [FIRST_MIGRATION, ['delete from children', 'not sql']]),
  ).rejects.toThrow();

  expect(await driver.execute('select * from children, pragma_user_version', [])).toEqual([[1, 1]]);
});

test('a database from a newer release is refused', async () => {
  await expect(migrateDatabase(await createMigratedDriver(), [])).rejects.toBeInstanceOf(
    NewerDatabaseError,
  );
});
