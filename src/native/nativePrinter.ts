import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import type { PrintDocument, Printer } from '../services/Printer';
import { consumeTemporaryFile } from './consumeTemporaryFile';

/** iOS rejects with this code when the print dialog is dismissed. */
const CANCELLATION_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

function createPrintOptions({
  html,
  widthPoints,
  heightPoints,
  marginPoints,
}: PrintDocument): FilePrintOptions {
  return {
    html,
    width: widthPoints,
    height: heightPoints,
    // Only iOS reads this option. Android reads the @page rule.
    margins: { top: marginPoints, right: marginPoints, bottom: marginPoints, left: marginPoints },
    // Android's WebView would otherwise apply the system's font scale to the page.
    textZoom: 100,
  };
}

export const nativePrinter: Printer = {
  async createPdf(printDocument) {
    const { uri } = await printToFileAsync(createPrintOptions(printDocument));
    return consumeTemporaryFile(uri);
  },
  async print(printDocument) {
    try {
      await printAsync(createPrintOptions(printDocument));
    } catch (error) {
      if ((error as { code?: string }).code !== CANCELLATION_ERROR_CODE) throw error;
    }
  },
};
