import {
  type Bounds,
  type Dimension,
  expandBounds,
  getBounds,
  getDimensionLine,
  getDistance,
  getFloorEntities,
  interpolatePoint,
  type Note,
  type Project,
  TOLERANCE,
} from '@atrio/engine';

import { getDimensionText } from '../primitives/expandDimension';
import { measureText } from '../primitives/measureText';
import type { DimensionPrimitive, Primitive } from '../primitives/primitive';
import { getLabelBounds, LabelLayout } from './labelLayout';
import type { PlanOptions, SymbolOptions } from './planOptions';
import { drawDimension, drawDimensionEnds } from './symbols/dimensionSymbol';
import { drawNote, getNoteBounds } from './symbols/noteSymbol';

type AnnotationOptions = SymbolOptions & Pick<PlanOptions, 'annotationMode'>;

/** A drawn note or kept dimension. */
interface AnnotationSymbol {
  primitives: Primitive[];
  /** No other label may cover it. */
  textBounds: Bounds;
  /** Other labels avoid them where they can. */
  lineBounds: Bounds[];
}

const COLLAPSED_NOTE_TEXT = '…';
const TEXT_POSITION_RATIOS = [0.5, 0.3, 0.7, 0.15, 0.85];
/** The bounds of a whole diagonal line would cover much free space. */
const LINE_PART_COUNT = 6;
/** A multiple of `textSize`. */
const LINE_CLEARANCE = 0.1;

function placeNote(note: Note, layout: LabelLayout, options: AnnotationOptions): AnnotationSymbol {
  const { textSize, annotationMode } = options;
  const isCollapsed = annotationMode === 'legible' && layout.overlapsLabel(getNoteBounds(note, textSize));
  const displayedNote = isCollapsed ? { ...note, text: COLLAPSED_NOTE_TEXT } : note;
  const textBounds = getNoteBounds(displayedNote, textSize);
  const isHidden = isCollapsed && layout.overlapsLabel(textBounds);
  layout.reserveBounds(textBounds);
  return { primitives: isHidden ? [] : drawNote(displayedNote, textSize), textBounds, lineBounds: [] };
}

export function getLineBounds(dimension: Dimension | DimensionPrimitive, textSize: number): Bounds[] {
  const line = getDimensionLine(dimension);
  return Array.from({ length: LINE_PART_COUNT }, (_, index) => {
    const ends = [index, index + 1].map((step) => interpolatePoint(...line, step / LINE_PART_COUNT));
    return expandBounds(getBounds(ends), LINE_CLEARANCE * textSize);
  });
}

/** Returns the positions that the text tries: along the line, and then beyond each end. */
function getTextPositionRatios({ start, end, text, textSize }: DimensionPrimitive): number[] {
  const overshoot =
    (measureText(text, textSize) + textSize) / 2 / Math.max(getDistance(start, end), TOLERANCE);
  return [...TEXT_POSITION_RATIOS, 1 + overshoot, -overshoot];
}

function placeDimension(
  project: Project,
  dimension: Dimension,
  layout: LabelLayout,
  options: AnnotationOptions,
): AnnotationSymbol {
  const centered = drawDimension(dimension, options);
  const primitive =
    getTextPositionRatios(centered)
      .map((textPositionRatio) => ({ ...centered, textPositionRatio }))
      .find((candidate) => layout.reserveText(getDimensionText(candidate))) ??
    (options.annotationMode === 'legible' ? { ...centered, text: '', textBacking: undefined } : centered);
  return {
    primitives: [primitive, ...drawDimensionEnds(project, dimension, options.textSize)],
    textBounds: getLabelBounds(getDimensionText(primitive)),
    lineBounds: getLineBounds(dimension, options.textSize),
  };
}

/** Returns the kept dimensions and the notes of a floor in painting order. They give way only to each other. */
export function drawAnnotations(
  project: Project,
  floorId: string,
  options: AnnotationOptions,
): AnnotationSymbol[] {
  const layout = new LabelLayout();
  const notes = getFloorEntities(project.notes, floorId).map((note) => placeNote(note, layout, options));
  const dimensions = getFloorEntities(project.dimensions, floorId).map((dimension) =>
    placeDimension(project, dimension, layout, options),
  );
  return [...dimensions, ...notes];
}
