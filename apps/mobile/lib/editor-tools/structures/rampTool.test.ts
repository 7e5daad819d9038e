import { buildEmptyProject } from '@test/builders/projects';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { rampTool } from './rampTool';

const createDriver = () => new ToolDriver(rampTool, buildEmptyProject());
const toClosePoints = (...points) => points.map((point) => point.map((value) => expect.closeTo(value, 6)));

it('adds and selects a straight ramp on a drag', () => {
  const { project, selection } = createDriver().dragPointer([1, 1], [6, 1]);
  expect(project.ramps).toMatchObject([{ id: selection.id, path: toClosePoints([1, 1], [6, 1]) }]);
});

it('adds a ramp through the tapped points on Done', () => {
  const { project } = createDriver().tapPoint([1, 1]).tapPoint([6, 1]).tapPoint([6, 4]).pressDone();
  expect(project.ramps).toMatchObject([{ path: toClosePoints([1, 1], [6, 1], [6, 4]) }]);
});

it('offers Done from the second point', () => {
  const driver = createDriver().tapPoint([1, 1]);
  expect(driver.feedback.canFinish).toBeFalsy();
  expect(driver.tapPoint([6, 1]).feedback.canFinish).toBe(true);
});

it('marks the preview of a bend that is too tight as invalid', () => {
  expect(
    createDriver().tapPoint([1, 1]).tapPoint([6, 1]).pressPointer([3, 1.2]).feedback.preview.isInvalid,
  ).toBe(true);
});

it.each([
  ['idle', (driver) => driver],
  ['pressed', (driver) => driver.pressPointer([1, 1])],
  ['dragging', (driver) => driver.pressPointer([1, 1]).movePointer([6, 1])],
])('leaves no ramp and no preview after a cancel while %s', (_stateName, enterState) => {
  const { editCount, feedback } = enterState(createDriver()).cancelGesture();
  expect(editCount).toBe(0);
  expect(feedback.preview.primitives).toBeUndefined();
});

it('keeps the earlier points after a cancel while a further one is placed', () => {
  const { project } = createDriver()
    .tapPoint([1, 1])
    .tapPoint([6, 1])
    .pressPointer([6, 4])
    .cancelGesture()
    .pressDone();
  expect(project.ramps).toMatchObject([{ path: toClosePoints([1, 1], [6, 1]) }]);
});
