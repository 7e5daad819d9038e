import { buildRectangleOutline } from '@test/builders/outlines';
import {
  buildDoor,
  buildProjectWithWalls,
  buildTwoRoomProject,
  buildWall,
  buildWallLoop,
  buildWindow,
} from '@test/builders/projects';
import { appendWalls, fixFirstIssue } from '@test/builders/reviewCases';

import type { Opening } from '../../../model/schemas/openingSchema';
import type { Wall } from '../../../model/schemas/wallSchema';
import { fixReviewIssue } from '../fixReviewIssue';
import { reviewProject } from '../reviewProject';

const longWall = buildWall([2, 0], [8, 0]);

function mergeWalls(walls: Wall[], openings: Opening[] = []) {
  return fixFirstIssue({ ...buildProjectWithWalls(walls), openings }, 'overlappingWalls');
}

it('makes one wall from a chain of overlapping walls', () => {
  const { walls } = mergeWalls([longWall, buildWall([0, 0], [3, 0]), buildWall([7, 0], [10, 0])]);
  expect(walls).toMatchObject([{ id: 'wall-0', x1: 0, x2: 10 }]);
});

it('keeps the plan position, hinge and swing of each opening', () => {
  const openings = [buildWindow({ offset: 3 }), buildDoor({ wallId: 'wall-1', offset: 1.5 })];
  expect(mergeWalls([longWall, buildWall([3, 0], [0, 0])], openings).openings).toMatchObject([
    { id: 'window', wallId: 'wall-0', offset: 5 },
    { id: 'door', wallId: 'wall-0', offset: 0.6, hingeSide: 'end', swingSide: 'right' },
  ]);
});

it('keeps one of two identical openings', () => {
  const openings = [buildDoor(), buildDoor({ id: 'duplicate', wallId: 'wall-1' })];
  expect(mergeWalls([longWall, longWall], openings).openings).toEqual([buildDoor()]);
});

it('moves an opening that would overlap a different one', () => {
  const openings = [buildDoor(), buildWindow({ wallId: 'wall-1', offset: 1.5 })];
  expect(mergeWalls([longWall, longWall], openings).openings).toMatchObject([{ offset: 1 }, { offset: 1.9 }]);
});

it('offers no fix that would lose an opening', () => {
  const openings = [buildDoor(), buildWindow({ wallId: 'wall-1', offset: 0.2, width: 5.5 })];
  const project = { ...buildProjectWithWalls([longWall, longWall]), openings };
  expect(fixReviewIssue(project, reviewProject(project)[0])).toBeNull();
});

it('keeps the protruding part of a wall with a different thickness', () => {
  expect(mergeWalls([longWall, buildWall([7, 0], [10, 0], { thickness: 0.1 })]).walls).toMatchObject([
    { x1: 2, x2: 8, thickness: 0.2 },
    { x1: 8, x2: 10, thickness: 0.1 },
  ]);
});

it('splits a longer garden wall around a higher house wall', () => {
  expect(mergeWalls([longWall, buildWall([0, 0], [12, 0], { height: 1 })]).walls).toMatchObject([
    { x1: 2, x2: 8, height: 2.7 },
    { x1: 0, x2: 2, height: 1 },
    { x1: 8, x2: 12, height: 1 },
  ]);
});

it('keeps the rooms', () => {
  const project = appendWalls(buildTwoRoomProject(), buildWall([3, 1], [3, 5]));
  expect(fixFirstIssue(project, 'overlappingWalls').rooms).toEqual(project.rooms);
});

it('keeps a room closed whose wall was offset from the remaining one', () => {
  const walls = [buildRectangleOutline(0, 0, 4, 6), buildRectangleOutline(4.13, 1, 8, 5)].flatMap((outline) =>
    buildWallLoop(outline),
  );
  expect(mergeWalls(walls).rooms).toHaveLength(2);
});
