import { screen } from '@testing-library/react-native';
import { createStudentHistory } from './createStudentHistory';
import { interceptStorageCalls } from './interceptStorageCalls';
import { createScreenTestContext } from './renderApp';

const STATEMENT_PREFIX = 'executeStatement ';

/** Lucía has a lesson in progress, and a note from last week with a plan, homework and one tag. */
export async function createLessonInProgress(studentOverrides = {}) {
  const context = await createScreenTestContext();
  const { student, addLesson } = await createStudentHistory(context, studentOverrides);
  const previousLesson = await addLesson('2027-01-05T10:00', {
    note: {
      coveredText: 'Irregular verbs',
      errorsText: 'goed → went',
      homeworkText: 'Page 12',
      planText: 'Present perfect',
      otherNotesText: 'Pays late',
      errorTagIds: ['fluency'],
    },
  });
  const lesson = await addLesson('2027-01-12T10:00', { status: 'scheduled' });
  return { ...context, student, addLesson, previousLesson, lesson };
}

export async function findFieldValue(label: string) {
  return (await screen.findByLabelText(label)).props.value;
}

/** Records the app's statements, and fails those that match `failingPattern`. Call it before `renderApp`. */
export function spyOnStatements({ services }) {
  const spy = { statements: [], failingPattern: null };
  interceptStorageCalls(services, (description) => {
    if (!description.startsWith(STATEMENT_PREFIX)) return;
    spy.statements.push(description.slice(STATEMENT_PREFIX.length));
    if (spy.failingPattern?.test(description)) throw new Error('SQLITE_IOERR: disk I/O error');
  });
  return spy;
}
