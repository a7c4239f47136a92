import type { FilePicker, PickedFile } from '../../src/services/FilePicker';

export class FakeFilePicker implements FilePicker {
  /** The tutor's choice. The default cancels, and the preview replaces it with the browser's file dialog. */
  selectFile: () => Promise<PickedFile | null> = async () => null;

  pickFile(): Promise<PickedFile | null> {
    return this.selectFile();
  }

  setSelectedFile(fileName: string, fileBytes: Uint8Array): void {
    this.selectFile = async () => ({
      fileName,
      sizeBytes: fileBytes.length,
      readBytes: async () => fileBytes,
    });
  }
}
