import assert from 'node:assert/strict';
import { basename, dirname } from 'node:path';
import { test } from 'node:test';
import {
  listAttributeValues,
  listCaptures,
  listElements,
  listNativeFiles,
  readText,
} from './projectFiles.mjs';

/** The resources that the file defines, as type/name. */
function listDefinitions(path) {
  const [directoryType] = basename(dirname(path)).split('-');
  if (directoryType === 'values') {
    return ['string', 'color', 'style'].flatMap((type) =>
      listAttributeValues(path, type, 'name').map((name) => `${type}/${name}`),
    );
  }
  const viewIds = [...readText(path).matchAll(/@\+(id\/\w+)/g)].map((match) => match[1]);
  return [`${directoryType}/${basename(path, '.xml')}`, ...viewIds];
}

function listStringNames(path) {
  return listElements(path, 'string')
    .filter((element) => element.getAttribute('translatable') !== 'false')
    .map((element) => element.getAttribute('name'));
}

for (const directory of ['android/app', 'modules/widget-bridge/android']) {
  test(`${directory} defines every resource that it refers to`, () => {
    const definitions = listNativeFiles(new RegExp(`^${directory}/.*/res/`)).flatMap(listDefinitions);
    const source = listNativeFiles(new RegExp(`^${directory}/.*\\.(xml|kt)$`))
      .map(readText)
      .join('\n');

    const references = listCaptures(
      source,
      /(?:@|(?<!android\.)\bR\.)((?:string|color|style|drawable|mipmap|layout|xml|id)[/.]\w+)/g,
    )
      .map((reference) => reference.replace('.', '/'))
      // AppCompat defines the abc_ resources.
      .filter((reference) => !reference.includes('/abc_'));

    assert.deepEqual(
      references.filter((reference) => !definitions.includes(reference)),
      [],
    );
  });

  for (const language of ['es', 'fr']) {
    test(`${directory} has every string in ${language}`, () => {
      assert.deepEqual(
        listStringNames(`${directory}/src/main/res/values-${language}/strings.xml`),
        listStringNames(`${directory}/src/main/res/values/strings.xml`),
      );
    });
  }
}
