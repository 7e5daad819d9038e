import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { getBoundsCorners } from '../../foundation/math/bounds';
import type { Bounds, Point } from '../../foundation/math/point';
import { createRectangle } from '../../foundation/math/polygon';
import { addVectors, rotatePoint } from '../../foundation/math/vector';
import { getSortedFloors } from '../../model/queries/floorQueries';
import type { Elevator } from '../../model/schemas/elevatorSchema';
import type { Floor } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { SlabVoid } from '../railings/railing';
import { getLevelAt } from '../rooms/roomLevels';

export interface ElevatorGeometry {
  /** The floors that have a door, from the lowest to the highest. */
  servedFloors: Floor[];
  /** All floors from the lowest served floor to the highest. */
  crossedFloors: Floor[];
  /** The inside of the shaft, which is walkable on each served floor. */
  cabin: Point[];
  /** The shaft's walls on a served floor, with the door's gap. */
  walls: Point[][];
  /** The axis of the door, from the left jamb to the right one as seen from outside. */
  door: { start: Point; end: Point };
  /** A point in front of the door. */
  entry: Point;
  voids: SlabVoid[];
}

type ElevatorPose = Pick<Elevator, 'x' | 'y' | 'rotation'>;

/** Distances from the center of the shaft. */
export const SHAFT_HALF_SIZE = 0.9;
export const CABIN_HALF_SIZE = 0.78;
export const DOOR_HALF_WIDTH = 0.43;
const APPROACH_DISTANCE = 0.5;

/** Converts a point of the elevator's frame, in which the door faces -y, to the plan. */
function toElevatorPoint({ x, y, rotation }: ElevatorPose, point: Point): Point {
  return addVectors([x, y], rotatePoint(point, rotation));
}

export function toElevatorRectangle(elevator: ElevatorPose, bounds: Bounds): Point[] {
  return getBoundsCorners(bounds).map((corner) => toElevatorPoint(elevator, corner));
}

export function getElevatorOutline({ x, y, rotation }: ElevatorPose): Point[] {
  return createRectangle([x, y], 2 * SHAFT_HALF_SIZE, 2 * SHAFT_HALF_SIZE, rotation);
}

/** Returns the wall between two concentric squares, without the door's gap. */
export function getShaftWallOutline(
  elevator: ElevatorPose,
  innerHalfSize: number,
  outerHalfSize: number,
): Point[] {
  const traceSquare = (halfSize: number): Point[] => [
    [DOOR_HALF_WIDTH, -halfSize],
    [halfSize, -halfSize],
    [halfSize, halfSize],
    [-halfSize, halfSize],
    [-halfSize, -halfSize],
    [-DOOR_HALF_WIDTH, -halfSize],
  ];
  return [...traceSquare(outerHalfSize), ...traceSquare(innerHalfSize).reverse()].map((point) =>
    toElevatorPoint(elevator, point),
  );
}

const computeElevatorGeometry = memoizeByReference(
  (elevator: Elevator, floors: Floor[]): ElevatorGeometry => {
    const servedFloors = floors.filter((floor) => elevator.floorIds.includes(floor.id));
    const crossedFloors = floors.slice(
      floors.indexOf(servedFloors[0]),
      floors.indexOf(servedFloors[servedFloors.length - 1]) + 1,
    );
    const cabin = createRectangle(
      [elevator.x, elevator.y],
      2 * CABIN_HALF_SIZE,
      2 * CABIN_HALF_SIZE,
      elevator.rotation,
    );
    const doorY = -(SHAFT_HALF_SIZE + CABIN_HALF_SIZE) / 2;
    return {
      servedFloors,
      crossedFloors,
      cabin,
      walls: [getShaftWallOutline(elevator, CABIN_HALF_SIZE, SHAFT_HALF_SIZE)],
      door: {
        start: toElevatorPoint(elevator, [-DOOR_HALF_WIDTH, doorY]),
        end: toElevatorPoint(elevator, [DOOR_HALF_WIDTH, doorY]),
      },
      entry: toElevatorPoint(elevator, [0, -SHAFT_HALF_SIZE - APPROACH_DISTANCE]),
      voids: crossedFloors.slice(1).map((floor) => ({ floor, polygon: cabin, guards: [] })),
    };
  },
);

export function getElevatorGeometry(project: Project, elevator: Elevator): ElevatorGeometry {
  return computeElevatorGeometry(elevator, getSortedFloors(project));
}

/** Returns the elevation at which `elevator` stops on `floor`: that of the room in front of its door. */
export function getStopElevation(project: Project, elevator: Elevator, floor: Floor): number {
  return floor.elevation + getLevelAt(project, floor.id, getElevatorGeometry(project, elevator).entry);
}

/** Returns the elevators whose shaft is on a floor, with or without a stop there. */
export function getFloorElevators(project: Project, floorId: string): Elevator[] {
  return project.elevators.filter((elevator) =>
    getElevatorGeometry(project, elevator).crossedFloors.some(({ id }) => id === floorId),
  );
}
