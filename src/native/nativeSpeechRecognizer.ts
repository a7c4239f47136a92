import { ExpoSpeechRecognitionModule, type ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import type {
  Recognition,
  RecognitionRequest,
  SpeechFailure,
  SpeechRecognizer,
} from '../services/SpeechRecognizer';

// Apple documents this limit for SFSpeechRecognitionRequest.contextualStrings.
const MAX_CONTEXTUAL_STRING_COUNT = 100;

const FAILURES_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFailure>> = {
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  'language-not-supported': 'languageUnavailable',
  'service-not-allowed': 'languageUnavailable',
  'not-allowed': 'permissionDenied',
};

function startRecognition({ localeTag, contextualStrings, onResult }: RecognitionRequest): Recognition {
  let state: 'starting' | 'running' | 'ended' = 'starting';
  let isStopRequested = false;

  const completion = new Promise<SpeechFailure | null>((resolve) => {
    function endRecognition(failure: SpeechFailure | null): void {
      state = 'ended';
      subscriptions.forEach((subscription) => subscription.remove());
      resolve(failure);
    }

    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('start', () => {
        state = 'running';
        if (isStopRequested) ExpoSpeechRecognitionModule.stop();
      }),
      ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) =>
        onResult({ text: results[0]?.transcript ?? '', isFinal }),
      ),
      // iOS reports a failed initialization without an "end" event.
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) =>
        endRecognition(FAILURES_BY_ERROR_CODE[error] ?? 'interrupted'),
      ),
      ExpoSpeechRecognitionModule.addListener('end', () => endRecognition(null)),
    ];
  });

  ExpoSpeechRecognitionModule.start({
    lang: localeTag,
    // iOS honors this for every locale only with patches/expo-speech-recognition.
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    maxAlternatives: 1,
    iosTaskHint: 'dictation',
    contextualStrings: contextualStrings.slice(0, MAX_CONTEXTUAL_STRING_COUNT),
  });

  return {
    completion,
    stopRecognition() {
      // On iOS, a stop that overtakes the asynchronous start would leave the microphone on.
      if (state === 'running' && !isStopRequested) ExpoSpeechRecognitionModule.stop();
      isStopRequested = true;
    },
  };
}

export const nativeSpeechRecognizer: SpeechRecognizer = {
  // The list is empty below Android 13, where the package would use the network recognizer.
  listInstalledLocales: async () =>
    (await ExpoSpeechRecognitionModule.getSupportedLocales({})).installedLocales,
  startRecognition,
};
