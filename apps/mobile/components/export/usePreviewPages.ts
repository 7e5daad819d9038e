import { createSheets, type PageSize, type Sheet, type SheetImage } from '@atrio/drawing';
import { runInSlices } from '@atrio/engine';
import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback } from 'react';

import type { ExportFormat, ExportOptions } from '@/lib/export/exportOptions';
import type { PresentationSource } from '@/lib/export/presentationInput';
import {
  getImageFloor,
  layOutBrochure,
  layOutPlanImage,
  renderPageImages,
} from '@/lib/export/presentationPages';
import { createSheetLabels, loadSheetInput } from '@/lib/export/sheetInput';
import { type AsyncValue, useAsyncValue } from '@/lib/hooks/useAsyncValue';

import { recordSheet } from './rendering/pagePictures';
import { recordPresentationPlan } from './rendering/recordPresentationPlan';

type PreviewFormat = Extract<ExportFormat, 'pdf' | 'png' | 'brochure'>;
type PreviewOptions = Pick<
  ExportOptions<PreviewFormat>,
  'format' | 'paperName' | 'includesFurniture' | 'planStyle' | 'floorId'
>;

export interface PreviewPage {
  title: string;
  size: PageSize;
  scaleLabel?: string;
  /** Resolves to a picture in millimeters of `size`, with y up. */
  recordPicture(signal: AbortSignal): Promise<SkPicture>;
}

/** A format without pages of its own previews the PDF drawings. */
export function getPreviewFormat(format: ExportFormat): PreviewFormat {
  return format === 'png' || format === 'brochure' ? format : 'pdf';
}

function toPreviewPage(
  sheet: Sheet,
  renderImages?: (signal: AbortSignal) => Promise<SheetImage[]>,
): PreviewPage {
  return {
    title: sheet.title,
    size: sheet.page,
    scaleLabel: sheet.scale?.label,
    recordPicture: async (signal) =>
      recordSheet(await runInSlices(sheet.draw(), { signal }), (await renderImages?.(signal)) ?? []),
  };
}

async function loadPages(
  source: PresentationSource,
  options: PreviewOptions,
  signal: AbortSignal,
): Promise<PreviewPage[]> {
  switch (options.format) {
    case 'pdf': {
      const sheets = await runInSlices(createSheets(await loadSheetInput(source, options, signal)), {
        signal,
      });
      return sheets.map((sheet) => toPreviewPage(sheet));
    }
    case 'brochure':
      return (await runInSlices(layOutBrochure(source), { signal })).map((page) =>
        toPreviewPage(page, (pageSignal) => renderPageImages(source, page, { signal: pageSignal })),
      );
    case 'png': {
      const plan = await runInSlices(layOutPlanImage(source, options), { signal });
      return [
        {
          title: createSheetLabels(source).getFloorName(getImageFloor(source.project, options.floorId)),
          size: plan.page,
          recordPicture: (pageSignal) => recordPresentationPlan(source, plan, pageSignal),
        },
      ];
    }
  }
}

/** Lays out the pages that an export with `options` would have. Those of another format are never returned. */
export function usePreviewPages(
  source: PresentationSource,
  options: PreviewOptions,
): AsyncValue<PreviewPage[]> {
  const { format, paperName, includesFurniture, planStyle, floorId } = options;
  const result = useAsyncValue(
    useCallback(
      async (signal) => ({
        format,
        pages: await loadPages(source, { format, paperName, includesFurniture, planStyle, floorId }, signal),
      }),
      [source, format, paperName, includesFurniture, planStyle, floorId],
    ),
  );
  if (result.status !== 'loaded') return result;
  return result.value.format === format
    ? { ...result, value: result.value.pages }
    : { status: 'loading', reload: result.reload };
}
