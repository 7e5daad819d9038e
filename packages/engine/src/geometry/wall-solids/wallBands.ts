import { getBoundsCorners } from '../../foundation/math/bounds';
import { subtractShapes } from '../../foundation/math/clipping';
import type { Interval } from '../../foundation/math/interval';
import type { Point, Point3 } from '../../foundation/math/point';
import { getLeftNormal, scaleVector } from '../../foundation/math/vector';
import { toPoint3 } from '../../foundation/math/vector3';
import type { WallBand } from '../../model/schemas/finishSchemas';
import { getFaceNormal } from '../solids/faces';
import { createExtrusion } from '../solids/primitives';
import type { Face } from '../solids/solid';
import { ROTATED_TEXTURE_AXIS, type WallPiece } from '../wall-pieces/wallPieces';
import {
  type FaceInterval,
  type FaceSpan,
  getFaceIntervals,
  getFreeEndWidth,
  getWallSpans,
} from '../walls/faceSpans';
import { getSideSign, getWallPoint } from '../walls/wallAxis';
import type { JoinType, WallGeometry } from '../walls/wallGeometry';
import type { WallSpan } from '../walls/wallSpans';

// In meters. Both are thinner than the casing of a door, which therefore covers their ends.
const WAINSCOT_THICKNESS = 0.006;
const SKIRTING_THICKNESS = 0.012;

/** A rectangle in plan: distances from the wall's start, and from its center line towards the room. */
interface Board {
  distances: Interval;
  depths: Interval;
}

/** Returns the board along `interval`, which closes the outer corners, and one across each free end. */
function layOutBoards(faceSpan: FaceSpan, interval: FaceInterval, thickness: number): Board[] {
  const faceDepth = faceSpan.geometry.wall.thickness / 2;
  const endDepths = { start: faceDepth - getFreeEndWidth(faceSpan), end: faceDepth };
  const { start, end, startJoinType, endJoinType } = interval;
  const getExtension = (joinType?: JoinType): number =>
    joinType === 'corner' || joinType === 'free' ? thickness : 0;
  const freeEnds = [
    ...(startJoinType === 'free' ? [{ start: start - thickness, end: start }] : []),
    ...(endJoinType === 'free' ? [{ start: end, end: end + thickness }] : []),
  ];
  return [
    {
      distances: { start: start - getExtension(startJoinType), end: end + getExtension(endJoinType) },
      depths: { start: faceDepth, end: faceDepth + thickness },
    },
    ...freeEnds.map((distances) => ({ distances, depths: endDepths })),
  ];
}

function buildBand(
  faceSpan: FaceSpan,
  { materialId, height }: WallBand,
  thickness: number,
  extent: Pick<WallPiece, 'elevation' | 'height'>,
  openings: Point[][],
): Face[][] {
  const { wall, direction } = faceSpan.geometry;
  const sign = getSideSign(faceSpan.side);
  const minY = faceSpan.span.floorLevel;
  const maxY = Math.min(minY + height, extent.height);
  if (maxY <= minY) return [];
  return getFaceIntervals(faceSpan)
    .flatMap((interval) => layOutBoards(faceSpan, interval, thickness))
    .flatMap(({ distances, depths }) => {
      const outline = getBoundsCorners({ minX: distances.start, minY, maxX: distances.end, maxY });
      const toVertex = ([distance, y]: Point): Point3 =>
        toPoint3(getWallPoint(wall, distance, sign * depths.start), extent.elevation + y);
      return subtractShapes([outline], openings).map(({ polygon, holes }) =>
        createExtrusion({
          profile: polygon.map(toVertex),
          holes: holes.map((hole) => hole.map(toVertex)),
          offset: toPoint3(scaleVector(getLeftNormal(direction), sign * (depths.end - depths.start)), 0),
          materialId,
        }),
      );
    });
}

function rotateTexture(face: Face): Face {
  return Math.abs(getFaceNormal(face)[2]) < 0.5 ? { ...face, textureAxis: ROTATED_TEXTURE_AXIS } : face;
}

function hasBand({ wainscot, skirting }: WallSpan): boolean {
  return wainscot !== null || skirting !== null;
}

/** Builds the wainscots and the skirting of a wall with `pieces`, as thin solids in front of its faces. */
export function buildWallBands(geometry: WallGeometry, pieces: WallPiece[], openings: Point[][]): Face[][] {
  if (!geometry.left.some(hasBand) && !geometry.right.some(hasBand)) return [];
  const extent = { elevation: pieces[0].elevation, height: Math.min(...pieces.map(({ height }) => height)) };
  return getWallSpans(geometry).flatMap((faceSpan) => {
    const { wainscot, skirting, isRotated } = faceSpan.span;
    const wainscotSolids = wainscot
      ? buildBand(faceSpan, wainscot, WAINSCOT_THICKNESS, extent, openings)
      : [];
    return [
      ...(isRotated ? wainscotSolids.map((faces) => faces.map(rotateTexture)) : wainscotSolids),
      ...(skirting ? buildBand(faceSpan, skirting, SKIRTING_THICKNESS, extent, openings) : []),
    ];
  });
}
