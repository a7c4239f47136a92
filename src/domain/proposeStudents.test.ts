import fc from 'fast-check';
import { proposeStudents } from './proposeStudents';

function proposeFromTitles(eventTitles, overrides = {}) {
  return proposeStudents({ eventTitles, existingStudents: [], tutorName: 'Elena Ruiz', ...overrides });
}

function listNames(eventTitles, overrides = {}) {
  return proposeFromTitles(eventTitles, overrides).map(({ name }) => name);
}

test.each([
  ['Lesson with Lucía Ortega', 'Lucía Ortega'],
  ['Clase con José de la Cruz', 'José de la Cruz'],
  ['Cours avec Jean-Luc O’Neil', 'Jean-Luc O’Neil'],
  ['Spanish lesson with Tom at 5', 'Tom'],
  ['Lesson with Tom (Zoom)', 'Tom'],
  ['Maria A. - Preply lesson', 'Maria A.'],
  ['Preply lesson - Kenji Sato', 'Kenji Sato'],
  ['italki Lesson: Dutch - Maria Garcia', 'Maria Garcia'],
  ['Leo and Elena Ruiz', 'Leo'],
  ['30 min between Elena Ruiz and Tom Becker', 'Tom Becker'],
  ['Spanish lesson (Sam Cruz)', 'Sam Cruz'],
  ['Priya Nair: Conversation class (Elena’s Studio)', 'Priya Nair'],
  ['Canceled: Lesson with Ana', 'Ana'],
  ['🇪🇸 Trial – Noor', 'Noor'],
  ['Lesson with 王芳', '王芳'],
])('finds the name in "%s"', (title, expectedName) => {
  expect(listNames([title])).toEqual([expectedName]);
});

test.each(['Dinner with Tom', 'Spanish class', 'Dentist', 'Clase de inglés', 'Elena Ruiz: trial lesson', ''])(
  'proposes nobody for "%s"',
  (title) => {
    expect(listNames([title])).toEqual([]);
  },
);

test('counts lessons and reads the platform', () => {
  expect(proposeFromTitles(['Maria G. - Preply lesson', 'Maria G. - Preply lesson'])).toEqual([
    { name: 'Maria G.', lessonCount: 2, platform: 'preply', isLikelyStudent: true },
  ]);
});

test('merges an abbreviation into the only full name that fits', () => {
  expect(listNames(['Maria G. - Preply lesson', 'Lesson with María Garcia'])).toEqual(['María Garcia']);
});

test('keeps an abbreviation that fits two full names', () => {
  expect(listNames(['Sam C. - Preply lesson', 'Lesson with Sam Cole', 'Lesson with Sam Cruz'])).toHaveLength(
    3,
  );
});

test('recognizes the tutor as the name that booking titles share', () => {
  expect(listNames(['Leo and Marie Dupont', 'Ana and Marie Dupont'], { tutorName: '' })).toEqual([
    'Ana',
    'Leo',
  ]);
});

test('leaves out existing students', () => {
  const existingStudents = [{ id: 'lucia', name: 'Lucía Ortega', matchKeys: [] }];

  expect(listNames(['Lesson with Lucia'], { existingStudents })).toEqual([]);
});

test('marks a recurring bare name as unlikely', () => {
  expect(proposeFromTitles(['Tom Becker', 'Tom Becker'])).toMatchObject([{ isLikelyStudent: false }]);
});

test('proposes only non-empty names for arbitrary titles', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'grapheme' })), (texts) => {
      expect(listNames(texts.map((text) => `Lesson with ${text}`))).not.toContain('');
    }),
    { seed: 1 },
  );
});
