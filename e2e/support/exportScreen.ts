import type { Page } from '@playwright/test';

import { type ExportFormat, getFileTypeName } from '../../apps/mobile/lib/export/exportOptions';
import { captureSharedFile, getTexts, selectOption, tapButton } from './projects';

/** Opens the Export screen from the plan editor. */
export async function openExportScreen(page: Page) {
  await tapButton(page, getTexts().export.title);
  await page.getByRole('heading', { name: getTexts().export.title }).waitFor();
}

export async function selectFormat(page: Page, format: ExportFormat) {
  await selectOption(page, getTexts().export.formats[format].title);
}

export async function startExport(page: Page, format: ExportFormat) {
  await selectFormat(page, format);
  await tapButton(page, getTexts().export.start.replace('{{format}}', getFileTypeName(format)));
}

/** Returns the file that the share sheet receives. For a PDF, the stand-in printer returns the HTML. */
export function exportFile(page: Page, format: ExportFormat) {
  return captureSharedFile(page, () => startExport(page, format));
}
