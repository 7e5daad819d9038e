import { FIXTURE_APPEARANCES, getAppearance } from '@atrio/catalog';
import {
  computeRoofGeometry,
  createRectangle,
  type Face,
  getDistance,
  getFaceNormal,
  getPlaneRise,
  getPolygonEdges,
  getSegmentDistance,
  orientCounterClockwise,
  type Point3,
  type RoofShape,
  type RoofType,
  type Segment,
  TOLERANCE,
  toPlanPoint,
  toPoint3,
} from '@atrio/engine';

import type { ColoredPolygon } from '../pictures/PolygonPicture';
import { createAxonometricView } from '../pictures/axonometricView';

const OUTLINE = createRectangle([0, 0], 7.5, 5.5);
const WALL_HEIGHT = 2;
const VIEW_ANGLE = -38;
const ROOFING_ID = 'clay-tile';
const SHADED_ROOFING_ID = 'clay-tile-flat';
const { sillStone, whiteTrim } = FIXTURE_APPEARANCES;
const SAMPLE_SLOPES: Record<RoofType, Pick<RoofShape, 'pitch' | 'direction'>> = {
  flat: { pitch: 0 },
  gable: { pitch: 42 },
  hip: { pitch: 42 },
  mansard: { pitch: 16 },
  modern: { pitch: 20, direction: 270 },
};

function getFaceColor(face: Face): string {
  const isShadedWall = face.materialId === whiteTrim.id && getFaceNormal(face)[0] > 0.5;
  return (isShadedWall ? sillStone : getAppearance(face.materialId)).color;
}

/** Returns the wall on an edge of the outline, up to the `roofVertices` above that edge. */
function createWallFace([start, end]: Segment, roofVertices: Point3[]): Face {
  const topVertices = roofVertices
    .filter((vertex) => getSegmentDistance(toPlanPoint(vertex), start, end) < TOLERANCE)
    .sort((a, b) => getDistance(toPlanPoint(a), end) - getDistance(toPlanPoint(b), end));
  return { materialId: whiteTrim.id, vertices: [toPoint3(start, 0), toPoint3(end, 0), ...topVertices] };
}

/** Returns a picture of a small house with a roof of `type`. */
export function createRoofPicture(type: RoofType): ColoredPolygon[] {
  const { planes } = computeRoofGeometry({ type, outline: OUTLINE, overhang: 0, ...SAMPLE_SLOPES[type] });
  const roofFaces = planes.map((plane): Face => ({
    materialId: Math.abs(plane.uphill[0]) > 0.5 ? SHADED_ROOFING_ID : ROOFING_ID,
    vertices: orientCounterClockwise(plane.region.polygon).map((point) =>
      toPoint3(point, WALL_HEIGHT + getPlaneRise(plane, point)),
    ),
  }));
  const roofVertices = roofFaces.flatMap(({ vertices }) => vertices);
  const wallFaces = getPolygonEdges(OUTLINE).map((edge) => createWallFace(edge, roofVertices));
  return createAxonometricView([...wallFaces, ...roofFaces], VIEW_ANGLE, getFaceColor);
}
