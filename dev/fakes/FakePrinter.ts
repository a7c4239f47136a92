import { makeAutoObservable, observableShallow } from 'mobx';
import type { PrintDocument, Printer } from '../../src/services/Printer';

// Without an HTML renderer there are no pages, so the bytes are the PDF signature followed by the source.
const PDF_SIGNATURE = '%PDF-1.4\n';

/** Returns the HTML from which FakePrinter created `pdfBytes`. */
export function getPdfSource(pdfBytes: Uint8Array): string {
  return new TextDecoder().decode(pdfBytes).slice(PDF_SIGNATURE.length);
}

export class FakePrinter implements Printer {
  readonly printedDocuments: PrintDocument[] = [];

  constructor() {
    makeAutoObservable(this, { printedDocuments: observableShallow });
  }

  async createPdf({ html }: PrintDocument): Promise<Uint8Array> {
    return new TextEncoder().encode(PDF_SIGNATURE + html);
  }

  async print(printDocument: PrintDocument): Promise<void> {
    this.printedDocuments.push(printDocument);
  }
}
