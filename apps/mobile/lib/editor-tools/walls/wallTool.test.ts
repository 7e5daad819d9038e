import { getWallLength } from '@atrio/engine';
import { buildEmptyProject, buildProjectWithWalls, buildWall } from '@test/builders/projects';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { wallTool } from './wallTool';

function createDriver(project = buildEmptyProject()) {
  return new ToolDriver(wallTool, project);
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
