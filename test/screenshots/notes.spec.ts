import { SAMPLE_STUDENTS } from '../../dev/scenarios/sampleStudents';
import { captureScreens } from './captureScreens';

captureScreens('briefing', {}, async ({ page, t, captureScreen, openRoute, pressButton }) => {
  await openRoute('Briefing', { lessonId: 'lucia-week0' });
  await captureScreen('briefing');
  await page.getByText(t('briefing.level', { level: 'B1' })).evaluate((element) => element.scrollIntoView());
  await captureScreen('briefing-scrolled');
  await pressButton(t('common.more'));
  await captureScreen('briefing-menu');
  await pressButton(t('common.close'));
  const { firstWeek } = SAMPLE_STUDENTS.find(({ id }) => id === 'lucia');
  await openRoute('Briefing', { lessonId: `lucia-week${firstWeek}` });
  await captureScreen('briefing-first-lesson');
  await openRoute('Briefing', { lessonId: 'deleted' });
  await captureScreen('briefing-missing');
});

captureScreens('lesson screens with a failed database', {}, async (context) => {
  const { page, t, captureScreen, captureLoadError, setDatabaseFailure, openRoute, pressButton } = context;
  const routeParams = { lessonId: 'lucia-week0' };
  await captureLoadError('briefing-load-error', () => openRoute('Briefing', routeParams));
  await captureLoadError('timer-load-error', () => openRoute('LessonTimer', routeParams));
  await captureLoadError('error-tags-load-error', () => openRoute('ErrorTags'));
  await captureLoadError('note-load-error', () => openRoute('NoteEditor', routeParams));
  await pressButton(t('note.sameAsPlanned'));
  await setDatabaseFailure(true);
  await pressButton(t('common.save'));
  await captureScreen('note-save-failed');
  await pressButton(t('dictation.dictate'));
  await page.getByRole('dialog').getByRole('radio', { checked: false }).first().click();
  await captureScreen('dictation-action-failed');
});

captureScreens('timer', {}, async ({ page, t, captureScreen, openRoute, pressButton }) => {
  const advanceSeconds = (seconds) =>
    page.evaluate((ms) => window.previewServices.clock.advanceTime(ms), seconds * 1000);
  await openRoute('LessonTimer', { lessonId: 'lucia-week0' });
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox', { checked: true }).waitFor();
  await advanceSeconds(14);
  await captureScreen('timer');
  await pressButton(t('timer.pause'));
  await page.getByRole('button', { name: t('timer.resume') }).waitFor();
  await captureScreen('timer-paused');
  await pressButton(t('timer.resume'));
  await page.getByRole('button', { name: t('timer.pause') }).waitFor();
  await advanceSeconds(34 * 60);
  await captureScreen('timer-overtime');
  await advanceSeconds(3600);
  await captureScreen('timer-over');
});

captureScreens('note editor', {}, async ({ page, t, captureScreen, openRoute, pressButton }) => {
  const getField = (name) => page.getByRole('textbox', { name: t(`common.noteFields.${name}`) });
  await openRoute('Briefing', { lessonId: 'lucia-week0' });
  await pressButton(t('briefing.writeNote'));
  await getField('coveredText').waitFor();
  await captureScreen('note-empty');
  await pressButton(t('note.sameAsPlanned'));
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await getField('errorsText').fill('“I have went” → “I went”');
  await getField('homeworkText').fill('Workbook page 14');
  await page.getByText(t('note.draftStatus.saved')).waitFor();
  await captureScreen('note-filled');
  await page.getByRole('radio', { name: t('common.lessonStatus.noShow') }).click();
  await captureScreen('note-no-show');
  await page.getByRole('radio', { name: t('common.lessonStatus.held') }).click();
  await pressButton(t('note.moreTags'));
  await pressButton(t('errorTags.newTag'));
  await captureScreen('note-new-tag');
  await pressButton(t('common.cancel'));
  await getField('planText').fill('word '.repeat(4001));
  await page.getByText(t('note.earlierHomework')).scrollIntoViewIfNeeded();
  await captureScreen('note-too-long');
  await getField('planText').fill('');
  await pressButton(t('common.save'));
  await page.getByText(t('note.saved')).waitFor();
  await captureScreen('note-saved');

  await openRoute('NoteEditor', { lessonId: 'lucia-week-1' });
  await getField('homeworkText').fill('Workbook page 15');
  await page.getByRole('button', { name: t('note.discardChanges') }).scrollIntoViewIfNeeded();
  await captureScreen('note-unsaved-changes');
});

captureScreens('dictation', {}, async ({ page, t, captureScreen, openRoute, pressButton }) => {
  const updateSpeech = (changes) =>
    page.evaluate((state) => window.previewServices.speechRecognizer.updateState(state), changes);
  const pressSheetButton = (name) => page.getByRole('dialog').getByRole('button', { name }).click();
  await openRoute('NoteEditor', { lessonId: 'lucia-week0' });
  await updateSpeech({ transcript: '' });
  await pressButton(t('dictation.dictate'));
  await captureScreen('dictation-start');
  await pressSheetButton(t('dictation.pause'));
  await updateSpeech({
    transcript: 'We did the past tense. Mistakes: prepositions. Homework page 12, next time subjunctive.',
    failure: 'interrupted',
  });
  await pressSheetButton(t('dictation.keepTalking'));
  await captureScreen('dictation-interrupted');
  await pressSheetButton(t('common.done'));
  await captureScreen('dictation-review');
  await pressSheetButton(t('dictation.insert'));
  await page.evaluate(() => window.previewServices.permissions.setStatus('microphone', 'blocked'));
  await pressButton(t('dictation.dictate'));
  await captureScreen('dictation-denied');
});

captureScreens('error tags', {}, async ({ page, t, captureScreen, openRoute, pressButton }) => {
  await openRoute('ErrorTags');
  await pressButton(t('errorTags.newTag'));
  await page.getByRole('textbox').fill(t('common.errorTags.articles'));
  await pressButton(t('common.save'));
  await captureScreen('error-tags-duplicate');
  await page.getByRole('textbox').fill('Phrasal verbs');
  await pressButton(t('common.save'));
  await page.getByText(t('errorTags.added')).waitFor();
  await captureScreen('error-tags');
  await pressButton('Phrasal verbs');
  await captureScreen('error-tags-menu');
});
