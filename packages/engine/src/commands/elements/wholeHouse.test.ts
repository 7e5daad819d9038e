import { readFileSync } from 'node:fs';

import { addTestObject } from '@test/builders/objects';
import { addTestDimension } from '@test/builders/annotations';
import { getLockedLengths, typeLengths, WIDTH_EDGE } from '@test/builders/lockedLengths';
import { buildOpenPlanHouse } from '@test/builders/openPlans';
import {
  buildGardenHouse,
  buildRectangleProject,
  buildTwoRoomProject,
  unwrapProject,
} from '@test/builders/projects';
import { buildHillsideHouse, buildWingedHouse } from '@test/builders/sites';
import { buildHall, buildStair } from '@test/builders/structures';
import { buildRoundedHouse } from '@test/builders/wallShapes';

import { computeBom } from '../../features/budget/computeBom';
import { parseProjectFile } from '../../features/project-files/projectFile';
import { reviewProject } from '../../features/review/reviewProject';
import { getRegionArea } from '../../foundation/math/polygon';
import { ELEMENT_COLLECTIONS, ELEMENT_KINDS, toElementRefs } from '../../model/queries/elementRef';
import { deleteElements, mirrorElements, rotateElements } from './elementCommands';

function buildQuinchaHouse() {
  return parseProjectFile(readFileSync('apps/mobile/assets/templates/quincha-house.json', 'utf8'))[0];
}

function getAllElements(project) {
  return ELEMENT_KINDS.flatMap((kind) => toElementRefs(kind, project[ELEMENT_COLLECTIONS[kind]]));
}

const mirrorHouse = (project) => unwrapProject(mirrorElements(project, getAllElements(project)));
const rotateHouse = (project) => unwrapProject(rotateElements(project, getAllElements(project), 90));

function summarizeHouse(project) {
  return {
    ids: getAllElements(project)
      .map(({ id }) => id)
      .sort(),
    areas: project.rooms.map((room) => `${room.id} ${getRegionArea(room).toFixed(2)}`).sort(),
    quantities: computeBom(project)
      .map(({ key, quantity }) => `${key} ${quantity.toFixed(1)}`)
      .sort(),
    issueCodes: reviewProject(project)
      .map(({ code }) => code)
      .sort(),
  };
}

describe.each([
  ['mirroring', mirrorHouse],
  ['rotating', rotateHouse],
])('%s a whole house', (_name, transformHouse) => {
  it.each(
    Object.entries({
      buildGardenHouse,
      buildOpenPlanHouse,
      buildRoundedHouse,
      buildWingedHouse,
      buildHillsideHouse,
      buildQuinchaHouse,
    }),
  )('keeps the elements, areas, quantities and review of %s', (_builderName, buildHouse) => {
    const house = buildHouse();

    expect(summarizeHouse(transformHouse(house))).toEqual(summarizeHouse(house));
  });

  it('keeps the locked lengths', () => {
    const { name } = buildGardenHouse().rooms[0];
    const house = typeLengths(buildGardenHouse(), [name, WIDTH_EDGE, 5.5]);

    expect(getLockedLengths(transformHouse(house), name)).toEqual(getLockedLengths(house, name));
  });

  it('keeps a roof following the walls', () => {
    const house = buildWingedHouse();
    const getFlags = ({ roofs }) => roofs.map(({ followsWalls }) => followsWalls);

    expect(getFlags(transformHouse(house))).toEqual(house.roofs.map(() => true));
  });
});

describe('mirroring', () => {
  it('swings each door to the other side of its wall, which is the same room', () => {
    const house = buildGardenHouse();
    const door = house.openings.find(({ kind, swingSide }) => kind === 'door' && swingSide === 'left');

    expect(mirrorHouse(house).openings).toContainEqual({ ...door, swingSide: 'right' });
  });

  it('mirrors the model of a corner cabinet and keeps its front in front', () => {
    const project = addTestObject(buildRectangleProject(), 'kitchen-base-corner', [2, 1.5]);

    expect(mirrorHouse(project).objects[0]).toMatchObject({ rotation: 0, isMirrored: true });
  });

  it('turns a stair the other way', () => {
    const hall = buildHall({ stairs: [buildStair({ shape: 'L', turn: 'left' })] });

    expect(mirrorHouse(hall).stairs[0].turn).toBe('right');
  });

  it('keeps a dimension line on its side of the measured edge', () => {
    const project = addTestDimension(buildRectangleProject(), [0.1, 1], [3.9, 1], 0.5);

    expect(mirrorHouse(project).dimensions).toMatchObject([{ start: [3.9, 1], end: [0.1, 1], offset: -0.5 }]);
  });
});

describe('deleteElements', () => {
  it('leaves nothing of a whole house', () => {
    const house = buildOpenPlanHouse();

    expect(getAllElements(unwrapProject(deleteElements(house, getAllElements(house))))).toEqual([]);
  });

  it('keeps the neighbor of a deleted room', () => {
    const project = buildTwoRoomProject();
    const [room, neighbor] = project.rooms;

    expect(unwrapProject(deleteElements(project, toElementRefs('room', [room]))).rooms).toMatchObject([
      { id: neighbor.id, polygon: neighbor.polygon },
    ]);
  });
});
