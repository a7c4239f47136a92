export interface ViewCapture {
  /** Returns PNG bytes. `view` is the instance of a mounted, opaque View with `collapsable={false}`. */
  captureView(view: object): Promise<Uint8Array>;
}
