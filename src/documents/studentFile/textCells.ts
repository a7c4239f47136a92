import type { Language } from '../../domain/language';
import { normalizeText } from '../../domain/normalizeText';
import { TEACHING_PLATFORMS, type TeachingPlatform } from '../../domain/platform';

const LANGUAGE_PATTERNS: [Language, RegExp][] = [
  ['en', /^(en|eng|english|ingles|anglais)$/],
  ['es', /^(es|esp|spa|spanish|espanol|espagnol|castellano)$/],
  ['fr', /^(fr|fra|fre|french|frances|francais)$/],
];
const REGION_SUFFIX_PATTERN = /([-_](\w{2}|419)| ?\(.*\))$/;
const PRIVATE_PLATFORM_PATTERN =
  /^(private?|privad[oa]|privee?|particular|particulier|direct[oa]?|none|ninguna|aucune|in.person|presencial|(en )?presentiel|zoom|skype|(google )?meet|teams|whatsapp)$/;
const EMPTY_MARKER_PATTERN = /^([-–—?]+|n\/?a|n\/d|null|none)$/i;

/** True for an empty cell, and for what people type to mean "no value". */
export function isEmptyValue(text: string): boolean {
  return text === '' || EMPTY_MARKER_PATTERN.test(text);
}

/** Reads a language's name or code. Returns null for an unsupported language. */
export function parseLanguage(text: string): Language | null {
  const languageText = normalizeText(text.slice(0, 60)).replace(REGION_SUFFIX_PATTERN, '');
  return LANGUAGE_PATTERNS.find(([, pattern]) => pattern.test(languageText))?.[0] ?? null;
}

export function parsePlatform(text: string): TeachingPlatform {
  const platformText = normalizeText(text);
  if (PRIVATE_PLATFORM_PATTERN.test(platformText)) return 'private';
  return TEACHING_PLATFORMS.find((platform) => platformText.includes(platform)) ?? 'other';
}
