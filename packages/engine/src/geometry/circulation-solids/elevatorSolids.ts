import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import { memoizeByReference } from '../../foundation/caches/referenceCache';
import type { Shape } from '../../foundation/math/clipping';
import type { Point } from '../../foundation/math/point';
import { rotatePoint } from '../../foundation/math/vector';
import { toPoint3 } from '../../foundation/math/vector3';
import type { Elevator } from '../../model/schemas/elevatorSchema';
import { SLAB_THICKNESS, type Floor } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import {
  CABIN_HALF_SIZE,
  DOOR_HALF_WIDTH,
  type ElevatorGeometry,
  getElevatorGeometry,
  getElevatorOutline,
  getShaftWallOutline,
  getStopElevation,
  SHAFT_HALF_SIZE,
  toElevatorRectangle,
} from '../elevators/elevatorGeometry';
import { trimSolidsAtRoofs } from '../headroom/trimSolids';
import { createPrism } from '../solids/primitives';
import type { Solid } from '../solids/solid';

type Range = readonly [min: number, max: number];

/** A box in the elevator's frame, with `z` measured from the stop. */
interface Fitting {
  x: Range;
  y: Range;
  z: Range;
  materialId: string;
  /** Distance along x that a door leaf slides to open. */
  travel?: number;
}

const { amberGlass, darkFrame, darkSteel, steel, whiteTrim } = FIXTURE_APPEARANCES;
const DOOR_HEIGHT = 2.1;
const LINING_HALF_SIZE = CABIN_HALF_SIZE - 0.02;
const FRONT_Y = -SHAFT_HALF_SIZE;
const CABIN_RANGE: Range = [-CABIN_HALF_SIZE, CABIN_HALF_SIZE];
const CABIN_FLOOR_RANGE: Range = [-0.1, 0.012];
const PORTAL_DEPTH: Range = [FRONT_Y - 0.02, FRONT_Y + 0.03];
const PORTAL_INNER_X = DOOR_HALF_WIDTH - 0.01;
const PORTAL_OUTER_X = DOOR_HALF_WIDTH + 0.08;
const PORTAL_HEIGHT = DOOR_HEIGHT - 0.01;
const LEAF_GAP = 0.006;

const jamb = { y: PORTAL_DEPTH, z: [0, PORTAL_HEIGHT], materialId: darkSteel.id } as const;
const leaf = { y: [FRONT_Y + 0.04, FRONT_Y + 0.08], z: [0, DOOR_HEIGHT], materialId: steel.id } as const;
const button = {
  x: [LINING_HALF_SIZE - 0.028, LINING_HALF_SIZE],
  y: [-0.41, -0.37],
  materialId: steel.id,
} as const;

const FITTINGS = {
  cabinFloor: { x: CABIN_RANGE, y: CABIN_RANGE, z: CABIN_FLOOR_RANGE, materialId: 'granite-gray' },
  threshold: {
    x: [-DOOR_HALF_WIDTH, DOOR_HALF_WIDTH],
    y: [FRONT_Y - 0.02, -CABIN_HALF_SIZE],
    z: CABIN_FLOOR_RANGE,
    materialId: steel.id,
  },
  cabinCeiling: {
    x: CABIN_RANGE,
    y: CABIN_RANGE,
    z: [DOOR_HEIGHT, DOOR_HEIGHT + 0.06],
    materialId: whiteTrim.id,
  },
  mirror: {
    x: [-0.55, 0.55],
    y: [LINING_HALF_SIZE - 0.015, LINING_HALF_SIZE],
    z: [1, 2],
    materialId: steel.id,
  },
  handrail: {
    x: [-LINING_HALF_SIZE, LINING_HALF_SIZE],
    y: [0.68, 0.72],
    z: [0.88, 0.92],
    materialId: steel.id,
  },
  controlPanel: {
    x: [LINING_HALF_SIZE - 0.02, LINING_HALF_SIZE],
    y: [-0.5, -0.28],
    z: [0.9, 1.6],
    materialId: darkFrame.id,
  },
  display: { ...button, y: [-0.46, -0.32], z: [1.45, 1.54], materialId: amberGlass.id },
  upperButton: { ...button, z: [1.26, 1.3] },
  middleButton: { ...button, z: [1.16, 1.2] },
  lowerButton: { ...button, z: [1.06, 1.1] },
  leftJamb: { ...jamb, x: [-PORTAL_OUTER_X, -PORTAL_INNER_X] },
  rightJamb: { ...jamb, x: [PORTAL_INNER_X, PORTAL_OUTER_X] },
  header: { ...jamb, x: [-PORTAL_OUTER_X, PORTAL_OUTER_X], z: [PORTAL_HEIGHT, DOOR_HEIGHT + 0.18] },
  indicator: {
    x: [-0.1, 0.1],
    y: [FRONT_Y - 0.03, FRONT_Y],
    z: [DOOR_HEIGHT + 0.05, DOOR_HEIGHT + 0.12],
    materialId: amberGlass.id,
  },
  callPanel: { x: [0.63, 0.73], y: [FRONT_Y - 0.015, FRONT_Y], z: [1, 1.24], materialId: darkSteel.id },
  callButton: { x: [0.66, 0.7], y: [FRONT_Y - 0.025, FRONT_Y], z: [1.1, 1.14], materialId: amberGlass.id },
  leftLeaf: { ...leaf, x: [-DOOR_HALF_WIDTH, -LEAF_GAP], travel: -DOOR_HALF_WIDTH },
  rightLeaf: { ...leaf, x: [LEAF_GAP, DOOR_HALF_WIDTH], travel: DOOR_HALF_WIDTH },
} satisfies Record<string, Fitting>;

const buildStorySolids = memoizeByReference(
  (geometry: ElevatorGeometry, elevator: Elevator, floor: Floor, stopElevation: number): Solid[] => {
    const createSolid = (outline: Shape, [bottom, top]: Range, materialId: string): Solid => ({
      elementId: elevator.id,
      layer: 'elevators',
      faces: createPrism({
        outline,
        bottom: stopElevation + bottom,
        top: stopElevation + top,
        materialId,
      }),
    });
    const createFitting = ({ x: [minX, maxX], y: [minY, maxY], z, materialId, travel }: Fitting): Solid => {
      const solid = createSolid(toElevatorRectangle(elevator, { minX, maxX, minY, maxY }), z, materialId);
      if (travel === undefined) return solid;
      const offset: Point = rotatePoint([travel, 0], elevator.rotation);
      return { ...solid, motion: { type: 'translation', offset: toPoint3(offset, 0) } };
    };

    const { cabin, walls, servedFloors } = geometry;
    const { materialId } = elevator;
    const outline = getElevatorOutline(elevator);
    const shaft = { polygon: outline, holes: [cabin] };
    const level = stopElevation - floor.elevation;
    // Stories meet in the middle of the slab, so that no face is coplanar with a floor or ceiling.
    const storyBottom = -Math.max(level, 0) - SLAB_THICKNESS / 2;
    const storyTop = floor.height - level - SLAB_THICKNESS / 2;
    if (!servedFloors.includes(floor)) return [createSolid(shaft, [storyBottom, storyTop], materialId)];

    const isTopFloor = floor === servedFloors.at(-1);
    const headRange: Range = [DOOR_HEIGHT + LEAF_GAP, Math.max(storyTop, DOOR_HEIGHT + SLAB_THICKNESS)];
    return [
      ...walls.map((wall) => createSolid(wall, [storyBottom, headRange[0]], materialId)),
      createSolid(isTopFloor ? outline : shaft, headRange, materialId),
      createSolid(
        getShaftWallOutline(elevator, LINING_HALF_SIZE, CABIN_HALF_SIZE),
        [0, DOOR_HEIGHT],
        'oak-slats',
      ),
      ...Object.values(FITTINGS).map(createFitting),
    ];
  },
);

/** Builds and yields one story of each shaft that crosses a floor, with a cabin and doors if the floor is served. */
export function* generateElevatorSolids(project: Project, floorId: string): Generator<Solid[]> {
  for (const elevator of project.elevators) {
    const geometry = getElevatorGeometry(project, elevator);
    const floor = geometry.crossedFloors.find(({ id }) => id === floorId);
    if (floor)
      yield trimSolidsAtRoofs(
        project,
        floor,
        buildStorySolids(geometry, elevator, floor, getStopElevation(project, elevator, floor)),
      );
  }
}
