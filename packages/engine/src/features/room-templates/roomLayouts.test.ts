import fc from 'fast-check';

import { buildEmptyProject, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';

import type { CommandResult } from '../../commands/synchronization/defineCommand';
import { getIntervalLength } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { getPartOpenings } from '../../geometry/openings/openingQueries';
import { getRoomBoundary } from '../../geometry/rooms/roomBoundary';
import { findRoomAt } from '../../geometry/rooms/roomQueries';
import { getSideSign, getWallPoint } from '../../geometry/walls/wallAxis';
import { findWallAt } from '../../geometry/walls/wallQueries';
import { isOutdoorType } from '../../model/queries/roomUsage';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { ROOM_TYPES, type RoomType } from '../../model/schemas/roomSchema';
import { reviewProject } from '../review/reviewProject';
import { addRoomTemplate } from './addRoomTemplate';
import { getRoomPresetOutline } from './presetOutline';

const LAYOUT_COUNT = 80;
const ROOM_COUNT = 5;
const MIN_FACADE_LENGTH = 2;
const TAP_DISTANCE = 1;

function addRoom(project: Project, roomType: RoomType, center: Point): CommandResult {
  const outline = getRoomPresetOutline(project, GROUND_FLOOR_ID, roomType, center, 0.1);
  return addRoomTemplate(project, { floorId: GROUND_FLOOR_ID, outline, roomType });
}

/** Returns an outdoor point in front of one of the facades, or the origin of an empty plan. */
function getTapPosition(project: Project, facadeIndex: number): Point {
  const positions = project.rooms
    .flatMap((room) => getRoomBoundary(project, room))
    .filter((part) => part.oppositeSpan.isExterior && getIntervalLength(part) >= MIN_FACADE_LENGTH)
    .map(({ wall, start, end, side }) =>
      getWallPoint(wall, (start + end) / 2, -getSideSign(side) * TAP_DISTANCE),
    )
    .filter(
      (point) =>
        !findRoomAt(project, GROUND_FLOOR_ID, point) && !findWallAt(project, GROUND_FLOOR_ID, point, 0.01),
    );
  return positions[facadeIndex % positions.length] ?? [0, 0];
}

/** Adds a room at the facade with `facadeIndex`, or at the next one if the placement is rejected there. */
function addRoomAtFacade(project: Project, roomType: RoomType, facadeIndex: number): Project {
  const result = addRoom(project, roomType, getTapPosition(project, facadeIndex));
  return result.ok ? result.project : addRoomAtFacade(project, roomType, facadeIndex + 1);
}

/** Returns the project after each step of every layout. */
function buildLayoutSteps(): Project[] {
  const placement = fc.noBias(
    fc.tuple(fc.constantFrom(...ROOM_TYPES.filter((type) => !isOutdoorType(type))), fc.nat(1000)),
  );
  const layout = fc.array(placement, { minLength: ROOM_COUNT, maxLength: ROOM_COUNT });
  return fc.sample(layout, { seed: 1, numRuns: LAYOUT_COUNT }).flatMap((placements) => {
    let project = buildEmptyProject();
    return placements.map(([roomType, facadeIndex]) => {
      project = addRoomAtFacade(project, roomType, facadeIndex);
      return project;
    });
  });
}

/** Returns the type of the room on each side of the openings of `kind` in outer or inner walls. */
function getHostTypes(project: Project, kind: Opening['kind'], isExterior: boolean): unknown[] {
  return project.rooms.flatMap((room) =>
    getRoomBoundary(project, room)
      .filter(({ oppositeSpan }) => oppositeSpan.isExterior === isExterior)
      .flatMap((part) => getPartOpenings(project, part))
      .filter((opening) => opening.kind === kind)
      .map(() => room.templateType),
  );
}

describe('a room in front of the only entrance', () => {
  it.each([
    ['kitchen', 'livingRoom'],
    ['hall', 'hall'],
  ] as const)('of type %s leaves the entrance in the %s', (roomType, expectedType) => {
    const livingRoom = unwrapProject(addRoom(buildEmptyProject(), 'livingRoom', [0, 0]));
    const project = unwrapProject(addRoom(livingRoom, roomType, [0, -3.5]));
    expect(getHostTypes(project, 'door', true)).toEqual([expectedType]);
  });
});

it('narrows a covered window so that it stays in its room', () => {
  const placements: [RoomType, Point][] = [
    ['livingRoom', [0, 0]],
    ['kitchen', [0, -3.5]],
    ['garage', [4.5, 0]],
    ['bedroom', [0.75, 4]],
  ];
  const project = placements.reduce(
    (current, placement) => unwrapProject(addRoom(current, ...placement)),
    buildEmptyProject(),
  );
  expect(getHostTypes(project, 'window', true)).toContain('livingRoom');
});

describe('every step of random five-room layouts', () => {
  const projects = buildLayoutSteps();

  it.each(['roomWithoutAccess', 'floorWithoutAccess', 'blockedDoor', 'blockedWindow'])(
    'has no %s issue',
    (code) => {
      const failedIndices = projects.flatMap((project, index) =>
        reviewProject(project).some((issue) => issue.code === code) ? index : [],
      );
      expect(failedIndices).toEqual([]);
    },
  );

  it('has no window between two rooms', () => {
    const failedIndices = projects.flatMap((project, index) =>
      getHostTypes(project, 'window', false).length > 0 ? index : [],
    );
    expect(failedIndices).toEqual([]);
  });
});
