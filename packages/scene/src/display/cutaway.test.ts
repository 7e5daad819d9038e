import { getObjectSize } from '@atrio/engine';
import { buildBedroom, findObject } from '@test/builders/bedroom';
import { buildTwoRoomProject, GROUND_FLOOR_ID } from '@test/builders/projects';
import { createFileSceneAssets } from '@test/fakes/fileSceneAssets';

import { getOrbitPose } from '../cameras/orbit';
import { buildProjectScene } from '../project-scene/buildProjectScene';
import { pickScene } from '../project-scene/scenePicking';
import { getDroppedWalls } from './droppedWalls';

const bedroom = buildBedroom();
const picture = findObject(bedroom, 'picture-botanical');
const lamp = findObject(bedroom, 'pendant-dome');
const FLOOR_VIEW = { floorId: GROUND_FLOOR_ID };

function getCenter(object) {
  return [object.x, object.y, object.z + getObjectSize(object).height / 2];
}

function getPose(target, heading = 90, pitch = -50) {
  return getOrbitPose({ target, heading, pitch, distance: 20, fieldOfView: 45 });
}

async function buildScene(display = FLOOR_VIEW) {
  const scene = await buildProjectScene(bedroom, createFileSceneAssets());
  scene.configureView(display);
  return scene;
}

/** Returns the kind of what is visible at `target`. */
function getVisibleKind(scene, target, heading?) {
  scene.updateCamera({ pose: getPose(target, heading), aspect: 1 });
  const { element, surface } = pickScene(scene, [0.5, 0.5]);
  return (element ?? surface).kind;
}

describe("a floor's view from the south", () => {
  it.each([
    { subject: 'the south wall', target: [3.5, 0, 1] },
    { subject: 'the window in that wall', target: [4.3, 0, 1.5] },
    { subject: 'the picture on that wall', target: [picture.x, picture.y, picture.z + 0.1] },
    { subject: 'the ceiling lamp', target: getCenter(lamp) },
  ])('shows the floor in place of $subject', async ({ target }) => {
    expect(getVisibleKind(await buildScene(), target)).toBe('room');
  });

  it('restores a picture when the camera turns to its front', async () => {
    const scene = await buildScene();
    getVisibleKind(scene, getCenter(picture));

    expect(getVisibleKind(scene, getCenter(picture), 270)).toBe('object');
  });

  it('restores a wall for the whole building', async () => {
    const scene = await buildScene();
    getVisibleKind(scene, [3.5, 0, 1]);
    scene.configureView({});

    expect(getVisibleKind(scene, [3.5, 0, 1])).toBe('wall');
  });

  it('keeps the wall of the selected picture', async () => {
    expect(
      getVisibleKind(
        await buildScene({ ...FLOOR_VIEW, selection: { kind: 'object', id: picture.id } }),
        [3.5, 0, 1],
      ),
    ).toBe('wall');
  });

  it('shows a ceiling lamp while it is selected', async () => {
    expect(
      getVisibleKind(
        await buildScene({ ...FLOOR_VIEW, selection: { kind: 'object', id: lamp.id } }),
        getCenter(lamp),
      ),
    ).toBe('object');
  });
});

describe('getDroppedWalls from the west of two rooms', () => {
  function getDroppedPositions(pose) {
    return getDroppedWalls(buildTwoRoomProject(), GROUND_FLOOR_ID, pose)
      .map(({ wall }) => wall.x1)
      .sort();
  }

  it('keeps the partition behind the room in the center', () => {
    expect(getDroppedPositions(getPose([1.5, 2, 1], 0))).toEqual([0]);
  });

  it('drops the partition in front of the room in the center', () => {
    expect(getDroppedPositions(getPose([4.5, 2, 1], 0))).toEqual([0, 3]);
  });

  it('drops the partition in an overview', () => {
    expect(getDroppedPositions({ ...getPose([1.5, 2, 1], 0), isOverview: true })).toEqual([0, 3]);
  });

  it('drops nothing from straight above', () => {
    expect(getDroppedPositions(getPose([4.5, 2, 1], 0, -89))).toEqual([]);
  });
});
