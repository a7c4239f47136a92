import { listLikelyStudents } from './listLikelyStudents';

const STUDENTS = ['Amélie Roux', 'Kenji Sato', 'Sam Cole', 'Samantha Lee'].map((name) => ({
  id: name,
  name,
  matchKeys: [],
}));

test('ranks a shared word above a shared prefix, and that above a shared weekly slot', () => {
  const students = listLikelyStudents(STUDENTS, {
    title: 'Call Samantha',
    sameSlotStudentIds: ['Kenji Sato'],
  });

  expect(students.map(({ name }) => name)).toEqual(['Samantha Lee', 'Sam Cole', 'Kenji Sato']);
});

test('lists nobody for a title that resembles no student', () => {
  expect(listLikelyStudents(STUDENTS, { title: 'Spanish class', sameSlotStudentIds: [] })).toEqual([]);
});
