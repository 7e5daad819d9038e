import { getBounds, getFloorEntities, getStairCenter, getStairOutline } from '@atrio/engine';
import { buildRectangleProject, GROUND_FLOOR_ID, UPPER_FLOOR_ID } from '@test/builders/projects';
import { buildHall } from '@test/builders/structures';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { stairTool } from './stairTool';

const singleFloorHouse = buildRectangleProject({ width: 8, depth: 8 });

function createDriver({ project = buildHall(), floorId = GROUND_FLOOR_ID, ...options } = {}) {
  return new ToolDriver(stairTool, project, {
    floorId,
    options: { ...stairTool.defaultOptions, ...options },
  });
}

it('adds and selects a stair of the chosen shape on a tap', () => {
  const { project, selection } = createDriver({ shape: 'U' }).tapPoint([5, 6]);
  expect(project.stairs).toMatchObject([{ id: selection.id, shape: 'U', toFloorId: UPPER_FLOOR_ID }]);
});

it('centers the stair where the finger lifts', () => {
  const { project } = createDriver({ shape: 'L' }).dragPointer([5, 5], [9, 7]);
  expect(getStairCenter(project, project.stairs[0])).toEqual([expect.closeTo(9, 1), expect.closeTo(7, 1)]);
});

it('rests a stair that is near a corner against both wall faces', () => {
  const { project } = createDriver({ shape: 'L' }).tapPoint([18.3, 18.6]);
  expect(getBounds(getStairOutline(project, project.stairs[0]))).toMatchObject({
    maxX: expect.closeTo(19.9, 6),
    maxY: expect.closeTo(19.9, 6),
  });
});

it('connects the floor below when the direction is down', () => {
  const { project } = createDriver({ floorId: UPPER_FLOOR_ID, direction: 'down' }).tapPoint([5, 5]);
  expect(project.stairs).toMatchObject([{ floorId: GROUND_FLOOR_ID, toFloorId: UPPER_FLOOR_ID }]);
});

describe('on the top floor', () => {
  const newFloor = { aboveFloorId: GROUND_FLOOR_ID, copiesOuterWalls: true };

  it('adds the confirmed floor and the stair as one edit', () => {
    const { project, editCount, selection } = createDriver({ project: singleFloorHouse, newFloor }).tapPoint([
      4, 4,
    ]);
    expect(project.stairs).toMatchObject([{ id: selection.id, toFloorId: project.floors[1].id }]);
    expect(editCount).toBe(1);
  });

  it('copies the outer walls to the new floor', () => {
    const { project } = createDriver({ project: singleFloorHouse, newFloor }).tapPoint([4, 4]);
    expect(getFloorEntities(project.walls, project.floors[1].id)).toHaveLength(4);
  });

  it('previews the stair before the floor exists', () => {
    const { feedback, editCount } = createDriver({ project: singleFloorHouse, newFloor }).pressPointer([
      4, 4,
    ]);
    expect(feedback.preview.primitives).not.toEqual([]);
    expect(editCount).toBe(0);
  });

  it('adds no floor that the user did not confirm', () => {
    expect(createDriver({ project: singleFloorHouse }).tapPoint([4, 4]).lastError.code).toBe('noFloorAbove');
  });
});

it.each([
  ['idle', (driver) => driver],
  ['pressed', (driver) => driver.pressPointer([5, 5])],
  ['dragging', (driver) => driver.pressPointer([5, 5]).movePointer([7, 7])],
])('leaves no stair and no preview after a cancel while %s', (_stateName, enterState) => {
  const { editCount, feedback } = enterState(createDriver()).cancelGesture();
  expect(editCount).toBe(0);
  expect(feedback.preview).toBeUndefined();
});
