import { getWallLength, updateTraceImage } from '@atrio/engine';
import { GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';
import { buildTracedProject } from '@test/builders/tracedProjects';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { wallTool } from '../walls/wallTool';
import { traceTool } from './traceTool';

function createDriver(mode, project = buildTracedProject()) {
  return new ToolDriver(traceTool, project, { options: { mode } });
}

function getPicture(driver) {
  return driver.project.floors[0].traceImage;
}

/** Returns the width of the 10 m picture after the user types 8 m for the marked distance. */
function getCalibratedWidth(driver) {
  return unwrapProject(driver.feedback.createLengthCommand(8)(driver.project)).floors[0].traceImage.width;
}

describe('traceTool in scale mode', () => {
  const markFourMeters = () => createDriver('scale').tapPoint([1.03, 1]).tapPoint([5.03, 1]);

  it('asks for no distance after one mark', () => {
    expect(createDriver('scale').tapPoint([1, 1]).feedback.createLengthCommand).toBeUndefined();
  });

  it('scales the picture by the typed distance between two marks', () => {
    expect(getCalibratedWidth(markFourMeters())).toBeCloseTo(20);
  });

  it('drags a mark by the distance that the finger moves', () => {
    expect(getCalibratedWidth(markFourMeters().dragPointer([5, 0.7], [3, 0.7]))).toBeCloseTo(40);
  });

  it('replaces the nearer mark on a third tap', () => {
    expect(getCalibratedWidth(markFourMeters().tapPoint([9.03, 1]))).toBeCloseTo(10);
  });

  it('restores a dragged mark on cancel', () => {
    const driver = markFourMeters().pressPointer([5, 1]).movePointer([3, 1]).cancelGesture();

    expect(getCalibratedWidth(driver)).toBeCloseTo(20);
  });

  it('adds no mark for the first finger of a pinch', () => {
    expect(createDriver('scale').pressPointer([1, 1]).cancelGesture().state).toEqual(traceTool.initialState);
  });
});

describe('traceTool in move and rotate modes', () => {
  it('moves the picture with a drag', () => {
    expect(getPicture(createDriver('move').dragPointer([1, 1], [3, 0]))).toMatchObject({ x: 7, y: 3 });
  });

  it('previews a drag without editing the project', () => {
    const driver = createDriver('move').pressPointer([1, 1]).movePointer([3, 0]);

    expect(driver).toMatchObject({ editCount: 0, feedback: { preview: { traceImage: { x: 7, y: 3 } } } });
  });

  it('rotates the picture about its center with a drag', () => {
    expect(getPicture(createDriver('rotate').dragPointer([8, 4], [8, 7]))).toMatchObject({
      x: 5,
      y: 4,
      rotation: 45,
    });
  });

  it('straightens the picture along two taps', () => {
    expect(getPicture(createDriver('rotate').tapPoint([0, 0]).tapPoint([10, -1])).rotation).toBeCloseTo(5.71);
  });

  it.each(['move', 'rotate'])('discards a canceled drag in %s mode', (mode) => {
    const driver = createDriver(mode).pressPointer([1, 1]).movePointer([3, 0]).cancelGesture();

    expect(driver).toMatchObject({ editCount: 0, state: traceTool.initialState });
  });

  it('does not move a hidden picture', () => {
    const project = unwrapProject(
      updateTraceImage(buildTracedProject(), GROUND_FLOOR_ID, { isVisible: false }),
    );

    expect(createDriver('move', project).dragPointer([1, 1], [3, 0]).editCount).toBe(0);
  });
});

it('draws walls over a picture in steps of 1 cm', () => {
  const { project } = new ToolDriver(wallTool, buildTracedProject()).dragPointer([1, 1], [3.44, 1]);

  expect(getWallLength(project.walls[0])).toBeCloseTo(2.44);
});
