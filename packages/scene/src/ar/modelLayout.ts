import {
  getBounds,
  getBoundsCenter,
  getBoundsCorners,
  getElementOutline,
  getFloorEntities,
  getGroundFloor,
  getObjectOutline,
  getProjectBounds,
  getVectorAngle,
  isArchitecturePiece,
  type Point,
  type Project,
  rotatePoint,
  toRadians,
} from '@atrio/engine';
import { Matrix4 } from 'three';

import { getEntrances } from '../walking/entrances';

/**
 * The frame of an AR model, in meters with Y up. Its origin is the center of the building on the ground floor, and
 * the front door faces +Z.
 */
export interface ArModelLayout {
  /** Converts the scene's coordinates to the model's. */
  matrix: Matrix4;
  /** The X coordinate of the front door. */
  entranceX: number;
  /** The greatest Z coordinate of the building. */
  frontZ: number;
}

const SOUTH_ANGLE = -90;

function getStructurePoints(project: Project, floorId: string): Point[] {
  const wallPoints = getFloorEntities(project.walls, floorId).flatMap(({ id }) =>
    getElementOutline(project, { kind: 'wall', id }),
  );
  const piecePoints = getFloorEntities(project.objects, floorId)
    .filter(isArchitecturePiece)
    .flatMap((piece) => getObjectOutline(piece));
  return wallPoints.concat(piecePoints);
}

function getFloorCorners(project: Project, floorId: string): Point[] {
  const bounds = getProjectBounds({ ...project, terrainFeatures: [], plots: [] }, floorId);
  return bounds ? getBoundsCorners(bounds) : [];
}

/** Returns the outlines of the walls and architecture pieces above ground, or else the bounds of any elements. */
function getBuildingPoints(project: Project): Point[] {
  const floors = project.floors.filter((floor) => floor.index >= 0);
  const points = floors.flatMap((floor) => getStructurePoints(project, floor.id));
  return points.length > 0 ? points : floors.flatMap((floor) => getFloorCorners(project, floor.id));
}

/** Returns null if `project` has nothing but terrain and basements. Without a door, the south side is the front. */
export function getArModelLayout(project: Project): ArModelLayout | null {
  const points = getBuildingPoints(project);
  if (points.length === 0) return null;

  const groundElevation = getGroundFloor(project).elevation;
  const entrance = getEntrances(project).find(({ elevation }) => elevation >= groundElevation);
  const angle = entrance ? SOUTH_ANGLE - getVectorAngle(entrance.outwardDirection) : 0;
  const bounds = getBounds(points.map((point) => rotatePoint(point, angle)));
  const [centerX, centerY] = getBoundsCenter(bounds);
  return {
    matrix: new Matrix4().makeRotationY(toRadians(angle)).setPosition(-centerX, -groundElevation, centerY),
    entranceX: entrance ? rotatePoint(entrance.position, angle)[0] - centerX : 0,
    frontZ: centerY - bounds.minY,
  };
}
