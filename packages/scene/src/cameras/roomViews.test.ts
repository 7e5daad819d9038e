import { findRoomAt, getObjectOutline, getObjectSize, isPointInPolygon, toPlanPoint } from '@atrio/engine';
import { buildBedroom, findObject } from '@test/builders/bedroom';
import { buildHouseWithFurnishedRooms } from '@test/builders/furnishedRooms';
import { buildPlacedObject } from '@test/builders/objects';
import { buildRectangleProject, GROUND_FLOOR_ID } from '@test/builders/projects';
import { createFileSceneAssets } from '@test/fakes/fileSceneAssets';

import { projectPoint } from '../display/viewProjection';
import { buildProjectScene } from '../project-scene/buildProjectScene';
import { CameraRig } from './cameraRig';
import { getRoomViewpoint } from './roomViews';

const ASPECT = 390 / 844;
const assets = createFileSceneAssets();

/** Returns the view points of `points` after `moveCamera`. */
function projectPoints(scene, points, moveCamera, aspect = ASPECT) {
  const rig = new CameraRig(scene, aspect);
  moveCamera(rig);
  rig.skipTransition();
  scene.updateCamera({ pose: rig.getPose(), aspect });
  return points.map((point) => projectPoint(scene.camera, point));
}

function isInView(viewPoint) {
  return viewPoint.every((position) => position > 0 && position < 1);
}

describe('the view from inside', () => {
  const house = buildHouseWithFurnishedRooms();

  async function getCameraPoints() {
    const { contents } = await buildProjectScene(house, assets);
    return house.rooms.map((room) =>
      toPlanPoint(getRoomViewpoint(contents, room, 'inside', ASPECT).position),
    );
  }

  it('is in its room', async () => {
    expect((await getCameraPoints()).map((point) => findRoomAt(house, GROUND_FLOOR_ID, point))).toEqual(
      house.rooms,
    );
  });

  it('is outside all furniture', async () => {
    const outlines = house.objects
      .filter((object) => object.z < 1 && getObjectSize(object).height > 0.2)
      .map(getObjectOutline);

    expect(
      (await getCameraPoints()).filter((point) =>
        outlines.some((outline) => isPointInPolygon(point, outline)),
      ),
    ).toEqual([]);
  });

  it('shows the bed of a bedroom on an upright phone', async () => {
    const bedroom = buildBedroom();
    const scene = await buildProjectScene(bedroom, assets);
    const { x, y } = findObject(bedroom, 'bed-double');
    const viewpoint = getRoomViewpoint(scene.contents, bedroom.rooms[0], 'inside', ASPECT);

    expect(projectPoints(scene, [[x, y, 0.5]], (rig) => rig.setViewpoint(viewpoint)).every(isInView)).toBe(
      true,
    );
  });

  it('becomes the view from above in a room that furniture fills', async () => {
    const project = {
      ...buildRectangleProject({ width: 2.2, depth: 2.5 }),
      objects: [buildPlacedObject('bed-double', { x: 1.1, y: 1.25 })],
    };
    const { contents } = await buildProjectScene(project, assets);

    expect(getRoomViewpoint(contents, project.rooms[0], 'inside', ASPECT).mode).toBe('orbit');
  });
});

describe.each([ASPECT, 1 / ASPECT])('at an aspect of %d', (aspect) => {
  const project = buildRectangleProject({ width: 12, depth: 6 });
  const [room] = project.rooms;
  const corners = room.polygon.flatMap(([x, y]) => [
    [x, y, 0],
    [x, y, 2.7],
  ]);

  it('the view from above shows the whole room', async () => {
    const scene = await buildProjectScene(project, assets);
    const viewpoint = getRoomViewpoint(scene.contents, room, 'above', aspect);

    expect(projectPoints(scene, corners, (rig) => rig.setViewpoint(viewpoint), aspect).every(isInView)).toBe(
      true,
    );
  });

  it.each([0, 1])("a floor's view spans more than 55%% of axis %d", async (axis) => {
    const scene = await buildProjectScene(project, assets);
    const positions = projectPoints(scene, corners, (rig) => rig.frameFloor(GROUND_FLOOR_ID), aspect).map(
      (point) => point[axis],
    );

    expect(Math.max(...positions) - Math.min(...positions)).toBeGreaterThan(0.55);
  });
});
