// Writes test/fixtures/backups/schema-<version>.sqlite for the current schema version.
// Run it once per version, before that version is released. Never regenerate a released version's fixture.
import { execFileSync } from 'node:child_process';
import { buildSync } from 'esbuild';

const bundlePath = 'build/writeBackupFixture.cjs';

buildSync({
  entryPoints: ['dev/node/writeBackupFixture.ts'],
  outfile: bundlePath,
  bundle: true,
  platform: 'node',
  external: ['better-sqlite3'],
});
execFileSync(process.execPath, [bundlePath], {
  stdio: 'inherit',
  env: { ...process.env, TZ: 'Europe/Madrid' },
});
