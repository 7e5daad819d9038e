import { findCatalogItem } from '@atrio/catalog';
import * as engine from '@atrio/engine';
import type { Opening, PlacedObject, Point, Point3, Project, ReviewCode } from '@atrio/engine';

import { LENGTH_TOLERANCE, type EditInvariants } from './appliedEdit';
import { getBackCenter, getCenter, getDepthInWall } from './measurements';

/*
 * These functions find faults by sampling points, without the code of Review. Each reports only what is beyond the
 * limits that docs/guide/review.md states.
 */

interface Fault {
  description: string;
  /** An issue that names one of these elements reports the fault. */
  ids: string[];
  /** So does an issue with this code on this floor, which stands for all elements that share its cause. */
  sharedIssue?: { code: ReviewCode; floorId: string };
}

const MIN_FLOATING_GAP = 0.16;
const MIN_WALL_PENETRATION = 0.07;
const MIN_GROUND_DISTANCE = engine.MAX_STEP_HEIGHT + LENGTH_TOLERANCE;
const CHEST_HEIGHT = 1.2;
const STEP_LENGTH = 0.4;
const SAMPLE_SPACING = 0.25;

function getElevation(project: Project, { floorId }: { floorId: string }): number {
  return engine.getFloor(project, floorId).elevation;
}

/** Returns true if `position` is more than `minDepth` inside a wall, and not in line with one of its openings. */
function isInsideWall(project: Project, [x, y, elevation]: Point3, minDepth: number): boolean {
  return project.floors.some((floor) => {
    const height = elevation - floor.elevation;
    return (
      height > minDepth &&
      engine.searchWalls(project, floor.id, engine.getBounds([[x, y]])).some((wall) => {
        if (getDepthInWall(wall, [x, y]) <= minDepth) return false;
        if (height > Math.min(wall.height, engine.getRoofHeightAt(project, floor.id, [x, y])) - minDepth)
          return false;
        const [distance] = engine.toWallCoordinates(wall, [x, y]);
        return engine
          .getWallOpenings(project, wall.id)
          .every(({ offset, width }) => distance < offset - minDepth || distance > offset + width + minDepth);
      })
    );
  });
}

/** Returns true if no slab, ground or walkable surface of another element is within a step of `position`. */
function isInMidAir(project: Project, [x, y, elevation]: Point3, elementId: string): boolean {
  const isNear = (region: engine.Region): boolean =>
    engine.isPointInRegion([x, y], region) ||
    engine.getRegionRings(region).some((ring) => engine.getOutlineDistance([x, y], ring) < LENGTH_TOLERANCE);
  return !(
    project.floors.some(
      (floor) =>
        engine.isWithinStep(
          floor.elevation + engine.getRoomLevel(engine.findRoomAt(project, floor.id, [x, y])),
          elevation,
        ) && engine.getSlabRegions(project, floor.id).some(isNear),
    ) ||
    elevation < engine.getTerrainHeight(project, [x, y]) + MIN_GROUND_DISTANCE ||
    engine
      .getWalkableSurfaces(project)
      .some(
        ({ owner, region, getElevation: getSurfaceElevation }) =>
          owner.id !== elementId &&
          engine.isWithinStep(getSurfaceElevation(x, y), elevation) &&
          isNear(region),
      )
  );
}

function isBuried(project: Project, [x, y, elevation]: Point3): boolean {
  return engine.getTerrainHeight(project, [x, y]) > elevation + MIN_GROUND_DISTANCE;
}

/** Returns true if no wall, of any floor, is behind a wall-mounted `object`. A wall under a roof may continue as a gable. */
function lacksWall(project: Project, object: PlacedObject): boolean {
  const backCenter = getBackCenter(object);
  const elevation = getElevation(project, object) + object.z;
  return !project.walls.some(
    (wall) =>
      engine.getSegmentDistance(backCenter, ...engine.getWallSegment(wall)) <
        wall.thickness / 2 + MIN_FLOATING_GAP &&
      getElevation(project, wall) <=
        elevation + engine.getObjectSize(object).height + (wall.floorId === object.floorId ? Infinity : 0) &&
      (getElevation(project, wall) + wall.height > elevation - LENGTH_TOLERANCE ||
        engine.getFloorEntities(project.roofs, wall.floorId).length > 0),
  );
}

function lacksCeiling(project: Project, object: PlacedObject): boolean {
  const center = getCenter(object);
  return !(
    project.floors.some(
      ({ id, elevation }) =>
        elevation >= getElevation(project, object) &&
        engine.isPointInAnyRegion(center, engine.getFloorExtent(project, id)),
    ) ||
    project.roofs.some((roof) =>
      engine.isPointInAnyRegion(center, engine.getRoofGeometry(project, roof).regions),
    ) ||
    project.objects.some(
      (other) =>
        other !== object &&
        getElevation(project, other) + other.z + engine.getObjectSize(other).height >
          getElevation(project, object) + object.z &&
        engine.isPointInPolygon(center, engine.getObjectOutline(other)),
    )
  );
}

function findObjectFault(project: Project, object: PlacedObject): Fault | null {
  const { id, catalogId, floorId, x, y, z } = object;
  const { mounting, traits, groundCut, walkableSurfaces } = findCatalogItem(catalogId)!;
  const createFault = (state: string, code?: ReviewCode): Fault => ({
    description: `${catalogId} ${id} is ${state}`,
    ids: [id],
    sharedIssue: code && { code, floorId },
  });
  if (mounting.type === 'wall' && lacksWall(project, object)) return createFault('without a wall');
  // Pools and architecture pieces are meant to enter the ground and the building.
  if (groundCut || engine.isArchitecturePiece(object)) return null;

  const elevation = getElevation(project, object) + z;
  if (isBuried(project, [x, y, elevation])) return createFault('buried', 'buriedObject');
  if (mounting.type === 'ceiling' && lacksCeiling(project, object))
    return createFault('without a ceiling', 'objectWithoutCeiling');
  // A bridge or a deck spans what is under it.
  const isStanding = (mounting.type === 'floor' || mounting.type === 'surface') && !walkableSurfaces;
  if (
    isStanding &&
    z === engine.getRoomLevel(engine.findRoomAt(project, floorId, [x, y])) &&
    isInMidAir(project, [x, y, elevation], id)
  )
    return createFault('without a floor', 'objectWithoutFloor');
  const isSolid = traits.obstacle === 'body' && !traits.isBuiltIn && mounting.type !== 'wall';
  const centerElevation = elevation + engine.getObjectSize(object).height / 2;
  return isSolid && isInsideWall(project, [x, y, centerElevation], MIN_WALL_PENETRATION)
    ? createFault('inside a wall')
    : null;
}

function findOpeningFault(project: Project, opening: Opening): Fault | null {
  const { id, kind, styleId, wallId, offset, width, sill, height } = opening;
  const { wall, left, right } = engine.findWallGeometry(project, wallId)!;
  const createFault = (state: string, ids: string[] = [id]): Fault => ({
    description: `${styleId} ${id} is ${state}`,
    ids,
  });
  if (
    Math.max(
      offset + width - engine.getWallLength(wall),
      sill + height - engine.getOpeningHost(project, opening, wall).height,
    ) > LENGTH_TOLERANCE
  )
    return createFault('beyond its wall');

  const getFrontPoints = (distance: number): Point[] =>
    [1, -1].map((sign) =>
      engine.getWallPoint(wall, offset + width / 2, sign * (wall.thickness / 2 + distance)),
    );
  const sillElevation = getElevation(project, wall) + sill;
  if (
    getFrontPoints(0.03).some((point) =>
      isInsideWall(project, [...point, sillElevation + height / 2], LENGTH_TOLERANCE),
    )
  )
    return createFault('behind a wall', [id, wallId]);
  const isOpeningBuried = getFrontPoints(0.3).some(
    (point, index) =>
      engine.getSpanAt([left, right][index], offset + width / 2).roomId === null &&
      isBuried(project, [
        ...point,
        sillElevation + (kind === 'window' ? height - engine.MAX_STEP_HEIGHT : 0),
      ]),
  );
  if (!isOpeningBuried) return null;
  return {
    ...createFault('buried'),
    sharedIssue: kind === 'window' ? { code: 'missingWindow', floorId: wall.floorId } : undefined,
  };
}

/** Checks the line along which a person walks through a stair, a ramp or an elevator, and its open `ends`. */
function findRouteFault(
  project: Project,
  name: string,
  id: string,
  line: Point3[],
  ends: Point3[],
): Fault | null {
  const createFault = (state: string): Fault => ({ description: `${name} ${id} ${state}`, ids: [id] });
  if (
    line.some(([x, y, elevation]) =>
      isInsideWall(project, [x, y, elevation + CHEST_HEIGHT], LENGTH_TOLERANCE),
    )
  )
    return createFault('is inside a wall');
  if (ends.some((end) => isBuried(project, end))) return createFault('ends in the ground');
  return ends.some((end) => isInMidAir(project, end, id)) ? createFault('ends in mid-air') : null;
}

/** Returns points at most `SAMPLE_SPACING` apart along `line`. */
function sampleLine(line: Point3[]): Point3[] {
  return line.slice(1).flatMap((end, index) => {
    const step = engine.subtractVectors3(end, line[index]);
    const ratios = engine.divideInterval({ start: 0, end: 1 }, SAMPLE_SPACING / Math.hypot(...step));
    return ratios.map((ratio) => engine.offsetPoint3(line[index], step, ratio));
  });
}

function findCirculationFaults(project: Project): (Fault | null)[] {
  return [
    ...project.stairs.map((stair) => {
      const { walkLine } = engine.getStairGeometry(project, stair);
      return findRouteFault(project, 'stair', stair.id, walkLine, [walkLine[0], walkLine.at(-1)!]);
    }),
    ...project.ramps.map((ramp) => {
      const { walkLine } = engine.getRampGeometry(project, ramp);
      const ends = [walkLine, [...walkLine].reverse()].map(([end, next]) => {
        const direction = engine.getDirection(engine.toPlanPoint(next), engine.toPlanPoint(end));
        return engine.offsetPoint3(end, [...direction, 0], STEP_LENGTH);
      });
      return findRouteFault(project, 'ramp', ramp.id, sampleLine(walkLine), ends);
    }),
    ...project.elevators.map((elevator) => {
      const { servedFloors, entry } = engine.getElevatorGeometry(project, elevator);
      const [centers, entries] = [getCenter(elevator), entry].map((point) =>
        servedFloors.map(({ elevation }) => engine.toPoint3(point, elevation)),
      );
      return findRouteFault(project, 'elevator', elevator.id, [...centers, ...entries], entries);
    }),
  ];
}

function getUnreportedFaults(project: Project, faults: (Fault | null)[]): string[] {
  const isReported = ({ ids, sharedIssue }: Fault): boolean =>
    engine
      .reviewProject(project)
      .some(
        ({ code, floorId, elementId, relatedElementId = '' }) =>
          ids.includes(elementId) ||
          ids.includes(relatedElementId) ||
          (code === sharedIssue?.code && floorId === sharedIssue.floorId),
      );
  return faults.flatMap((fault) =>
    fault && !isReported(fault) ? `${fault.description} without an issue` : [],
  );
}

export const REVIEW_INVARIANTS: EditInvariants = {
  'floating, buried and embedded objects are reported': ({ editedProject: project }) =>
    getUnreportedFaults(
      project,
      project.objects.map((object) => findObjectFault(project, object)),
    ),
  'unusable doors and windows are reported': ({ editedProject: project }) =>
    getUnreportedFaults(
      project,
      project.openings.map((opening) => findOpeningFault(project, engine.getBuiltOpening(project, opening))),
    ),
  'unusable stairs, ramps and elevators are reported': ({ editedProject: project }) =>
    getUnreportedFaults(project, findCirculationFaults(project)),
};
