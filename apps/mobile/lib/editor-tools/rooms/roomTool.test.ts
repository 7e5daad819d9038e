import { getRegionArea } from '@atrio/engine';
import { buildRectangleOutline } from '@test/builders/outlines';
import {
  buildEmptyProject,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
} from '@test/builders/projects';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { roomTool } from './roomTool';

function createDriver(preset = 'rectangle', project = buildEmptyProject()) {
  return new ToolDriver(roomTool, project, { options: preset });
}

describe('roomTool', () => {
  it('adds the walls of a dragged rectangle in one undo step', () => {
    const driver = createDriver().dragPointer([4, 3], [0, 0]);

    expect([driver.editCount, driver.project.walls.length]).toEqual([1, 4]);
  });

  it('adds a porch and its roof in one undo step', () => {
    const driver = createDriver('porch', buildRectangleProject()).dragPointer([0.5, 0], [3.5, -2]);

    expect([driver.editCount, driver.project.dividers.length, driver.project.roofs.length]).toEqual([
      1, 3, 1,
    ]);
  });

  it('adds no porch far from the house', () => {
    expect(createDriver('porch', buildRectangleProject()).dragPointer([10, 10], [13, 12]).editCount).toBe(0);
  });

  it('makes the dragged rectangle the inside of the room', () => {
    expect(createDriver().dragPointer([4, 3], [0, 0]).project.rooms[0].polygon).toEqual(
      buildRectangleOutline(0, 0, 4, 3),
    );
  });

  it('gives a room beside a thick wall the inside size that its labels show', () => {
    const project = buildProjectWithWalls([buildWall([0, -2], [0, 6], { thickness: 0.45 })]);
    const driver = createDriver('rectangle', project).pressPointer([0, 0]).movePointer([4.2, 3]);
    const texts = driver.feedback.preview.labels.map(({ text }) => text);

    const { rooms } = createDriver('rectangle', project).dragPointer([0, 0], [4.2, 3]).project;

    expect([texts, getRegionArea(rooms[0])]).toEqual([['4.00 m', '3.00 m'], expect.closeTo(12, 6)]);
  });

  it('selects the new room', () => {
    const driver = createDriver().tapPoint([2, 2]);

    expect(driver.selection).toEqual({ kind: 'room', id: driver.project.rooms[0].id });
  });

  it('keeps the corners of a shape that is dragged to size', () => {
    expect(createDriver('U').dragPointer([0, 0], [9, 7]).project.rooms[0].polygon).toHaveLength(8);
  });

  it('gives a room type its door and window', () => {
    const { openings } = createDriver('bedroom').tapPoint([2, 2]).project;

    expect(openings.map(({ kind }) => kind).sort()).toEqual(['door', 'window']);
  });

  it('shares the wall that the room is drawn against', () => {
    const driver = createDriver('rectangle', buildRectangleProject()).dragPointer([4, 0], [7, 3]);

    expect(driver.project.walls).toHaveLength(7);
  });

  it('rejects a drag that has no area', () => {
    expect(createDriver().dragPointer([0, 0], [4, 0]).lastError).toEqual({ code: 'outlineTooSmall' });
  });

  it('adds nothing after a cancel during a press', () => {
    expect(createDriver().pressPointer([0, 0]).cancelGesture()).toMatchObject({ editCount: 0, state: null });
  });

  it('adds nothing after a cancel during a drag', () => {
    const driver = createDriver().pressPointer([0, 0]).movePointer([4, 3]).cancelGesture();

    expect(driver).toMatchObject({ editCount: 0, state: null });
  });
});
