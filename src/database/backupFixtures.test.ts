import Sqlite from 'better-sqlite3';
import { sql } from 'drizzle-orm';
import { readFileSync } from 'node:fs';
import { importBackupBytes } from '../../test/backupHelpers';
import { registerCleanup } from '../../test/cleanup';
import { createTestContext } from '../../test/createTestContext';
import { SCHEMA_VERSION } from './applyMigrations';

// `node scripts/generateBackupFixture.mjs` writes the fixture of the current version.
const schemaVersions = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);

describe.each(schemaVersions)('a backup of schema version %i', (schemaVersion) => {
  const fixturePath = `test/fixtures/backups/schema-${schemaVersion}.sqlite`;

  async function restoreFixture() {
    const context = await createTestContext();
    await importBackupBytes(context, readFileSync(fixturePath));
    return (statement: string) => context.database.read((handle) => handle.values(sql.raw(statement)));
  }

  test('restores every value of every table', async () => {
    const selectRestoredRows = await restoreFixture();
    const fixture = new Sqlite(fixturePath, { readonly: true });
    registerCleanup(() => fixture.close());
    const tables = fixture
      .pragma('table_list')
      .filter(({ type, name }) => type === 'table' && !/^sqlite_/.test(name));

    for (const { name } of tables) {
      const columnList = fixture.pragma(`table_info(${name})`).map((column) => `"${column.name}"`);
      const statement = `SELECT ${columnList} FROM ${name} ORDER BY ${columnList}`;
      expect({ [name]: await selectRestoredRows(statement) }).toEqual({
        [name]: fixture.prepare(statement).raw().all(),
      });
    }
  });

  test('restores the sample students', async () => {
    const selectRestoredRows = await restoreFixture();

    expect(await selectRestoredRows(`SELECT name FROM students WHERE id = 'lucia'`)).toEqual([
      ['Lucía Ortega'],
    ]);
  });
});
