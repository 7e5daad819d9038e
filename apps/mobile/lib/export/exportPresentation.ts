import { renderSheetSvg } from '@atrio/drawing';
import { runInSlices } from '@atrio/engine';

import { getFloorName } from '../i18n/elementNames';
import { i18n } from '../i18n/i18n';
import { createExportedFile, type ExportedFile, type ExportJob, type ExportServices } from './exportProject';
import { getExportTitle } from './exportTitle';
import type { PresentationSource } from './presentationInput';
import { getImageFloor, layOutBrochure, layOutPlanImage, renderPageImages } from './presentationPages';
import { printSheetSvgs } from './printSheetSvgs';

type PresentationJob = ExportJob & PresentationSource;

/** In pixels. */
const IMAGE_LONG_SIDE = 3000;

export function exportPlanImage(services: ExportServices, job: PresentationJob): Promise<ExportedFile> {
  const { project, language, options, pictureRenderer, signal } = job;
  const floorName = getFloorName(i18n.getFixedT(language, 'editor'), getImageFloor(project, options.floorId));
  return createExportedFile(services, job, `${getExportTitle(job)} - ${floorName}`, async (fileName) => {
    const onProgress = (progress: number): void => job.onProgress?.({ type: 'writing' }, progress);
    onProgress(0);
    const plan = await runInSlices(layOutPlanImage(job, options), { signal });
    const { width, height } = plan.page;
    const factor = IMAGE_LONG_SIDE / Math.max(width, height);
    const size = { width: Math.round(width * factor), height: Math.round(height * factor) };
    const bytes = await pictureRenderer.renderPlan(plan, size, 'png', { onProgress, signal });
    return services.fileStorage.writeFile(fileName, [bytes]);
  });
}

export function exportBrochure(services: ExportServices, job: PresentationJob): Promise<ExportedFile> {
  const { language, onProgress, signal } = job;
  const title = `${getExportTitle(job)} - ${i18n.getFixedT(language, 'export')('formats.brochure.title')}`;
  return createExportedFile(services, job, title, async (fileName) => {
    onProgress?.({ type: 'preparing' }, 0);
    const pages = await runInSlices(layOutBrochure(job), { signal });
    // The printing counts as one page.
    const stepCount = pages.length + 1;
    const pageSvgs: string[] = [];
    for (const [index, page] of pages.entries()) {
      const stage = { type: 'rendering', sheetNumber: index + 1, sheetCount: pages.length } as const;
      const images = await renderPageImages(job, page, {
        onProgress: (progress) => onProgress?.(stage, (index + progress) / stepCount),
        signal,
      });
      pageSvgs.push(await runInSlices(renderSheetSvg(page, images), { signal }));
    }
    onProgress?.({ type: 'writing' }, pages.length / stepCount);
    return printSheetSvgs(services.pdfPrinter, pageSvgs, { title, fileName, page: pages[0].page });
  });
}
