import { makeAutoObservable, observableShallow } from 'mobx';
import type { SharedFile, Sharing } from '../../src/services/Sharing';

export class FakeSharing implements Sharing {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: SharedFile[] = [];

  constructor() {
    makeAutoObservable(this, { sharedFiles: observableShallow });
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}
