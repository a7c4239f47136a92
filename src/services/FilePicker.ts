export interface PickedFile {
  fileName: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Offers every file type, because providers report unreliable MIME types. Resolves to null on cancel. */
  pickFile(): Promise<PickedFile | null>;
}
