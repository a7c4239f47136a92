import { makeAutoObservable } from 'mobx';
import type { SpeechResult } from '../../src/domain/transcript';
import type {
  Recognition,
  RecognitionRequest,
  SpeechFailure,
  SpeechRecognizer,
} from '../../src/services/SpeechRecognizer';
import type { FakeDependencies } from './FakeDependencies';

export const FAKE_SPEECH_LOCALES = ['en-GB', 'es-ES', 'fr-FR'];

interface FakeSpeechState {
  installedLocales: string[];
  /** What each recognition hears. Each line is one segment. */
  transcript: string;
  /** Ends each recognition after the transcript, without a final result. */
  failure: SpeechFailure | null;
}

export class FakeSpeechRecognizer implements SpeechRecognizer {
  readonly state: FakeSpeechState = {
    installedLocales: FAKE_SPEECH_LOCALES,
    transcript: 'We did the past tense.\nMistakes: prepositions.\nHomework page 12, next time subjunctive.',
    failure: null,
  };
  /** The request of the running recognition. */
  activeRequest: RecognitionRequest | null = null;
  private resolveCompletion: ((failure: SpeechFailure | null) => void) | null = null;

  constructor(private readonly dependencies: FakeDependencies) {
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false });
  }

  async listInstalledLocales(): Promise<string[]> {
    return [...this.state.installedLocales];
  }

  startRecognition(request: RecognitionRequest): Recognition {
    if (this.activeRequest) return { completion: Promise.resolve('interrupted'), stopRecognition() {} };

    this.activeRequest = request;
    const completion = new Promise<SpeechFailure | null>((resolve) => {
      this.resolveCompletion = resolve;
    });
    const resolveCompletion = this.resolveCompletion;
    void Promise.resolve().then(() => this.recognizeTranscript(request));
    return {
      completion,
      stopRecognition: () => {
        if (this.resolveCompletion === resolveCompletion) this.endRecognition(null);
      },
    };
  }

  updateState(changes: Partial<FakeSpeechState>): void {
    Object.assign(this.state, changes);
  }

  emitResult(result: SpeechResult): void {
    this.activeRequest?.onResult(result);
  }

  endRecognition(failure: SpeechFailure | null): void {
    this.activeRequest = null;
    this.resolveCompletion?.(failure);
  }

  private recognizeTranscript({ localeTag }: RecognitionRequest): void {
    const { installedLocales, transcript, failure } = this.state;
    if (this.dependencies.permissions.state.microphone !== 'granted')
      return this.endRecognition('permissionDenied');
    if (!installedLocales.includes(localeTag)) return this.endRecognition('languageUnavailable');

    // The last segment stays interim, as it does while the speaker has not paused.
    const segments = transcript.split('\n').filter((segment) => segment !== '');
    segments.forEach((text, index) => this.emitResult({ text, isFinal: index < segments.length - 1 }));
    if (failure) this.endRecognition(failure);
  }
}
