import { createQuoteSheets, renderSheetSvg } from '@atrio/drawing';
import { type BudgetFormat, type Project, type QuoteSection, runInSlices } from '@atrio/engine';

import { i18n } from '../i18n/i18n';
import type { PdfPrinter } from '../services/pdfPrinter';
import { OFFICE_PAPER_NAMES } from './exportOptions';
import { printSheetSvgs } from './printSheetSvgs';
import { createSheetLabels, formatSheetDate } from './sheetInput';

interface QuoteRequestJob {
  project: Project;
  sections: QuoteSection[];
  format: BudgetFormat;
  fileName: string;
}

/** Prints `sections` on office paper, and returns the URI of the PDF file. */
export async function printQuoteRequest(
  pdfPrinter: PdfPrinter,
  { project, sections, format, fileName }: QuoteRequestJob,
): Promise<string> {
  const { language } = format;
  const paperName = OFFICE_PAPER_NAMES[project.unit];
  const texts = i18n.getFixedT(language, 'budget')('quoteSheets', { returnObjects: true });
  const labels = createSheetLabels({ project, language });
  const input = {
    project,
    paperName,
    displayFormat: format,
    labels,
    dateText: formatSheetDate(language),
  } as const;
  const sheetSvgs: string[] = [];
  const sheets = await runInSlices(createQuoteSheets(input, sections, texts));
  for (const sheet of sheets) sheetSvgs.push(await runInSlices(renderSheetSvg(sheet)));
  return printSheetSvgs(pdfPrinter, sheetSvgs, { title: project.name, fileName, page: sheets[0].page });
}
