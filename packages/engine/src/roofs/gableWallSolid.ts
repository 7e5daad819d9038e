import type { Point } from '../math/point';
import { clipToHalfPlane } from '../math/regionEdges';
import { TOLERANCE } from '../math/scalar';
import { getCrossProduct } from '../math/vector';
import { getDistance3, toPlanPoint } from '../math/vector3';
import { getFaceNormal } from '../solids/faces';
import { createPrism } from '../solids/primitives';
import type { Face, Solid } from '../solids/solid';
import { toWallCoordinates } from '../walls/wallAxis';
import { getSpanAt } from '../walls/wallSpans';
import type { GableWall } from './gableWalls';
import { getUndersideElevation } from './placedRoof';
import { EDGE_TOLERANCE } from './segmentOverlap';

/** A face is a side of its wall if the sine between its normal and the wall exceeds this. */
const MIN_SIDE_SINE = 0.99;

function removeRepeatedVertices(face: Face): Face {
  const vertices = face.vertices.filter(
    (vertex, index, ring) => getDistance3(vertex, ring[(index + 1) % ring.length]) > 0,
  );
  return { ...face, vertices };
}

function getFinishId({ wallGeometry, start, end }: GableWall, face: Face): string {
  const sine = getCrossProduct(wallGeometry.direction, toPlanPoint(getFaceNormal(face)));
  const facingSide = sine > 0 ? 'left' : 'right';
  const side = Math.abs(sine) > MIN_SIDE_SINE ? facingSide : (wallGeometry.exteriorSide ?? facingSide);
  return getSpanAt(wallGeometry[side], (start + end) / 2).finishId ?? wallGeometry.wall.materialId;
}

/** Returns the wedge of `gableWall`, with the mitered ends and the finishes of the wall beneath it. */
export function createGableWallSolid(gableWall: GableWall): Solid {
  const { wallGeometry, placedRoof, plane, start, end, bottomElevation: bottom } = gableWall;
  const { wall, length } = wallGeometry;
  const getHeight = (point: Point): number => getUndersideElevation(placedRoof, plane, point) - bottom;
  const getPosition = (point: Point): number => toWallCoordinates(wall, point)[0];

  let outline = clipToHalfPlane(wallGeometry.outline, getHeight);
  if (start > EDGE_TOLERANCE) outline = clipToHalfPlane(outline, (point) => getPosition(point) - start);
  if (end < length - EDGE_TOLERANCE) outline = clipToHalfPlane(outline, (point) => end - getPosition(point));
  const getTopElevation = (point: Point): number =>
    getHeight(point) < TOLERANCE ? bottom : bottom + getHeight(point);
  const faces = createPrism({ outline, bottom, top: getTopElevation, materialId: wall.materialId })
    .map(removeRepeatedVertices)
    .filter((face) => face.vertices.length >= 3)
    .map((face) => ({ ...face, materialId: getFinishId(gableWall, face) }));
  return { elementId: wall.id, layer: 'roofs', faces, isFacade: true };
}
