import { addTestDimension, addTestNote } from '@test/builders/annotations';
import { buildRectangleProject } from '@test/builders/projects';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { createSelectTool } from '../select/selectTool';
import { dimensionManipulator } from './dimensionManipulator';
import { noteManipulator } from './noteManipulator';

const MANIPULATORS = { note: noteManipulator, dimension: dimensionManipulator };
const selectTool = createSelectTool((kind) => MANIPULATORS[kind]);
const room = buildRectangleProject({ width: 8, depth: 6 });

describe('a note', () => {
  const project = addTestNote(room, 'Move the radiator here', { position: [4, 4], arrowTip: [1, 1] });

  it('is selected by a tap on the end of its text', () => {
    expect(new ToolDriver(selectTool, project).tapPoint([5.2, 4]).selection.kind).toBe('note');
  });

  it('keeps the tip of its arrow when it is dragged', () => {
    expect(new ToolDriver(selectTool, project).dragPointer([5, 4], [6, 3]).project.notes).toMatchObject([
      { position: [5, 3], arrowTip: [1, 1] },
    ]);
  });

  it('has a handle at the tip of its arrow', () => {
    const driver = new ToolDriver(selectTool, project).tapPoint([4, 4]).dragPointer([1, 1], [2, 1]);

    expect(driver.project.notes).toMatchObject([{ position: [4, 4], arrowTip: [2, 1] }]);
  });
});

describe('a dimension', () => {
  const project = addTestDimension(room, [0.1, 2], [7.9, 2]);

  it('keeps its ends when its line is dragged', () => {
    expect(
      new ToolDriver(selectTool, project).dragPointer([2, 2], [2.5, 1]).project.dimensions,
    ).toMatchObject([{ start: [0.1, 2], end: [7.9, 2], offset: -1 }]);
  });

  it('snaps a dragged end to another face', () => {
    const driver = new ToolDriver(selectTool, project).tapPoint([2, 2]).dragPointer([7.9, 2], [8.2, 2.1]);

    expect(driver.project.dimensions).toMatchObject([{ start: [0.1, 2], end: [8.1, 2] }]);
  });
});
