import { createPrintDocument, type PageSize } from '@atrio/drawing';

import type { PdfPrinter } from '../services/pdfPrinter';

const POINTS_PER_MILLIMETER = 72 / 25.4;

/** Prints one page for each of `sheetSvgs`, and returns the URI of the PDF file. */
export function printSheetSvgs(
  pdfPrinter: PdfPrinter,
  sheetSvgs: string[],
  { title, fileName, page }: { title: string; fileName: string; page: PageSize },
): Promise<string> {
  const { width, height } = page;
  return pdfPrinter.printToFile({
    html: createPrintDocument(sheetSvgs, title, page),
    fileName,
    pageWidth: width * POINTS_PER_MILLIMETER,
    pageHeight: height * POINTS_PER_MILLIMETER,
  });
}
