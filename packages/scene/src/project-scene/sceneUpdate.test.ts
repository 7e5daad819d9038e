import { createHash } from 'node:crypto';

import {
  addObject,
  CancellationError,
  deleteElement,
  moveWall,
  updateObject,
  updateOpening,
  updateRoof,
  updateRoom,
} from '@atrio/engine';
import { buildHouseWithFurnishedRooms } from '@test/builders/furnishedRooms';
import { GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';
import { createFakeRenderer } from '@test/fakes/fakeWebGl';
import { createFileSceneAssets } from '@test/fakes/fileSceneAssets';

import { frameBounds, getOrbitPose } from '../cameras/orbit';
import { buildProjectScene } from './buildProjectScene';

const assets = createFileSceneAssets();
const house = buildHouseWithFurnishedRooms();
const [object] = house.objects;
const [opening] = house.openings;

const EDITS = {
  'moving an object': (project) => updateObject(project, object.id, { x: object.x + 0.3, y: object.y + 0.3 }),
  'recoloring an object': (project) => updateObject(project, object.id, { materialId: 'paint-navy' }),
  'deleting an object': (project) => deleteElement(project, { kind: 'object', id: object.id }),
  'planting a tree': (project) =>
    addObject(project, { floorId: GROUND_FLOOR_ID, catalogId: 'tree-oak', x: -8, y: 2 }),
  'adding a lamp': (project) =>
    addObject(project, { floorId: GROUND_FLOOR_ID, catalogId: 'pendant-dome', x: 2, y: 3 }),
  'painting a room': (project) => updateRoom(project, 'room-0', { wallPaintId: 'paint-navy' }),
  'narrowing a window': (project) => updateOpening(project, opening.id, { width: 1 }),
  'widening the roof': (project) => updateRoof(project, 'roof-0', { overhang: 0.7 }),
  'moving a wall': (project) => moveWall(project, 'wall-0', [0, -0.5]),
};

function getEditedHouse(editName: keyof typeof EDITS) {
  return unwrapProject(EDITS[editName](house));
}

function getChecksum(array) {
  return createHash('sha1').update(array).digest('hex');
}

/** Returns checksums of everything that `scene` uploads. */
function describeScene({ contents: { parts, lightMapsByFloorId } }) {
  return {
    parts: parts.map(({ role, surface, geometry }) => [
      role,
      surface.id,
      getChecksum(geometry.attributes.position.array),
      geometry.placementMap && getChecksum(geometry.placementMap.image.data),
    ]),
    lightMaps: [...lightMapsByFloorId.values()].map(({ site, floor }) =>
      [site, floor].map(({ texture, transform, range }) => [
        getChecksum(texture.image.data),
        transform,
        range,
      ]),
    ),
  };
}

it.each(Object.keys(EDITS))('after %s, the scene equals a new one', async (editName) => {
  const scene = await buildProjectScene(house, assets);
  const editedHouse = getEditedHouse(editName);
  await scene.updateProject(editedHouse);

  expect(describeScene(scene)).toEqual(describeScene(await buildProjectScene(editedHouse, assets)));
});

it('replaces only object meshes after an object has moved', async () => {
  const scene = await buildProjectScene(house, assets);
  const previousMeshes = new Set(scene.meshesByPart.values());
  await scene.updateProject(getEditedHouse('moving an object'));
  const newRoles = [...scene.meshesByPart]
    .filter(([, mesh]) => !previousMeshes.has(mesh))
    .map(([part]) => part.role);

  expect(new Set(newRoles)).toEqual(new Set(['indoorObjects']));
});

it.each(['site', 'floor'])('keeps the %s light map after a room is painted', async (mapName) => {
  const scene = await buildProjectScene(house, assets);
  const getMap = () => scene.contents.lightMapsByFloorId.get(GROUND_FLOOR_ID)[mapName];
  const previousMap = getMap();
  await scene.updateProject(getEditedHouse('painting a room'));

  expect(getMap() === previousMap).toBe(true);
});

it('keeps an open door open', async () => {
  const scene = await buildProjectScene(house, assets);
  scene.advanceDoors([5.2, -1, 1.6], 1);
  await scene.updateProject(getEditedHouse('painting a room'));

  expect(scene.advanceDoors([5.2, -1, 1.6], 1)).toBe(false);
});

it('keeps the previous project if the update is aborted', async () => {
  const scene = await buildProjectScene(house, assets);

  await expect(scene.updateProject(getEditedHouse('moving a wall'), AbortSignal.abort())).rejects.toThrow(
    CancellationError,
  );
  expect(scene.contents.project).toBe(house);
});

it('leaks no GPU object over edits with a section and a selection', async () => {
  const { renderer, gpuObjects } = createFakeRenderer();
  const initialCount = gpuObjects.size;
  const scene = await buildProjectScene(house, assets);
  const view = { pose: getOrbitPose(frameBounds(scene.contents.bounds, 1)), aspect: 1 };
  scene.configureView({
    section: { type: 'horizontal', elevation: 0.5 },
    selection: { kind: 'object', id: object.id },
  });
  for (const editName of Object.keys(EDITS)) {
    scene.renderFrame(renderer, view);
    await scene.updateProject(getEditedHouse(editName));
  }
  scene.dispose();
  assets.dispose();

  expect(gpuObjects.size).toBe(initialCount);
});
