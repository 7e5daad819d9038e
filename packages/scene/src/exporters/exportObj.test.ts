import { buildPlacedObject } from '@test/builders/objects';
import {
  buildEmptyProject,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
} from '@test/builders/projects';
import {
  buildDecoratedHouse,
  BUILDING_ONLY,
  collectChunks,
  expectCloseValues,
  fileLoaders,
  INJECTION_NAME,
  SOFA_ITEM,
  WHOLE_SITE,
} from '@test/exports/modelFiles';
import { strFromU8, unzipSync } from 'fflate';
import { Box3, Vector3 } from 'three';
import { MTLLoader } from 'three/examples/jsm/loaders/MTLLoader.js';
import { OBJLoader } from 'three/examples/jsm/loaders/OBJLoader.js';

import { exportObj } from './exportObj';

async function readArchive(project, options) {
  const files = unzipSync(await collectChunks(exportObj(project, fileLoaders, options)));
  const objPath = Object.keys(files).find((path) => path.endsWith('.obj'));
  const model = new OBJLoader().parse(strFromU8(files[objPath]));
  const { materialsInfo } = new MTLLoader().parse(strFromU8(files[model.materialLibraries[0]]), '');
  return { files, objPath, model, materialsInfo, bounds: new Box3().setFromObject(model) };
}

it('streams the archive in chunks of less than a fifth of its size', async () => {
  const byteCounts = [];
  for await (const chunk of exportObj(buildDecoratedHouse(), fileLoaders, WHOLE_SITE))
    byteCounts.push(chunk.length);

  expect(Math.max(...byteCounts)).toBeLessThan(byteCounts.reduce((sum, count) => sum + count) / 5);
});

it("returns the building's bounds in meters with Y up", async () => {
  const { bounds } = await readArchive(buildRectangleProject(), BUILDING_ONLY);
  expect(bounds.min.toArray()).toEqual(expectCloseValues(-0.1, -0.2, -3.1));
  expect(bounds.max.toArray()).toEqual(expectCloseValues(4.1, 2.7, 0.1));
});

it('applies the position and rotation of an object', async () => {
  const objects = [buildPlacedObject(SOFA_ITEM.id, { x: 5, y: 2, rotation: 90 })];
  const options = { includesFurniture: true, includesTerrain: false };
  const { bounds } = await readArchive({ ...buildEmptyProject(), objects }, options);

  expect(bounds.getCenter(new Vector3())).toMatchObject({ x: expect.closeTo(5), z: expect.closeTo(-2) });
  expect(bounds.getSize(new Vector3()).z).toBeCloseTo(SOFA_ITEM.footprint.w);
});

it('defines every material that the model uses', async () => {
  const { model, materialsInfo } = await readArchive(buildDecoratedHouse(), WHOLE_SITE);
  const usedNames = model.children.flatMap((mesh) => mesh.material).map((material) => material.name);
  expect(new Set(usedNames)).toEqual(new Set(Object.keys(materialsInfo)));
});

it('contains the texture file that a material refers to', async () => {
  const { files, materialsInfo } = await readArchive(buildDecoratedHouse(), BUILDING_ONLY);
  const expectedBytes = new Uint8Array(await fileLoaders.loadTextureImage('slate'));
  expect(Buffer.compare(files[materialsInfo.slate.map_kd], expectedBytes)).toBe(0);
});

it('keeps a floor name with a line break on one line', async () => {
  const options = { ...BUILDING_ONLY, getFloorName: () => INJECTION_NAME };
  const { model } = await readArchive(buildRectangleProject(), options);
  expect(model.children[0].name).toBe('</text><script>_v_9_9_9_walls_1');
});

it('derives a path without directories from the project name', async () => {
  const { objPath } = await readArchive({ ...buildRectangleProject(), name: '../Baño' }, BUILDING_ONLY);
  expect(objPath).toBe('Baño.obj');
});

it('writes a box with eight positions and six quads', async () => {
  const project = buildProjectWithWalls([buildWall([0, 0], [4, 0])]);
  const { files, objPath } = await readArchive(project, BUILDING_ONLY);
  const text = strFromU8(files[objPath]);
  expect([text.match(/^v /gm).length, text.match(/^f /gm).length]).toEqual([8, 6]);
});
