import {
  addDividerPath,
  addPorch,
  buildOpenPlan,
  EAST_POINT,
  getRoomAt,
  PORCH_POINT,
  WEST_POINT,
} from '@test/builders/openPlans';
import {
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';
import { updateRoomAt } from '@test/builders/reviewCases';

import { getRegionArea } from '../../foundation/math/polygon';
import { createTranslation } from '../../foundation/math/transform';
import { getFloorElements } from '../../geometry/elements/elementQueries';
import { getWallSegment } from '../../geometry/walls/wallAxis';
import {
  deleteElement,
  duplicateElements,
  moveElement,
  transformElements,
} from '../elements/elementCommands';
import { moveElementToFloor } from '../elements/moveElementToFloor';
import { addDivider, moveDividers, previewDividerCornerMove, previewDividerMove } from './dividerCommands';

const floorId = GROUND_FLOOR_ID;
const shell = buildRectangleProject({ width: 8, depth: 6 });
const openPlan = buildOpenPlan();
const cornerPlan = addDividerPath(shell, floorId, [3, 0], [3, 2], [0, 2]);
const stubPlan = addDividerPath(
  buildProjectWithWalls([...shell.walls, buildWall([3, 0], [3, 2])]),
  floorId,
  [3, 2],
  [3, 6],
);
const porchPlan = addPorch(shell);

const getLines = ({ dividers }) => dividers.map((divider) => getWallSegment(divider).flat().join(' '));
const getAreas = ({ rooms }) => rooms.map((room) => Number(getRegionArea(room).toFixed(2)));
const getRoomRef = (project, point) => ({ kind: 'room', id: getRoomAt(project, point).id }) as const;

function moveFirstDivider(project, delta) {
  return unwrapProject(moveDividers(project, [previewDividerMove(project, project.dividers[0], delta)]));
}

describe('addDivider', () => {
  it('leaves the id of the divided room to its larger part', () => {
    const project = addDividerPath(shell, floorId, [3, 0], [3, 6]);
    expect(getRoomAt(project, EAST_POINT).id).toBe(shell.rooms[0].id);
  });

  it('makes a room outside the walls outdoor', () => {
    expect(porchPlan.rooms.map((room) => room.isOutdoor)).toEqual([false, true]);
  });

  it('makes both parts of an outdoor room outdoor', () => {
    const courtyard = updateRoomAt(shell, WEST_POINT, { isOutdoor: true });
    expect(getRoomAt(addDividerPath(courtyard, floorId, [3, 0], [3, 6]), WEST_POINT).isOutdoor).toBe(true);
  });

  it('rejects a divider under 0.1 m', () => {
    expect(addDivider(shell, { floorId, start: [1, 1], end: [1, 1.05] })).toMatchObject({
      error: { code: 'dividerTooShort' },
    });
  });
});

describe('moveDividers', () => {
  it('keeps each room on its side when the smaller one becomes the larger', () => {
    expect(getRoomAt(moveFirstDivider(openPlan, [3.8, 0]), WEST_POINT).id).toBe(
      getRoomAt(openPlan, WEST_POINT).id,
    );
  });

  it('slides the ends along their walls', () => {
    expect(getLines(moveFirstDivider(openPlan, [1, 2]))).toEqual(['4 0 4 6']);
  });

  it('stretches the other divider of a corner', () => {
    expect(getLines(moveFirstDivider(cornerPlan, [1, 0]))).toEqual(['4 0 4 2', '4 2 0 2']);
  });

  it('extends an end that leaves a stub wall to the next wall', () => {
    expect(getLines(moveFirstDivider(stubPlan, [1, 0]))).toEqual(['4 0 4 6']);
  });

  it('moves both dividers of a dragged corner', () => {
    const movedDividers = previewDividerCornerMove(cornerPlan, floorId, [3, 2], [4, 3]);
    expect(getLines(unwrapProject(moveDividers(cornerPlan, movedDividers)))).toEqual(['3 0 4 3', '4 3 0 2']);
  });
});

describe('a room that dividers bound', () => {
  it('merges into its neighbor when their divider is deleted', () => {
    const { rooms } = unwrapProject(
      deleteElement(openPlan, { kind: 'divider', id: openPlan.dividers[0].id }),
    );
    expect(rooms).toMatchObject([{ id: getRoomAt(openPlan, EAST_POINT).id }]);
  });

  it('takes its dividers along when it moves', () => {
    const project = unwrapProject(moveElement(porchPlan, getRoomRef(porchPlan, PORCH_POINT), [-2, 0]));
    expect(getLines(project).sort()).toEqual(['2 -2 5 -2', '2 0 2 -2', '5 -2 5 0']);
  });

  it('leaves a shared divider to its neighbor when it moves', () => {
    const project = unwrapProject(moveElement(openPlan, getRoomRef(openPlan, WEST_POINT), [-5, 0]));
    expect(getAreas(project)).toEqual(getAreas(openPlan));
  });

  it('moves each divider once with the whole floor', () => {
    const elements = getFloorElements(cornerPlan, floorId);
    const project = unwrapProject(transformElements(cornerPlan, elements, createTranslation([0, 1])));
    expect(getLines(project)).toEqual(['3 1 3 3', '3 3 0 3']);
  });

  it('is copied with its dividers', () => {
    const project = unwrapProject(duplicateElements(porchPlan, [getRoomRef(porchPlan, PORCH_POINT)]));
    expect(getAreas(project)).toEqual([45.24, 5.7, 5.7]);
  });

  it('keeps its area when a part of an open plan is copied', () => {
    const project = unwrapProject(duplicateElements(openPlan, [getRoomRef(openPlan, WEST_POINT)]));
    expect(getAreas(project)).toEqual([28.42, 16.82, 16.82]);
  });

  it('moves to another floor with its dividers', () => {
    const house = addPorch(buildRectangleProject({ width: 8, depth: 6, floorCount: 2 }));
    const project = unwrapProject(moveElementToFloor(house, getRoomRef(house, PORCH_POINT), UPPER_FLOOR_ID));
    expect(project.dividers.map((divider) => divider.floorId)).toEqual(Array(3).fill(UPPER_FLOOR_ID));
  });

  it.each([
    { name: 'a part of an open plan', project: cornerPlan, point: WEST_POINT },
    { name: 'a porch', project: porchPlan, point: PORCH_POINT },
  ])('is deleted with its dividers and no wall of the house, as $name', ({ project, point }) => {
    expect(unwrapProject(deleteElement(project, getRoomRef(project, point)))).toMatchObject({
      dividers: [],
      walls: shell.walls,
    });
  });
});
