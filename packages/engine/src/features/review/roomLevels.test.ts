import { buildGalleryHouse, getAtticWall } from '@test/builders/attics';
import { buildOpenPlan, getRoomAt, WEST_POINT } from '@test/builders/openPlans';
import { GROUND_FLOOR_ID, unwrapProject, UPPER_FLOOR_ID } from '@test/builders/projects';
import { buildElevator, buildHall, buildRamp } from '@test/builders/structures';

import {
  addOpening,
  fitRampToFloor,
  getRampGeometry,
  type Project,
  reviewProject,
  updateRoom,
} from '../../index';

function setLevel(project: Project, floorId: string, level: number): Project {
  return unwrapProject(updateRoom(project, getRoomAt(project, WEST_POINT, floorId).id, { level }));
}

function getIssueCodes(project: Project) {
  return reviewProject(project).map(({ code }) => code);
}

function getRampElevations(project: Project) {
  const { walkLine } = getRampGeometry(project, project.ramps[0]);
  return [walkLine[0][2], walkLine.at(-1)![2]];
}

describe('a ramp', () => {
  it('keeps joining two floors when their rooms change level', () => {
    const hall = unwrapProject(fitRampToFloor(buildHall({ ramps: [buildRamp()] }), 'ramp', UPPER_FLOOR_ID));
    const project = setLevel(setLevel(hall, GROUND_FLOOR_ID, -0.6), UPPER_FLOOR_ID, 0.3);

    expect(getRampElevations(project)).toEqual([-0.6, expect.closeTo(3)]);
  });

  it('cuts no hole in the sunken floor that it starts on', () => {
    // prettier-ignore
    const ramp = buildRamp({ path: [[1, 2], [4, 2]], slope: 10 });
    const project = setLevel({ ...buildOpenPlan(), ramps: [ramp] }, GROUND_FLOOR_ID, -0.3);

    expect(getRampGeometry(project, ramp).voids).toEqual([]);
  });
});

it.each([-0.45, 0.45])('an elevator reaches rooms at a level of %d m', (level) => {
  const hall = buildHall({ elevators: [buildElevator({ floorIds: ['floor-0', 'floor-1', 'floor-2'] })] });
  const project = unwrapProject(addOpening(hall, { wallId: hall.walls[0].id, kind: 'door', offset: 2 }));

  expect(getIssueCodes(setLevel(project, UPPER_FLOOR_ID, level))).toEqual([]);
});

it('a window in the upper part of a double-height room gives it daylight', () => {
  const house = buildGalleryHouse();
  const darkHouse = unwrapProject(
    updateRoom(house, getRoomAt(house, WEST_POINT).id, { templateType: 'livingRoom' }),
  );
  const wallId = getAtticWall(house, [0, 4]).id;
  const project = unwrapProject(addOpening(darkHouse, { wallId, kind: 'window', offset: 3.4 }));

  expect([darkHouse, project].map((version) => getIssueCodes(version).includes('missingWindow'))).toEqual([
    true,
    false,
  ]);
});
