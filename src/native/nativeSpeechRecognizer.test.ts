import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { readFileSync } from 'node:fs';
import { nativeSpeechRecognizer } from './nativeSpeechRecognizer';

jest.mock('expo-speech-recognition', () => {
  const emitter = new (require('node:events').EventEmitter)();
  return {
    ExpoSpeechRecognitionModule: {
      emitter,
      addListener(eventName, listener) {
        emitter.on(eventName, listener);
        return { remove: () => emitter.off(eventName, listener) };
      },
      start: jest.fn(),
      stop: jest.fn(),
      getSupportedLocales: async () => ({ locales: ['en-US', 'fr-FR'], installedLocales: ['en-US'] }),
    },
  };
});

const { emitter, start, stop } = ExpoSpeechRecognitionModule;

function startRecognition(overrides = {}) {
  return nativeSpeechRecognizer.startRecognition({
    localeTag: 'en-US',
    contextualStrings: [],
    onResult: jest.fn(),
    ...overrides,
  });
}

function readIosSource(fileName) {
  return readFileSync(`node_modules/expo-speech-recognition/ios/${fileName}`, 'utf8');
}

afterEach(() => {
  emitter.removeAllListeners();
  jest.clearAllMocks();
});

test('lists only the installed locales', async () => {
  expect(await nativeSpeechRecognizer.listInstalledLocales()).toEqual(['en-US']);
});

test('requires on-device recognition', () => {
  startRecognition();

  expect(start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'en-US', requiresOnDeviceRecognition: true }),
  );
});

test('passes at most 100 contextual strings', () => {
  startRecognition({ contextualStrings: Array(150).fill('homework') });

  expect(start.mock.calls[0][0].contextualStrings).toHaveLength(100);
});

test.each([
  [[{ transcript: 'past tense' }], 'past tense'],
  [[], ''],
])('maps the results %j', (results, text) => {
  const onResult = jest.fn();
  startRecognition({ onResult });

  emitter.emit('result', { results, isFinal: true });

  expect(onResult).toHaveBeenCalledWith({ text, isFinal: true });
});

test.each([
  ['no-speech', 'noSpeech'],
  ['service-not-allowed', 'languageUnavailable'],
  ['not-allowed', 'permissionDenied'],
  ['audio-capture', 'interrupted'],
])('ends with the error %s as %s, without an end event', async (error, failure) => {
  const { completion } = startRecognition();

  emitter.emit('error', { error });

  expect(await completion).toBe(failure);
});

test('removes its listeners at the end', () => {
  startRecognition();

  emitter.emit('end');

  expect(emitter.eventNames()).toEqual([]);
});

test('defers a stop until the recognition has started', () => {
  startRecognition().stopRecognition();
  expect(stop).not.toHaveBeenCalled();

  emitter.emit('start');

  expect(stop).toHaveBeenCalledTimes(1);
});

describe('the installed iOS source is patched', () => {
  test('to throw for a locale without an on-device model', () => {
    expect(readIosSource('ExpoSpeechRecognizer.swift')).toMatch(
      /if options\.requiresOnDeviceRecognition && !recognizer\.supportsOnDeviceRecognition \{\s+throw /,
    );
  });

  test('to require on-device recognition unconditionally', () => {
    expect(readIosSource('ExpoSpeechRecognizer.swift')).not.toContain(
      'if recognizer.supportsOnDeviceRecognition {',
    );
  });

  test('to check on-device support for each locale', () => {
    expect(readIosSource('ExpoSpeechRecognitionModule.swift')).toContain(
      'SFSpeechRecognizer(locale: Locale(identifier: $0))?.supportsOnDeviceRecognition',
    );
  });
});
