import { findWallGeometry, getFloorGeometry, type Project, updateRoom } from '@atrio/engine';
import { buildTwoRoomProject, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';

import { getCompassName } from './compassNames';
import { i18n } from './i18n';
import { getWallSideNames } from './wallSideNames';

function buildNamedRooms(westName: string, eastName: string): Project {
  const project = unwrapProject(updateRoom(buildTwoRoomProject(), 'west', { name: westName }));
  return unwrapProject(updateRoom(project, 'east', { name: eastName }));
}

function getNames(project: Project, wallId: string) {
  return getWallSideNames(
    i18n.getFixedT('en', 'editor'),
    project,
    findWallGeometry(project, wallId)!,
    (direction) => getCompassName(i18n.getFixedT('en', 'site'), direction, project.northAngle),
  );
}

const PARTITION_ID = getFloorGeometry(buildTwoRoomProject(), GROUND_FLOOR_ID).walls.find(
  ({ exteriorSide }) => !exteriorSide,
)!.wall.id;

describe('getWallSideNames', () => {
  it('names the sides of a partition by their rooms', () => {
    expect(getNames(buildNamedRooms('Kitchen', 'Hall'), PARTITION_ID)).toEqual({
      left: 'Kitchen',
      right: 'Hall',
    });
  });

  it('lists every room along a facade', () => {
    expect(getNames(buildNamedRooms('Kitchen', 'Hall'), 'wall-0')).toEqual({
      left: 'Kitchen, Hall',
      right: 'Outside',
    });
  });

  it('adds compass points to equal names', () => {
    expect(getNames(buildNamedRooms('Room', 'Room'), PARTITION_ID)).toEqual({
      left: 'Room (West)',
      right: 'Room (East)',
    });
  });
});
