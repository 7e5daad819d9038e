import { findWallCurve, getArcMidpoint, getWallLength } from '@atrio/engine';
import {
  buildEmptyProject,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
} from '@test/builders/projects';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { wallTool } from './wallTool';
import { PRESET_SIZES } from './wallToolOptions';

function createDriver(project = buildEmptyProject(), options = {}) {
  return new ToolDriver(wallTool, project, { options: { ...wallTool.defaultOptions, ...options } });
}

describe('wallTool', () => {
  it('adds one snapped wall for a drag', () => {
    const driver = createDriver().dragPointer([0.02, -0.03], [4.03, 0.08]);

    expect(driver.project.walls).toMatchObject([{ x1: 0, y1: 0, x2: 4, y2: 0 }]);
  });

  it('shows the live length during a drag', () => {
    const driver = createDriver().pressPointer([0, 0]).movePointer([2.5, 0]);

    expect(driver.feedback.preview.labels).toMatchObject([{ text: '2.50 m' }]);
  });

  it('shows the snapped angle of an oblique wall beside its length', () => {
    const driver = createDriver().pressPointer([0, 0]).movePointer([4, 1.1]);

    expect(driver.feedback.preview.labels).toMatchObject([{ text: '4.10 m · 15°' }]);
  });

  it('does not offer to place a wall that is shorter than 0.1 m', () => {
    const driver = createDriver().pressPointer([0, 0]).movePointer([2, 0]).movePointer([0.04, 0]);

    expect(driver.feedback.hint).toBe('editor:hints.wallTooShort');
  });

  it('discards a wall that is shorter than 0.1 m, without an error', () => {
    const driver = createDriver().dragPointer([0, 0], [0.04, 0]);

    expect(driver).toMatchObject({ editCount: 0, lastError: null });
  });

  it('keeps a right angle from an off-grid endpoint', () => {
    const project = buildProjectWithWalls([buildWall([0, 0.013], [3.337, 0.013])]);
    const driver = createDriver(project).dragPointer([3.3, 0], [3.42, 2]);

    expect(driver.project.walls[1]).toMatchObject({ x1: 3.337, x2: 3.337 });
  });

  it('snaps the length to inches in an imperial project', () => {
    const driver = createDriver({ ...buildEmptyProject(), unit: 'imperial' }).dragPointer([0, 0], [3.03, 0]);

    expect(getWallLength(driver.project.walls[0])).toBeCloseTo(3.048, 6);
  });

  it('encloses a room tap by tap', () => {
    const driver = createDriver()
      .tapPoint([0, 0])
      .tapPoint([4, 0])
      .tapPoint([4, 3])
      .tapPoint([0, 3])
      .tapPoint([0.1, 0.1]);

    expect(driver.project.rooms).toHaveLength(1);
  });

  it('ends a chain of taps where it meets a wall', () => {
    const driver = createDriver(buildProjectWithWalls([buildWall([0, 0], [4, 0])]))
      .tapPoint([2, 3])
      .tapPoint([2, 0]);

    expect(driver.feedback.canFinish).toBe(false);
  });

  it('adjusts the next corner of a chain while the finger slides', () => {
    const driver = createDriver().tapPoint([0, 0]).dragPointer([3, 1], [4, 0]);

    expect(driver.project.walls).toMatchObject([{ x1: 0, y1: 0, x2: 4, y2: 0 }]);
  });

  it('starts a new chain after Done', () => {
    const driver = createDriver().tapPoint([0, 0]).tapPoint([4, 0]).pressDone().tapPoint([8, 8]);

    expect(driver.editCount).toBe(1);
  });

  it('leaves nothing after a cancel during the first press', () => {
    expect(createDriver().pressPointer([0, 0]).cancelGesture().state).toEqual(wallTool.initialState);
  });

  it('leaves nothing after a cancel during a drag', () => {
    const driver = createDriver().pressPointer([0, 0]).movePointer([4, 0]).cancelGesture();

    expect(driver).toMatchObject({ editCount: 0, state: wallTool.initialState });
  });

  it('continues a chain after a cancel during its next press', () => {
    const driver = createDriver().tapPoint([0, 0]).pressPointer([9, 9]).cancelGesture().tapPoint([4, 0]);

    expect(driver.project.walls).toMatchObject([{ x1: 0, y1: 0, x2: 4, y2: 0 }]);
  });
});

describe('wallTool options', () => {
  it('draws 0.2 m walls at the height of the floor by default', () => {
    expect(createDriver().dragPointer([0, 0], [4, 0]).project.walls).toMatchObject([
      { thickness: 0.2, height: 2.7 },
    ]);
  });

  it('draws a wall of the chosen size', () => {
    const driver = createDriver(buildEmptyProject(), PRESET_SIZES.metric.half).dragPointer([0, 0], [4, 0]);

    expect(driver.project.walls).toMatchObject([{ thickness: 0.1, height: 1.1 }]);
  });

  it('splits a room with a divider', () => {
    const driver = createDriver(buildRectangleProject(), { mode: 'divider' }).dragPointer(
      [1.5, 0.12],
      [1.52, 2.9],
    );

    expect(driver.project).toMatchObject({ dividers: [{ x1: 1.5, y1: 0, x2: 1.5, y2: 3 }], rooms: [{}, {}] });
  });

  it('ends a chain of dividers where it closes', () => {
    const driver = createDriver(buildEmptyProject(), { mode: 'divider' })
      .tapPoint([0, 0])
      .tapPoint([4, 0])
      .tapPoint([4, 3])
      .tapPoint([0.05, 0.05]);

    expect(driver.feedback.canFinish).toBe(false);
  });
});

describe('wallTool with a typed length', () => {
  it('continues the chain in the direction of each arrow', () => {
    const driver = createDriver().tapPoint([0, 0]).typeLength(4.23, [1, 0]).typeLength(3.07, [0, 1]);

    expect(driver.project.walls[1]).toMatchObject({ x1: 4.23, y1: 0, x2: 4.23, y2: 3.07 });
  });

  it('takes only the direction from a tap', () => {
    const driver = createDriver().tapPoint([0, 0]).typeLength(4.23).tapPoint([-0.2, 2]);

    expect(driver.project.walls).toMatchObject([{ x2: 0, y2: 4.23 }]);
  });

  it('applies the length to one wall', () => {
    const driver = createDriver().tapPoint([0, 0]).typeLength(4.23).tapPoint([2, 0]).tapPoint([4.23, 2]);

    expect(getWallLength(driver.project.walls[1])).toBe(2);
  });

  it('discards the length with the chain', () => {
    expect(createDriver().tapPoint([0, 0]).typeLength(4.23).pressDone().state).toEqual(wallTool.initialState);
  });
});

test('a curved wall bulges away from the building and is selected', () => {
  const options = { ...wallTool.defaultOptions, mode: 'curved' as const };
  const { project, selection } = new ToolDriver(wallTool, buildRectangleProject(), { options }).dragPointer(
    [4, 0],
    [0, 0],
  );
  expect(getArcMidpoint(findWallCurve(project, selection!.id)!.arc)[1]).toBeCloseTo(2 - 2 * Math.SQRT2);
});
