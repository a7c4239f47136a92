import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import { lessons } from '../../src/database/schema/lessons';
import { packages, priceRecords } from '../../src/database/schema/money';
import { errorTags, notes } from '../../src/database/schema/notes';
import { settings } from '../../src/database/schema/settings';
import { students } from '../../src/database/schema/students';
import { listRows } from '../builders';
import { findFieldValue, spyOnStatements } from '../lessonScreenHelpers';
import { pressButton, pressByRole, renderApp, typeText } from '../renderApp';
import {
  createFaultContext,
  failNextRefresh,
  fillDisk,
  STORAGE_FULL_MESSAGE,
  waitUntilNotBusy,
} from './faultHelpers';

/** `writePattern` matches the statement that a save runs once, and `savedRow` describes its result in `table`. */
const FORMS = [
  {
    name: 'note',
    openForm: (context) => renderApp(context, 'NoteEditor', { lessonId: context.lessonId }),
    fields: { Covered: 'Conditionals' },
    writePattern: /^insert into "notes"/,
    table: notes,
    savedRow: { coveredText: 'Conditionals' },
  },
  {
    name: 'new student',
    openForm: (context) => renderApp(context, 'StudentForm', {}),
    fields: { Name: 'Tom Becker' },
    writePattern: /^\s*insert into students/,
    table: students,
    savedRow: { name: 'Tom Becker' },
  },
  {
    name: 'edited student',
    openForm: (context) => renderApp(context, 'StudentForm', { studentId: context.studentId }),
    fields: { 'Private notes': 'Moves to Lyon' },
    writePattern: /^update "students" set "name"/,
    table: students,
    savedRow: { notes: 'Moves to Lyon' },
  },
  {
    name: 'package',
    openForm: (context) => renderApp(context, 'PackageForm', { studentId: context.studentId }),
    fields: { 'Number of lessons': '8', 'Total price': '200' },
    writePattern: /^insert into "packages"/,
    table: packages,
    savedRow: { lessonCount: 8, priceMinorUnits: 20_000 },
  },
  {
    name: 'price',
    openForm: (context) => renderApp(context, 'PriceForm', { studentId: context.studentId }),
    fields: { 'Price per lesson': '35' },
    writePattern: /^insert into "price_records"/,
    table: priceRecords,
    savedRow: { priceMinorUnits: 3500 },
  },
  {
    name: 'lesson price',
    async openForm(context) {
      await renderApp(context, 'LessonPrice', { lessonId: context.lessonId });
      await pressByRole('radio', 'Special');
    },
    fields: { Price: '45' },
    writePattern: /^update "lessons" set "is_trial"/,
    table: lessons,
    savedRow: { overridePriceMinorUnits: 4500 },
  },
  {
    name: 'new lesson',
    openForm: (context) => renderApp(context, 'LessonForm', { date: '2027-01-20' }),
    fields: { Length: '45' },
    saveLabel: 'Add lesson',
    writePattern: /^insert into "lessons"/,
    table: lessons,
    savedRow: { localDate: '2027-01-20' },
  },
  {
    name: 'rescheduled lesson',
    openForm: (context) => renderApp(context, 'LessonForm', { lessonId: context.lessonId }),
    fields: { Length: '90' },
    saveLabel: 'Move lesson',
    writePattern: /^update "lessons" set "start_time_ms"/,
    table: lessons,
    savedRow: { endTimeMs: Date.parse('2027-01-12T11:30') },
  },
  {
    name: 'tag',
    async openForm(context) {
      await renderApp(context, 'ErrorTags');
      await pressButton('New tag');
    },
    fields: { Name: 'Phrasal verbs' },
    writePattern: /^insert into "error_tags"/,
    table: errorTags,
    savedRow: { customLabel: 'Phrasal verbs' },
  },
  {
    name: 'tutor name',
    async openForm(context) {
      await renderApp(context, 'Main', { screen: 'Settings' });
      await pressButton(/Your name/);
    },
    fields: { 'Your name': 'Ana Ruiz' },
    writePattern: /^update "settings" set "tutor_name"/,
    table: settings,
    savedRow: { tutorName: 'Ana Ruiz' },
  },
  {
    name: 'import',
    async openForm(context) {
      context.services.filePicker.setSelectedFile('students.csv', Buffer.from('Name\nTom Becker\n'));
      await renderApp(context, 'StudentImport');
      await pressButton('Choose a file');
    },
    fields: {},
    saveLabel: 'Import 1 student',
    writePattern: /^\s*insert into students/,
    table: students,
    savedRow: { name: 'Tom Becker' },
  },
];

describe.each(FORMS)(
  'the $name form',
  ({ openForm, fields, saveLabel = 'Save', writePattern, table, savedRow }) => {
    async function fillForm() {
      const context = await createFaultContext();
      const statementSpy = spyOnStatements(context);
      await openForm(context);
      for (const [label, text] of Object.entries(fields)) await typeText(label, text);
      const saveButton = await screen.findByRole('button', { name: saveLabel });
      return { ...context, statementSpy, saveButton };
    }

    async function expectTypedText() {
      for (const [label, text] of Object.entries(fields)) expect(await findFieldValue(label)).toBe(text);
    }

    function waitUntilSaved({ database }) {
      return waitFor(async () =>
        expect(await listRows(database, table)).toContainEqual(expect.objectContaining(savedRow)),
      );
    }

    test('keeps its input on a full disk, and saves it on retry', async () => {
      const context = await fillForm();
      const freeDisk = await fillDisk(context);

      await pressButton(saveLabel);
      expect(await screen.findByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
      await waitUntilNotBusy();
      await expectTypedText();

      await freeDisk();
      await pressButton(saveLabel);
      await waitUntilSaved(context);
    });

    test('keeps its input when a refresh of its data fails', async () => {
      const context = await fillForm();

      await failNextRefresh(context, context.statementSpy);

      await expectTypedText();
      await pressButton(saveLabel);
      await waitUntilSaved(context);
    });

    test('writes once for taps on Save during the write and before the form has closed', async () => {
      const { statementSpy, saveButton, ...context } = await fillForm();

      await act(async () => {
        fireEvent.press(saveButton);
        fireEvent.press(saveButton);
        await setImmediate();
        fireEvent.press(saveButton);
        await setImmediate();
      });

      await waitUntilSaved(context);
      expect(countCommittedWrites(statementSpy.statements, writePattern)).toBe(1);
    });
  },
);

/** Excludes the trial run that a money form makes inside a savepoint to preview a change. */
function countCommittedWrites(statements, writePattern) {
  const countMatches = (pattern) => statements.filter((statement) => pattern.test(statement)).length;
  return countMatches(writePattern) - countMatches(/^rollback to/i);
}

test('an edited message is kept when a refresh of its data fails', async () => {
  const context = await createFaultContext();
  const statementSpy = spyOnStatements(context);
  await renderApp(context, 'MessagePreview', { kind: 'followUp', lessonId: context.previousLesson.id });
  await typeText('Message', 'See you on Tuesday');

  await failNextRefresh(context, statementSpy);

  expect(await findFieldValue('Message')).toBe('See you on Tuesday');
});
