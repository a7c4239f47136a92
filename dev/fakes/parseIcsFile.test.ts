import { readFileSync } from 'node:fs';
import { parseIcsFile } from './parseIcsFile';

const OPTIONS = { calendarId: 'teaching', endTimeMs: Date.parse('2027-04-07T00:00') };

function listOccurrences(title) {
  const text = readFileSync('test/fixtures/google-calendar.ics', 'utf8');
  return parseIcsFile(text, OPTIONS).filter((occurrence) => occurrence.title === title);
}

function listStartTimes(title) {
  return listOccurrences(title).map(({ startTimeMs }) => new Date(startTimeMs).toISOString());
}

test('follows the time zone of a series across a daylight-saving change', () => {
  expect(listStartTimes('Lesson with Lucia').slice(-3, -1)).toEqual([
    '2027-03-23T09:00:00.000Z',
    '2027-03-30T08:00:00.000Z',
  ]);
});

test('omits an excluded date', () => {
  expect(listStartTimes('Lesson with Lucia')).not.toContain('2027-01-26T09:00:00.000Z');
});

test('detaches an occurrence that has a RECURRENCE-ID', () => {
  const detachedOccurrences = listOccurrences('Lesson with Lucia').filter(({ series }) => series.isDetached);

  expect(detachedOccurrences).toMatchObject([
    {
      startTimeMs: Date.parse('2027-02-03T16:00'),
      series: { originalStartTimeMs: Date.parse('2027-02-02T10:00') },
    },
  ]);
});

test('marks an all-day event', () => {
  expect(listOccurrences('Lucia’s birthday')).toMatchObject([{ isAllDay: true }]);
});

test('rejects a file that is not iCalendar data', () => {
  expect(() => parseIcsFile('name,price', OPTIONS)).toThrow('BEGIN:VCALENDAR');
});
