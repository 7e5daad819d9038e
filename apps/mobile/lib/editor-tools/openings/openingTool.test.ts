import {
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
  buildWindow,
} from '@test/builders/projects';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { createOpeningTool } from './openingTool';

function createDriver(kind, project = buildRectangleProject()) {
  return new ToolDriver(createOpeningTool(kind), project);
}

describe.each(['door', 'window'])('the %s tool', (kind) => {
  it('centers the opening on the tapped point of a wall', () => {
    const [opening] = createDriver(kind).tapPoint([2, 0.2]).project.openings;

    expect(opening).toMatchObject({ kind, wallId: 'wall-0', offset: expect.closeTo(2 - opening.width / 2) });
  });

  it('adds nothing for a tap away from every wall', () => {
    expect(createDriver(kind).tapPoint([2, 1.5]).editCount).toBe(0);
  });

  it('selects an existing opening instead of adding another', () => {
    const driver = createDriver(kind).tapPoint([2, 0]).tapPoint([2, 0]);

    expect(driver.project.openings.map(({ id }) => id)).toEqual([driver.selection.id]);
  });

  it('adds nothing after a cancel during a press', () => {
    expect(createDriver(kind).pressPointer([2, 0]).cancelGesture()).toMatchObject({
      editCount: 0,
      state: null,
    });
  });

  it('adds nothing after a cancel during a drag', () => {
    const driver = createDriver(kind).pressPointer([2, 0]).movePointer([3, 0]).cancelGesture();

    expect(driver).toMatchObject({ editCount: 0, state: null });
  });
});

describe('the door tool', () => {
  it('shows the distance to both corners during a drag', () => {
    const { labels } = createDriver('door').pressPointer([2, 0]).movePointer([1.05, 0]).feedback.preview;

    expect(labels.map(({ text }) => text)).toEqual(['0.50 m', '2.40 m']);
  });

  it('swings a door in a facade inwards, even when it is tapped from outside', () => {
    expect(createDriver('door').tapPoint([2, -0.3]).project.openings[0].swingSide).toBe('left');
  });

  it('reports a wall that has no free space', () => {
    const project = {
      ...buildProjectWithWalls([buildWall([0, 0], [2, 0])]),
      openings: [buildWindow({ wallId: 'wall-0', offset: 0.2, width: 1.6 })],
    };

    expect(createDriver('door', project).tapPoint([1, 0]).lastError).toEqual({ code: 'openingDoesNotFit' });
  });
});
