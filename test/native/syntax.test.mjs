import assert from 'node:assert/strict';
import { extname } from 'node:path';
import { test } from 'node:test';
import { Language, Parser } from 'web-tree-sitter';
import { listNativeFiles, parseXml, readText } from './projectFiles.mjs';

await Parser.init();

async function createParser(languageName) {
  const grammarPath = `node_modules/tree-sitter-wasms/out/tree-sitter-${languageName}.wasm`;
  return new Parser().setLanguage(await Language.load(grammarPath));
}

const parsers = {
  swift: await createParser('swift'),
  kotlin: await createParser('kotlin'),
  ruby: await createParser('ruby'),
};

function listErrorLineNumbers(node) {
  // The Swift grammar reports a missing element in the empty tuple, which is valid.
  if (!node.hasError || (node.type === 'tuple_expression' && node.text === '()')) return [];
  const isInnermost = node.isError || !node.children.some((child) => child.hasError);
  return isInnermost ? [node.startPosition.row + 1] : node.children.flatMap(listErrorLineNumbers);
}

function checkSyntax(languageName, source) {
  return listErrorLineNumbers(parsers[languageName].parse(source).rootNode);
}

for (const path of listNativeFiles(/(\.swift|\.kt|\.podspec|Podfile)$/)) {
  test(`${path} has no syntax error`, () => {
    const languageName = { '.swift': 'swift', '.kt': 'kotlin' }[extname(path)] ?? 'ruby';

    assert.deepEqual(checkSyntax(languageName, readText(path)), []);
  });
}

for (const path of listNativeFiles(/\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme)$/)) {
  test(`${path} is well-formed`, () => {
    assert.doesNotThrow(() => parseXml(readText(path)));
  });
}

test('detects an unclosed Swift block', () => {
  assert.notDeepEqual(checkSyntax('swift', 'struct Lesson {\n  let id: String\n'), []);
});

test('accepts the empty Swift tuple', () => {
  assert.deepEqual(checkSyntax('swift', 'let result: Result<Void, Error> = .success(())\n'), []);
});

test('detects an unclosed Kotlin call', () => {
  assert.notDeepEqual(checkSyntax('kotlin', 'fun run() {\n  println("a"\n}\n'), []);
});

test('detects an unclosed Ruby block', () => {
  assert.notDeepEqual(checkSyntax('ruby', "target 'App' do\n"), []);
});

test('detects an unclosed XML element', () => {
  assert.throws(() => parseXml('<resources><string></resources>'), SyntaxError);
});
