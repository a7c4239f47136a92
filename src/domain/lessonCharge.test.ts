import { getEarningsCategory, isChargedByDefault } from './lessonCharge';

test.each([
  ['scheduled', false, 'before', 'upcoming'],
  ['scheduled', false, 'during', 'upcoming'],
  ['scheduled', false, 'after', 'toConfirm'],
  ['held', true, 'before', 'upcoming'],
  ['held', true, 'during', 'earned'],
  ['held', false, 'after', null],
  ['cancelled', true, 'during', 'upcoming'],
  ['cancelled', true, 'after', 'earned'],
  ['cancelled', false, 'after', null],
  ['noShow', true, 'during', 'upcoming'],
  ['noShow', true, 'after', 'earned'],
  ['noShow', false, 'after', null],
])('a %s lesson with isCharged %p is, %s its time, %p', (status, isCharged, phase, expectedCategory) => {
  const nowMs = { before: 99, during: 100, after: 200 }[phase];

  expect(getEarningsCategory({ status, isCharged, startTimeMs: 100, endTimeMs: 200 }, nowMs)).toBe(
    expectedCategory,
  );
});

test('charges only a held lesson by default', () => {
  expect(['held', 'cancelled', 'noShow'].map(isChargedByDefault)).toEqual([true, false, false]);
});
