import {
  getDirection,
  getFloorGeometry,
  getSpanAt,
  getVectorAngle,
  getWallOpenings,
  getWallPoint,
  isGlazedDoor,
  type Floor,
  type Point,
  type Project,
  type WallGeometry,
} from '@atrio/engine';

/** A door between a room and the outside. */
export interface Entrance {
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

/** Returns the heading of a person who enters through the front door; north without one. */
export function getEntranceHeading(project: Project): number {
  const [entrance] = getEntrances(project);
  return entrance ? getVectorAngle(entrance.outwardDirection) + 180 : NORTH_HEADING;
}
