export const MAX_PHOTO_SIDE_PIXELS = 1400;

export interface PhotoPicker {
  /** Resolves to a data URI of the photo, downscaled to MAX_PHOTO_SIDE_PIXELS, or to null on cancel. */
  pickPhoto(): Promise<string | null>;
}
