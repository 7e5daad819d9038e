import { drawOpening, type Primitive } from '@atrio/drawing';
import {
  findWallCurve,
  findWallGeometry,
  getCornerDistances,
  getLeftNormal,
  getOpeningOutline,
  getWallDirection,
  getWallPoint,
  offsetPoint,
  type Opening,
  type Point,
  scaleVector,
  type Segment,
  TOLERANCE,
  updateOpening,
  type Wall,
} from '@atrio/engine';

import type { EditorContext, PreviewLabel, ToolPreview } from '../editorTool';
import { measurePillLength } from '../labelPlacement';
import { createLengthLabel, createLinePreview, createOutlinePreview } from '../previewShapes';

/** The part of a wall between an opening and a corner. */
interface CornerGap {
  /** On the wall's axis. */
  segment: Segment;
  /** Beside the wall, opposite the opening's swing. */
  dimensionLine: Segment;
  /** Unit vector from `segment` to `dimensionLine`. */
  direction: Point;
  /** Returns the center of a label of `labelLength`, which may extend past the corner, but not past the jamb. */
  getLabelPosition: (labelLength: number) => Point;
  /** Returns the offset of the opening at which the gap has `length`. */
  getOffset: (length: number) => number;
}

// Sizes are in screen points.
const HIGHLIGHT_MARGIN = 4;
const DIMENSION_LINE_GAP = 8;
const TICK_HALF_LENGTH = 4;

function getCornerGaps(
  opening: Opening,
  wall: Wall,
  { project, metersPerPoint }: EditorContext,
): CornerGap[] {
  if (findWallCurve(project, wall.id)) return [];
  const { offset, width } = opening;
  const corners = getCornerDistances(project, wall, offset + width / 2);
  const gaps = [
    { start: corners.start, end: offset, getOffset: (length: number) => corners.start + length },
    { start: offset + width, end: corners.end, getOffset: (length: number) => corners.end - length - width },
  ];
  const direction = scaleVector(getLeftNormal(getWallDirection(wall)), opening.swingSide === 'left' ? -1 : 1);
  const lineOffset = wall.thickness / 2 + DIMENSION_LINE_GAP * metersPerPoint;
  const getLinePoint = (distance: number): Point =>
    offsetPoint(getWallPoint(wall, distance), direction, lineOffset);
  return gaps
    .filter(({ start, end }) => end - start > -TOLERANCE)
    .map(({ start, end, getOffset }) => ({
      segment: [getWallPoint(wall, start), getWallPoint(wall, end)],
      dimensionLine: [getLinePoint(start), getLinePoint(end)],
      direction,
      getLabelPosition: (labelLength) => {
        const halfLength = Math.max(labelLength, end - start) / 2;
        return getLinePoint(end === offset ? end - halfLength : start + halfLength);
      },
      getOffset,
    }));
}

/** Returns the distances from `opening` to the corners on both sides. Typing one slides the opening. */
export function createCornerLabels(opening: Opening, wall: Wall, context: EditorContext): PreviewLabel[] {
  return getCornerGaps(opening, wall, context).map((gap) => {
    const label = createLengthLabel(...gap.dimensionLine, context.displayFormat);
    return {
      text: label.text,
      position: gap.getLabelPosition(measurePillLength(label) * context.metersPerPoint),
      direction: gap.direction,
      lengthEdit: {
        title: 'editor:lengthDialog.corner',
        segment: gap.segment,
        createCommand: (length) => (project) =>
          updateOpening(project, opening.id, { offset: gap.getOffset(length) }),
      },
    };
  });
}

/** Returns an outline that stands out from the wall, and the dimension lines of `createCornerLabels`. */
export function createOpeningHighlight(opening: Opening, wall: Wall, context: EditorContext): Primitive[] {
  const thickness = wall.thickness + 2 * HIGHLIGHT_MARGIN * context.metersPerPoint;
  const tickOffsets = [-1, 1].map((sign) => sign * TICK_HALF_LENGTH * context.metersPerPoint);
  const lines = getCornerGaps(opening, wall, context).flatMap(({ dimensionLine, direction }) => [
    [...dimensionLine],
    ...dimensionLine.map((end) => tickOffsets.map((offset) => offsetPoint(end, direction, offset))),
  ]);
  return [
    createOutlinePreview(getOpeningOutline(opening, { ...wall, thickness })),
    ...lines.map((points) => createLinePreview(points, 'medium')),
  ];
}

export function getOpeningPreview(opening: Opening, wall: Wall, context: EditorContext): ToolPreview {
  const exteriorSide = findWallGeometry(context.project, wall.id)?.exteriorSide ?? null;
  return {
    primitives: [
      ...createOpeningHighlight(opening, wall, context),
      ...drawOpening(opening, wall, exteriorSide),
    ],
    labels: createCornerLabels(opening, wall, context),
  };
}
