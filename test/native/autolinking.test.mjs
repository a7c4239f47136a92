import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { listElements, listNativeFiles, readText } from './projectFiles.mjs';

/** Runs the command that the Podfile and settings.gradle run. */
function runAutolinking(command, platform) {
  const commandArguments = ['node_modules/expo/bin/autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, commandArguments, { encoding: 'utf8' }));
}

function listLinkedPackages(expoPlatform, reactNativePlatform) {
  const expoModules = runAutolinking('resolve', expoPlatform).modules;
  const { dependencies } = runAutolinking('react-native-config', reactNativePlatform);
  return [...expoModules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

function listPermissions(manifestPath, { isRemoved }) {
  return listElements(manifestPath, 'uses-permission')
    .filter((element) => (element.getAttribute('tools:node') === 'remove') === isRemoved)
    .map((element) => element.getAttribute('android:name'));
}

const dependencyNames = Object.keys(JSON.parse(readText('package.json')).dependencies);
const moduleNames = readdirSync('modules').filter((name) =>
  existsSync(`modules/${name}/expo-module.config.json`),
);
const linkedNames = {
  ios: listLinkedPackages('apple', 'ios'),
  android: listLinkedPackages('android', 'android'),
};

for (const platform of ['ios', 'android']) {
  test(`every dependency and local module with ${platform} code is linked`, () => {
    const directoryNames = platform === 'ios' ? ['ios', 'apple'] : ['android'];
    const hasNativeCode = (path) => directoryNames.some((name) => existsSync(`${path}/${name}`));
    const expectedNames = [
      ...dependencyNames.filter((name) => hasNativeCode(`node_modules/${name}`)),
      ...moduleNames.filter((name) => hasNativeCode(`modules/${name}`)),
    ];

    assert.deepEqual(
      expectedNames.filter((name) => !linkedNames[platform].includes(name)),
      [],
    );
  });
}

for (const moduleName of moduleNames) {
  test(`${moduleName} defines each class that it registers`, () => {
    const { apple, android } = JSON.parse(readText(`modules/${moduleName}/expo-module.config.json`));
    const expectedSuffixes = [
      ...(apple?.modules ?? []).map((className) => `/${className}.swift`),
      ...(android?.modules ?? []).map((className) => `/${className.replaceAll('.', '/')}.kt`),
    ];
    const paths = listNativeFiles(new RegExp(`^modules/${moduleName}/`));

    assert.deepEqual(
      expectedSuffixes.filter((suffix) => !paths.some((path) => path.endsWith(suffix))),
      [],
    );
  });
}

// Maven dependencies can add more. Only a Gradle build shows the complete merged manifest.
test('the release manifest keeps only the permissions that the app declares', () => {
  const mainManifestPath = 'android/app/src/main/AndroidManifest.xml';
  const libraryPermissions = linkedNames.android
    .flatMap((name) => [`node_modules/${name}`, `node_modules/expo/node_modules/${name}`, `modules/${name}`])
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => listPermissions(path, { isRemoved: false }));
  const handledPermissions = [
    ...listPermissions(mainManifestPath, { isRemoved: false }),
    ...listPermissions(mainManifestPath, { isRemoved: true }),
    ...listPermissions('android/app/src/release/AndroidManifest.xml', { isRemoved: true }),
  ];

  assert.deepEqual(
    libraryPermissions.filter((permission) => !handledPermissions.includes(permission)),
    [],
  );
});

test('the release manifest removes INTERNET', () => {
  const removedPermissions = listPermissions('android/app/src/release/AndroidManifest.xml', {
    isRemoved: true,
  });

  assert.ok(removedPermissions.includes('android.permission.INTERNET'));
});

// Android 12 and earlier give SQLite no temporary directory, so a large sort or transaction fails with an I/O error.
test('op-sqlite keeps temporary data in memory', () => {
  const { sqliteFlags } = JSON.parse(readText('package.json'))['op-sqlite'];

  assert.match(sqliteFlags, /-DSQLITE_TEMP_STORE=2/);
});
