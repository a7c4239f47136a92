import {
  insertLesson,
  insertNote,
  insertPackage,
  insertPriceRecord,
  insertStudent,
} from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { findMessageData } from '../database/messageData';
import { composeMessage } from './composeMessage';
import { createDocumentContext } from './DocumentContext';

async function createMessageContext({
  student: studentOverrides = {},
  lesson: lessonOverrides = {},
  note = {},
} = {}) {
  const { database, stores } = await createTestContext();
  const student = await insertStudent(database, studentOverrides);
  const studentId = student.id;
  const lesson = await insertLesson(database, {
    studentId,
    start: '2027-01-12T09:00',
    status: 'held',
    ...lessonOverrides,
  });
  await insertNote(database, lesson, note);

  async function composeText(kind, language = 'en') {
    const request = { kind, studentId, lessonId: lesson.id };
    const data = await database.read((handle) =>
      findMessageData(handle, { request, nowMs: stores.clock.nowMs }),
    );
    return composeMessage(data, stores.clock.todayDate, createDocumentContext(stores.settings, language));
  }
  return { database, stores, studentId, composeText };
}

test('writes a full follow-up in the student’s language', async () => {
  const { database, stores, studentId, composeText } = await createMessageContext({
    note: {
      coveredText: 'Past tense',
      errorTagIds: ['wordOrder'],
      errorsText: 'I goed',
      homeworkText: 'Page 12',
      planText: 'Subjunctive',
    },
  });
  await insertLesson(database, { studentId, start: '2027-01-19T09:00' });
  await stores.settings.updateSettings({ tutorName: 'Elena Ruiz' });

  expect((await composeText('followUp', 'es')).split('\n\n')).toEqual([
    '¡Hola, Lucía!',
    'Gracias por la clase de hoy, ha sido un placer.',
    'Lo que vimos:\nPast tense',
    'Para repasar:\n• Orden de palabras\nI goed',
    'Tus deberes:\nPage 12',
    'En la próxima clase:\nSubjunctive',
    'Si tienes alguna duda, escríbeme. ¡Nos vemos el martes, 19 de enero!',
    'Elena',
  ]);
});

test('leaves out empty sections', async () => {
  const { composeText } = await createMessageContext({ note: { coveredText: ' ', homeworkText: 'Page 12' } });

  expect((await composeText('followUp')).match(/^.*:$/gm)).toEqual(['Your homework:']);
});

test('does not thank a student for a lesson that they missed', async () => {
  const { composeText } = await createMessageContext({ lesson: { status: 'noShow' } });

  expect(await composeText('followUp')).toMatch(/^Hi Lucía,\n\nI’m sorry our lesson on Tuesday,? 12 January/);
});

test.each(['<b>&', '{{name}}', '$t(common.save)', '$&', '日本語'])(
  'keeps %s literal in a name and a note',
  async (text) => {
    const { composeText } = await createMessageContext({
      student: { name: text },
      note: { coveredText: text },
    });

    expect((await composeText('followUp')).split('\n')).toEqual(
      expect.arrayContaining([`Hi ${text},`, text]),
    );
  },
);

test.each([
  ['Ortega, Lucía', 'Hi Lucía,'],
  ['Dr. Smith', 'Hi Dr. Smith,'],
])('greets %s with %s', async (name, expectedGreeting) => {
  const { composeText } = await createMessageContext({ student: { name } });

  expect(await composeText('winBack')).toContain(expectedGreeting);
});

test.each(['followUp', 'winBack', 'renewal', 'paymentReminder'])(
  'keeps private notes and commission out of %s',
  async (kind) => {
    const { database, studentId, composeText } = await createMessageContext({
      student: { notes: 'SECRET' },
      note: { coveredText: 'Past tense', otherNotesText: 'SECRET' },
    });
    await insertPriceRecord(database, { studentId, commissionBasisPoints: 3300 });

    expect(await composeText(kind)).not.toMatch(/SECRET|33|20\.10/);
  },
);

test('mentions the last plan in a win-back message', async () => {
  const { composeText } = await createMessageContext({ note: { planText: 'Conditionals' } });

  expect(await composeText('winBack')).toContain('I still have this lined up for you:\nConditionals');
});

test('offers the latest package again with the credit that is left', async () => {
  const { database, studentId, composeText } = await createMessageContext();
  await insertPackage(database, { studentId, initialUsedCount: 9 });

  expect(await composeText('renewal')).toMatch(/you have 1 lesson left.*another 10 lessons for €250\./s);
});

test('keeps currencies apart in a payment reminder', async () => {
  const { database, studentId, composeText } = await createMessageContext();
  await insertPriceRecord(database, { studentId });
  await insertPackage(database, { studentId, currencyCode: 'GBP' });

  expect(await composeText('paymentReminder')).toMatch(/€30\.00 \+ £250\.00|£250\.00 \+ €30\.00/);
});
