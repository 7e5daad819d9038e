import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfPrinter, PrintJob } from '../services/pdfPrinter';
import { guardModuleWrite, reserveTemporaryFile } from './temporaryFiles';

async function printNamedFile({ html, fileName, pageWidth, pageHeight }: PrintJob): Promise<string> {
  const { uri } = await printToFileAsync({
    html,
    width: Math.round(pageWidth),
    height: Math.round(pageHeight),
    margins: { left: 0, top: 0, right: 0, bottom: 0 },
    // Android otherwise applies the system's text size to the page.
    textZoom: 100,
  });
  const namedFile = reserveTemporaryFile(fileName);
  await new File(uri).move(namedFile);
  return namedFile.uri;
}

export const devicePdfPrinter: PdfPrinter = {
  printToFile: (job) => guardModuleWrite('Print', job.html.length, () => printNamedFile(job)),
};
