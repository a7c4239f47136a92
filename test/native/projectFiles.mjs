import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { DOMParser } from '@xmldom/xmldom';
import plist from 'plist';

/** The files under ios, android and modules that git does not ignore. */
export function listNativeFiles(pathPattern) {
  const gitArguments = [
    'ls-files',
    '--cached',
    '--others',
    '--exclude-standard',
    'ios',
    'android',
    'modules',
  ];
  return execFileSync('git', gitArguments, { encoding: 'utf8' })
    .split('\n')
    .filter((path) => pathPattern.test(path) && existsSync(path));
}

export function readText(path) {
  return readFileSync(path, 'utf8');
}

export function readPlist(path) {
  return plist.parse(readText(path));
}

export function parseXml(text) {
  const errorHandler = (level, message) => {
    throw new SyntaxError(message);
  };
  return new DOMParser({ errorHandler }).parseFromString(text, 'text/xml');
}

export function listElements(path, tagName) {
  return Array.from(parseXml(readText(path)).getElementsByTagName(tagName));
}

export function listAttributeValues(path, tagName, attributeName) {
  return listElements(path, tagName).map((element) => element.getAttribute(attributeName));
}

/** The first capture group of each match. Throws without a match, so that no check passes vacuously. */
export function listCaptures(text, pattern) {
  const captures = [...text.matchAll(pattern)].map((match) => match[1]);
  if (captures.length === 0) throw new Error(`pattern ${pattern} has no match`);
  return captures;
}
