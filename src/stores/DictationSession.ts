import { makeAutoObservable, observableRef } from 'mobx';
import {
  applySpeechResult,
  EMPTY_TRANSCRIPT,
  finalizeTranscript,
  getTranscriptText,
  type SpeechResult,
} from '../domain/transcript';
import type { Services } from '../services/Services';
import type { Recognition, RecognitionRequest, SpeechFailure } from '../services/SpeechRecognizer';

/** One transcript, accumulated over any number of recognitions. */
export class DictationSession {
  failure: SpeechFailure | null = null;
  private transcript = EMPTY_TRANSCRIPT;
  private recognition: Recognition | null = null;
  private latestCommandId = 0;

  constructor(private readonly services: Pick<Services, 'speechRecognizer' | 'clock'>) {
    makeAutoObservable<this, 'services' | 'recognition' | 'latestCommandId'>(
      this,
      { services: false, latestCommandId: false, recognition: observableRef },
      { autoBind: true },
    );
  }

  get isListening(): boolean {
    return this.recognition !== null;
  }

  get text(): string {
    return getTranscriptText(this.transcript);
  }

  /** Ends a running recognition first. A later start or stop supersedes this one. */
  async startListening(request: Omit<RecognitionRequest, 'onResult'>): Promise<void> {
    const stopPromise = this.stopListening();
    const commandId = this.latestCommandId;
    await stopPromise;
    if (commandId === this.latestCommandId) this.beginRecognition(request);
  }

  /** Resolves when `text` holds the last result. */
  async stopListening(): Promise<void> {
    this.latestCommandId += 1;
    const { recognition } = this;
    recognition?.stopRecognition();
    await recognition?.completion;
  }

  private beginRecognition(request: Omit<RecognitionRequest, 'onResult'>): void {
    this.failure = null;
    this.recognition = this.services.speechRecognizer.startRecognition({
      ...request,
      onResult: this.addResult,
    });
    void this.recognition.completion.then(this.endRecognition);
  }

  private addResult(result: SpeechResult): void {
    this.transcript = applySpeechResult(this.transcript, result, this.services.clock.getNowMs());
  }

  private endRecognition(failure: SpeechFailure | null): void {
    this.recognition = null;
    this.transcript = finalizeTranscript(this.transcript);
    // Silence after speech is how Android ends a recognition, and is not a failure.
    this.failure = failure === 'noSpeech' && this.text !== '' ? null : failure;
  }
}
