import {
  createRectangle,
  type Elevator,
  getDistance,
  getElevatorGeometry,
  getElevatorOutline,
  interpolatePoint,
  type Project,
} from '@atrio/engine';

import type { Primitive } from '../../primitives/primitive';

const CAR_SIZE = 1.36;
const LEAF_THICKNESS = 0.04;

/** Returns the symbol of `elevator` on a floor. `elevator` need not be part of `project`. */
export function drawElevator(project: Project, floorId: string, elevator: Elevator): Primitive[] {
  const { cabin, walls, door, servedFloors, crossedFloors } = getElevatorGeometry(project, elevator);
  if (!crossedFloors.some(({ id }) => id === floorId)) return [];
  const style = { layer: 'elevators', elementId: elevator.id, lineWeight: 'thin' } as const;
  const car = createRectangle([elevator.x, elevator.y], CAR_SIZE, CAR_SIZE, elevator.rotation);
  const carPrimitives: Primitive[] = [
    { ...style, type: 'polygon', points: cabin, fill: 'background', lineWeight: 'hairline' },
    { ...style, type: 'polygon', points: car },
    { ...style, type: 'polyline', points: [car[0], car[2]], lineWeight: 'hairline' },
    { ...style, type: 'polyline', points: [car[1], car[3]], lineWeight: 'hairline' },
  ];
  if (!servedFloors.some(({ id }) => id === floorId)) {
    return [
      ...carPrimitives,
      { ...style, type: 'polygon', points: getElevatorOutline(elevator), holes: [cabin], fill: 'layer' },
    ];
  }
  const leafWidth = getDistance(door.start, door.end) / 2;
  const leaves = [0.25, 0.75].map((ratio) =>
    createRectangle(
      interpolatePoint(door.start, door.end, ratio),
      leafWidth,
      LEAF_THICKNESS,
      elevator.rotation,
    ),
  );
  return [
    ...carPrimitives,
    ...walls.map((points): Primitive => ({ ...style, type: 'polygon', points, fill: 'layer' })),
    ...leaves.map((points): Primitive => ({ ...style, type: 'polygon', points, fill: 'background' })),
  ];
}

export function drawElevators(project: Project, floorId: string): Primitive[] {
  return project.elevators.flatMap((elevator) => drawElevator(project, floorId, elevator));
}
