import {
  addTestKitchen,
  buildFittedKitchen,
  buildKitchenRoom,
  L_KITCHEN_PATH,
} from '@test/builders/kitchens';
import { addTestObject } from '@test/builders/objects';
import { unwrapProject } from '@test/builders/projects';

import { getBounds } from '../../foundation/math/bounds';
import { getIntervalLength, subtractIntervals } from '../../foundation/math/interval';
import { getRegionArea } from '../../foundation/math/polygon';
import { WORKTOP_DEPTH } from '../../geometry/kitchen-runs/baseUnits';
import { getKitchenLayout } from '../../geometry/kitchen-runs/kitchenLayout';
import { getBaseUnitVolumes, getWorktopRegions } from '../../geometry/kitchen-runs/kitchenQueries';
import { getSpanOutline } from '../../geometry/kitchen-runs/kitchenSpans';
import { getObjectBounds } from '../../geometry/objects/objectGeometry';
import { getObjectVolume, overlapsAny } from '../../geometry/objects/volume';
import { deleteElement, mirrorElements, rotateElement } from '../elements/elementCommands';
import { updateRoom } from '../rooms/roomCommands';
import { updateWall } from '../walls/wallCommands';
import { moveWall } from '../walls/wallMoveCommands';
import { fitKitchenToWall, setKitchenUnit } from './kitchenCommands';

const room = buildKitchenRoom();
const kitchen = buildFittedKitchen();
const runId = kitchen.kitchenRuns[0].id;

const getLayout = (project) => getKitchenLayout(project, project.kitchenRuns[0]);
const getPath = (result) => unwrapProject(result).kitchenRuns[0].path;
const getSpanBounds = (span) => getBounds(getSpanOutline(span, WORKTOP_DEPTH));
const getUnitBounds = (project, kind) =>
  getSpanBounds(getLayout(project).units.find((unit) => unit.kind === kind));
const addEastRun = (length, units = []) =>
  addTestKitchen(
    room,
    [
      [4.3, 0.1],
      [4.3, 0.1 + length],
    ],
    units,
  );

describe('a new run', () => {
  it.each([0.45, 1.2, 2.37, 3.6])('fills %d m exactly with cupboards of one width', (length) => {
    const widths = getLayout(addEastRun(length)).units.map(getIntervalLength);
    expect(widths).toEqual(widths.map(() => expect.closeTo(length / widths.length, 6)));
  });

  it('has one worktop and two corners as a U', () => {
    const layout = getLayout(addTestKitchen(room, [...L_KITCHEN_PATH, [0.1, 1.5]]));
    expect(getWorktopRegions(layout).map(getRegionArea)).toEqual([
      expect.closeTo((2.7 + 4.2 + 2.2 - 2 * 0.62) * 0.62),
    ]);
    expect(layout.units.filter(({ kind, endMiter }) => kind === 'corner' && endMiter > 0)).toHaveLength(2);
  });

  it('leaves the window and its casing free of wall units', () => {
    const intervals = getLayout(kitchen).wallUnits.filter(({ legIndex }) => legIndex === 1);
    expect(subtractIntervals({ start: 0, end: 4.2 }, intervals)).toEqual([
      { start: expect.closeTo(1.42), end: expect.closeTo(2.78) },
    ]);
  });

  it.each(['baseSpans', 'wallUnits'])('has no %s in front of a door', (name) => {
    const spans = getLayout(
      addTestKitchen(room, [
        [0.1, 0.1],
        [4.3, 0.1],
      ]),
    )[name];
    expect(subtractIntervals({ start: 0, end: 4.2 }, spans)).toEqual([
      { start: expect.closeTo(0.72), end: expect.closeTo(1.78) },
    ]);
  });

  it('has no wall units on a half wall', () => {
    const project = unwrapProject(updateWall(addEastRun(2), 'wall-1', { height: 1.1 }));
    expect(getLayout(project).wallUnits).toEqual([]);
  });
});

describe('setKitchenUnit', () => {
  it('gives a dishwasher its standard width, and the cupboards the rest', () => {
    const { units } = getLayout(addEastRun(2, [['dishwasher', [4, 1.1]]]));
    expect(units.map(getIntervalLength)).toEqual([0.7, 0.6, 0.7].map((width) => expect.closeTo(width)));
  });

  it('puts a hood in place of the wall unit over a hob', () => {
    const { hoods, wallUnits } = getLayout(addEastRun(1.8, [['hob', [4, 1]]]));
    expect([hoods, wallUnits].map((spans) => spans.map(({ start }) => start))).toEqual([
      [expect.closeTo(0.6)],
      [0, expect.closeTo(1.2)],
    ]);
  });

  it('refuses an oven that is wider than the run', () => {
    const project = addEastRun(0.45);
    expect(setKitchenUnit(project, project.kitchenRuns[0].id, [4, 0.3], { kind: 'oven' })).toMatchObject({
      error: { code: 'kitchenUnitDoesNotFit' },
    });
  });

  it('makes a sink a cupboard again', () => {
    const project = unwrapProject(setKitchenUnit(kitchen, runId, [2.1, 3.4], { kind: 'cupboard' }));
    expect(getLayout(project).units.map(({ kind }) => kind)).not.toContain('sink');
  });
});

describe('when a wall moves', () => {
  it.each([-0.5, 0.8])('by %d m, the leg on it follows and the other leg stretches', (distance) => {
    const x = expect.closeTo(4.3 + distance);
    expect(getPath(moveWall(kitchen, 'wall-1', [distance, 0]))).toEqual([
      [x, 1],
      [x, 3.7],
      [0.1, 3.7],
    ]);
  });

  it('the sink stays under its window', () => {
    const project = unwrapProject(moveWall(kitchen, 'wall-1', [0.8, 0]));
    expect(getUnitBounds(project, 'sink')).toEqual(getUnitBounds(kitchen, 'sink'));
  });

  it('an end that touched it stays on it', () => {
    expect(getPath(moveWall(kitchen, 'wall-3', [-0.4, 0])).at(-1)).toEqual([-0.3, 3.7]);
  });

  it('a free end that it passes retreats', () => {
    expect(getPath(moveWall(kitchen, 'wall-0', [0, 1.2]))[0]).toEqual([4.3, 1.3]);
  });

  it('a hob whose leg becomes too short moves around the corner', () => {
    const project = addTestKitchen({ ...room, openings: [] }, L_KITCHEN_PATH, [['hob', [4, 1.9]]]);
    const { units } = getLayout(unwrapProject(moveWall(project, 'wall-0', [0, 2.3])));
    expect(units.filter(({ kind }) => kind === 'hob')).toMatchObject([
      { legIndex: 1, start: expect.closeTo(0.9) },
    ]);
  });

  it('a kettle stays on the worktop', () => {
    const project = unwrapProject(moveWall(addTestObject(kitchen, 'kettle', [4, 2.5]), 'wall-1', [0.8, 0]));
    expect(project.objects).toMatchObject([{ x: 4.8, y: 2.5, z: 0.9 }]);
  });
});

it('stays on the face of a thicker wall', () => {
  expect(getPath(updateWall(kitchen, 'wall-2', { thickness: 0.4 }))[1]).toEqual([4.3, 3.6]);
});

it('is mirrored with its room', () => {
  const project = unwrapProject(mirrorElements(kitchen, [{ kind: 'room', id: kitchen.rooms[0].id }]));
  expect(getUnitBounds(project, 'dishwasher').minX).toBeCloseTo(
    4.4 - getUnitBounds(kitchen, 'dishwasher').maxX,
  );
});

it.each([7, 19, 33, 52, 71, 128, 200, 313])('keeps its layout when its room turns by %d°', (degrees) => {
  const layout = getLayout(
    unwrapProject(rotateElement(kitchen, { kind: 'room', id: kitchen.rooms[0].id }, degrees)),
  );
  expect(layout.wallUnits).toHaveLength(getLayout(kitchen).wallUnits.length);
  expect(getWorktopRegions(layout)).toHaveLength(1);
});

it('is deleted with its room', () => {
  expect(
    unwrapProject(deleteElement(kitchen, { kind: 'room', id: kitchen.rooms[0].id })).kitchenRuns,
  ).toEqual([]);
});

it('drops a kettle to the floor when it is deleted', () => {
  const project = addTestObject(kitchen, 'kettle', [4, 2.5]);
  expect(unwrapProject(deleteElement(project, { kind: 'kitchenRun', id: runId })).objects[0].z).toBe(0);
});

it('moves a new fridge to the end of the run', () => {
  const [fridge] = addTestObject(kitchen, 'fridge', [4, 1.2], { snapTolerance: 0.3 }).objects;
  expect(getObjectBounds(fridge).maxY).toBeCloseTo(1);
});

describe('a run that is drawn over furniture', () => {
  const drawOver = (catalogId, fields = {}) =>
    addTestKitchen(addTestObject(room, catalogId, [3.96, 1.3], { rotation: 270, ...fields }), L_KITCHEN_PATH)
      .objects;

  it('replaces a base unit that came with the room', () => {
    expect(drawOver('kitchen-base')).toEqual([]);
  });

  it.each([
    ['a fridge', 'fridge', {}],
    ['a base unit that the user placed', 'kitchen-base', { isCustomized: true }],
  ])('moves %s out of its way', (_name, catalogId, fields) => {
    const [object] = drawOver(catalogId, fields);
    expect(overlapsAny(getObjectVolume(object), getBaseUnitVolumes(getLayout(kitchen)))).toBe(false);
  });
});

it('stops at a window that a raised floor brings below the worktop', () => {
  const project = unwrapProject(updateRoom(kitchen, kitchen.rooms[0].id, { level: 0.4 }));
  expect(getWorktopRegions(getLayout(project))).toHaveLength(2);
});

describe('fitKitchenToWall', () => {
  const { floorId } = kitchen.kitchenRuns[0];

  it('turns an L into a U on the next wall', () => {
    expect(getPath(fitKitchenToWall(kitchen, floorId, [0.3, 2]))).toEqual([...L_KITCHEN_PATH, [0.1, 0.1]]);
  });

  it('refuses a wall that is full', () => {
    expect(fitKitchenToWall(kitchen, floorId, [2, 3.5])).toMatchObject({
      error: { code: 'noWallForKitchen' },
    });
  });
});
