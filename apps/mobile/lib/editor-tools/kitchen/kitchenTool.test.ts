import { findKitchenUnit } from '@atrio/engine';
import { buildFittedKitchen, buildKitchenRoom, L_KITCHEN_PATH } from '@test/builders/kitchens';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { createSelectTool } from '../select/selectTool';
import { kitchenManipulator } from './kitchenManipulator';
import { kitchenTool } from './kitchenTool';

const room = buildKitchenRoom();
const getPaths = (driver) => driver.project.kitchenRuns.map(({ path }) => path);

function startDrag([start, ...points]) {
  return points.reduce(
    (driver, point) => driver.movePointer(point),
    new ToolDriver(kitchenTool, room).pressPointer(start),
  );
}

it.each([
  [
    'counter-clockwise',
    [
      [4, 1],
      [4, 3.4],
      [2, 3.4],
      [0.3, 3.4],
    ],
  ],
  [
    'clockwise',
    [
      [0.3, 3.4],
      [2, 3.4],
      [4, 3.4],
      [4, 1],
    ],
  ],
])('follows a %s drag around a corner', (_direction, points) => {
  expect(getPaths(startDrag(points).releasePointer())).toEqual([L_KITCHEN_PATH]);
});

it('draws a U that is longer than half of the perimeter', () => {
  const driver = startDrag([
    [4, 1],
    [4, 3.4],
    [0.4, 3.4],
    [0.4, 1.5],
  ]).releasePointer();
  expect(getPaths(driver)).toEqual([[...L_KITCHEN_PATH, [0.1, 1.5]]]);
});

it('fills a whole wall for a tap', () => {
  expect(getPaths(new ToolDriver(kitchenTool, room).tapPoint([2, 3.4]))).toEqual([L_KITCHEN_PATH.slice(1)]);
});

it('changes nothing when the drag is canceled', () => {
  expect(
    startDrag([
      [4, 1],
      [4, 3],
    ])
      .cancelGesture()
      .releasePointer().project,
  ).toBe(room);
});

it('draws nothing outside the house', () => {
  expect(
    startDrag([
      [9, 1],
      [9, 3],
    ]).releasePointer().project,
  ).toBe(room);
});

describe('with the Select tool', () => {
  const selectTool = createSelectTool((kind) => (kind === 'kitchenRun' ? kitchenManipulator : undefined));
  const selectHob = () => new ToolDriver(selectTool, buildFittedKitchen()).tapPoint([3.9, 1.9]);

  it('selects the unit under each tap', () => {
    const { project, selection } = selectHob().tapPoint([2.1, 3.4]);
    expect(findKitchenUnit(project, project.kitchenRuns[0], selection.unitPosition).kind).toBe('sink');
  });

  it('extends the run around a corner by its end handle', () => {
    expect(getPaths(selectHob().dragPointer([0.1, 3.7], [0.2, 1.5]))).toEqual([
      [...L_KITCHEN_PATH, [0.1, 1.5]],
    ]);
  });
});
