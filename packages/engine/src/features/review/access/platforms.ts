import { getBounds } from '../../../foundation/math/bounds';
import { splitIntoBatches } from '../../../foundation/math/collections';
import type { Bounds, Point } from '../../../foundation/math/point';
import { isPointInRegion } from '../../../foundation/math/polygon';
import { clampValue } from '../../../foundation/math/scalar';
import { interpolatePoint } from '../../../foundation/math/vector';
import { flatMapInSteps, type Task } from '../../../foundation/tasks/task';
import { getElevatorGeometry, getElevatorOutline } from '../../../geometry/elevators/elevatorGeometry';
import { getWalkableSurfaces } from '../../../geometry/objects/objectGeometry';
import { getRampGeometry } from '../../../geometry/ramps/rampGeometry';
import { getSectionsOutline, getSurfaceSections, sliceSections } from '../../../geometry/ramps/rampSections';
import { getPlacedRoof } from '../../../geometry/roofs/placedRoof';
import { findRoomAt } from '../../../geometry/rooms/roomQueries';
import { getStairGeometry } from '../../../geometry/stairs/stairGeometry';
import { getFloor, getSortedFloors } from '../../../model/queries/floorQueries';
import type { Elevator } from '../../../model/schemas/elevatorSchema';
import type { Floor } from '../../../model/schemas/floorSchema';
import type { PlacedObject } from '../../../model/schemas/placedObjectSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Ramp } from '../../../model/schemas/rampSchema';
import type { Roof } from '../../../model/schemas/roofSchema';
import type { Room } from '../../../model/schemas/roomSchema';
import type { Stair } from '../../../model/schemas/stairSchema';

export type PlatformOwner = Stair | Ramp | Elevator | PlacedObject | Roof;

interface WalkingSurface {
  /** A person can walk between all surfaces of one owner. */
  owner: PlatformOwner;
  polygon: Point[];
  elevation: number;
  /** The points that decide which room or ground the surface stands in. */
  samplePoints: Point[];
}

/** A level walking surface other than a room or the ground. */
export interface Platform extends WalkingSurface, Bounds {
  /** The highest floor that is at most one step above the platform. */
  floor: Floor;
  /** The room of `floor` that contains the platform. */
  room: Room | undefined;
}

/** The largest difference in elevation between two surfaces that meet. */
export const MAX_STEP_HEIGHT = 0.5;
const RAMP_PLATFORM_RISE = 0.2;
const MAX_RAMP_PLATFORM_COUNT = 200;
const SURFACES_PER_STEP = 64;

function getStairSurfaces(project: Project, stair: Stair): WalkingSurface[] {
  return getStairGeometry(project, stair).treads.map(({ polygon, elevation, walkPoints }) => ({
    owner: stair,
    polygon,
    elevation,
    samplePoints: walkPoints,
  }));
}

/** Approximates a ramp by level steps. */
function getRampSurfaces(project: Project, ramp: Ramp): WalkingSurface[] {
  const { length, rise } = getRampGeometry(project, ramp);
  const count = clampValue(Math.ceil(Math.abs(rise) / RAMP_PLATFORM_RISE), 1, MAX_RAMP_PLATFORM_COUNT);
  const rampSections = getSurfaceSections(ramp);
  return Array.from({ length: count }, (_, index) => {
    const sections = sliceSections(rampSections, (length * index) / count, (length * (index + 1)) / count);
    return {
      owner: ramp,
      polygon: getSectionsOutline(sections),
      elevation: getFloor(project, ramp.floorId).elevation + (rise * (index + 0.5)) / count,
      samplePoints: [interpolatePoint(sections[0].center, sections[1].center, 0.5)],
    };
  });
}

function getElevatorSurfaces(project: Project, elevator: Elevator): WalkingSurface[] {
  return getElevatorGeometry(project, elevator).servedFloors.map(({ elevation }) => ({
    owner: elevator,
    polygon: getElevatorOutline(elevator),
    elevation,
    samplePoints: [[elevator.x, elevator.y]],
  }));
}

function getObjectSurfaces(project: Project, object: PlacedObject): WalkingSurface[] {
  return getWalkableSurfaces(object).map(({ polygon, height }) => ({
    owner: object,
    polygon,
    elevation: getFloor(project, object.floorId).elevation + height,
    samplePoints: polygon,
  }));
}

function getFlatRoofSurface(project: Project, roof: Roof): WalkingSurface {
  const elevation = getPlacedRoof(project, roof).eaveElevation;
  return { owner: roof, polygon: roof.outline, elevation, samplePoints: roof.outline };
}

function createPlatform(project: Project, surface: WalkingSurface): Platform {
  const { polygon, elevation, samplePoints } = surface;
  const floor = getSortedFloors(project).reduce((lower, upper) =>
    upper.elevation <= elevation + MAX_STEP_HEIGHT ? upper : lower,
  );
  const room = findRoomAt(project, floor.id, samplePoints[0]);
  const isInRoom = room && samplePoints.every((point) => isPointInRegion(point, room));
  return { ...surface, ...getBounds(polygon), floor, room: isInRoom ? room : undefined };
}

export function* createPlatforms(project: Project): Task<Platform[]> {
  const surfaces = [
    ...project.stairs.flatMap((stair) => getStairSurfaces(project, stair)),
    ...project.ramps.flatMap((ramp) => getRampSurfaces(project, ramp)),
    ...project.elevators.flatMap((elevator) => getElevatorSurfaces(project, elevator)),
    ...project.objects.flatMap((object) => getObjectSurfaces(project, object)),
    ...project.roofs.filter(({ type }) => type === 'flat').map((roof) => getFlatRoofSurface(project, roof)),
  ];
  return yield* flatMapInSteps(splitIntoBatches(surfaces, SURFACES_PER_STEP), (batch) =>
    batch.map((surface) => createPlatform(project, surface)),
  );
}
