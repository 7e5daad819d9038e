import {
  type Bounds,
  findWallGeometry,
  flatMapInSteps,
  getBounds,
  getClippedOpeningSize,
  getDotProduct,
  getFloor,
  getSideSign,
  getWallPoint,
  groupItems,
  memoizeByReference,
  type Opening,
  type Point,
  type Task,
  toPoint3,
  type WallGeometry,
} from '@atrio/engine';

import type { FigureLayout } from '../dimensions/figureLayout';
import type { LabelLayout } from '../plan/labelLayout';
import { measureText } from '../primitives/measureText';
import type { Primitive } from '../primitives/primitive';
import type { DepthBuffer } from '../projections/depthBuffer';
import { toViewPoint, type ViewPlane } from '../projections/viewPlane';
import { createShape, createText, getRegularPolygon } from '../primitives/annotations';
import { getOpeningTypes } from './openingTypes';
import type { DrawingInput } from './view';

interface OpeningTag {
  bounds: Bounds;
  primitives: Primitive[];
}

interface TaggedOpening {
  tag: string;
  /** The part of the opening that is inside its wall. */
  opening: Opening;
  geometry: WallGeometry;
}

// Lengths are multiples of `textSize`.
const FONT_SIZE = 0.75;
const TEXT_PADDING = 0.3;
/** Where a plan tries to put a tag: from the wall's face, along the wall, and on the preferred side or the other. */
const PLAN_POSITIONS = [1.4, 2.2, 3.2, 4.4, 6]
  .flatMap((distance) => [0, 1, -1, 2, -2].map((shift) => ({ distance, shift })))
  .flatMap(({ distance, shift }) =>
    [1, -1].map((side) => ({ distance, shift, side, penalty: distance + Math.abs(shift) - side })),
  )
  .sort((a, b) => a.penalty - b.penalty);
/** In an elevation, a tag would cover a smaller opening. */
const MIN_TAGGED_SIZE = 3;

/** As an `obstacle`, a tag has few corners, which keeps overlap tests fast. */
const CORNER_COUNTS = { door: 32, window: 6, obstacle: 8 };
/** An elevation tags the openings of walls that are within about 45° of its plane. */
const MIN_FACING_COSINE = 0.7;

const getTaggedOpenings = memoizeByReference((input: DrawingInput): TaggedOpening[] =>
  getOpeningTypes(input).flatMap(({ tag, openings }) =>
    openings.flatMap((opening) => {
      const geometry = findWallGeometry(input.project, opening.wallId);
      if (!geometry) return [];
      const size = getClippedOpeningSize(opening, geometry.wall);
      return size.width > 0 ? [{ tag, opening: { ...opening, ...size }, geometry }] : [];
    }),
  ),
);

const groupByFloor = memoizeByReference((openings: TaggedOpening[]) =>
  groupItems(openings, ({ geometry }) => geometry.wall.floorId),
);

/** Returns a circle for a door, and a hexagon for a window. */
function getTagOutline(
  { tag, opening }: TaggedOpening,
  position: Point,
  textSize: number,
  cornerCount = CORNER_COUNTS[opening.kind],
): Point[] {
  return getRegularPolygon(
    position,
    (measureText(tag, FONT_SIZE) / 2 + TEXT_PADDING) * textSize,
    cornerCount,
  );
}

function createTag(tagged: TaggedOpening, position: Point, textSize: number): OpeningTag {
  const outline = getTagOutline(tagged, position, textSize);
  return {
    bounds: getBounds(outline),
    primitives: [createShape(outline, 'background'), createText(tagged.tag, position, FONT_SIZE * textSize)],
  };
}

/** Returns the tags of a floor plan: outside a facade, or on the side of a partition that has no chain for the opening. */
export function drawPlanTags(
  input: DrawingInput,
  floorId: string,
  layout: FigureLayout,
  textSize: number,
): Task<OpeningTag[]> {
  return flatMapInSteps(groupByFloor(getTaggedOpenings(input)).get(floorId) ?? [], (tagged) => {
    const { offset, width, swingSide } = tagged.opening;
    const { wall, exteriorSide } = tagged.geometry;
    const getPosition = ({ distance, shift, side }: (typeof PLAN_POSITIONS)[number]): Point =>
      getWallPoint(
        wall,
        offset + width / 2 + shift * textSize,
        side * getSideSign(exteriorSide ?? swingSide) * (wall.thickness / 2 + distance * textSize),
      );
    const position = layout.placeBest(PLAN_POSITIONS, (candidate) =>
      getTagOutline(tagged, getPosition(candidate), textSize, CORNER_COUNTS.obstacle),
    );
    return position ? [createTag(tagged, getPosition(position), textSize)] : [];
  });
}

/** Returns a tag at the center of each opening that is visible in an elevation or a section. */
export function drawProjectedTags(
  input: DrawingInput,
  { right, depth: planeDepth }: ViewPlane,
  depthBuffer: DepthBuffer,
  layout: LabelLayout,
  textSize: number,
): OpeningTag[] {
  return getTaggedOpenings(input).flatMap((tagged) => {
    const { offset, width, sill, height } = tagged.opening;
    const { wall, direction } = tagged.geometry;
    if (Math.abs(getDotProduct(direction, right)) < MIN_FACING_COSINE) return [];
    if (Math.max(width, height) < MIN_TAGGED_SIZE * textSize) return [];
    const elevation = getFloor(input.project, wall.floorId).elevation + sill + height / 2;
    const [x, y, depth] = toViewPoint(toPoint3(getWallPoint(wall, offset + width / 2), elevation), right);
    const isVisible = depth > planeDepth && depthBuffer.getDepth([x, y]) > depth - wall.thickness;
    if (!isVisible) return [];
    const tag = createTag(tagged, [x, y], textSize);
    if (layout.overlapsLabel(tag.bounds)) return [];
    layout.reserveBounds(tag.bounds);
    return [tag];
  });
}
