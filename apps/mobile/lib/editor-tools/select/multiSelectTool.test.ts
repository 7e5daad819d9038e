import { toElementRefs } from '@atrio/engine';
import { addTestObject } from '@test/builders/objects';
import { buildRectangleProject } from '@test/builders/projects';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { multiSelectTool } from './multiSelectTool';
import { createSelectTool } from './selectTool';

const room = buildRectangleProject({ width: 10, depth: 8 });
const project = addTestObject(addTestObject(room, 'coffee-table', [2, 2]), 'coffee-table', [5, 2]);
const tables = toElementRefs('object', project.objects);

function createDriver(elements) {
  return new ToolDriver(multiSelectTool, project, { options: { elements } });
}

it('starts with the element under a long press', () => {
  const driver = new ToolDriver(
    createSelectTool(() => undefined),
    project,
  );

  expect(driver.pressPointer([2, 2]).holdPointer().releasePointer().selectedElements).toEqual([tables[0]]);
});

it('leaves a drag after a long press to the Select tool', () => {
  const driver = new ToolDriver(
    createSelectTool(() => undefined),
    project,
  );

  expect(
    driver.pressPointer([2, 2]).holdPointer().movePointer([2, 4]).releasePointer().project.objects[0].y,
  ).toBe(4);
});

it('adds a tapped element', () => {
  expect(createDriver([tables[0]]).tapPoint([5, 2]).selectedElements).toEqual(tables);
});

it('removes a selected element that is tapped', () => {
  expect(createDriver(tables).tapPoint([5, 2]).selectedElements).toEqual([tables[0]]);
});

it('adds only the elements that are wholly inside a box', () => {
  expect(createDriver([]).dragPointer([1, 1], [5, 3]).selectedElements).toEqual([tables[0]]);
});

it('moves the selection as one undo step', () => {
  expect(createDriver(tables).dragPointer([2, 2], [3, 5])).toMatchObject({
    editCount: 1,
    context: {
      project: {
        objects: [
          { x: 3, y: 5 },
          { x: 6, y: 5 },
        ],
      },
    },
  });
});
