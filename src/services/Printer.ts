export interface PrintDocument {
  /** Self-contained, because the print renderers cannot load local files. */
  html: string;
  widthPoints: number;
  heightPoints: number;
  /** Applies to all four sides. It must equal the margin of the `@page` rule in `html`. */
  marginPoints: number;
}

export interface Printer {
  createPdf(printDocument: PrintDocument): Promise<Uint8Array>;
  /** Opens the system's print dialog. Also resolves when the tutor cancels. */
  print(printDocument: PrintDocument): Promise<void>;
}
