import fc from 'fast-check';
import { createStudentMatcher } from './createStudentMatcher';
import { proposeStudents } from './proposeStudents';

function proposeFromTitles(eventTitles, overrides = {}) {
  return proposeStudents({ eventTitles, existingStudents: [], tutorName: 'Elena Ruiz', ...overrides });
}

function listNames(eventTitles, overrides = {}) {
  return proposeFromTitles(eventTitles, overrides).map(({ name }) => name);
}

const LESSON_TITLES = [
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
  ['Tom Becker and Elena Ruiz: 30 Minute Meeting', 'Tom Becker'],
  ['Inés Gómez y Elena Ruiz', 'Inés Gómez'],
  ['Hugo Lefèvre et Elena Ruiz', 'Hugo Lefèvre'],
  ['Elena Ruiz and Tom Becker', 'Tom Becker'],
  ['30 Min Meeting between Elena Ruiz and Tom Becker', 'Tom Becker'],
  ['Reunión de 30 min entre Elena Ruiz e Inés Gómez', 'Inés Gómez'],
  ['Rendez-vous de 30 min entre Elena Ruiz et Hugo Lefèvre', 'Hugo Lefèvre'],
  ['30 min with Elena (Sam Cruz)', 'Sam Cruz'],
  ['Cita con Elena Ruiz (Inés Gómez)', 'Inés Gómez'],
  ['Cours de français (Hugo Lefèvre)', 'Hugo Lefèvre'],
  ['Priya Nair: 60 Minute Private (Elena Ruiz)', 'Priya Nair'],
  ['Inés Gómez: Clase de conversación (Academia Sol)', 'Inés Gómez'],
  ['Clase de Preply - Maria A.', 'Maria A.'],
  ['Cours d’essai Preply avec Kenji S.', 'Kenji S.'],
  ['Preply trial lesson with Ana', 'Ana'],
  ['italki Lesson: Dutch - maria', 'maria'],
  ['Clase de italki: Neerlandés - Jonas Bauer', 'Jonas Bauer'],
  ['Dutch lesson - Tom', 'Tom'],
  ['Advanced class: Tom Becker', 'Tom Becker'],
  ['Ana’s lesson', 'Ana'],
  ['Clase de Ana', 'Ana'],
  ['Clase Ana B1', 'Ana'],
  ['Cours d’anglais Camille', 'Camille'],
  ['lesson w/ tom', 'tom'],
  ['Lesson with Tom (Acme Corp)', 'Tom'],
  ['Lesson with Tom - cooking verbs', 'Tom'],
  ['Lesson with Elena', 'Elena'],
];

test.each(LESSON_TITLES)('proposes the student in "%s"', (title, expectedName) => {
  expect(proposeFromTitles([title])).toMatchObject([{ name: expectedName, isLikelyStudent: true }]);
});

test.each(LESSON_TITLES)('links "%s" to the student proposed from it', (title, name) => {
  const matchStudent = createStudentMatcher([{ id: 'student', name, matchKeys: [] }], 'Elena Ruiz');

  expect(matchStudent(title)).toBe('student');
});

test.each([
  'Yoga class',
  'Yoga class with Sarah',
  'Bachata class',
  'Driving lesson',
  'Piano lesson - Emma',
  'Therapy session',
  'Session with Dr. Smith',
  'Free trial ends',
  'Lesson prep',
  'Group class',
  'Preply payout',
  'Meeting with Bob',
  'Mum and Dad',
  'Dinner: Tom and Elena Ruiz',
  'Clase de pilates con Marta',
  'Clase de bachata',
  'Prueba de sangre',
  'Preparar clases',
  'Cumpleaños de Ana',
  'Cours de danse',
  'Cours d’escalade',
  'Séance de kiné',
  'Préparation des cours',
  'Déjeuner avec Paul et Marie',
])('finds no likely student in the recurring event "%s"', (title) => {
  expect(proposeFromTitles([title, title]).filter(({ isLikelyStudent }) => isLikelyStudent)).toEqual([]);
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

test('recognizes the tutor in appointment schedule titles', () => {
  const titles = ['30 min with Marie (Sam Cruz)', '30 min with Marie (Ana Gil)'];

  expect(listNames(titles, { tutorName: '' })).toEqual(['Ana Gil', 'Sam Cruz']);
});

test('keeps the typed tutor name when a student recurs in pairs', () => {
  const titles = ['Ana and Tom Becker', 'Leo and Tom Becker', 'Tom Becker and Elena Ruiz'];

  expect(listNames(titles)).toEqual(['Tom Becker']);
});

test('completes a typed first name from the booking titles', () => {
  expect(listNames(['Leo and Elena Ruiz', 'Ana and Elena Ruiz'], { tutorName: 'Elena' })).toEqual([
    'Ana',
    'Leo',
  ]);
});

test('does not infer the tutor from personal events', () => {
  const titles = ['Dinner with Ana and Tom', 'Lunch with Leo and Tom', 'Lesson with Tom'];

  expect(listNames(titles, { tutorName: '' })).toEqual(['Tom']);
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
