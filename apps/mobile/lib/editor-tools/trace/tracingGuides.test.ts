import { getLabelBounds } from '@atrio/drawing';
import { doBoundsIntersect, getBounds, getWallSegment, runTask } from '@atrio/engine';
import { analyzePicture, type TracingGuides } from '@atrio/importers';
import { buildRectangleProject } from '@test/builders/projects';
import { buildTracedProject } from '@test/builders/tracedProjects';
import { createEditorContext, ToolDriver } from '@test/editor-tools/toolDriver';
import { renderSvg } from '@test/plan-pictures/renderPicture';

import { createEditorPlan } from '../editorPlan';
import { roomTool } from '../rooms/roomTool';
import { wallTool } from '../walls/wallTool';
import { placeTracingGuides } from './placeTracingGuides';

/** Center lines from (2, 2) to (8, 6). Without an opening, it is not recognized as a plan. */
const CLOSED_ROOM =
  '<rect x="200" y="200" width="600" height="400" fill="none" stroke="black" stroke-width="20"/>';

const project = buildTracedProject();
let tracingGuides: TracingGuides;

function expectCloseValues(values: number[], expectedValues: number[]): void {
  expect(values).toEqual(expectedValues.map((value) => expect.closeTo(value, 1.5)));
}

beforeAll(async () => {
  const { guides } = runTask(analyzePicture(await renderSvg(CLOSED_ROOM, 1000, 800)));
  tracingGuides = placeTracingGuides(guides, project.floors[0].traceImage!);
});

it('snaps a wall to the corners of a pictured one', () => {
  const driver = new ToolDriver(wallTool, project, { tracingGuides }).dragPointer([2.1, 1.9], [7.9, 2.12]);

  expectCloseValues(getWallSegment(driver.project.walls[0]).flat(), [2, 2, 8, 2]);
});

it('snaps a wall to the center lines of the pictured walls that it ends on', () => {
  const driver = new ToolDriver(wallTool, project, { tracingGuides }).dragPointer([5, 2.12], [5, 5.9]);

  expectCloseValues(getWallSegment(driver.project.walls[0]).flat(), [5, 2, 5, 6]);
});

it('puts the walls of a dragged room on the pictured ones', () => {
  const driver = new ToolDriver(roomTool, project, { tracingGuides }).dragPointer([2.1, 2.1], [7.9, 5.9]);

  const { minX, minY, maxX, maxY } = getBounds(driver.project.walls.flatMap(getWallSegment));
  expectCloseValues([minX, minY, maxX, maxY], [2, 2, 8, 6]);
});

it('moves a room label off the printed size', () => {
  const printedSize = { minX: 2, minY: 1.6, maxX: 4, maxY: 2.4 };
  const context = createEditorContext(buildRectangleProject({ width: 6, depth: 4 }), {
    tracingGuides: { wallLines: [], textBounds: [printedSize] },
  });

  const { roomLabels } = createEditorPlan(context, { getRoomName: () => 'Room' }).context;

  expect(roomLabels.map((label) => doBoundsIntersect(getLabelBounds(label), printedSize))).toEqual([
    false,
    false,
  ]);
});
