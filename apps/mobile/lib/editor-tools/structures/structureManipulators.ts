import { drawElevator, drawStair } from '@atrio/drawing';
import {
  addVectors,
  findEntity,
  getElevatorOutline,
  getStairCenter,
  getStairOutline,
  reshapeStair,
  updateElevator,
  updateRamp,
  updateStair,
} from '@atrio/engine';

import type { ElementManipulator } from '../elementHandle';
import { createRotationHandle, type RotatableShape } from '../rotationHandle';
import { snapToWalls } from '../snapToWalls';
import { createVertexHandles, type EditablePath } from '../vertexHandles';

export const stairManipulator: ElementManipulator = {
  getHandles(stairId, context) {
    const stair = findEntity(context.project, 'stairs', stairId);
    if (!stair) return [];
    const shape: RotatableShape = {
      center: getStairCenter(context.project, stair),
      rotation: stair.rotation,
      outline: getStairOutline(context.project, stair),
      createCommand: (rotation) => (project) => reshapeStair(project, stairId, { rotation }),
    };
    return [createRotationHandle(shape, context)];
  },

  getMoveResult(stairId, offset, context) {
    const stair = findEntity(context.project, 'stairs', stairId);
    if (!stair) return null;
    const [x, y] = addVectors(
      [stair.x, stair.y],
      snapToWalls(getStairOutline(context.project, stair), offset, context),
    );
    return {
      command: (project) => updateStair(project, stairId, { x, y }),
      preview: { primitives: drawStair(context.project, context.floorId, { ...stair, x, y }) },
    };
  },
  getHighlight: null,
  getLabels: null,
};

export const rampManipulator: ElementManipulator = {
  getHandles(rampId, context) {
    const ramp = findEntity(context.project, 'ramps', rampId);
    if (!ramp) return [];
    const editablePath: EditablePath = {
      points: ramp.path,
      shape: 'polyline',
      createCommand: (path) => (project) => updateRamp(project, rampId, { path }),
    };
    return createVertexHandles(editablePath, context);
  },
  getHighlight: null,
  getLabels: null,
  getMoveResult: null,
};

export const elevatorManipulator: ElementManipulator = {
  getHandles(elevatorId, context) {
    const elevator = findEntity(context.project, 'elevators', elevatorId);
    if (!elevator) return [];
    const shape: RotatableShape = {
      center: [elevator.x, elevator.y],
      rotation: elevator.rotation,
      outline: getElevatorOutline(elevator),
      createCommand: (rotation) => (project) => updateElevator(project, elevatorId, { rotation }),
    };
    return [createRotationHandle(shape, context)];
  },

  getMoveResult(elevatorId, offset, context) {
    const elevator = findEntity(context.project, 'elevators', elevatorId);
    if (!elevator) return null;
    const [x, y] = addVectors(
      [elevator.x, elevator.y],
      snapToWalls(getElevatorOutline(elevator), offset, context),
    );
    return {
      command: (project) => updateElevator(project, elevatorId, { x, y }),
      preview: { primitives: drawElevator(context.project, context.floorId, { ...elevator, x, y }) },
    };
  },
  getHighlight: null,
  getLabels: null,
};
