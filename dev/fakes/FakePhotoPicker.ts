import type { PhotoPicker } from '../../src/services/PhotoPicker';

export class FakePhotoPicker implements PhotoPicker {
  /** The tutor's choice. The default cancels, and the preview replaces it with the browser's file dialog. */
  selectPhoto: () => Promise<string | null> = async () => null;

  pickPhoto(): Promise<string | null> {
    return this.selectPhoto();
  }
}
