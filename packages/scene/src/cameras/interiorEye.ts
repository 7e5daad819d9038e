import {
  clampValue,
  doBoundsIntersect,
  findEntity,
  findMinimum,
  getBounds,
  getDirection,
  getDistance,
  getDotProduct,
  getElementOutline,
  getFloor,
  getFloorElements,
  getLabelPosition,
  getObjectSize,
  getOutlineDistance,
  getPolygonDistance,
  getPolygonEdges,
  getRegionEdges,
  getRoomLevel,
  getUnitVector,
  getVectorAngle,
  getWallPoint,
  interpolatePoint,
  intersectSegments,
  isAreaElement,
  isBuiltElement,
  offsetPoint,
  offsetShapes,
  type Point,
  type Project,
  type Room,
  type Segment,
  sumBy,
  toDegrees,
  toPlanPoint,
  toPoint3,
} from '@atrio/engine';

import { EYE_HEIGHT, type WalkWorld } from '../walking/walkWorld';
import { getRoomSubjects, type RoomSubject } from './roomSubjects';
import type { WalkerEye } from './walkController';

// Lengths are in meters and angles in degrees.
const WALL_CLEARANCE = 0.3;
const OBSTACLE_CLEARANCE = 0.2;
const MIN_POSITION_SPACING = 0.4;
const MAX_POSITION_COUNT = 40;
/** The camera may stand over a rug and under a ceiling lamp. */
const OBSTACLE_HEIGHTS = { min: 0.2, max: 1.9 };
const MIN_OCCLUDING_HEIGHT = 1.3;
const HEADING_OFFSETS = [0, -20, 20];
/** The rays that measure how open a view is. They span the width of an upright phone. */
const RAY_ANGLES = [-22, -11, 0, 11, 22];
const MAX_RAY_LENGTH = 8;
/** Nearer furniture straight ahead fills the lower half of the view. */
const FOREGROUND_LENGTH = 1.8;
/** The cosine of the angle from the heading at which a subject no longer counts. */
const MIN_SUBJECT_COSINE = 0.85;
/** Lets the depth decide between views without furniture. */
const EMPTY_VIEW_SCORE = 0.3;
/** A nearer door opens for the walker, and its leaf may cover the view. */
const DOOR_DISTANCE = 1.3;
const NEAR_DOOR_SCORE_RATIO = 0.5;
const TARGET_HEIGHT = 0.8;
const PITCH_RANGE = { min: -24, max: -10 };

interface Obstacle {
  outline: Point[];
  isOccluding: boolean;
}

interface RoomLayout {
  subjects: RoomSubject[];
  /** The edges of the room and of everything in it that reaches the eye. */
  occludingEdges: Segment[];
  obstacleEdges: Segment[];
  doorPoints: Point[];
}

/** Returns the furniture, stairs and other elements in which the camera must not stand. */
function getObstacles(project: Project, room: Room): Obstacle[] {
  const roomBounds = getBounds(room.polygon);
  return getFloorElements(project, room.floorId).flatMap((element) => {
    const { kind, id } = element;
    if (!isBuiltElement(element) || isAreaElement(element) || kind === 'wall' || kind === 'opening')
      return [];
    const outline = getElementOutline(project, element);
    const object = findEntity(project, 'objects', id);
    const bottom = object ? object.z - getRoomLevel(room) : 0;
    const top = object ? bottom + getObjectSize(object).height : Infinity;
    const isInTheWay = top > OBSTACLE_HEIGHTS.min && bottom < OBSTACLE_HEIGHTS.max;
    return isInTheWay && doBoundsIntersect(getBounds(outline), roomBounds)
      ? [{ outline, isOccluding: top > MIN_OCCLUDING_HEIGHT }]
      : [];
  });
}

function getDoorPoints(project: Project, room: Room): Point[] {
  return project.openings.flatMap(({ kind, wallId, offset, width }) => {
    const wall = findEntity(project, 'walls', wallId);
    if (kind !== 'door' || wall?.floorId !== room.floorId) return [];
    const point = getWallPoint(wall, offset + width / 2);
    return getOutlineDistance(point, room.polygon) < wall.thickness ? [point] : [];
  });
}

/** Returns the middle of `room` and points along its walls. */
function getCandidatePoints(room: Room): Point[] {
  const edges = offsetShapes([room], -WALL_CLEARANCE).flatMap(getRegionEdges);
  const spacing = Math.max(
    MIN_POSITION_SPACING,
    sumBy(edges, (edge) => getDistance(...edge)) / MAX_POSITION_COUNT,
  );
  const edgePoints = edges.flatMap(([start, end]) => {
    const count = Math.ceil(getDistance(start, end) / spacing);
    return Array.from({ length: count }, (_, index) => interpolatePoint(start, end, index / count));
  });
  return [...edgePoints, getLabelPosition(room)];
}

function getFreeLength(point: Point, heading: number, edges: Segment[]): number {
  let end = offsetPoint(point, getUnitVector(heading), MAX_RAY_LENGTH);
  for (const edge of edges) end = intersectSegments(point, end, edge[0], edge[1]) ?? end;
  return getDistance(point, end);
}

/** A view scores high if nothing is close in front of it, and if it shows the fronts of the large furniture. */
function getViewScore(
  point: Point,
  heading: number,
  { subjects, occludingEdges, obstacleEdges, doorPoints }: RoomLayout,
): number {
  const meanDepth =
    RAY_ANGLES.length /
    sumBy(RAY_ANGLES, (angle) => 1 / getFreeLength(point, heading + angle, occludingEdges));
  const viewDirection = getUnitVector(heading);
  const subjectScore = sumBy(subjects, ({ center, frontDirection, weight }) => {
    const direction = getDirection(point, center);
    const centrality =
      (getDotProduct(direction, viewDirection) - MIN_SUBJECT_COSINE) / (1 - MIN_SUBJECT_COSINE);
    const frontRatio = (2 - getDotProduct(direction, frontDirection)) / 3;
    // A near object lies below the view.
    const distanceRatio = Math.min(getDistance(point, center) / (2 * EYE_HEIGHT), 1);
    return weight * Math.max(centrality, 0) * frontRatio * distanceRatio;
  });
  const isNearDoor = doorPoints.some((doorPoint) => getDistance(point, doorPoint) < DOOR_DISTANCE);
  const foregroundRatio = Math.min(getFreeLength(point, heading, obstacleEdges) / FOREGROUND_LENGTH, 1);
  return (
    meanDepth * foregroundRatio * (EMPTY_VIEW_SCORE + subjectScore) * (isNearDoor ? NEAR_DOOR_SCORE_RATIO : 1)
  );
}

/** Returns the best view of `room` for a standing person, or undefined if no position in it is free. */
export function findInteriorEye(world: WalkWorld, room: Room): WalkerEye | undefined {
  const { project } = world;
  const obstacles = getObstacles(project, room);
  const layout: RoomLayout = {
    subjects: getRoomSubjects(project, room),
    occludingEdges: [
      ...getRegionEdges(room),
      ...obstacles
        .filter(({ isOccluding }) => isOccluding)
        .flatMap(({ outline }) => getPolygonEdges(outline)),
    ],
    obstacleEdges: obstacles.flatMap(({ outline }) => getPolygonEdges(outline)),
    doorPoints: getDoorPoints(project, room),
  };
  const center = getLabelPosition(room);
  const elevation = getFloor(project, room.floorId).elevation + getRoomLevel(room);
  const views = getCandidatePoints(room).flatMap((candidate) => {
    const feetPosition = world.findFreePosition(candidate, elevation);
    if (!feetPosition) return [];
    const point = toPlanPoint(feetPosition);
    if (obstacles.some(({ outline }) => getPolygonDistance(point, outline) < OBSTACLE_CLEARANCE)) return [];
    const centerHeading = getVectorAngle(getDirection(point, center));
    return HEADING_OFFSETS.map((offset) => ({
      point,
      feetElevation: feetPosition[2],
      heading: centerHeading + offset,
    }));
  });
  const bestView = findMinimum(views, ({ point, heading }) => -getViewScore(point, heading, layout));
  if (!bestView) return undefined;

  const { point, feetElevation, heading } = bestView;
  const pitch = toDegrees(
    Math.atan2(TARGET_HEIGHT - EYE_HEIGHT, getFreeLength(point, heading, layout.occludingEdges)),
  );
  return {
    position: toPoint3(point, feetElevation + EYE_HEIGHT),
    heading,
    pitch: clampValue(pitch, PITCH_RANGE.min, PITCH_RANGE.max),
  };
}
