import type { WindowStyle } from '@atrio/catalog';
import {
  createDepthRange,
  getShutterWidth,
  getWindowBayCount,
  type OpeningSize,
  SILL_PROJECTION,
} from '@atrio/engine';

import type { Primitive } from '../../primitives/primitive';
import { DASHED_HAIRLINE, type OpeningPen } from './openingPen';

const MULLION_WIDTH = 0.05;
const SHUTTER_THICKNESS = 0.06;
const AWNING_PROJECTION = 0.3;
/** Distance of a sash's track from the center of the wall, as a fraction of the wall's thickness. */
const TRACK_DEPTH_RATIO = 1 / 6;

/** Returns the depth of each line of glass in one bay. */
function getGlassDepths({ operation }: WindowStyle, bayIndex: number, wallThickness: number): number[] {
  const trackDepth = wallThickness * TRACK_DEPTH_RATIO;
  if (operation === 'sash') return [-trackDepth, trackDepth];
  if (operation === 'sliding') return [bayIndex % 2 === 0 ? trackDepth : -trackDepth];
  return [0];
}

export function drawWindow(
  pen: OpeningPen,
  style: WindowStyle,
  { width, wallThickness }: OpeningSize,
): Primitive[] {
  const outerDepth = -wallThickness / 2;
  const bayCount = getWindowBayCount(style, width);
  const bayWidth = width / bayCount;
  const primitives: Primitive[] = [];

  if (style.hasSillBoard) {
    primitives.push(
      pen.drawRectangle(
        [-SILL_PROJECTION, width + SILL_PROJECTION],
        [outerDepth - SILL_PROJECTION, outerDepth],
        { lineWeight: 'hairline' },
      ),
    );
  }
  if (style.hasShutters) {
    const shutterWidth = getShutterWidth(width);
    for (const x of [-shutterWidth, width]) {
      primitives.push(pen.drawRectangle([x, x + shutterWidth], [outerDepth - SHUTTER_THICKNESS, outerDepth]));
    }
  }
  primitives.push(pen.drawRectangle([0, width], createDepthRange(0, wallThickness)));

  for (let bayIndex = 0; bayIndex < bayCount; bayIndex++) {
    const startX = bayIndex * bayWidth;
    const endX = startX + bayWidth;
    for (const depth of getGlassDepths(style, bayIndex, wallThickness)) {
      primitives.push(
        pen.drawLine(
          [
            [startX, depth],
            [endX, depth],
          ],
          { isDashed: style.glazing === 'stained' },
        ),
      );
    }
    if (bayIndex > 0) {
      primitives.push(
        pen.drawRectangle(
          [startX - MULLION_WIDTH / 2, startX + MULLION_WIDTH / 2],
          createDepthRange(0, wallThickness / 2),
          { fill: 'layer', lineWeight: 'hairline' },
        ),
      );
    }
    if (style.operation === 'awning') {
      primitives.push(
        pen.drawLine(
          [
            [startX, outerDepth],
            [startX + bayWidth / 2, outerDepth - AWNING_PROJECTION],
            [endX, outerDepth],
          ],
          DASHED_HAIRLINE,
        ),
      );
    }
  }
  return primitives;
}
