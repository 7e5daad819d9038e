import { type Bounds, flatMapInSteps, runSubtask, splitIntoBatches, type Task } from '@atrio/engine';

import type { PageSize } from '../sheets/paper';
import type { Sheet } from '../sheets/sheet';
import { escapeMarkup, formatSvgElements } from './formatSvg';

/** A sheet as tall as its page would overflow onto a blank one, so this many millimeters of its margin are cut. */
const PAGE_CLEARANCE = 2;
const DRAWING_PROGRESS = 0.9;
const PRIMITIVES_PER_STEP = 50;

export interface SheetImage {
  bounds: Bounds;
  jpegBase64: string;
}

function formatSvgImage({ bounds: { minX, minY, maxX, maxY }, jpegBase64 }: SheetImage): string {
  const frame = `x="${minX}" y="${-maxY}" width="${maxX - minX}" height="${maxY - minY}"`;
  // The printer's web view cannot read the app's files.
  return `<image ${frame} preserveAspectRatio="none" href="data:image/jpeg;base64,${jpegBase64}"/>`;
}

/** Draws `sheet` over `images` as an SVG element whose user unit is the millimeter. */
export function* renderSheetSvg(sheet: Sheet, images: SheetImage[] = []): Task<string> {
  const { width, height } = sheet.page;
  const primitives = yield* runSubtask(sheet.draw(), 0, DRAWING_PROGRESS);
  const formatTask = flatMapInSteps(splitIntoBatches(primitives, PRIMITIVES_PER_STEP), (batch) =>
    batch.map(formatSvgElements),
  );
  const elements = yield* runSubtask(formatTask, DRAWING_PROGRESS, 1);
  return `<svg viewBox="0 ${-height} ${width} ${height - PAGE_CLEARANCE}">${images.map(formatSvgImage).concat(elements).join('')}</svg>`;
}

/** Returns the HTML that prints each of `sheetSvgs` across the whole width of its own page. It loads no resource. */
export function createPrintDocument(sheetSvgs: string[], title: string, { width, height }: PageSize): string {
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<title>${escapeMarkup(title)}</title>
<style>
@page { size: ${width}mm ${height}mm; margin: 0; }
body { margin: 0; font-family: Helvetica, Arial, sans-serif; text-rendering: geometricPrecision; }
svg { display: block; width: 100%; break-inside: avoid; }
svg { fill: none; fill-rule: evenodd; stroke-linecap: round; stroke-linejoin: round; }
svg + svg { break-before: page; }
</style>
</head>
<body>${sheetSvgs.join('')}</body>
</html>`;
}
