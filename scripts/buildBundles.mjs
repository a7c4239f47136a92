// Builds the release bundle of each platform and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';

const outputDirectory = 'build/bundles';
const compilerPaths = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const compilerPath = `node_modules/hermes-compiler/hermesc/${compilerPaths[process.platform]}`;
const processOptions = {
  stdio: 'inherit',
  env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
};

mkdirSync(outputDirectory, { recursive: true });

for (const platform of ['ios', 'android']) {
  const bundlePath = `${outputDirectory}/${platform}.js`;
  const bytecodePath = `${outputDirectory}/${platform}.hbc`;
  const exportOptions = [
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
  ];

  execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'export:embed', ...exportOptions, '--bundle-output', bundlePath],
    processOptions,
  );
  execFileSync(compilerPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], processOptions);
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB`);
}
