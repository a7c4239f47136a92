// Generates a migration from src/database/schema and rewrites the statement list that the app bundles.
// --initial replaces every migration with a single one, which is valid only before the first release.
import { execFileSync } from 'node:child_process';
import { appendFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

const schemaDirectory = 'src/database/schema';
const migrationDirectory = 'src/database/migrations';
const statementSeparator = '--> statement-breakpoint';
const isInitial = process.argv.includes('--initial');

if (isInitial) rmSync(migrationDirectory, { recursive: true, force: true });

execFileSync(
  process.execPath,
  [
    'node_modules/drizzle-kit/bin.cjs',
    'generate',
    '--dialect=sqlite',
    '--casing=snake_case',
    `--schema=${schemaDirectory}/*.ts`,
    `--out=${migrationDirectory}`,
    ...(isInitial ? ['--name=initial'] : []),
  ],
  { stdio: 'inherit' },
);

if (isInitial) {
  // drizzle-kit cannot express virtual tables, triggers or initial rows.
  for (const fileName of ['initialRows.sql', 'searchIndex.sql']) {
    const statements = readFileSync(`${schemaDirectory}/${fileName}`, 'utf8');
    appendFileSync(`${migrationDirectory}/0000_initial.sql`, `\n${statementSeparator}\n${statements}`);
  }
}

const journal = JSON.parse(readFileSync(`${migrationDirectory}/meta/_journal.json`, 'utf8'));
const migrations = journal.entries.map((entry) =>
  readFileSync(`${migrationDirectory}/${entry.tag}.sql`, 'utf8')
    .split(statementSeparator)
    .map((statement) => statement.trim()),
);
writeFileSync(`${migrationDirectory}/statements.json`, `${JSON.stringify(migrations, null, 2)}\n`);
