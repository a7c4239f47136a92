import type { SpeechRecognizer } from '../services/SpeechRecognizer';

// SKELETON
export const nativeSpeechRecognizer = {} as SpeechRecognizer;
