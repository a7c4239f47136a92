import type { SpeechResult } from '../domain/transcript';

export const SPEECH_FAILURES = [
  'noSpeech',
  'languageUnavailable',
  'permissionDenied',
  'interrupted',
] as const;
export type SpeechFailure = (typeof SPEECH_FAILURES)[number];

export interface RecognitionRequest {
  localeTag: string;
  /** Phrases that the recognizer should favor. */
  contextualStrings: string[];
  onResult: (result: SpeechResult) => void;
}

export interface Recognition {
  /** Resolves after the last result, to the failure that ended the recognition or to null. Never rejects. */
  completion: Promise<SpeechFailure | null>;
  stopRecognition(): void;
}

/** Recognizes speech on the device only. One recognition runs at a time. */
export interface SpeechRecognizer {
  /** The BCP 47 tags of the locales that have an on-device model. */
  listInstalledLocales(): Promise<string[]>;
  startRecognition(request: RecognitionRequest): Recognition;
}
