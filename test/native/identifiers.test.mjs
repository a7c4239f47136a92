import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { buildSync } from 'esbuild';
import { listAttributeValues, listCaptures, listNativeFiles, readPlist, readText } from './projectFiles.mjs';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const appPlist = readPlist('ios/LessonNotes/Info.plist');
const appEntitlements = readPlist('ios/LessonNotes/LessonNotes.entitlements');
const nativeSource = listNativeFiles(/\.(swift|kt|xml)$/)
  .map(readText)
  .join('\n');
const adapterSource = readdirSync('src/native')
  .filter((fileName) => !fileName.includes('.test.'))
  .map((fileName) => readText(`src/native/${fileName}`))
  .join('\n');
const { URL_SCHEME, parseDeepLink } = await importTypeScript('src/domain/deepLinks.ts');

function importTypeScript(path) {
  const { outputFiles } = buildSync({ entryPoints: [path], bundle: true, format: 'esm', write: false });
  return import(`data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`);
}

/** Expands each $(NAME) with the value in App.xcconfig. */
function expandSettings(text) {
  return text.replace(/\$\((\w+)\)/g, (_, name) =>
    expandSettings(listCaptures(readText('ios/App.xcconfig'), new RegExp(`^${name} = (.+)$`, 'gm'))[0]),
  );
}

const bundleIdentifier = expandSettings('$(APP_BUNDLE_IDENTIFIER)');

for (const targetName of ['LessonNotes', 'LessonNotesWidgets']) {
  test(`${targetName} reads the app group that it is entitled to`, () => {
    const entitlements = readPlist(`ios/${targetName}/${targetName}.entitlements`);
    const appGroups = [
      readPlist(`ios/${targetName}/Info.plist`).AppGroupIdentifier,
      ...entitlements['com.apple.security.application-groups'],
    ];

    assert.deepEqual(appGroups.map(expandSettings), [
      `group.${bundleIdentifier}`,
      `group.${bundleIdentifier}`,
    ]);
  });
}

test('both iCloud entitlements name the same container', () => {
  const containers = [
    ...appEntitlements['com.apple.developer.icloud-container-identifiers'],
    ...appEntitlements['com.apple.developer.ubiquity-container-identifiers'],
  ];

  assert.deepEqual(containers.map(expandSettings), [
    `iCloud.${bundleIdentifier}`,
    `iCloud.${bundleIdentifier}`,
  ]);
});

test('native code has no literal app group or iCloud container', () => {
  assert.equal(nativeSource.match(/"(group|iCloud)\.[\w.-]+"/g), null);
});

test('both platforms have the version of package.json', () => {
  const { version } = JSON.parse(readText('package.json'));
  const [androidVersion] = listCaptures(readText('android/app/build.gradle'), /versionName "(.+)"/g);

  assert.deepEqual([expandSettings('$(MARKETING_VERSION)'), androidVersion], [version, version]);
});

test('both platforms register the URL scheme of the deep links', () => {
  const schemes = [
    ...appPlist.CFBundleURLTypes[0].CFBundleURLSchemes,
    ...listAttributeValues(MANIFEST_PATH, 'data', 'android:scheme'),
  ];

  assert.deepEqual(schemes, [URL_SCHEME, URL_SCHEME, URL_SCHEME]);
});

test('every deep link in native code is valid', () => {
  const urls = listCaptures(nativeSource, /"((?!http)\w+:\/\/[^"]*)"/g);

  assert.deepEqual(
    urls.filter((url) => parseDeepLink(url) === null),
    [],
  );
});

test('the launcher shortcuts use an action that the manifest handles', () => {
  const handledActions = listAttributeValues(MANIFEST_PATH, 'action', 'android:name');
  const actions = listAttributeValues(
    'android/app/src/main/res/xml/shortcuts.xml',
    'intent',
    'android:action',
  );

  assert.deepEqual(
    actions.map((action) => handledActions.includes(action)),
    [true, true, true],
  );
});

test('Info.plist permits the task identifier of expo-background-task', () => {
  const librarySource = readText('node_modules/expo-background-task/ios/BackgroundTaskConstants.swift');

  assert.deepEqual(
    appPlist.BGTaskSchedulerPermittedIdentifiers,
    listCaptures(librarySource, /BackgroundWorkerIdentifier = "(.+)"/g),
  );
});

for (const fileName of ['backup_rules.xml', 'data_extraction_rules.xml']) {
  test(`${fileName} includes only the database and its journal`, () => {
    const [databaseFileName] = listCaptures(
      readText('src/database/openDatabase.ts'),
      /DATABASE_FILE_NAME = '(.+)'/g,
    );

    const paths = listAttributeValues(`android/app/src/main/res/xml/${fileName}`, 'include', 'path');

    assert.deepEqual([...new Set(paths)], [databaseFileName, `${databaseFileName}-journal`]);
  });
}

test('the backup rules name the directory in which the database is opened', () => {
  const domains = ['backup_rules.xml', 'data_extraction_rules.xml'].flatMap((fileName) =>
    listAttributeValues(`android/app/src/main/res/xml/${fileName}`, 'include', 'domain'),
  );

  // The "file" domain is Context.filesDir, which expo-file-system calls Paths.document.
  assert.match(readText('src/native/nativeDatabaseFiles.ts'), /location: .*Paths\.document/);
  assert.deepEqual([...new Set(domains)], ['file']);
});

test('every notification icon exists', () => {
  const iconNames = listCaptures(adapterSource, /'(ic_\w+)'/g);

  assert.deepEqual(
    iconNames.filter((name) => !existsSync(`android/app/src/main/res/drawable/${name}.xml`)),
    [],
  );
});

test('every native module that an adapter requires is defined', () => {
  const definedNames = listCaptures(nativeSource, /\bName\("(\w+)"\)/g);
  const requiredNames = listCaptures(adapterSource, /requireNativeModule(?:<\w+>)?\('(\w+)'\)/g);

  assert.deepEqual(
    requiredNames.filter((name) => !definedNames.includes(name)),
    [],
  );
});

test('Swift and Kotlin decode only fields that the TypeScript types declare', () => {
  const typeSource = readText('src/services/WidgetBridge.ts') + readText('src/services/LessonCountdown.ts');
  const declaredNames = listCaptures(typeSource, /(\w+): /g);
  const modelSource = listNativeFiles(/(WidgetSnapshot|LessonActivityAttributes)\.(swift|kt)$/)
    .map(readText)
    .join('\n');

  const decodedNames = [
    ...listCaptures(modelSource, /^ {2}let (\w+):/gm),
    ...listCaptures(modelSource, /json\.\w+\("(\w+)"\)/g),
  ];

  assert.deepEqual(
    decodedNames.filter((name) => !declaredNames.includes(name)),
    [],
  );
});

test('no native file mentions the template', () => {
  const paths = listNativeFiles(/(?<!\.png|\.jar)$/).filter((path) =>
    /hello ?(world|app)/i.test(path + readText(path)),
  );

  assert.deepEqual(paths, []);
});
