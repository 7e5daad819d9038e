import {
  expandBounds,
  formatArea,
  formatLength,
  formatPercent,
  getBoundaryClearances,
  getBounds,
  getBoundsCorners,
  getCrossProduct,
  getDirection,
  getPlotCoverage,
  getPlotSides,
  type Plot,
  type Point,
  type Project,
} from '@atrio/engine';

import { DIMENSION_TEXT_RATIO, fitDimension } from '../plan/fitDimension';
import type { SymbolOptions } from '../plan/planOptions';
import { measureText } from '../primitives/measureText';
import type { DimensionPrimitive, TextPrimitive } from '../primitives/primitive';
import type { DrawingInput } from './view';

// Lengths are multiples of `textSize`.
const SIDE_DIMENSION_GAP = 2;
const CAPTION_GAP = 4.5;
const ANNOTATION_DEPTH = 6;
const TEXT_PADDING = 0.5;
/** In meters. A building that is nearer stands on the boundary. */
const MIN_DIMENSIONED_CLEARANCE = 0.005;

function drawSideLengths(plot: Plot, options: SymbolOptions): DimensionPrimitive[] {
  return getPlotSides(plot).flatMap(({ segment: [start, end], outward }) => {
    const offset = getCrossProduct(getDirection(start, end), outward) * SIDE_DIMENSION_GAP * options.textSize;
    return fitDimension({ start, end, offset }, options) ?? [];
  });
}

/** The text is at the boundary, away from the building's own dimensions, and beyond it if it does not fit inside. */
function drawClearances(project: Project, plot: Plot, options: SymbolOptions): DimensionPrimitive[] {
  const textSize = options.textSize * DIMENSION_TEXT_RATIO;
  return getBoundaryClearances(project, plot)
    .filter(({ distance }) => distance > MIN_DIMENSIONED_CLEARANCE)
    .map(({ line: [start, end], distance }) => {
      const text = formatLength(distance, options.displayFormat);
      const halfWidth = measureText(text, textSize) / 2 + TEXT_PADDING * textSize;
      const textDistance =
        2 * halfWidth <= distance ? -halfWidth : halfWidth + SIDE_DIMENSION_GAP * options.textSize;
      const textPositionRatio = 1 + textDistance / distance;
      return {
        type: 'dimension',
        layer: 'dimensions',
        start,
        end,
        offset: 0,
        text,
        textSize,
        textPositionRatio,
      };
    });
}

/** Returns the length of each side of the plots, and its distance from the nearest building. */
export function drawPlotDimensions(project: Project, options: SymbolOptions): DimensionPrimitive[] {
  return project.plots.flatMap((plot) => [
    ...drawSideLengths(plot, options),
    ...drawClearances(project, plot, options),
  ]);
}

/** Returns the area and coverage of each plot as a line of text below it. */
export function drawPlotCaptions(
  { project, labels, displayFormat }: DrawingInput,
  textSize: number,
): TextPrimitive[] {
  return project.plots.map((plot) => {
    const { area, builtArea, coveragePercent } = getPlotCoverage(project, plot);
    const { minX, minY } = getBounds(plot.polygon);
    return {
      type: 'text',
      layer: 'plot',
      text: labels.getPlotCaption({
        area: formatArea(area, displayFormat),
        builtArea: formatArea(builtArea, displayFormat),
        coverage: formatPercent(coveragePercent, displayFormat.language),
      }),
      position: [minX, minY - CAPTION_GAP * textSize],
      size: textSize,
      rotation: 0,
      alignment: 'left',
      emphasis: 'strong',
    };
  });
}

/** Returns the points that a site plan must include to show the annotations of its plots. */
export function getPlotAnnotationExtent({ plots }: Project, textSize: number): Point[] {
  return plots.flatMap(({ polygon }) =>
    getBoundsCorners(expandBounds(getBounds(polygon), ANNOTATION_DEPTH * textSize)),
  );
}
