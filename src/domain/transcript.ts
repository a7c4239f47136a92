import { SECOND_MS } from './localDate';
import { normalizeText } from './normalizeText';

export interface SpeechResult {
  /** The whole current segment. It replaces the previous interim result. */
  text: string;
  isFinal: boolean;
}

export interface Transcript {
  finalText: string;
  interimText: string;
  updatedAtMs: number;
}

export const EMPTY_TRANSCRIPT: Transcript = { finalText: '', interimText: '', updatedAtMs: 0 };

const MIN_PAUSE_MS = SECOND_MS;
const MAX_REVISION_SHRINK_FACTOR = 3;

export function getTranscriptText({ finalText, interimText }: Transcript): string {
  return `${finalText} ${interimText}`.trim();
}

/** Keeps the interim text, for a recognition that ends without a final result. */
export function finalizeTranscript(transcript: Transcript): Transcript {
  return { ...transcript, finalText: getTranscriptText(transcript), interimText: '' };
}

function splitWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** iOS can restart the interim text after a pause without reporting the earlier text as final. */
function isRestart(transcript: Transcript, result: SpeechResult, nowMs: number): boolean {
  const previousWords = splitWords(transcript.interimText);
  const words = splitWords(result.text);
  if (previousWords.length > words.length * MAX_REVISION_SHRINK_FACTOR) return true;

  const hasPaused = !result.isFinal && nowMs - transcript.updatedAtMs >= MIN_PAUSE_MS;
  return hasPaused && (words[0] !== previousWords[0] || words.length < previousWords.length);
}

export function applySpeechResult(transcript: Transcript, result: SpeechResult, nowMs: number): Transcript {
  const { finalText } = isRestart(transcript, result, nowMs) ? finalizeTranscript(transcript) : transcript;
  const nextTranscript = { finalText, interimText: result.text.trim(), updatedAtMs: nowMs };
  return result.isFinal ? finalizeTranscript(nextTranscript) : nextTranscript;
}
