import { catalogItems } from '@atrio/catalog';
import { sumBy } from '@atrio/engine';
import { buildPlacedObject } from '@test/builders/objects';
import { buildRectangleProject, FLOOR_HEIGHT, UPPER_FLOOR_ID } from '@test/builders/projects';
import { createFileSceneAssets } from '@test/fakes/fileSceneAssets';
import { Vector3 } from 'three';

import { getPartBounds } from '../meshes/geometryBounds';
import { buildObjectParts } from './objectMeshes';

const sofa = catalogItems.find((item) => item.kind === 'sofa');

function buildParts(objects) {
  return buildObjectParts(
    buildRectangleProject({ floorCount: 2 }),
    objects,
    createFileSceneAssets(),
    async () => {},
  );
}

function expectVector(vector, expected) {
  expect(vector.toArray()).toEqual(expected.map((value) => expect.closeTo(value, 1)));
}

function countDrawnIndices(parts) {
  return sumBy(
    parts,
    ({ geometry }) => geometry.instanceCount * Math.min(geometry.drawRange.count, geometry.index.count),
  );
}

describe('buildObjectParts', () => {
  it('places a model at its plan position, above its floor', async () => {
    const parts = await buildParts([
      buildPlacedObject(sofa.id, { floorId: UPPER_FLOOR_ID, x: 5, y: 7, z: 0.5 }),
    ]);

    expectVector(getPartBounds(parts).getCenter(new Vector3()), [
      5,
      FLOOR_HEIGHT + 0.5 + sofa.footprint.h / 2,
      -7,
    ]);
  });

  it('scales a model along its own axes before rotating it', async () => {
    const { w, d, h } = sofa.footprint;
    const parts = await buildParts([
      buildPlacedObject(sofa.id, { rotation: 90, scale: 2, axisScale: [1, 3, 0.5] }),
    ]);

    expectVector(getPartBounds(parts).getSize(new Vector3()), [6 * d, h, 2 * w]);
  });

  it('gives the primary surface the chosen material', async () => {
    const parts = await buildParts([buildPlacedObject(sofa.id, { materialId: 'oak-boards' })]);
    const surfaceIds = parts.map((part) => part.surface.id);

    expect(surfaceIds).toContain('oak-boards');
    expect(surfaceIds).not.toContain('primary');
  });

  it('instances a model that has many copies', async () => {
    const parts = await buildParts(
      Array.from({ length: 200 }, (_, x) => buildPlacedObject(sofa.id, { x, y: -5 })),
    );

    expect(parts.find((part) => part.surface.id === 'primary').geometry.instanceCount).toBe(200);
  });

  it('assigns an object above the rooms to the roof', async () => {
    const parts = await buildParts(
      [0, FLOOR_HEIGHT].map((z) => buildPlacedObject(sofa.id, { x: 2, y: 1, z })),
    );

    expect(new Set(parts.map((part) => part.role))).toEqual(new Set(['indoorObjects', 'roof']));
  });

  it.each([
    { drawing: 'merged', pictureIds: ['picture-abstract', 'picture-botanical'] },
    { drawing: 'instanced', pictureIds: ['picture-abstract', 'picture-abstract'] },
  ])('in X-ray draws no $drawing object that hangs on a facade', async ({ pictureIds }) => {
    const facadePicture = buildPlacedObject(pictureIds[0], { x: 2, y: 2.85 });
    const innerPicture = buildPlacedObject(pictureIds[1], { x: 2, y: 1.5 });
    const parts = await buildParts([facadePicture, innerPicture]);
    for (const { geometry } of parts) geometry.setXray(true);

    expect(countDrawnIndices(parts)).toBe(countDrawnIndices(await buildParts([innerPicture])));
  });

  it('draws a placeholder for an unknown catalog id', async () => {
    const parts = await buildParts([buildPlacedObject('__proto__', { x: 3 })]);

    expectVector(getPartBounds(parts).getCenter(new Vector3()), [3, 0.3, 0]);
  });
});
