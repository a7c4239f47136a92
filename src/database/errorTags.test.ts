import { createStudentHistory } from '../../test/createStudentHistory';
import { createTestContext } from '../../test/createTestContext';
import { LANGUAGES } from '../domain/language';
import { getErrorTagLabel } from '../i18n/getErrorTagLabel';
import { getTranslator } from '../i18n/translator';
import { createErrorTag, deleteErrorTag, listErrorTags } from './errorTags';
import { toggleDraftErrorTag } from './noteDrafts';

async function createTag() {
  const context = await createTestContext();
  const { database } = context;
  const { addLesson } = await createStudentHistory(context);
  const { id } = await database.write((handle) => createErrorTag(handle, { label: 'Idioms' }));
  async function deleteAndFindTag() {
    await database.write((handle) => deleteErrorTag(handle, { id }));
    return (await database.read(listErrorTags)).find((tag) => tag.id === id);
  }
  return { database, addLesson, id, deleteAndFindTag };
}

test('translates a built-in tag', () => {
  const labels = LANGUAGES.map((language) =>
    getErrorTagLabel(getTranslator(language), { id: 'gender', customLabel: null }),
  );

  expect(labels).toEqual(['Gender', 'Género', 'Genre']);
});

test('deletes an unused tag', async () => {
  const { deleteAndFindTag } = await createTag();

  expect(await deleteAndFindTag()).toBeUndefined();
});

test('archives a tag that a note uses', async () => {
  const { addLesson, id, deleteAndFindTag } = await createTag();
  await addLesson('2027-01-05T10:00', { note: { errorTagIds: [id] } });

  expect(await deleteAndFindTag()).toMatchObject({ isArchived: true });
});

test('archives a tag that a draft uses', async () => {
  const { database, addLesson, id, deleteAndFindTag } = await createTag();
  const lesson = await addLesson('2027-01-05T10:00');
  await database.write((handle) =>
    toggleDraftErrorTag(handle, { lessonId: lesson.id, errorTagId: id, nowMs: 0 }),
  );

  expect(await deleteAndFindTag()).toMatchObject({ isArchived: true });
});
