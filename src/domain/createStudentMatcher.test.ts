import fc from 'fast-check';
import fixture from '../../test/fixtures/title-matching.json';
import { createStudentMatcher } from './createStudentMatcher';

const matchStudent = createStudentMatcher(fixture.students, fixture.tutorName);

function createMatcher(names, tutorName = '') {
  return createStudentMatcher(
    names.map((name) => ({ id: name, name, matchKeys: [] })),
    tutorName,
  );
}

test.each(fixture.cases)('matches "$title" to $expectedStudentId', ({ title, expectedStudentId }) => {
  expect(matchStudent(title)).toBe(expectedStudentId);
});

test.each([
  ['Søren', 'SOREN'],
  ['Weiß', 'Weiss'],
  ['Đorđe', 'Dorde'],
  ['Işıl', 'ISIL'],
  ['สมชาย', 'เรียนกับสมชายวันนี้'],
  ['민준', '민준과 수업'],
  ['Jean-Luc', 'Cours avec jean luc'],
])('finds the name %s in "%s"', (name, title) => {
  expect(createMatcher([name])(title)).toBe(name);
});

test.each([
  'Clase con Tom a las 5',
  'Cours avec Tom',
  'Clase con Tom de inglés',
  'Tom - Preply',
  'Tom’s lesson',
  'Tom English lesson',
  'Lesson Tom B2',
  'Tom and Elena Ruiz',
  'Tom B.',
])('matches a first name in "%s"', (title) => {
  expect(matchStudent(title)).toBe('tom');
});

test.each([
  'Lesson with Tom A.',
  'lesson with tom smith',
  'Clase con Tom de la Cruz',
  'Lesson with Sam',
  'Lesson: Tom, Maria',
])('does not match a first name in "%s"', (title) => {
  expect(matchStudent(title)).toBeNull();
});

test('matches a name that omits the second surname', () => {
  expect(createMatcher(['María García López'])('Maria Garcia')).toBe('María García López');
});

test('matches a student whose name begins with the name of the tutor', () => {
  expect(createMatcher(['Elena Petrova'], 'Elena')('Elena Petrova and Elena')).toBe('Elena Petrova');
});

test('does not treat the name and the keyword of one student as a tie', () => {
  expect(createStudentMatcher([{ id: 'ana', name: 'Ana', matchKeys: ['IBM'] }], '')('Ana IBM')).toBe('ana');
});

test('never matches a name without letters or digits', () => {
  expect(createMatcher(['…', ''])('Lesson …')).toBeNull();
});

test('matches at the end of a title of 100,000 words', () => {
  expect(matchStudent(`${'sam de la '.repeat(33_333)}Lucía`)).toBe('lucia');
});

test('returns a listed student or null for arbitrary input', () => {
  const text = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(fc.array(text), text, text, (names, tutorName, title) => {
      expect([...names, null]).toContain(createMatcher(names, tutorName)(`${title} ${names[0]}`));
    }),
    { seed: 1, numRuns: 500 },
  );
});
