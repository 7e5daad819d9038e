import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import type { Point } from '../../foundation/math/point';
import { createRectangle } from '../../foundation/math/polygon';
import { createDepthRange, type OpeningPart } from './openingPart';
import {
  clipOutline,
  countDivisions,
  createPanelPart,
  cropPanel,
  getPanelOutline,
  splitIntoColumns,
  splitIntoRows,
  type Panel,
} from './panel';

export const GLASS_THICKNESS = 0.01;
const BAR_HALF_WIDTH = 0.011;
const BAR_THICKNESS = 0.03;
const MAX_PANE_WIDTH = 0.34;
const MAX_PANE_HEIGHT = 0.42;
const FAN_BAR_ANGLES = [45, 90, 135];

export function createGlassPart(panel: Panel, centerDepth: number): OpeningPart {
  return createPanelPart(panel, createDepthRange(centerDepth, GLASS_THICKNESS), FIXTURE_APPEARANCES.glass.id);
}

/** Returns the bars that divide `panel` into small panes. */
export function createGlazingBars(panel: Panel, centerDepth: number, materialId: string): OpeningPart[] {
  const { minX, minY, maxX, maxY } = panel.bounds;
  const columns = splitIntoColumns(panel, countDivisions(maxX - minX, MAX_PANE_WIDTH)).slice(1);
  const rows = splitIntoRows(panel, countDivisions(maxY - minY, MAX_PANE_HEIGHT)).slice(1);
  return [
    ...columns.map(({ bounds }) =>
      cropPanel(panel, { minX: bounds.minX - BAR_HALF_WIDTH, maxX: bounds.minX + BAR_HALF_WIDTH }),
    ),
    ...rows.map(({ bounds }) =>
      cropPanel(panel, { minY: bounds.minY - BAR_HALF_WIDTH, maxY: bounds.minY + BAR_HALF_WIDTH }),
    ),
  ].map((bar) => createPanelPart(bar, createDepthRange(centerDepth, BAR_THICKNESS), materialId));
}

/** Returns the bars that radiate from the middle of the bottom edge of `panel`. */
export function createFanBars(panel: Panel, centerDepth: number, materialId: string): OpeningPart[] {
  const { minX, minY, maxX } = panel.bounds;
  const hub: Point = [(minX + maxX) / 2, minY];
  return FAN_BAR_ANGLES.map((angle) => ({
    outline: clipOutline(
      getPanelOutline(panel),
      createRectangle(hub, 2 * (maxX - minX), 2 * BAR_HALF_WIDTH, angle),
    ),
    depth: createDepthRange(centerDepth, BAR_THICKNESS),
    materialId,
  }));
}
