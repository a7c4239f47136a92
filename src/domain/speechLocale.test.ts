import { selectSpeechLocales } from './speechLocale';

test.each([
  ['the device region', ['es-ES', 'es-MX'], 'MX', 'es-MX'],
  ['the default region', ['es-CL', 'es-ES'], 'GB', 'es-ES'],
  ['any installed region', ['es-CL'], 'GB', 'es-CL'],
])('selects %s', (_, installedTags, regionCode, localeTag) => {
  expect(selectSpeechLocales(installedTags, regionCode)).toEqual([{ language: 'es', localeTag }]);
});

test('omits languages that have no cues', () => {
  expect(selectSpeechLocales(['de-DE'], 'DE')).toEqual([]);
});
