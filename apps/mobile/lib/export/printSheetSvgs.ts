import { createPrintDocument, PAPER_SIZES, type PaperName } from '@atrio/drawing';

import type { PdfPrinter } from '../services/pdfPrinter';

const POINTS_PER_MILLIMETER = 72 / 25.4;

/** Prints one page for each of `sheetSvgs`, and returns the URI of the PDF file. */
export function printSheetSvgs(
  pdfPrinter: PdfPrinter,
  sheetSvgs: string[],
  { title, fileName, paperName }: { title: string; fileName: string; paperName: PaperName },
): Promise<string> {
  const { width, height } = PAPER_SIZES[paperName];
  return pdfPrinter.printToFile({
    html: createPrintDocument(sheetSvgs, title, paperName),
    fileName,
    pageWidth: width * POINTS_PER_MILLIMETER,
    pageHeight: height * POINTS_PER_MILLIMETER,
  });
}
