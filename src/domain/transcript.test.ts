import { applySpeechResult, EMPTY_TRANSCRIPT, getTranscriptText } from './transcript';

function accumulateResults(results) {
  const transcript = results.reduce(
    (previousTranscript, { text, isFinal = false, timeMs = 0 }) =>
      applySpeechResult(previousTranscript, { text, isFinal }, timeMs),
    EMPTY_TRANSCRIPT,
  );
  return getTranscriptText(transcript);
}

test('replaces interim text with its revision', () => {
  expect(accumulateResults([{ text: 'page twenty five' }, { text: 'page 25' }])).toBe('page 25');
});

test('joins final segments', () => {
  const text = accumulateResults([
    { text: 'past tense', isFinal: true },
    { text: ' homework', isFinal: true },
  ]);

  expect(text).toBe('past tense homework');
});

test('keeps interim text that restarts after a pause', () => {
  expect(accumulateResults([{ text: 'subjunctive' }, { text: 'homework', timeMs: 3000 }])).toBe(
    'subjunctive homework',
  );
});

test('keeps interim text that restarts with the same first word', () => {
  expect(accumulateResults([{ text: 'we did past tense' }, { text: 'we' }])).toBe('we did past tense we');
});

test('does not repeat interim text that continues after a pause', () => {
  expect(accumulateResults([{ text: 'we did' }, { text: 'We did tenses', timeMs: 3000 }])).toBe(
    'We did tenses',
  );
});

test('keeps interim text when the final result is empty', () => {
  expect(accumulateResults([{ text: 'past tense' }, { text: '', isFinal: true }])).toBe('past tense');
});
