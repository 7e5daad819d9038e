import { FIXTURE_APPEARANCES } from '@atrio/catalog';
import { CancellationError } from '@atrio/engine';
import { buildPlacedObject } from '@test/builders/objects';
import { buildEmptyProject, buildRectangleProject } from '@test/builders/projects';
import { buildBasementHouse, buildHillsideHouse } from '@test/builders/sites';
import { buildTownHouse } from '@test/builders/townHouse';
import {
  buildDecoratedHouse,
  BUILDING_ONLY,
  collectChunks,
  COLUMN_ITEM,
  expectCloseValues,
  fileLoaders,
  INJECTION_NAME,
  SOFA_ITEM,
  WHOLE_SITE,
} from '@test/exports/modelFiles';
import { parseGlb } from '@test/exports/parseGlb';
import { validateBytes } from 'gltf-validator';
import { Box3, Vector3 } from 'three';

import { exportGlb } from './exportGlb';
import { EmptyModelError } from './exportModel';

async function exportGltfJson(project, options) {
  return parseGlb(await collectChunks(exportGlb(project, fileLoaders, options))).json;
}

async function exportNodeNames(project, options) {
  return (await exportGltfJson(project, options)).nodes.map((node) => node.name);
}

async function exportWithoutBrowserGlobals(project) {
  const { Blob, FileReader, document } = globalThis;
  Object.assign(globalThis, { Blob: undefined, FileReader: undefined, document: undefined });
  try {
    return await collectChunks(exportGlb(project, fileLoaders, WHOLE_SITE));
  } finally {
    Object.assign(globalThis, { Blob, FileReader, document });
  }
}

it.each([
  ['a furnished house', buildDecoratedHouse()],
  ['a house on a slope', buildHillsideHouse()],
  ['a stair and an elevator', buildTownHouse()],
  ['an unknown catalog id', { ...buildEmptyProject(), objects: [buildPlacedObject('__proto__')] }],
])('writes a valid file of %s without Blob, FileReader or document', async (_name, project) => {
  const { issues } = await validateBytes(new Uint8Array(await exportWithoutBrowserGlobals(project)));
  expect(issues.messages.filter((message) => message.severity <= 1)).toEqual([]);
});

it('writes meters with Y up', async () => {
  const { accessors, meshes } = await exportGltfJson(buildRectangleProject(), BUILDING_ONLY);
  const positions = meshes.map((mesh) => accessors[mesh.primitives[0].attributes.POSITION]);
  const corners = positions.flatMap(({ min, max }) => [new Vector3(...min), new Vector3(...max)]);
  const { min, max } = new Box3().setFromPoints(corners);

  expect(min.toArray()).toEqual(expectCloseValues(-0.1, -0.2, -3.1));
  expect(max.toArray()).toEqual(expectCloseValues(4.1, 2.7, 0.1));
});

it('embeds the texture of a material', async () => {
  const { materials, textures, images } = await exportGltfJson(buildDecoratedHouse(), BUILDING_ONLY);
  const { baseColorTexture } = materials.find(({ name }) => name === 'slate').pbrMetallicRoughness;
  expect(images[textures[baseColorTexture.index].source].mimeType).toBe('image/jpeg');
});

it('names the nodes of floors, layers and objects', async () => {
  const options = { ...WHOLE_SITE, language: 'es', getFloorName: () => INJECTION_NAME };
  expect(await exportNodeNames(buildDecoratedHouse(), options)).toEqual(
    expect.arrayContaining([INJECTION_NAME, 'walls', 'roofs', 'terrain', SOFA_ITEM.name.es]),
  );
});

it('omits furniture when includesFurniture is false', async () => {
  expect(await exportNodeNames(buildDecoratedHouse(), BUILDING_ONLY)).not.toContain(SOFA_ITEM.name.en);
});

it('keeps architecture pieces when includesFurniture is false', async () => {
  expect(await exportNodeNames(buildDecoratedHouse(), BUILDING_ONLY)).toContain(COLUMN_ITEM.name.en);
});

it('omits the terrain when includesTerrain is false', async () => {
  expect(await exportNodeNames(buildRectangleProject(), BUILDING_ONLY)).not.toContain('terrain');
});

it('omits the basements when includesBasements is false', async () => {
  const names = await exportNodeNames(buildBasementHouse(), { ...BUILDING_ONLY, includesBasements: false });
  expect(names.filter((name) => name.startsWith('floor'))).toEqual(['floor 0']);
});

it('stores the geometry of identical objects once', async () => {
  const buildProject = (count) => ({
    ...buildEmptyProject(),
    objects: Array.from({ length: count }, (_, x) => buildPlacedObject(SOFA_ITEM.id, { id: `sofa-${x}`, x })),
  });
  const { meshes } = await exportGltfJson(buildProject(1), WHOLE_SITE);
  expect((await exportGltfJson(buildProject(3), WHOLE_SITE)).meshes).toHaveLength(meshes.length);
});

it('rejects when the options leave no geometry', async () => {
  await expect(exportGltfJson(buildEmptyProject(), BUILDING_ONLY)).rejects.toThrow(EmptyModelError);
});

it('rejects when the signal is aborted', async () => {
  const options = { ...WHOLE_SITE, signal: AbortSignal.abort() };
  await expect(exportGltfJson(buildDecoratedHouse(), options)).rejects.toThrow(CancellationError);
});

it('closes the rooms of a top floor with a ceiling', async () => {
  const { materials } = await exportGltfJson(buildRectangleProject(), BUILDING_ONLY);
  expect(materials.map(({ name }) => name)).toContain(FIXTURE_APPEARANCES.ceiling.id);
});
