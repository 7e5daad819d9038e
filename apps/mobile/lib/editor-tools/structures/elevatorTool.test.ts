import { buildHall } from '@test/builders/structures';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { elevatorTool } from './elevatorTool';

const createDriver = () => new ToolDriver(elevatorTool, buildHall());

it('adds and selects an elevator on a tap', () => {
  const { project, selection } = createDriver().tapPoint([5, 6]);
  expect(project.elevators).toMatchObject([{ id: selection.id, x: 5, y: 6 }]);
});

it('moves a shaft that overlaps a wall out to its face', () => {
  expect(createDriver().dragPointer([5, 5], [0.8, 5]).project.elevators[0].x).toBeCloseTo(1, 6);
});

it('previews the elevator under the finger', () => {
  expect(createDriver().pressPointer([5, 5]).feedback.preview.primitives).not.toEqual([]);
});

it.each([
  ['idle', (driver) => driver],
  ['pressed', (driver) => driver.pressPointer([5, 5])],
  ['dragging', (driver) => driver.pressPointer([5, 5]).movePointer([7, 7])],
])('leaves no elevator and no preview after a cancel while %s', (_stateName, enterState) => {
  const { editCount, feedback } = enterState(createDriver()).cancelGesture();
  expect(editCount).toBe(0);
  expect(feedback.preview).toBeUndefined();
});
