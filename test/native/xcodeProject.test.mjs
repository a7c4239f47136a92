import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { parse } from '@bacons/xcode/json';
import { listCaptures, listNativeFiles, readPlist, readText } from './projectFiles.mjs';

const { objects, rootObject } = parse(readText('ios/LessonNotes.xcodeproj/project.pbxproj'));
const project = objects[rootObject];
const appPlist = readPlist('ios/LessonNotes/Info.plist');

/** Returns [id, path] for each file in the group, except the build products. */
function listFilePaths(id, parentPath) {
  const { path = '', children, sourceTree } = objects[id];
  if (sourceTree !== '<group>') return [];
  const fullPath = join(parentPath, path);
  return children ? children.flatMap((childId) => listFilePaths(childId, fullPath)) : [[id, fullPath]];
}

const pathsById = new Map(listFilePaths(project.mainGroup, 'ios'));

function listPhaseFileIds(targetName, phaseType) {
  const target = project.targets.map((id) => objects[id]).find(({ name }) => name === targetName);
  const phase = target.buildPhases.map((id) => objects[id]).find(({ isa }) => isa === phaseType);
  return phase.files.map((id) => objects[id].fileRef);
}

function listPhasePaths(targetName, phaseType) {
  return listPhaseFileIds(targetName, phaseType)
    .flatMap((id) => objects[id].children ?? [id])
    .map((id) => pathsById.get(id))
    .sort();
}

function listStringKeys(path) {
  return listCaptures(readText(path), /^"(.+)" = ".+";$/gm).sort();
}

test('every file of the project exists', () => {
  assert.deepEqual(
    [...pathsById.values()].filter((path) => !existsSync(path)),
    [],
  );
});

test('the app compiles every Swift file outside the widget directory', () => {
  const expectedPaths = listNativeFiles(/^ios\/(?!LessonNotesWidgets\/).*\.swift$/).sort();

  assert.deepEqual(listPhasePaths('LessonNotes', 'PBXSourcesBuildPhase'), expectedPaths);
});

test('the extension compiles its own and the shared Swift files', () => {
  const expectedPaths = listNativeFiles(
    /^(ios\/LessonNotesWidgets|modules\/widget-bridge\/ios\/Shared)\/.*\.swift$/,
  ).sort();

  assert.deepEqual(listPhasePaths('LessonNotesWidgets', 'PBXSourcesBuildPhase'), expectedPaths);
});

test('the app embeds the extension', () => {
  const paths = listPhaseFileIds('LessonNotes', 'PBXCopyFilesBuildPhase').map((id) => objects[id].path);

  assert.deepEqual(paths, ['LessonNotesWidgets.appex']);
});

test('the app bundles every strings file and the privacy manifest', () => {
  const resourcePaths = listPhasePaths('LessonNotes', 'PBXResourcesBuildPhase');

  const missingPaths = listNativeFiles(/^ios\/.*\.(strings|xcprivacy)$/).filter(
    (path) => !resourcePaths.includes(path),
  );

  assert.deepEqual(missingPaths, []);
});

for (const targetName of ['LessonNotes', 'LessonNotesWidgets']) {
  test(`${targetName} bundles the font that it declares`, () => {
    const [fontFileName] = readPlist(`ios/${targetName}/Info.plist`).UIAppFonts;

    assert.ok(listPhasePaths(targetName, 'PBXResourcesBuildPhase').includes(`assets/fonts/${fontFileName}`));
  });
}

for (const language of appPlist.CFBundleLocalizations) {
  test(`every permission text has a translation in ${language}`, () => {
    const expectedKeys = Object.keys(appPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort();

    assert.deepEqual(listStringKeys(`ios/LessonNotes/${language}.lproj/InfoPlist.strings`), expectedKeys);
  });

  test(`every shortcut phrase has a translation in ${language}`, () => {
    const expectedKeys = listCaptures(
      readText('ios/LessonNotes/LessonIntents.swift'),
      /"([^"\n]*)\\\(\.applicationName\)"/g,
    )
      .map((prefix) => `${prefix}\${applicationName}`)
      .sort();

    assert.deepEqual(listStringKeys(`ios/LessonNotes/${language}.lproj/AppShortcuts.strings`), expectedKeys);
  });

  test(`every localized Swift string has a translation in ${language}`, () => {
    const source = listNativeFiles(/^ios\/.*\.swift$/)
      .map(readText)
      .join('\n');
    const literalPattern =
      /(?:localized: |shortTitle: |StringResource = |DisplayName\(|\.description\()"(.+?)"/g;
    const expectedKeys = [...new Set(listCaptures(source, literalPattern))].sort();

    assert.deepEqual(listStringKeys(`ios/Shared/${language}.lproj/Localizable.strings`), expectedKeys);
  });
}

test('the privacy manifest declares no collection and no tracking', () => {
  const manifest = readPlist('ios/LessonNotes/PrivacyInfo.xcprivacy');

  assert.deepEqual([manifest.NSPrivacyCollectedDataTypes, manifest.NSPrivacyTracking], [[], false]);
});
