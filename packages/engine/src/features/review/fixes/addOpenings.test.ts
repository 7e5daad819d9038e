import { buildGridProject } from '@test/builders/grids';
import { buildPlacedObject } from '@test/builders/objects';
import { buildRectangleOutline } from '@test/builders/outlines';
import {
  buildDoor,
  buildRectangleProject,
  buildTwoRoomProject,
  buildWallLoop,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';
import {
  appendWalls,
  buildFaultyHouse,
  fixFirstIssue,
  getIssues,
  updateRoomAt,
} from '@test/builders/reviewCases';
import { BASEMENT_FLOOR_ID, buildBasementHouse } from '@test/builders/sites';
import { buildStair } from '@test/builders/structures';

import type { Project } from '../../../model/schemas/projectSchema';
import { findReviewFix, fixReviewIssue } from '../fixReviewIssue';
import type { ReviewCode } from '../reviewIssue';
import { reviewProject } from '../reviewProject';

function findFirstFix(project: Project, code: ReviewCode) {
  return findReviewFix(project, getIssues(project, code)[0]);
}

function getAddedOpening(project: Project, code: ReviewCode) {
  return fixFirstIssue(project, code).openings[project.openings.length];
}

describe('adding a door', () => {
  it('makes a closed room reachable', () => {
    expect(reviewProject(fixFirstIssue(buildRectangleProject(), 'roomWithoutAccess'))).toEqual([]);
  });

  it('prefers a reachable room to the outside', () => {
    const project = { ...buildTwoRoomProject(), openings: [buildDoor()] };
    expect(getAddedOpening(project, 'roomWithoutAccess')).toMatchObject({ kind: 'door', wallId: 'wall-4' });
  });

  it('puts the missing front door in the hall, not in the bathroom', () => {
    const connectedRooms = { ...buildTwoRoomProject(), openings: [buildDoor({ wallId: 'wall-4' })] };
    const project = updateRoomAt(updateRoomAt(connectedRooms, [1, 1], { name: 'Bath' }), [5, 1], {
      name: 'Hall',
    });
    const [issue] = reviewProject(project);
    expect(findReviewFix(project, issue)?.action).toEqual({
      type: 'addDoor',
      roomId: 'east',
      fromRoomId: null,
    });
  });

  it('keeps clear of furniture', () => {
    const objects = [0.55, 2.45].map((y) =>
      buildPlacedObject('sofa-three-seat', { id: `sofa-${y}`, x: 2, y }),
    );
    expect(
      reviewProject(fixFirstIssue({ ...buildRectangleProject(), objects }, 'roomWithoutAccess')),
    ).toEqual([]);
  });

  it('also adds a gate to a walled garden around the house', () => {
    const gardenWalls = buildWallLoop(buildRectangleOutline(-3, -3, 8, 8), { height: 1.5 });
    const project = updateRoomAt(appendWalls(buildRectangleProject(), ...gardenWalls), [-1, -1], {
      isOutdoor: true,
    });
    expect(fixFirstIssue(project, 'roomWithoutAccess').openings).toMatchObject([
      { height: 1.5 },
      { height: 2.1 },
    ]);
  });

  it('adds no door into the air', () => {
    const house = buildRectangleProject();
    const project = { ...house, floors: [{ ...house.floors[0], elevation: 2.7 }] };
    expect(findFirstFix(project, 'roomWithoutAccess')).toBeNull();
  });

  it('adds an upper door in line with an outside stair', () => {
    const project = {
      ...buildRectangleProject({ width: 10, floorCount: 2 }),
      openings: [buildDoor()],
      stairs: [buildStair({ x: 8, y: -4.15 })],
    };
    const { offset, width } = getAddedOpening(project, 'roomWithoutAccess');
    expect(Math.abs(offset + width / 2 - 8)).toBeLessThan(0.15);
  });

  it('returns null for an issue that is already fixed', () => {
    const project = buildRectangleProject();
    expect(fixReviewIssue(fixFirstIssue(project, 'roomWithoutAccess'), reviewProject(project)[0])).toBeNull();
  });
});

describe('adding a window', () => {
  it('centers it on the longest outside wall', () => {
    expect(getAddedOpening(buildFaultyHouse(), 'missingWindow')).toMatchObject({
      kind: 'window',
      wallId: 'wall-5',
      offset: 2.9,
      width: 1.2,
    });
  });

  it('reports the direction that the window faces', () => {
    expect(findFirstFix(buildFaultyHouse(), 'missingWindow')?.action).toEqual({
      type: 'addWindow',
      direction: 0,
    });
  });

  it('keeps clear of tall furniture', () => {
    const objects = [
      buildPlacedObject('wardrobe', { floorId: UPPER_FLOOR_ID, x: 9.55, y: 3.5, rotation: 270 }),
    ];
    const { offset, width } = getAddedOpening({ ...buildFaultyHouse(), objects }, 'missingWindow');
    expect(offset + width).toBeLessThanOrEqual(3);
  });

  it('adds none to a room without an outside wall', () => {
    const project = updateRoomAt({ ...buildGridProject(24), openings: [] }, [6, 6], { name: 'Office' });
    expect(findFirstFix(project, 'missingWindow')).toBeNull();
  });

  it('adds none below the ground', () => {
    const project = updateRoomAt(buildBasementHouse(), [1, 1], {
      floorId: BASEMENT_FLOOR_ID,
      name: 'Office',
    });
    expect(findFirstFix(project, 'missingWindow')).toBeNull();
  });
});
