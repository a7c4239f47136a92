// SKELETON
export type SpeechRecognizer = object;
