import { resolveOpeningStyle, type OpeningStyle } from '@atrio/catalog';

import type { Point } from '../../foundation/math/point';
import { getLeftNormal, offsetPoint, scaleVector } from '../../foundation/math/vector';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getWallDirection, getWallPoint, type WallSide } from '../walls/wallAxis';
import type { OpeningSize } from './openingPart';
import { getOpeningBounds } from './openingProfile';

/** The part of an opening that lies inside its wall, with the axes of its model. */
export interface OpeningPlacement {
  style: OpeningStyle;
  size: OpeningSize;
  /** The hinge jamb on the wall's center line. */
  origin: Point;
  /** Unit vector towards the other jamb. */
  xAxis: Point;
  /** Unit vector towards the side that the opening opens to. */
  depthAxis: Point;
}

/** Returns the style of `opening` with the materials that the user chose for it. */
function getFinishedStyle(opening: Opening): OpeningStyle {
  const catalogStyle = resolveOpeningStyle(opening);
  const { frameMaterialId, leafMaterialId } = opening;
  const style = frameMaterialId ? { ...catalogStyle, frameMaterialId } : catalogStyle;
  return style.kind === 'door' && style.leaf && leafMaterialId
    ? { ...style, leaf: { ...style.leaf, materialId: leafMaterialId } }
    : style;
}

/** Returns null if `opening` is outside `wall`. A window in an exterior wall faces indoors, whatever its `swingSide`. */
export function getOpeningPlacement(
  opening: Opening,
  wall: Wall,
  exteriorSide: WallSide | null,
): OpeningPlacement | null {
  const bounds = getOpeningBounds(opening, wall);
  if (!bounds) return null;
  const direction = getWallDirection(wall);
  const isHingedAtStart = opening.hingeSide === 'start';
  const opensLeft =
    opening.kind === 'window' && exteriorSide ? exteriorSide === 'right' : opening.swingSide === 'left';
  return {
    style: getFinishedStyle(opening),
    size: {
      width: bounds.maxX - bounds.minX,
      height: bounds.maxY - bounds.minY,
      wallThickness: wall.thickness,
    },
    origin: getWallPoint(wall, isHingedAtStart ? bounds.minX : bounds.maxX),
    xAxis: scaleVector(direction, isHingedAtStart ? 1 : -1),
    depthAxis: scaleVector(getLeftNormal(direction), opensLeft ? 1 : -1),
  };
}

export function getPlacementPoint(
  { origin, xAxis, depthAxis }: OpeningPlacement,
  x: number,
  depth: number,
): Point {
  return offsetPoint(offsetPoint(origin, xAxis, x), depthAxis, depth);
}
