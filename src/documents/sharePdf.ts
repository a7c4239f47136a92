import type { Services } from '../services/Services';
import type { NamedDocument } from './createPrintDocument';
import { formatFileName } from './formatFileName';

export async function sharePdf(
  { printer, sharing }: Pick<Services, 'printer' | 'sharing'>,
  namedDocument: NamedDocument,
): Promise<void> {
  await sharing.shareFile({
    fileName: formatFileName(namedDocument.baseName, 'pdf'),
    mimeType: 'application/pdf',
    contents: await printer.createPdf(namedDocument),
  });
}
