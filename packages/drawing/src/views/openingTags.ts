import {
  type Bounds,
  findWallGeometry,
  getBounds,
  getClippedOpeningSize,
  getDotProduct,
  getFloor,
  getWallPoint,
  type Opening,
  type Point,
  toPoint3,
  type WallGeometry,
} from '@atrio/engine';

import { drawAnnotations } from '../plan/annotationSymbols';
import { LabelLayout } from '../plan/labelLayout';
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
const FONT_SIZE = 0.8;
const TEXT_PADDING = 0.35;
/** Distances from the wall's face at which a plan tries to put a tag. */
const WALL_OFFSETS = [1.5, 3.6];
/** In an elevation, a tag would cover a smaller opening. */
const MIN_TAGGED_SIZE = 3;

const WINDOW_CORNER_COUNT = 6;
/** An elevation tags the openings of walls that are within about 45° of its plane. */
const MIN_FACING_COSINE = 0.7;

function getTaggedOpenings(input: DrawingInput): TaggedOpening[] {
  return getOpeningTypes(input).flatMap(({ tag, openings }) =>
    openings.flatMap((opening) => {
      const geometry = findWallGeometry(input.project, opening.wallId);
      if (!geometry) return [];
      const size = getClippedOpeningSize(opening, geometry.wall);
      return size.width > 0 ? [{ tag, opening: { ...opening, ...size }, geometry }] : [];
    }),
  );
}

/** Returns the tag at the first of `positions` that `layout` has free: a circle for a door, a hexagon for a window. */
function placeTag(
  { tag, opening }: TaggedOpening,
  positions: Point[],
  layout: LabelLayout,
  textSize: number,
): OpeningTag[] {
  const radius = (measureText(tag, FONT_SIZE) / 2 + TEXT_PADDING) * textSize;
  for (const position of positions) {
    const outline = getRegularPolygon(
      position,
      radius,
      opening.kind === 'window' ? WINDOW_CORNER_COUNT : undefined,
    );
    const bounds = getBounds(outline);
    if (layout.overlapsLabel(bounds)) continue;
    layout.reserveBounds(bounds);
    return [
      {
        bounds,
        primitives: [createShape(outline, 'background'), createText(tag, position, FONT_SIZE * textSize)],
      },
    ];
  }
  return [];
}

/** Returns the tags of a floor plan: outside a facade, or on the side of a partition that the door does not swing to. */
export function drawPlanTags(input: DrawingInput, floorId: string, textSize: number): OpeningTag[] {
  const layout = new LabelLayout();
  for (const { textBounds } of drawAnnotations(input.project, floorId, {
    displayFormat: input.displayFormat,
    textSize,
  }))
    layout.reserveBounds(textBounds);
  return getTaggedOpenings(input).flatMap((tagged) => {
    const { offset, width, swingSide } = tagged.opening;
    const { wall, exteriorSide } = tagged.geometry;
    if (wall.floorId !== floorId) return [];
    const isLeftPreferred = exteriorSide ? exteriorSide === 'left' : swingSide === 'right';
    const sides = isLeftPreferred ? [1, -1] : [-1, 1];
    const positions = WALL_OFFSETS.flatMap((distance) =>
      sides.map((side) =>
        getWallPoint(wall, offset + width / 2, side * (wall.thickness / 2 + distance * textSize)),
      ),
    );
    return placeTag(tagged, positions, layout, textSize);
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
    return isVisible ? placeTag(tagged, [[x, y]], layout, textSize) : [];
  });
}
