import { doBoundsIntersect, expandBounds, getBounds, getBoundsCorners } from '../../foundation/math/bounds';
import { intersectShapes, subtractShapes } from '../../foundation/math/clipping';
import { getIntervalLength, intersectIntervals, type Interval } from '../../foundation/math/interval';
import type { Point, Point3, Region } from '../../foundation/math/point';
import { createRectangle } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getDirection, getDistance, getVectorAngle, interpolatePoint } from '../../foundation/math/vector';
import { getDotProduct3 } from '../../foundation/math/vector3';
import { getFaceNormal } from '../solids/faces';
import type { Face } from '../solids/solid';
import { extrudeProfile } from '../wall-pieces/wallExtrusion';
import type { WallPiece } from '../wall-pieces/wallPieces';
import type { WallCut } from '../walls/wallGeometry';

/** A rectangle in the plane of a wall. */
export interface WallArea {
  distances: Interval;
  heights: Interval;
}

/** A timber in the plane of a wall. */
export interface Member {
  profiles: Region[];
  grainDirection: Point;
}

const FRAME_MATERIAL_ID = 'oak-beam';
/** The ratio of a miter's length to the wall's thickness at which the wall turns by 45°. */
const SHARP_MITER_RATIO = 0.4;

export function isSharpCorner({ joinType, left, right }: WallCut, thickness: number): boolean {
  return joinType === 'corner' && Math.abs(left - right) > SHARP_MITER_RATIO * thickness;
}

export function getProfileArea(profile: Point[]): WallArea {
  const { minX, minY, maxX, maxY } = getBounds(profile);
  return { distances: { start: minX, end: maxX }, heights: { start: minY, end: maxY } };
}

/** Returns the part of `area` that is inside `piece` and outside the `obstacles`. */
export function clipArea(piece: WallPiece, area: WallArea, obstacles: Point[][]): Region[] {
  const distances = intersectIntervals(area.distances, piece);
  const heights = intersectIntervals(area.heights, { start: 0, end: piece.height });
  if (Math.min(getIntervalLength(distances), getIntervalLength(heights)) <= TOLERANCE) return [];
  const bounds = { minX: distances.start, minY: heights.start, maxX: distances.end, maxY: heights.end };
  const interior = expandBounds(bounds, -TOLERANCE / 2);
  const overlapping = obstacles.filter((obstacle) => doBoundsIntersect(interior, getBounds(obstacle)));
  const polygon = getBoundsCorners(bounds);
  return overlapping.length === 0 ? [{ polygon, holes: [] }] : subtractShapes([polygon], overlapping);
}

/** Returns the post or beam that fills `area`. */
export function createMember(piece: WallPiece, area: WallArea, obstacles: Point[][]): Member {
  const isHorizontal = getIntervalLength(area.distances) > getIntervalLength(area.heights);
  return { profiles: clipArea(piece, area, obstacles), grainDirection: isHorizontal ? [1, 0] : [0, 1] };
}

/** Returns the part of a diagonal timber through `start` and `end` that is inside `panels`. */
export function createBrace(panels: Region[], start: Point, end: Point, width: number): Member {
  const grainDirection = getDirection(start, end);
  const length = getDistance(start, end) + 2 * width;
  const outline = createRectangle(
    interpolatePoint(start, end, 0.5),
    length,
    width,
    getVectorAngle(grainDirection),
  );
  return { profiles: intersectShapes([outline], panels), grainDirection };
}

export function getMemberOutlines(members: Member[]): Point[][] {
  return members.flatMap(({ profiles }) => profiles.map(({ polygon }) => polygon));
}

export function buildMembers(
  piece: WallPiece,
  members: Member[],
  thickness: number,
  materialId: string = FRAME_MATERIAL_ID,
): Face[][] {
  const timberPiece: WallPiece = {
    ...piece,
    leftMaterialId: materialId,
    rightMaterialId: materialId,
    edgeMaterialId: materialId,
    topMaterialId: materialId,
    bottomMaterialId: materialId,
  };
  const [dx, dy] = piece.geometry.direction;
  return members.flatMap(({ profiles, grainDirection: [along, up] }) => {
    const grainAxis: Point3 = [dx * along, dy * along, up];
    const solids = profiles.map((profile) => extrudeProfile(timberPiece, profile, thickness));
    solids.flat().forEach((face) => {
      if (Math.abs(getDotProduct3(getFaceNormal(face), grainAxis)) < TOLERANCE) face.textureAxis = grainAxis;
    });
    return solids;
  });
}
