import { createFloorPlan, getDimensionText } from '@atrio/drawing';
import {
  addElevator,
  addObject,
  addRamp,
  addRoof,
  addStair,
  addTerrainFeature,
  findEntity,
  getBounds,
  getBoundsCenter,
  getElementOutline,
  getRegionArea,
} from '@atrio/engine';
import { addTestObject } from '@test/builders/objects';
import {
  buildDoor,
  buildGardenHouse,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { placeLabels } from '../labelPlacement';
import { openingManipulator } from '../openings/openingManipulator';
import { roomManipulator } from '../rooms/roomManipulator';
import { wallManipulator } from '../walls/wallManipulator';
import { createSelectTool } from './selectTool';

const SQUARE = [
  [20, 20],
  [24, 20],
  [24, 24],
  [20, 24],
];
const MANIPULATORS = { wall: wallManipulator, opening: openingManipulator, room: roomManipulator };
const selectTool = createSelectTool((kind) => MANIPULATORS[kind]);

function createDriver(project = buildRectangleProject(), metersPerPoint = 0.02) {
  const dimensions = createFloorPlan(project, GROUND_FLOOR_ID, {
    displayFormat: { unitSystem: 'metric', language: 'en' },
    textSize: 12 * metersPerPoint,
    dimensionMode: 'walls',
    getRoomName: (room) => room.name,
  }).filter(({ type }) => type === 'dimension');
  return new ToolDriver(selectTool, project, { dimensions, metersPerPoint });
}

function tapDimension(driver, text) {
  return driver.tapPoint(
    getDimensionText(driver.context.dimensions.find((dimension) => dimension.text === text)).position,
  );
}

function tapLabel(driver, text) {
  const placedLabels = placeLabels(driver.feedback.preview.labels, driver.context.metersPerPoint);
  return driver.tapPoint(getBoundsCenter(placedLabels.find(({ label }) => label.text === text).bounds));
}

function submitLength(driver, length) {
  return unwrapProject(driver.lengthEdit.createCommand(length)(driver.project));
}

describe('selecting', () => {
  it.each([
    ['a door before its wall', [5.2, 0], 'opening'],
    ['a wall before its room', [0.3, 1.5], 'wall'],
    ['a room', [3, 4], 'room'],
  ])('selects %s', (_name, point, expectedKind) => {
    expect(createDriver(buildGardenHouse()).tapPoint(point).selection.kind).toBe(expectedKind);
  });

  it('selects a room at its center when it is smaller than the touch targets of its walls', () => {
    expect(createDriver(buildRectangleProject(), 0.1).tapPoint([2, 1.5]).selection.kind).toBe('room');
  });

  it('clears the selection with a tap on empty space', () => {
    expect(createDriver().tapPoint([1, 0]).tapPoint([20, 20]).selection).toBeNull();
  });

  it('pans from a room that is not selected', () => {
    expect(createDriver().pressPointer([2, 1.5]).feedback.allowsPan).toBe(true);
  });
});

describe('a room with a lamp at its center', () => {
  const project = addTestObject(buildRectangleProject(), 'ceiling-light', [2, 1.5]);

  it('is selected by the first tap on its center', () => {
    expect(createDriver(project).tapPoint([2, 1.5]).selection.kind).toBe('room');
  });

  it('passes the selection to the lamp on the second tap', () => {
    expect(createDriver(project).tapPoint([2, 1.5]).tapPoint([2, 1.5]).selection.kind).toBe('object');
  });
});

describe('a room label over a table', () => {
  const project = addTestObject(buildRectangleProject(), 'dining-table', [2, 1.5]);
  const roomLabels = [
    {
      elementId: project.rooms[0].id,
      text: 'Dining room',
      position: [2, 1.5],
      size: 0.24,
      rotation: 0,
      alignment: 'center',
    },
  ];

  it('selects the room on the first tap', () => {
    expect(new ToolDriver(selectTool, project, { roomLabels }).tapPoint([2, 1.5]).selection.kind).toBe(
      'room',
    );
  });

  it('selects the table on the second tap', () => {
    expect(
      new ToolDriver(selectTool, project, { roomLabels }).tapPoint([2, 1.5]).tapPoint([2, 1.5]).selection
        .kind,
    ).toBe('object');
  });
});

describe('repeated taps', () => {
  const withRug = addTestObject(buildRectangleProject({ width: 8, depth: 6 }), 'rug-berber', [2, 2]);
  const project = addTestObject(withRug, 'coffee-table', [2, 2]);
  const [rug, table] = project.objects;

  it('step through everything at the point and start again', () => {
    const driver = createDriver(project);
    const selectedIds = Array.from({ length: 4 }, () => driver.tapPoint([2, 2]).selection.id);

    expect(selectedIds).toEqual([table.id, rug.id, project.rooms[0].id, table.id]);
  });

  it('reach both a hob and the hood above it', () => {
    const kitchen = addTestObject(
      addTestObject(buildRectangleProject(), 'kitchen-hob-oven', [1, 2.6]),
      'hood-chimney',
      [1, 2.6],
    );
    const driver = createDriver(kitchen);
    const selectedIds = kitchen.objects.map(() => driver.tapPoint([1, 2.6]).selection.id);

    expect(new Set(selectedIds)).toEqual(new Set(kitchen.objects.map(({ id }) => id)));
  });

  it('start with the table when the rug was selected beside it', () => {
    expect(createDriver(project).tapPoint([2, 2.6]).tapPoint([2, 2]).selection.id).toBe(table.id);
  });
});

describe('dragging', () => {
  it('moves the selected room from a point on its table', () => {
    const project = addTestObject(buildRectangleProject({ width: 8, depth: 6 }), 'dining-table', [2, 2]);
    const { walls } = createDriver(project).tapPoint([4, 3]).dragPointer([2, 2], [12, 2]).project;

    expect(walls).toContainEqual(expect.objectContaining({ x1: 10, y1: 0, x2: 18, y2: 0 }));
  });

  it('brings the joined walls along with a wall', () => {
    const { rooms } = createDriver().dragPointer([4, 1], [5.02, 1.3]).project;

    expect(getRegionArea(rooms[0])).toBeCloseTo(4.8 * 2.8);
  });

  it('moves both walls of a corner', () => {
    const { walls } = createDriver().tapPoint([1, 0]).dragPointer([4, 0], [5, 0]).project;

    expect([walls[0].x2, walls[1].x1]).toEqual([5, 5]);
  });

  it('moves a selected room with its walls', () => {
    const { walls } = createDriver().tapPoint([2, 1.5]).dragPointer([2, 1.5], [12, 2.5]).project;

    expect(walls).toContainEqual(expect.objectContaining({ x1: 10, y1: 1, x2: 14, y2: 1 }));
  });

  it('keeps a door on its wall when the finger drifts 0.2 m towards a parallel wall', () => {
    const project = {
      ...buildProjectWithWalls([buildWall([0, 0], [6, 0]), buildWall([0, 0.3], [6, 0.3])]),
      openings: [buildDoor({ wallId: 'wall-0', offset: 1, width: 1 })],
    };

    expect(createDriver(project).dragPointer([1.5, 0], [4.5, 0.2]).project.openings).toMatchObject([
      { wallId: 'wall-0', offset: 4 },
    ]);
  });

  it.each(
    [
      ['stair', addStair, { shape: 'straight', x: 20, y: 20 }],
      ['ramp', addRamp, { path: SQUARE.slice(0, 2) }],
      ['elevator', addElevator, { x: 20, y: 20 }],
      ['roof', addRoof, { type: 'hip', outline: SQUARE }],
      ['terrainFeature', addTerrainFeature, { kind: 'mound', polygon: SQUARE, depthOrHeight: 1 }],
      ['object', addObject, { catalogId: 'unknown-item', x: 20, y: 20 }],
    ].map(([kind, addElement, fields]) => ({ kind, addElement, fields })),
  )('moves a selected $kind in grid steps', ({ kind, addElement, fields }) => {
    const house = buildRectangleProject({ floorCount: 2 });
    const { project, createdId } = addElement(house, { floorId: GROUND_FLOOR_ID, ...fields });
    const getCenter = (currentProject) =>
      getBoundsCenter(getBounds(getElementOutline(currentProject, { kind, id: createdId })));
    const [x, y] = getCenter(project);
    const driver = createDriver(project)
      .tapPoint([x, y])
      .dragPointer([x, y], [x + 2.02, y - 0.97]);

    expect(getCenter(driver.project)).toEqual([expect.closeTo(x + 2), expect.closeTo(y - 1)]);
  });

  it('adds no undo step for a wall that returns to its position', () => {
    expect(
      createDriver().pressPointer([4, 1]).movePointer([6, 1]).movePointer([4.01, 1]).releasePointer()
        .editCount,
    ).toBe(0);
  });

  it.each([
    ['a press', (driver) => driver.pressPointer([4, 1])],
    ['a pan', (driver) => driver.pressPointer([9, 9]).movePointer([10, 9])],
    ['an element drag', (driver) => driver.pressPointer([4, 1]).movePointer([5, 1])],
    ['a handle drag', (driver) => driver.tapPoint([1, 0]).pressPointer([4, 0]).movePointer([5, 0])],
  ])('changes nothing after a cancel during %s', (_name, startGesture) => {
    expect(startGesture(createDriver()).cancelGesture()).toMatchObject({
      editCount: 0,
      state: selectTool.initialState,
    });
  });
});

describe('typing a length', () => {
  it('turns a 4 × 3 m room into a 5 × 3 m room from a wall dimension', () => {
    const { rooms } = submitLength(tapDimension(createDriver(), '4.00 m'), 5);

    expect(getRegionArea(rooms[0])).toBeCloseTo(4.8 * 2.8);
  });

  it.each([
    ['6.00 m', 5.5, 5.5],
    ['4.00 m', 3, 7],
  ])('moves the partition at the end of the %s dimension', (text, length, expectedX) => {
    const project = submitLength(tapDimension(createDriver(buildGardenHouse(), 0.03), text), length);

    expect(findEntity(project, 'walls', 'wall-4')).toMatchObject({ x1: expectedX, x2: expectedX });
  });

  it('sets the inside length of a room edge', () => {
    const { rooms } = submitLength(tapLabel(createDriver().tapPoint([2, 1.5]), '3.80 m'), 4);

    expect(getRegionArea(rooms[0])).toBeCloseTo(4 * 2.8);
  });

  it('slides a door to its typed distance from the corner', () => {
    const project = {
      ...buildRectangleProject(),
      openings: [buildDoor({ wallId: 'wall-0', offset: 1.1, width: 1 })],
    };
    const { openings } = submitLength(tapLabel(createDriver(project).tapPoint([1.6, 0]), '1.80 m'), 0.5);

    expect(openings[0].offset).toBeCloseTo(2.4);
  });
});

it('draws a dimension line from a selected door to each corner', () => {
  const openings = [buildDoor({ wallId: 'wall-0', offset: 1, width: 0.9 })];
  const driver = createDriver({ ...buildRectangleProject(), openings });
  driver.tapPoint([1.45, 0]);
  const spans = driver.feedback.preview.primitives
    .filter(({ type }) => type === 'polyline')
    .map(({ points }) => points.map(([x]) => x.toFixed(1)).join(' to '));

  expect(spans).toEqual(expect.arrayContaining(['0.1 to 1.0', '1.9 to 3.9']));
});
