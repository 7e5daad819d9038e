import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import type { ExportServices } from '@/lib/export/exportProject';

import { getChromiumLaunchOptions } from '../../packages/asset-generator/src/rendering/chromium';

async function printHtml(html: string, outputPath: string): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ offline: true });
    await page.setContent(html);
    await page.pdf({ path: outputPath, preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}

/** Returns services that write `project.<extension>` to `outputDirectory`, and print with headless Chromium. */
export function createNodeServices(outputDirectory: string): ExportServices {
  const getOutputPath = (fileName: string): string =>
    path.join(outputDirectory, `project${path.extname(fileName)}`);
  return {
    fileStorage: {
      async writeFile(fileName, chunks) {
        await writeFile(getOutputPath(fileName), chunks);
        return getOutputPath(fileName);
      },
      deleteFile: (filePath) => rm(filePath, { force: true }),
    },
    projectRepository: { loadImage: async () => null },
    pdfPrinter: {
      async printToFile({ html, fileName }) {
        await printHtml(html, getOutputPath(fileName));
        return getOutputPath(fileName);
      },
    },
  };
}
