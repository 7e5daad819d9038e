import {
  buildDoor,
  buildRectangleProject,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';

import { getBounds, getBoundsCenter } from '../../foundation/math/bounds';
import { createRectangle } from '../../foundation/math/polygon';
import { getDistance } from '../../foundation/math/vector';
import { getElementFloorId, getElementOutline } from '../../geometry/elements/elementQueries';
import { findElementAt } from '../../geometry/elements/hitTesting';
import { ELEMENT_COLLECTIONS, type ElementKind, type ElementRef } from '../../model/queries/elementRef';
import { addDimension, addNote } from '../annotations/annotationCommands';
import { addDivider } from '../dividers/dividerCommands';
import { addElevator } from '../elevators/elevatorCommands';
import { chainCommands } from '../entities/editResult';
import { addEntity } from '../entities/entityWriters';
import { addKitchenRun } from '../kitchen-runs/kitchenCommands';
import { addPlot } from '../plots/plotCommands';
import { addRamp } from '../ramps/rampCommands';
import { coverFloor } from '../roofs/roofCommands';
import { addRoofOpening } from '../roofs/roofOpeningCommands';
import { addStair } from '../stairs/stairCommands';
import { addTerrainFeature } from '../terrain/terrainCommands';
import { deleteElement, duplicateElements, moveElement, rotateElement } from './elementCommands';

const floorId = GROUND_FLOOR_ID;
const ELEMENT_KINDS = Object.keys(ELEMENT_COLLECTIONS) as ElementKind[];

const shell = {
  ...buildRectangleProject({ width: 12, depth: 8, floorCount: 2 }),
  openings: [buildDoor({ wallId: 'wall-1' })],
};
const project = unwrapProject(
  chainCommands(
    addStair(shell, { floorId, shape: 'straight', x: 2, y: 1 }),
    (next) =>
      addRamp(next, {
        floorId,
        path: [
          [5, 1],
          [5, 4],
        ],
      }),
    (next) => addDivider(next, { floorId, start: [3, 6], end: [6, 6] }),
    (next) =>
      addKitchenRun(next, floorId, [
        [9, 6],
        [11, 6],
      ]),
    (next) => addPlot(next, createRectangle([0, 0], 200, 200)),
    (next) => addNote(next, { floorId, position: [-4, 2], text: 'Gate' }),
    (next) => addDimension(next, { floorId, start: [-6, -4], end: [-2, -4] }),
    (next) => addElevator(next, { x: 8, y: 2 }),
    (next) => coverFloor(next, { floorId: UPPER_FLOOR_ID, type: 'hip' }),
    (next) => addRoofOpening(next, { floorId: UPPER_FLOOR_ID, styleId: 'roof-window', position: [6, 1] }),
    (next) => addTerrainFeature(next, { kind: 'mound', polygon: createRectangle([20, 0], 6, 4) }),
    (next) =>
      addEntity(next, 'objects', {
        floorId,
        catalogId: 'unknown',
        x: 8,
        y: 7.5,
        z: 0,
        rotation: 0,
        scale: 1,
        axisScale: [2, 1, 1],
      }),
  ),
);

function getFirstElement(kind: ElementKind): ElementRef {
  return { kind, id: project[ELEMENT_COLLECTIONS[kind]][0].id };
}

describe.each(ELEMENT_KINDS)('an element of kind %s', (kind) => {
  const element = getFirstElement(kind);
  const bounds = getBounds(getElementOutline(project, element));

  it('moves', () => {
    const moved = unwrapProject(moveElement(project, element, [0, 1]));
    expect(getBounds(getElementOutline(moved, element)).minY).toBeCloseTo(bounds.minY + 1);
  });

  it('is duplicated at another position', () => {
    const result = duplicateElements(project, [element]);
    const copy = { kind, id: (result.ok && result.createdId) || '' };
    const [x, y] = getBoundsCenter(getBounds(getElementOutline(unwrapProject(result), copy)));
    expect(getDistance([x, y], getBoundsCenter(bounds))).toBeGreaterThan(0.5);
  });

  it('is deleted', () => {
    expect(getElementOutline(unwrapProject(deleteElement(project, element)), element)).toEqual([]);
  });

  it('belongs to a floor', () => {
    expect(getElementFloorId(project, element)).toBe(
      ['roof', 'roofOpening'].includes(kind) ? UPPER_FLOOR_ID : floorId,
    );
  });

  it('is rejected with an unknown id', () => {
    expect(moveElement(project, { kind, id: '__proto__' }, [1, 0])).toMatchObject({
      error: { code: 'elementNotFound' },
    });
  });
});

describe('rotateElement', () => {
  it.each(['room', 'stair', 'ramp', 'roof', 'terrainFeature', 'object'] as const)(
    'swaps the extents of a %s at 90°',
    (kind) => {
      const element = getFirstElement(kind);
      const before = getBounds(getElementOutline(project, element));
      const after = getBounds(getElementOutline(unwrapProject(rotateElement(project, element, 90)), element));
      expect(after.maxX - after.minX).toBeCloseTo(before.maxY - before.minY);
    },
  );
});

describe('findElementAt', () => {
  it.each([
    { kind: 'wall', x: 10, y: 0.25 },
    { kind: 'divider', x: 4, y: 6.2 },
    { kind: 'opening', x: 12, y: 1.5 },
    { kind: 'room', x: 10, y: 5 },
    { kind: 'stair', x: 2, y: 3 },
    { kind: 'ramp', x: 5, y: 2 },
    { kind: 'elevator', x: 8, y: 2 },
    { kind: 'terrainFeature', x: 20, y: 0 },
    { kind: 'object', x: 8, y: 7.75 },
  ])('finds the $kind at ($x, $y)', ({ kind, x, y }) => {
    expect(findElementAt(project, floorId, [x, y], 0.3)?.kind).toBe(kind);
  });

  it('finds a wall under the pointer beside a smaller object', () => {
    expect(findElementAt(project, floorId, [8, 8], 0.5)?.kind).toBe('wall');
  });

  it('finds a roof at its overhang', () => {
    expect(findElementAt(project, UPPER_FLOOR_ID, [6, -0.5], 0.3)?.kind).toBe('roof');
  });

  it('finds a stair on the floor where it arrives', () => {
    expect(findElementAt(project, UPPER_FLOOR_ID, [2, 3], 0.3)?.kind).toBe('stair');
  });

  it('returns null on empty ground', () => {
    expect(findElementAt(project, floorId, [-5, -5], 0.3)).toBeNull();
  });
});
