import {
  createFloorPlan,
  createMonochromePalette,
  drawSectionLine,
  PALETTES,
  type SectionLine,
} from '@atrio/drawing';
import type { SkPicture } from '@shopify/react-native-skia';

import type { PaintOptions } from '@/components/plan-editor/rendering/planPainter';
import { recordPlanPicture } from '@/components/plan-editor/rendering/recordPlanPicture';
import { overlayColors } from '@/constants/theme';
import { getMainFloor } from '@/lib/export/brochureViews';
import { createSheetLabels, type ExportSource } from '@/lib/export/sheetInput';

type PictureOptions = Omit<PaintOptions, 'palette'>;

/** In points. */
const TEXT_SIZE = 11;
const LINE_PALETTE = createMonochromePalette(PALETTES.standard, overlayColors.walls);

export function recordMainFloor(source: ExportSource, options: PictureOptions): SkPicture {
  const { project, language } = source;
  const primitives = createFloorPlan(project, getMainFloor(project).id, {
    displayFormat: { unitSystem: project.unit, language },
    textSize: TEXT_SIZE / options.scale,
    dimensionMode: 'none',
    getRoomName: createSheetLabels(source).getRoomName,
  });
  return recordPlanPicture({ ...options, palette: PALETTES.standard }, (painter) =>
    painter.paintPrimitives(primitives),
  );
}

export function recordSectionLines(lines: SectionLine[], options: PictureOptions): SkPicture {
  const primitives = lines.flatMap((line) => drawSectionLine(line, TEXT_SIZE / options.scale));
  return recordPlanPicture({ ...options, palette: LINE_PALETTE }, (painter) =>
    painter.paintPrimitives(primitives),
  );
}
