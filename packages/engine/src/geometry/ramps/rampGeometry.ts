import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { findMinimum } from '../../foundation/math/collections';
import type { Point, Point3 } from '../../foundation/math/point';
import { clampValue, TOLERANCE } from '../../foundation/math/scalar';
import { getDirection, offsetPoint } from '../../foundation/math/vector';
import { toPoint3 } from '../../foundation/math/vector3';
import { getFloor, getSortedFloors } from '../../model/queries/floorQueries';
import { SLAB_THICKNESS, type Floor } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Ramp } from '../../model/schemas/rampSchema';
import { MIN_HEADROOM, type RailingSegment, type SlabVoid } from '../railings/railing';
import { createRailingSegments } from '../railings/railingSegments';
import { getLevelAt, hasLeveledRooms } from '../rooms/roomLevels';
import {
  getRampSections,
  getSectionsOutline,
  getSurfaceSections,
  sliceSections,
  type RampPlan,
} from './rampSections';

export interface RampGeometry {
  /** Plan length of the center line. */
  length: number;
  /** Negative for a ramp that descends along its path. */
  rise: number;
  /** The other floor that the ramp ends on, within one step's height. */
  toFloor: Floor | null;
  /** The floor whose solids include the ramp: `toFloor` if the ramp descends to it, otherwise its own. */
  lowerFloor: Floor;
  /** The three lines follow the path. */
  leftEdge: Point3[];
  rightEdge: Point3[];
  walkLine: Point3[];
  /** The walking surface as counter-clockwise triangles. */
  surfaces: Point3[][];
  railings: RailingSegment[];
  voids: SlabVoid[];
}

const MAX_ARRIVAL_STEP = 0.2;
const LANDING_PROBE_DISTANCE = 0.01;

/** Returns two triangles for each segment of the strip between two edges. */
export function triangulateStrip(leftEdge: Point3[], rightEdge: Point3[]): Point3[][] {
  return leftEdge.slice(1).flatMap((nextLeft, index) => [
    [leftEdge[index], rightEdge[index], rightEdge[index + 1]],
    [leftEdge[index], rightEdge[index + 1], nextLeft],
  ]);
}

function createRampVoid(ramp: Ramp, startElevation: number, length: number, floor: Floor): SlabVoid {
  const [lowDistance, highDistance] = [
    floor.elevation - SLAB_THICKNESS - MIN_HEADROOM,
    floor.elevation + SLAB_THICKNESS,
  ].map((elevation) => clampValue(((elevation - startElevation) * 100) / ramp.slope, 0, length));
  const sections = sliceSections(
    getSurfaceSections(ramp),
    Math.min(lowDistance, highDistance),
    Math.max(lowDistance, highDistance),
  );
  const uphillSections = ramp.slope > 0 ? sections : [...sections].reverse();
  const guardPath = [
    ...uphillSections.map(({ left }) => left).reverse(),
    ...uphillSections.map(({ right }) => right),
  ];
  return {
    floor,
    polygon: getSectionsOutline(sections),
    guards: createRailingSegments(
      guardPath.map((point) => toPoint3(point, floor.elevation)),
      ramp.slope > 0 ? 'right' : 'left',
    ),
  };
}

/** `endLevels` has the level beyond the ramp's end on each of `floors`. They are separate arguments to be cache keys. */
const computeRampGeometry = memoizeByReference(
  (ramp: Ramp, floor: Floor, floors: Floor[], startLevel: number, ...endLevels: number[]): RampGeometry => {
    const sections = getSurfaceSections(ramp);
    const length = sections[sections.length - 1].distance;
    const rise = (length * ramp.slope) / 100;
    const startElevation = floor.elevation + startLevel;
    const endElevation = startElevation + rise;
    const [leftEdge, walkLine, rightEdge] = (['left', 'center', 'right'] as const).map((line) =>
      sections.map((section) => toPoint3(section[line], startElevation + (rise * section.distance) / length)),
    );
    const getLandingElevation = (other: Floor): number => other.elevation + endLevels[floors.indexOf(other)];
    const otherFloors = floors.filter(({ id }) => id !== floor.id);
    const toFloor =
      findMinimum(
        otherFloors,
        (other) => Math.abs(endElevation - getLandingElevation(other)),
        MAX_ARRIVAL_STEP,
      ) ?? null;
    const isCrossed = (other: Floor): boolean =>
      other.index > floor.index
        ? endElevation >= getLandingElevation(other) - SLAB_THICKNESS
        : rise < 0 && endElevation < getLandingElevation(other) - TOLERANCE;
    return {
      length,
      rise,
      toFloor,
      lowerFloor: toFloor && rise < 0 ? toFloor : floor,
      leftEdge,
      rightEdge,
      walkLine,
      surfaces: triangulateStrip(leftEdge, rightEdge),
      railings: [...createRailingSegments(leftEdge, 'right'), ...createRailingSegments(rightEdge, 'left')],
      voids:
        rise === 0
          ? []
          : floors
              .filter(isCrossed)
              .map((crossedFloor) => createRampVoid(ramp, startElevation, length, crossedFloor)),
    };
  },
);

/** Returns the level on a floor just beyond one end of `ramp`, where a person steps on or off. */
function getLandingLevel(project: Project, ramp: Ramp, floorId: string, end: 'start' | 'end'): number {
  if (!hasLeveledRooms(project)) return 0;
  const centers = getSurfaceSections(ramp).map(({ center }) => center);
  const [outerPoint, innerPoint] = end === 'start' ? centers : centers.reverse();
  return getLevelAt(
    project,
    floorId,
    offsetPoint(outerPoint, getDirection(innerPoint, outerPoint), LANDING_PROBE_DISTANCE),
  );
}

export function getRampGeometry(project: Project, ramp: Ramp): RampGeometry {
  const floors = getSortedFloors(project);
  return computeRampGeometry(
    ramp,
    getFloor(project, ramp.floorId),
    floors,
    getLandingLevel(project, ramp, ramp.floorId, 'start'),
    ...floors.map(({ id }) => getLandingLevel(project, ramp, id, 'end')),
  );
}

/** Returns the rise at which `ramp` ends exactly on the floor with `toFloorId`. */
export function getRiseToFloor(project: Project, ramp: Ramp, toFloorId: string): number {
  const getElevation = (floorId: string, end: 'start' | 'end'): number =>
    getFloor(project, floorId).elevation + getLandingLevel(project, ramp, floorId, end);
  return getElevation(toFloorId, 'end') - getElevation(ramp.floorId, 'start');
}

export function getRampOutline(ramp: RampPlan): Point[] {
  return getSectionsOutline(getRampSections(ramp));
}
