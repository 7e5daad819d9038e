import { buildGardenHouse } from '@test/builders/projects';
import { Box3, Vector3 } from 'three';

import { createFloorLightMap } from './floorLightMap';
import { getWindowLights } from './lightSources';
import { createSiteMap } from './siteMap';

const house = buildGardenHouse();

/** Returns the four channels at a plan point, from 0 to 1. */
function sampleMap({ texture, transform }, [x, y]) {
  const { data, width, height } = texture.image;
  const column = Math.floor((x - transform.x) * transform.z * width);
  const row = Math.floor((y - transform.y) * transform.w * height);
  const offset = (row * width + column) * 4;
  return [...data.slice(offset, offset + 4)].map((value) => value / 255);
}

function getDaylight(project, point) {
  return sampleMap(createFloorLightMap(project, project.floors[0], getWindowLights(project)), point)[1];
}

function getCoverElevation(point) {
  const maxElevation = 6;
  const bounds = new Box3(new Vector3(0, 0, -8), new Vector3(10, maxElevation, 0));
  return (
    sampleMap(createSiteMap(house, { bounds, outdoorObjects: [], windowLights: [] }), point)[0] * maxElevation
  );
}

describe('createFloorLightMap', () => {
  const houseWithLivingRoomWindow = { ...house, openings: [house.openings[0]] };

  it('lights a room more near its window', () => {
    expect(getDaylight(houseWithLivingRoomWindow, [2.4, 1])).toBeGreaterThan(
      getDaylight(houseWithLivingRoomWindow, [2.4, 7]),
    );
  });

  it("stops a window's light at the wall to the next room", () => {
    const bedroomPoint = [6.3, 0.6];

    expect(getDaylight(houseWithLivingRoomWindow, bedroomPoint)).toBe(
      getDaylight({ ...house, openings: [] }, bedroomPoint),
    );
  });

  it('leaves an outdoor room to the outdoor light', () => {
    const rooms = house.rooms.map((room) => ({ ...room, isOutdoor: room.name === 'Bath' }));

    expect(getDaylight({ ...house, rooms }, [8, 3.9])).toBe(0);
  });
});

describe('createSiteMap', () => {
  it('shelters the rooms from rain up to the ridge', () => {
    expect(getCoverElevation([5, 4])).toBeGreaterThan(4.9);
  });

  it('leaves the garden open to the sky', () => {
    expect(getCoverElevation([5, -2])).toBe(0);
  });
});
