import {
  getDirection,
  getElevatorGeometry,
  getFloorGeometry,
  getSpanAt,
  getTerrainHeight,
  getVectorAngle,
  getWallOpenings,
  getWallPoint,
  isGlazedDoor,
  type Floor,
  type Point,
  type Project,
  TOLERANCE,
  type WallGeometry,
} from '@atrio/engine';

/** A door between a room and the outside. */
interface Entrance {
  /** The middle of the door on the outer face of its wall. */
  position: Point;
  elevation: number;
  outwardDirection: Point;
  width: number;
  isGlazed: boolean;
}

export const NORTH_HEADING = 90;
/** Garage and patio doors are much wider than this, and service doors narrower. */
const FRONT_DOOR_WIDTH = 1.15;
/** A glazed door usually leads to a balcony or garden. It ranks as if its width were this many meters further off. */
const GLAZED_DOOR_PENALTY = 0.5;
/** The door of an apartment is at least this many meters above the terrain. */
const MIN_APARTMENT_DOOR_HEIGHT = 2;

function getWallEntrances(project: Project, floor: Floor, { wall, left, right }: WallGeometry): Entrance[] {
  return getWallOpenings(project, wall.id).flatMap((opening) => {
    const { kind, offset, width, sill } = opening;
    const distance = offset + width / 2;
    const isLeftExterior = getSpanAt(left, distance).isExterior;
    if (kind !== 'door' || isLeftExterior === getSpanAt(right, distance).isExterior) return [];
    const position = getWallPoint(wall, distance, (isLeftExterior ? wall.thickness : -wall.thickness) / 2);
    const outwardDirection = getDirection(getWallPoint(wall, distance), position);
    return [
      {
        position,
        outwardDirection,
        width,
        isGlazed: isGlazedDoor(opening),
        elevation: floor.elevation + sill,
      },
    ];
  });
}

function getFrontDoorCost({ width, isGlazed }: Entrance): number {
  return Math.abs(width - FRONT_DOOR_WIDTH) + (isGlazed ? GLAZED_DOOR_PENALTY : 0);
}

/** Returns the entrances of `project`, starting with the most likely front door. */
export function getEntrances(project: Project): Entrance[] {
  return project.floors
    .flatMap((floor) =>
      getFloorGeometry(project, floor.id).walls.flatMap((wall) => getWallEntrances(project, floor, wall)),
    )
    .sort(
      (a, b) => Math.abs(a.elevation) - Math.abs(b.elevation) || getFrontDoorCost(a) - getFrontDoorCost(b),
    );
}

/** Returns true if `elevation` is that of an elevator's stop other than its lowest. */
export function isElevatorLanding(project: Project, elevation: number): boolean {
  return project.elevators
    .flatMap((elevator) => getElevatorGeometry(project, elevator).servedFloors.slice(1))
    .some((floor) => Math.abs(floor.elevation - elevation) < TOLERANCE);
}

/**
 * Returns the heading of a person who faces the main facade: the one with the front door, or the one opposite
 * the landing of an apartment. Without a door, it is north.
 */
export function getFacadeHeading(project: Project): number {
  const [entrance] = getEntrances(project);
  if (!entrance) return NORTH_HEADING;
  const { position, elevation, outwardDirection } = entrance;
  const isApartment =
    elevation - getTerrainHeight(project, position) >= MIN_APARTMENT_DOOR_HEIGHT &&
    isElevatorLanding(project, elevation);
  return getVectorAngle(outwardDirection) + (isApartment ? 0 : 180);
}
