import { addObject, CancellationError, ModelTooLargeError, sumBy } from '@atrio/engine';
import { buildPlacedObject } from '@test/builders/objects';
import {
  buildDoor,
  buildEmptyProject,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';
import { addTerrainFeatures, buildHillsideHouse } from '@test/builders/sites';
import { buildDecoratedHouse, collectChunks, fileLoaders, SOFA_ITEM } from '@test/exports/modelFiles';
import { parseGlb } from '@test/exports/parseGlb';
import { validateBytes } from 'gltf-validator';
import { Box3 } from 'three';

import { parseMeshFile } from '../../../../dev/services/ar/parseMeshFile';
import { buildArModel, encodeArModel } from './arModel';
import { getArModelLayout } from './modelLayout';

const buildModel = (project, options) =>
  buildArModel(project, getArModelLayout(project), fileLoaders, options);
const encodeProject = async (project, format) =>
  collectChunks(encodeArModel(await buildModel(project), format));

function readGlbMeshes(file) {
  const { json, binary } = parseGlb(file);
  const readView = (index) => {
    const { byteOffset, byteLength } = json.bufferViews[index];
    return new Uint8Array(binary.subarray(byteOffset, byteOffset + byteLength)).buffer;
  };
  const readAccessor = (index, ArrayType = Float32Array) =>
    index === undefined ? [] : [...new ArrayType(readView(json.accessors[index].bufferView))];

  return json.meshes.map(({ primitives: [{ attributes, indices, material }] }) => {
    const texture = json.materials[material].pbrMetallicRoughness.baseColorTexture;
    const image = texture ? readView(json.images[json.textures[texture.index].source].bufferView) : [];
    return {
      positions: readAccessor(attributes.POSITION),
      uvs: readAccessor(attributes.TEXCOORD_0),
      colors: readAccessor(attributes.COLOR_0),
      indices: readAccessor(indices, Uint32Array),
      image: Buffer.from(image).toString('base64'),
    };
  });
}

function readFileMeshes(file) {
  return parseMeshFile(file).map(({ geometry: { attributes, index }, image }) => ({
    positions: [...attributes.position.array],
    uvs: [...(attributes.uv?.array ?? [])],
    colors: [...(attributes.color?.array ?? [])],
    indices: [...index.array],
    image: Buffer.from(image ?? []).toString('base64'),
  }));
}

async function readBackMeshes(project, format) {
  const file = await encodeProject(project, format);
  return format === 'glb' ? readGlbMeshes(file) : readFileMeshes(file);
}

const getMeshBounds = (meshes) => new Box3().setFromArray(meshes.flatMap((mesh) => mesh.positions));

async function getModelBounds(project) {
  const { meshes } = await buildModel(project);
  return getMeshBounds(
    meshes.map(({ geometry }) => ({ positions: [...geometry.attributes.position.array] })),
  );
}

async function findTexturedMesh(meshes, materialId) {
  const expectedImage = Buffer.from(await fileLoaders.loadTextureImage(materialId)).toString('base64');
  return meshes.find(({ image }) => image === expectedImage);
}

describe.each(['glb', 'meshes'])('a %s file', (format) => {
  it('holds a 10 m wall at a length of 10 m', async () => {
    const project = buildProjectWithWalls([buildWall([100, 50], [110, 50])]);
    const { min, max } = getMeshBounds(await readBackMeshes(project, format));
    expect([min.x, max.x]).toEqual([expect.closeTo(-5, 4), expect.closeTo(5, 4)]);
  });

  it.each([0, 1.2])('has the ground floor at height 0 when its elevation is %d m', async (elevation) => {
    const { floors, rooms, ...project } = buildRectangleProject();
    const meshes = await readBackMeshes(
      {
        ...project,
        floors: [{ ...floors[0], elevation }],
        rooms: [{ ...rooms[0], floorMaterialId: 'oak-boards' }],
      },
      format,
    );
    expect(getMeshBounds([await findTexturedMesh(meshes, 'oak-boards')]).max.y).toBeCloseTo(0, 4);
  });

  it('holds the texture and the texture coordinates of a material', async () => {
    const { uvs, positions } = await findTexturedMesh(
      await readBackMeshes(buildDecoratedHouse(), format),
      'slate',
    );
    expect(uvs).toHaveLength((positions.length / 3) * 2);
  });
});

it('writes the same meshes in both formats', async () => {
  const project = { ...buildRectangleProject(), objects: [buildPlacedObject(SOFA_ITEM.id)] };
  expect(await readBackMeshes(project, 'meshes')).toEqual(await readBackMeshes(project, 'glb'));
});

it('gives no GLB node a transform, so that the meshes are in the frame of the model', async () => {
  const { nodes } = parseGlb(await encodeProject(buildDecoratedHouse(), 'glb')).json;
  expect(nodes.filter((node) => node.matrix ?? node.translation ?? node.rotation ?? node.scale)).toEqual([]);
});

it('writes a valid GLB file', async () => {
  const { issues } = await validateBytes(new Uint8Array(await encodeProject(buildDecoratedHouse(), 'glb')));
  expect(issues.messages.filter((message) => message.severity <= 1)).toEqual([]);
});

it('merges a small building into one mesh for each material', async () => {
  const names = (await buildModel(buildDecoratedHouse())).meshes.map(({ material }) => material.name);
  expect(names).toEqual([...new Set(names)]);
});

it('splits a large mesh without losing triangles', async () => {
  const getTriangleCounts = async (sofaCount) => {
    const objects = Array.from({ length: sofaCount }, (_, x) =>
      buildPlacedObject(SOFA_ITEM.id, { id: `${x}`, x }),
    );
    const { meshes } = await buildModel({ ...buildEmptyProject(), objects });
    return meshes.map(({ geometry }) => geometry.index.count / 3);
  };
  const triangleCounts = await getTriangleCounts(100);

  expect(Math.max(...triangleCounts)).toBeLessThan(9000);
  expect(sumBy(triangleCounts, Number)).toBe(100 * sumBy(await getTriangleCounts(1), Number));
});

it('omits the terrain', async () => {
  const { min, max } = await getModelBounds(buildHillsideHouse());
  expect(max.x - min.x).toBeLessThan(12);
});

it('omits basements and flattens the slab', async () => {
  expect((await getModelBounds(buildHillsideHouse())).min.y).toBeGreaterThan(-0.005);
});

it('lowers an object from a mound to the plane', async () => {
  const polygon = [
    [-5, -5],
    [5, -5],
    [5, 5],
    [-5, 5],
  ];
  const site = addTerrainFeatures(buildEmptyProject(), { kind: 'mound', polygon, depthOrHeight: 2 });
  const project = unwrapProject(
    addObject(site, { floorId: GROUND_FLOOR_ID, catalogId: SOFA_ITEM.id, x: 0, y: 0 }),
  );

  expect(project.objects[0].z).toBeGreaterThan(1);
  expect((await getModelBounds(project)).min.y).toBeCloseTo(0, 2);
});

it('opens the doors', async () => {
  const project = buildProjectWithWalls([buildWall([0, 0], [4, 0])]);
  const { min, max } = await getModelBounds({
    ...project,
    openings: [buildDoor({ wallId: 'wall-0', width: 0.9 })],
  });
  expect(max.z - min.z).toBeGreaterThan(0.8);
});

describe('above maxTriangleCount', () => {
  const project = { ...buildRectangleProject(), objects: [buildPlacedObject(SOFA_ITEM.id)] };

  it('omits the furniture', async () => {
    const { meshes, omitsFurniture } = await buildModel(project, { maxTriangleCount: 200 });
    expect(omitsFurniture).toBe(true);
    expect(meshes.filter(({ geometry }) => geometry.hasAttribute('color'))).toEqual([]);
  });

  it('rejects when the building alone exceeds it', async () => {
    await expect(buildModel(project, { maxTriangleCount: 10 })).rejects.toThrow(ModelTooLargeError);
  });
});

it('rejects when the signal is aborted', async () => {
  await expect(buildModel(buildRectangleProject(), { signal: AbortSignal.abort() })).rejects.toThrow(
    CancellationError,
  );
});
