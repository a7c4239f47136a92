import type { ViewCapture } from '../../src/services/ViewCapture';

/** A white PNG of one pixel. */
const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGP4DwABAQEAsTj2FAAAAABJRU5ErkJggg==';

export class FakeViewCapture implements ViewCapture {
  async captureView(view: object): Promise<Uint8Array> {
    if (!view) throw new Error(`findNodeHandle failed to resolve view=${view}`);
    return Uint8Array.from(atob(PNG_BASE64), (character) => character.charCodeAt(0));
  }
}
