import { getStairCenter } from '@atrio/engine';
import { unwrapProject } from '@test/builders/projects';
import { buildElevator, buildHall, buildRamp, buildStair } from '@test/builders/structures';
import { createEditorContext } from '@test/editor-tools/toolDriver';

import { elevatorManipulator, rampManipulator, stairManipulator } from './structureManipulators';

const project = buildHall({ stairs: [buildStair()], ramps: [buildRamp()], elevators: [buildElevator()] });
const context = createEditorContext(project);
const applyDrag = ({ command }) => unwrapProject(command(project));

it('rests a dragged stair against a wall', () => {
  const { stairs } = applyDrag(stairManipulator.getMoveResult('stair', [-9.2, 0], context));
  expect(stairs).toMatchObject([{ x: expect.closeTo(0.6, 6), y: 10 }]);
});

it('turns a stair towards its rotation handle', () => {
  const [centerX, centerY] = getStairCenter(project, project.stairs[0]);
  const [handle] = stairManipulator.getHandles('stair', context);
  expect(applyDrag(handle.getDragResult([centerX - 3, centerY])).stairs[0].rotation).toBe(90);
});

it('moves the end of a ramp by its handle', () => {
  const [, endHandle] = rampManipulator.getHandles('ramp', context);
  expect(applyDrag(endHandle.getDragResult([12, 5])).ramps[0].path[1]).toEqual([
    expect.closeTo(12),
    expect.closeTo(5),
  ]);
});

it('rests a dragged elevator in a corner', () => {
  const { elevators } = applyDrag(elevatorManipulator.getMoveResult('elevator', [8.8, -8.9], context));
  expect(elevators).toMatchObject([{ x: expect.closeTo(19, 6), y: expect.closeTo(1, 6) }]);
});

it('turns an elevator towards its rotation handle', () => {
  const [handle] = elevatorManipulator.getHandles('elevator', context);
  expect(applyDrag(handle.getDragResult([10, 7])).elevators[0].rotation).toBe(180);
});
