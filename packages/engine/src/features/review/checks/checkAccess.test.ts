import { buildPlacedObject } from '@test/builders/objects';
import { buildRectangleOutline } from '@test/builders/outlines';
import {
  buildDoor,
  buildRectangleProject,
  buildTwoRoomProject,
  buildWallLoop,
  buildWindow,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';
import { appendWalls, buildHallwayHouse, getIssues, updateRoomAt } from '@test/builders/reviewCases';
import {
  addTerrainFeatures,
  BASEMENT_FLOOR_ID,
  buildBasementHouse,
  buildCourtyardHouse,
} from '@test/builders/sites';
import { buildElevator, buildHall, buildRamp, buildStair } from '@test/builders/structures';

import type { Project } from '../../../model/schemas/projectSchema';
import { reviewProject } from '../reviewProject';

const frontDoor = buildDoor();

function getUnreachableFloorIds(project: Project) {
  return reviewProject(project)
    .filter(({ code }) => code === 'roomWithoutAccess' || code === 'floorWithoutAccess')
    .map((issue) => issue.floorId);
}

function buildTwoFloorHouse(fields: Partial<Project> = {}) {
  return {
    ...buildRectangleProject({ width: 20, depth: 20, floorCount: 2 }),
    openings: [frontDoor],
    ...fields,
  };
}

function buildRaisedHouse(elevation: number, fields: Partial<Project> = {}) {
  const project = buildRectangleProject();
  return { ...project, floors: [{ ...project.floors[0], elevation }], openings: [frontDoor], ...fields };
}

describe('room access', () => {
  it('reports a closed room without a door as an error', () => {
    const project = buildRectangleProject();
    expect(reviewProject(project)).toMatchObject([
      {
        code: 'roomWithoutAccess',
        severity: 'error',
        elementId: project.rooms[0].id,
        messageKey: 'roomWithoutAccess',
      },
    ]);
  });

  it('does not count a window as access', () => {
    expect(getUnreachableFloorIds({ ...buildRectangleProject(), openings: [buildWindow()] })).toHaveLength(1);
  });

  it('reaches a room through another room', () => {
    const openings = [frontDoor, buildDoor({ id: 'inner', wallId: 'wall-4' })];
    expect(reviewProject({ ...buildTwoRoomProject(), openings })).toEqual([]);
  });

  it('reports two rooms that are connected only to each other once', () => {
    const issues = reviewProject({ ...buildTwoRoomProject(), openings: [buildDoor({ wallId: 'wall-4' })] });
    expect(issues.map((issue) => issue.messageKey)).toEqual(['roomWithUnreachableDoor']);
  });

  it('passes through aligned doors in two walls that stand face to face', () => {
    const annexWalls = buildWallLoop(buildRectangleOutline(0, 3.2, 4, 6));
    const openings = [
      frontDoor,
      buildDoor({ id: 'inner', wallId: 'wall-2', offset: 2.1 }),
      buildDoor({ id: 'annex', wallId: annexWalls[0].id }),
    ];
    expect(reviewProject({ ...appendWalls(buildRectangleProject(), ...annexWalls), openings })).toEqual([]);
  });

  it('does not report an outdoor room', () => {
    expect(reviewProject({ ...buildCourtyardHouse(), openings: [frontDoor] })).toEqual([]);
  });

  it('steps over a low garden wall', () => {
    const gardenWalls = buildWallLoop(buildRectangleOutline(-3, -3, 8, 8), { height: 0.3 });
    const project = updateRoomAt(appendWalls(buildRaisedHouse(0), ...gardenWalls), [-1, -1], {
      isOutdoor: true,
    });
    expect(reviewProject(project)).toEqual([]);
  });

  it('does not report an elevator shaft on a floor without a stop', () => {
    const shaftWalls = buildWallLoop(buildRectangleOutline(9, 9, 11, 11), { floorId: UPPER_FLOOR_ID });
    const project = buildHall({
      openings: [frontDoor],
      stairs: [buildStair({ x: 3, y: 5 })],
      elevators: [buildElevator({ floorIds: ['floor-0', 'floor-2'] })],
    });
    expect(reviewProject(appendWalls(project, ...shaftWalls))).toEqual([]);
  });
});

describe('outside doors', () => {
  const upperDoor = buildDoor({ id: 'upper', wallId: 'wall-4', offset: 5 });

  it('does not count a door into the air', () => {
    expect(getUnreachableFloorIds(buildTwoFloorHouse({ openings: [frontDoor, upperDoor] }))).toEqual([
      UPPER_FLOOR_ID,
    ]);
  });

  it('reports an upstairs door over a drop', () => {
    expect(
      reviewProject(buildTwoFloorHouse({ openings: [frontDoor, upperDoor], stairs: [buildStair()] })),
    ).toMatchObject([{ code: 'doorAboveDrop', elementId: 'upper', measurement: expect.closeTo(2.7) }]);
  });

  it('counts a door at the top of an outside stair', () => {
    const stairs = [buildStair({ x: 5.45, y: -4.15 })];
    expect(reviewProject(buildTwoFloorHouse({ openings: [frontDoor, upperDoor], stairs }))).toEqual([]);
  });

  it('does not enter a room from an outside stair that ends at a solid wall', () => {
    const stairs = [buildStair({ x: 5.45, y: -4.15 })];
    expect(getUnreachableFloorIds(buildTwoFloorHouse({ stairs }))).toEqual([UPPER_FLOOR_ID]);
  });

  it('does not count the door of a raised floor', () => {
    expect(reviewProject(buildRaisedHouse(0.9))).toMatchObject([
      { code: 'roomWithoutAccess', messageKey: 'roomWithDeadEndDoor' },
    ]);
  });

  it('counts a door at a ramp to the ground', () => {
    const ramp = buildRamp({
      path: [
        [1.45, -0.1],
        [1.45, -10],
      ],
      slope: -9,
    });
    expect(reviewProject(buildRaisedHouse(0.9, { ramps: [ramp] }))).toEqual([]);
  });

  it.each([
    { catalogId: 'deck-raised', elevation: 0.9, y: -2.35 },
    { catalogId: 'base-pagoda', elevation: 1.1, y: 1.5 },
  ])('counts a door onto $catalogId', ({ catalogId, elevation, y }) => {
    const objects = [buildPlacedObject(catalogId, { x: 2, y, z: -elevation })];
    expect(reviewProject(buildRaisedHouse(elevation, { objects }))).toEqual([]);
  });

  it('does not count a door onto a deck that has no steps to the ground', () => {
    const objects = [buildPlacedObject('deck-rectangular', { x: 2, y: -1.6, z: -0.18 })];
    expect(getUnreachableFloorIds(buildRaisedHouse(2, { objects }))).toHaveLength(1);
  });

  it('does not enter a doorless room over a deck that passes under its wall', () => {
    const objects = [buildPlacedObject('deck-rectangular', { x: 3, y: 2 })];
    expect(getUnreachableFloorIds({ ...buildRectangleProject(), objects })).toHaveLength(1);
  });

  it('does not count a buried basement door', () => {
    expect(getUnreachableFloorIds(buildBasementHouse())).toContain(BASEMENT_FLOOR_ID);
  });

  it('counts a basement garage door at an access ramp', () => {
    const polygon = buildRectangleOutline(0.5, -14, 4.5, 0);
    const project = addTerrainFeatures(buildBasementHouse(), { kind: 'accessRamp', polygon });
    expect(getUnreachableFloorIds(project)).not.toContain(BASEMENT_FLOOR_ID);
  });

  it('counts a basement door that a falling hillside exposes', () => {
    const polygon = buildRectangleOutline(-10, 0, 20, 8);
    const project = addTerrainFeatures(buildBasementHouse(), {
      kind: 'slope',
      datum: null,
      polygon,
      depthOrHeight: -2.7,
      direction: 270,
    });
    expect(getUnreachableFloorIds(project)).not.toContain(BASEMENT_FLOOR_ID);
  });
});

describe('floor access', () => {
  it('reports a floor that nothing reaches', () => {
    expect(getIssues(buildTwoFloorHouse(), 'floorWithoutAccess')).toMatchObject([
      { floorId: UPPER_FLOOR_ID },
    ]);
  });

  it('reports a missing stair once, however many rooms it cuts off', () => {
    expect(reviewProject(buildHallwayHouse({ stairs: [] }))).toMatchObject([{ code: 'floorWithoutAccess' }]);
  });

  it.each([
    ['a straight stair', { stairs: [buildStair()] }],
    ['an L-shaped stair', { stairs: [buildStair({ shape: 'L' })] }],
    ['a U-shaped stair', { stairs: [buildStair({ shape: 'U' })] }],
    ['a spiral stair', { stairs: [buildStair({ shape: 'spiral' })] }],
    ['a ramp', { ramps: [buildRamp({ slope: 27 })] }],
    ['an elevator', { elevators: [buildElevator()] }],
  ])('reaches a floor by %s', (_, fields) => {
    expect(reviewProject(buildTwoFloorHouse(fields))).toEqual([]);
  });

  it('reports only the stair when it runs through the outer wall', () => {
    const issues = reviewProject(buildTwoFloorHouse({ stairs: [buildStair({ y: 17.5 })] }));
    expect(issues.map((issue) => issue.code)).toEqual(['blockedStair']);
  });

  it('reports a floor whose ramp ends short of it', () => {
    expect(
      getIssues(buildTwoFloorHouse({ ramps: [buildRamp({ slope: 10 })] }), 'floorWithoutAccess'),
    ).toHaveLength(1);
  });

  it('reports the lower of two floors that are connected only to each other', () => {
    const stairs = [buildStair({ floorId: 'floor-1', toFloorId: 'floor-2' })];
    expect(getIssues(buildHall({ openings: [frontDoor], stairs }), 'floorWithoutAccess')).toMatchObject([
      { floorId: 'floor-1' },
    ]);
  });

  it('does not report a floor without rooms', () => {
    expect(reviewProject({ ...buildRaisedHouse(0), floors: buildHall().floors })).toEqual([]);
  });
});
