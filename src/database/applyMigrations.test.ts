import { openNodeSqlDriver } from '../../dev/node/openNodeSqlDriver';
import { applyMigrations, NewerSchemaError } from './applyMigrations';

const initialMigration = [
  'CREATE TABLE parents (id INTEGER PRIMARY KEY)',
  'CREATE TABLE children (parent_id INTEGER REFERENCES parents (id) ON DELETE CASCADE)',
  'INSERT INTO parents VALUES (1)',
  'INSERT INTO children VALUES (1)',
];

async function openMigratedDriver() {
  const driver = openNodeSqlDriver(':memory:');
  await applyMigrations(driver, [initialMigration]);
  return driver;
}

test('refuses a schema version that is newer than the app', async () => {
  const driver = await openMigratedDriver();

  await expect(applyMigrations(driver, [])).rejects.toThrow(NewerSchemaError);
});

test('keeps child rows when a migration rebuilds their parent table', async () => {
  const driver = await openMigratedDriver();
  const rebuildMigration = [
    'CREATE TABLE new_parents (id INTEGER PRIMARY KEY)',
    'INSERT INTO new_parents SELECT id FROM parents',
    'DROP TABLE parents',
    'ALTER TABLE new_parents RENAME TO parents',
  ];

  await applyMigrations(driver, [initialMigration, rebuildMigration]);

  expect(await driver.executeStatement('SELECT parent_id FROM children')).toEqual([[1]]);
});

test('rolls back a migration that violates a foreign key', async () => {
  const driver = await openMigratedDriver();

  await expect(applyMigrations(driver, [initialMigration, ['DELETE FROM parents']])).rejects.toThrow(
    'foreign key',
  );

  expect(await driver.executeStatement('SELECT id FROM parents')).toEqual([[1]]);
});
