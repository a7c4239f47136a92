export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  contents: string | Uint8Array;
}

/** The share sheet. Each call also resolves when the tutor cancels, so a result never means "sent". */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
