import { formatBackupFileName, parseBackupFileName } from './backupFile';

const fileName = 'lesson-notes_2027-01-12T09-18-00-005Z_automatic_k3x9_204800.sqlite';
const backupFile = {
  createdAtMs: Date.parse('2027-01-12T09:18:00.005Z'),
  kind: 'automatic',
  installationId: 'k3x9',
  sizeBytes: 204_800,
};

test('formats the time, kind, installation and size into the file name', () => {
  expect(formatBackupFileName(backupFile)).toBe(fileName);
});

test('parses a backup file name', () => {
  expect(parseBackupFileName(fileName)).toEqual(backupFile);
});

test.each([
  'holiday.jpg',
  'lesson-notes-2027-01-12.sqlite',
  `${fileName}-journal`,
  fileName.replace('-01-', '-13-'),
])('does not recognize %s as a backup', (otherName) => {
  expect(parseBackupFileName(otherName)).toBeNull();
});
