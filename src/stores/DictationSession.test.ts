import { createTestContext } from '../../test/createTestContext';
import { waitUntil } from '../../test/waitUntil';
import { DictationSession } from './DictationSession';

const REQUEST = { localeTag: 'en-GB', contextualStrings: [] };

async function createSession(speechState) {
  const { services } = await createTestContext();
  services.speechRecognizer.updateState(speechState);
  return { session: new DictationSession(services), speechRecognizer: services.speechRecognizer };
}

test('keeps interim text when the recognition fails', async () => {
  const { session } = await createSession({ transcript: 'past tense\nhomework', failure: 'interrupted' });

  await session.startListening(REQUEST);

  await waitUntil(() =>
    expect(session).toMatchObject({ failure: 'interrupted', text: 'past tense homework' }),
  );
});

test('appends a second recognition to the first', async () => {
  const { session, speechRecognizer } = await createSession({ transcript: 'past tense' });
  await session.startListening(REQUEST);
  speechRecognizer.updateState({ transcript: 'deberes página 8' });

  await session.startListening({ ...REQUEST, localeTag: 'es-ES' });

  await waitUntil(() =>
    expect(session).toMatchObject({ isListening: true, text: 'past tense deberes página 8' }),
  );
});

test('does not report silence after speech as a failure', async () => {
  const { session } = await createSession({ transcript: 'past tense', failure: 'noSpeech' });

  await session.startListening(REQUEST);

  await waitUntil(() =>
    expect(session).toMatchObject({ isListening: false, failure: null, text: 'past tense' }),
  );
});

test('leaves the microphone off when a stop directly follows a start', async () => {
  const { session, speechRecognizer } = await createSession({});

  await Promise.all([session.startListening(REQUEST), session.stopListening()]);

  expect(speechRecognizer.activeRequest).toBeNull();
});
