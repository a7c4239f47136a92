import fc from 'fast-check';
import fixture from '../../test/fixtures/dictation.json';
import { CUE_GOVERNING_WORDS, DICTATION_CUES } from './dictationCues';
import { createEmptyNoteContent, NOTE_TEXT_FIELDS } from './noteContent';
import { sortDictation } from './sortDictation';

test.each(fixture.cases)('sorts the fixture "$transcript"', ({ transcript, expected }) => {
  const content = sortDictation(transcript, fixture.errorTags);

  for (const field of NOTE_TEXT_FIELDS) {
    if (!expected[field]) expect(content[field]).toBe('');
    for (const fragment of expected[field] ?? [])
      expect(content[field].toLowerCase()).toContain(fragment.toLowerCase());
  }
  expect(content.errorTagIds).toEqual(expected.errorTagIds ?? []);
});

describe.each([
  ['tarea', 'homeworkText'],
  ['deberes', 'homeworkText'],
  ['devoirs', 'homeworkText'],
  ['next lesson', 'planText'],
  ['próxima clase', 'planText'],
  ['proxima vez', 'planText'],
  ['prochain cours', 'planText'],
  ['errors', 'errorsText'],
  ['mistakes', 'errorsText'],
  ['errores', 'errorsText'],
  ['fautes', 'errorsText'],
  ['other notes', 'otherNotesText'],
  ['otras notas', 'otherNotesText'],
  ['autres notes', 'otherNotesText'],
])('the cue "%s"', (cue, field) => {
  const expectedContent = { ...createEmptyNoteContent(), coveredText: 'unit 3', [field]: 'unit 4' };

  test('works without punctuation', () => {
    expect(sortDictation(`unit 3 ${cue} unit 4`, [])).toEqual(expectedContent);
  });

  test('works with punctuation', () => {
    expect(sortDictation(`unit 3, ${cue.toUpperCase()} : unit 4`, [])).toEqual(expectedContent);
  });
});

test.each([
  'we went over last week’s homework and talked',
  'corregimos los deberes y leímos un texto',
  'on a corrigé ses devoirs et lu un texte',
  'we corrected her mistakes from the essay',
  'reading, no homework today',
  'She made very few mistakes. We read a text.',
  'we talked about homework',
  'my homeworkshop',
])('finds no cue in "%s"', (transcript) => {
  expect(sortDictation(transcript, [])).toEqual({ ...createEmptyNoteContent(), coveredText: transcript });
});

test('keeps a cue that directly follows a cue as content', () => {
  const content = sortDictation('homework for next time, page 12', []);

  expect(content).toMatchObject({ homeworkText: 'for next time, page 12', planText: '' });
});

test('keeps the hyphen of a suffix', () => {
  expect(sortDictation('mistakes: -ed endings', []).errorsText).toBe('-ed endings');
});

test('matches a tag label as whole words only', () => {
  const content = sortDictation('phrasal particles', [{ id: 'articles', label: 'Articles' }]);

  expect(content.errorTagIds).toEqual([]);
});

test('treats a tag label as text and not as a pattern', () => {
  expect(sortDictation('anything', [{ id: 'pattern', label: '.*(' }]).errorTagIds).toEqual([]);
});

test('keeps each word other than a cue exactly once', () => {
  const fillerPhrases = [...Object.values(DICTATION_CUES).flat(), ...CUE_GOVERNING_WORDS.trim().split(/\s+/)];
  const partArbitrary = fc.tuple(
    fc.option(fc.constantFrom(...fillerPhrases), { freq: 2 }),
    fc.constantFrom(' ', ', ', '. ', ': ', '\n', ' ¿'),
  );

  fc.assert(
    fc.property(fc.array(partArbitrary, { maxLength: 40 }), (parts) => {
      const transcript = parts
        .map(([phrase, separator], index) => (phrase ?? `w${index}`) + separator)
        .join('');
      const content = sortDictation(transcript, []);
      const sortedText = NOTE_TEXT_FIELDS.map((field) => content[field]).join(' ');

      expect((sortedText.match(/w\d+/g) ?? []).sort()).toEqual((transcript.match(/w\d+/g) ?? []).sort());
    }),
    { numRuns: 500 },
  );
});

test('keeps every letter and digit of arbitrary text', () => {
  const listLetters = (text) => text.match(/[\p{L}\p{N}]/gu) ?? [];

  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300 }), fc.string(), (transcript, label) => {
      const { coveredText } = sortDictation(transcript, [{ id: 'tag', label }]);

      expect(listLetters(coveredText)).toEqual(listLetters(transcript));
    }),
  );
});

test.each([' ', ', ', 'the ', 'homework ', 'a homework '])(
  'terminates on 50,000 repetitions of "%s"',
  (unit) => {
    const { coveredText } = sortDictation(`start ${unit.repeat(50_000)}end`, []);

    expect(coveredText).toMatch(/^start/);
  },
);
