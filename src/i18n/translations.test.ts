import { BUILT_IN_ERROR_TAG_IDS } from '../domain/errorTag';
import { en } from './en/en';
import { es } from './es/es';
import { fr } from './fr/fr';
import { getTranslator, selectLanguage } from './translator';

function mapPlaceholders(translation) {
  if (typeof translation === 'string') return [...new Set(translation.match(/\{\{(?!count)\w+/g))].sort();
  return Object.fromEntries(Object.entries(translation).map(([key, value]) => [key, mapPlaceholders(value)]));
}

test.each([
  ['Spanish', es],
  ['French', fr],
])('%s has the same keys and placeholders as English', (_name, translation) => {
  expect(mapPlaceholders(translation)).toEqual(mapPlaceholders(en));
});

test('translates every built-in error tag', () => {
  expect(Object.keys(en.common.errorTags)).toEqual(BUILT_IN_ERROR_TAG_IDS);
});

test('uses the singular for zero in French', () => {
  expect(getTranslator('fr')('common.dayCount', { count: 0 })).toBe('0 jour');
});

test.each([
  ['1:30', 'Termina a la\u00a01:30'],
  ['01:30', 'Termina a la\u00a001:30'],
  ['13:30', 'Termina a las\u00a013:30'],
])('chooses the Spanish article for the time %s', (time, expectedText) => {
  expect(getTranslator('es')('timer.endsAt', { time })).toBe(expectedText);
});

test('selects the first supported device language', () => {
  expect(selectLanguage(['de', 'fr', 'en'])).toBe('fr');
});
