import { getDocumentAsync } from 'expo-document-picker';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { nativeFilePicker } from './nativeFilePicker';
import { nativePrinter } from './nativePrinter';
import { nativeSharing } from './nativeSharing';
import { nativeViewCapture } from './nativeViewCapture';

const mockContentsByUri = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...segments) {
    const uri = segments.join('/');
    return {
      uri,
      exists: mockContentsByUri.has(uri),
      size: mockContentsByUri.get(uri)?.length ?? 0,
      bytes: async () => mockContentsByUri.get(uri),
      write: (contents) => mockContentsByUri.set(uri, contents),
      delete: () => mockContentsByUri.delete(uri),
      create({ overwrite } = {}) {
        if (mockContentsByUri.has(uri) && !overwrite) throw new Error(`${uri} already exists`);
      },
    };
  },
}));

const TEMPORARY_URI = 'file:///cache/output';
const FILE_BYTES = Uint8Array.of(1, 2, 3);

beforeEach(() => {
  mockContentsByUri.clear();
  mockContentsByUri.set(TEMPORARY_URI, FILE_BYTES);
});

describe('nativePrinter', () => {
  const printDocument = { html: '<p>Hola</p>', widthPoints: 595, heightPoints: 842, marginPoints: 44 };

  beforeEach(() => printToFileAsync.mockResolvedValue({ uri: TEMPORARY_URI }));

  test('passes the page size and margins', async () => {
    await nativePrinter.createPdf(printDocument);

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Hola</p>',
      width: 595,
      height: 842,
      margins: { top: 44, right: 44, bottom: 44, left: 44 },
      textZoom: 100,
    });
  });

  test('returns the PDF and leaves no temporary file', async () => {
    expect(await nativePrinter.createPdf(printDocument)).toBe(FILE_BYTES);
    expect(mockContentsByUri.size).toBe(0);
  });

  test('resolves when the iOS print dialog is dismissed', async () => {
    printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(nativePrinter.print(printDocument)).resolves.toBeUndefined();
  });

  test('rejects when the print job fails', async () => {
    printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });

    await expect(nativePrinter.print(printDocument)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
  });
});

describe('nativeViewCapture', () => {
  test.each([
    ['a path, as on iOS', '/cache/output'],
    ['a URI, as on Android', TEMPORARY_URI],
  ])('reads the image from %s', async (_description, location) => {
    captureRef.mockResolvedValue(location);

    expect(await nativeViewCapture.captureView({})).toBe(FILE_BYTES);
  });

  test('rejects when the view cannot be captured', async () => {
    captureRef.mockRejectedValue(new Error('findNodeHandle failed'));

    await expect(nativeViewCapture.captureView({})).rejects.toThrow('findNodeHandle failed');
  });
});

describe('nativeSharing', () => {
  const file = { fileName: 'Report.pdf', mimeType: 'application/pdf', contents: FILE_BYTES };

  test('resolves when the text share sheet is dismissed', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await nativeSharing.shareText('Hola');

    expect(Share.share).toHaveBeenCalledWith({ message: 'Hola' });
  });

  test('shares a file under its name, replacing an earlier copy', async () => {
    mockContentsByUri.set('file:///cache/Report.pdf', 'earlier');

    await nativeSharing.shareFile(file);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/Report.pdf', { mimeType: 'application/pdf' });
    expect(mockContentsByUri.get('file:///cache/Report.pdf')).toBe(FILE_BYTES);
  });

  test('rejects when the share sheet cannot open', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));

    await expect(nativeSharing.shareFile(file)).rejects.toThrow('Another share request');
  });
});

describe('nativeFilePicker', () => {
  test('resolves to null on cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeFilePicker.pickFile()).toBeNull();
  });

  test('takes the size from the copy, because a provider may omit it', async () => {
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: TEMPORARY_URI, name: 'list.csv' }],
    });

    const file = await nativeFilePicker.pickFile();

    expect(file).toMatchObject({ fileName: 'list.csv', sizeBytes: 3 });
    expect(await file.readBytes()).toBe(FILE_BYTES);
  });

  test('rejects on a picker error instead of reporting a cancel', async () => {
    getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document.'));

    await expect(nativeFilePicker.pickFile()).rejects.toThrow('Failed to read');
  });
});
