import { TEST_TIME } from '../../../test/createTestContext';
import { Formatters } from '../../i18n/Formatters';
import { getTranslator } from '../../i18n/translator';
import { formatStudentSubtitle } from './formatStudentSubtitle';

const context = {
  t: getTranslator('en'),
  formatters: new Formatters('en', { regionCode: 'GB', uses24HourClock: true }),
  nowMs: Date.parse(TEST_TIME),
};
const student = { platform: 'preply', nextLessonStartMs: null, latestBookingDate: null };

test.each([
  ['2027-01-12T10:00', 'Preply · In a lesson now'],
  ['2027-01-12T15:00', 'Preply · Today 15:00'],
  ['2027-01-13T09:00', 'Preply · Tomorrow 09:00'],
  ['2027-01-18T18:00', 'Preply · Mon 18:00'],
  ['2027-01-19T18:00', 'Preply · Tue 19 Jan 18:00'],
])('describes a next lesson at %s', (start, expectedText) => {
  expect(formatStudentSubtitle({ ...student, nextLessonStartMs: Date.parse(start) }, context)).toBe(
    expectedText,
  );
});

test.each([
  ['2027-01-12', 'Last lesson today'],
  ['2026-12-13', 'Last lesson 30 days ago'],
  ['2025-03-04', 'Last lesson 4 Mar 2025'],
  [null, 'Preply · No lessons yet'],
])('describes a last lesson on %s', (latestBookingDate, expectedText) => {
  expect(formatStudentSubtitle({ ...student, latestBookingDate }, context)).toBe(expectedText);
});
