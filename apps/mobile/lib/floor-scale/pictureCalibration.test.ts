import { captureExistingState, getWallLength, type Project } from '@atrio/engine';
import {
  buildEmptyProject,
  buildRectangleProject,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';
import { buildTracedProject } from '@test/builders/tracedProjects';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { traceTool } from '../editor-tools/trace/traceTool';
import { addRecognizedPlan } from '../picture-plan/addRecognizedPlan';
import { isScaleEstimated } from './scaleReferences';

/** Returns a room of 6 × 4 m that was recognized in a picture of 8 × 6 m. */
function buildRecognizedProject(): Project {
  const { walls } = buildRectangleProject({ width: 6, depth: 4 });
  const plan = { walls, openings: [], metersPerPixel: 0.01 };
  const picture = { id: 'recognized-picture', width: 800, height: 600 };
  return unwrapProject(addRecognizedPlan(buildEmptyProject(), GROUND_FLOOR_ID, plan, picture));
}

/** Marks 4 m with the trace tool, and submits `distance` as their real length. */
function submitDistance(project: Project, distance: number) {
  const driver = new ToolDriver(traceTool, project).tapPoint([1, 1]).tapPoint([5, 1]);
  return driver.feedback.createLengthCommand(distance)(project);
}

it('scales recognized walls with their picture', () => {
  const { walls, floors } = unwrapProject(submitDistance(buildRecognizedProject(), 6));

  expect([getWallLength(walls[0]), floors[0].traceImage.width]).toEqual([9, 12]);
});

it('marks the scale of recognized walls as measured', () => {
  const project = unwrapProject(submitDistance(buildRecognizedProject(), 6));

  expect(isScaleEstimated(project, GROUND_FLOOR_ID)).toBe(false);
});

it('scales the recognized walls of the existing state', () => {
  const project = unwrapProject(captureExistingState(buildRecognizedProject()));
  const { existingState } = unwrapProject(submitDistance(project, 6));

  expect(getWallLength(existingState.walls[0])).toBe(9);
});

it('keeps recognized walls when a replacement picture is calibrated', () => {
  const project = buildTracedProject(buildRecognizedProject());

  expect(unwrapProject(submitDistance(project, 6)).walls).toEqual(project.walls);
});

it.each([0.4, 40])('rejects %d m for 4 m of a recognized plan', (distance) => {
  expect(submitDistance(buildRecognizedProject(), distance)).toMatchObject({
    error: { code: 'valueOutOfRange' },
  });
});
