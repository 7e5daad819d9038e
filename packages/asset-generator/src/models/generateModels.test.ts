import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';

import { catalogItems, MODEL_MATERIAL_NAMES } from '@atrio/catalog';
import { groupItems, sumBy } from '@atrio/engine';
import { validateBytes } from 'gltf-validator';
import sharp from 'sharp';
import { Box3, Vector3 } from 'three';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';

import { ASSET_DIRECTORY } from '../assetDirectory';
import { modelSections } from './families';
import { getModelPath, getThumbnailPath } from './pipeline/itemPaths';
import { getItemTraits, listItemSources } from './pipeline/itemSources';

const UNIT_BOX_CELL_COUNT = 32;
// Each access to a global is slow in Jest's sandbox, and this function runs for every vertex.
const { round } = Math;

/** Hashes the grid cells that contain a vertex after `geometries` are scaled together to a unit box. */
function hashUnitBoxShape(geometries) {
  const bounds = geometries.reduce((union, geometry) => union.union(geometry.boundingBox), new Box3());
  const cells = new Uint8Array(UNIT_BOX_CELL_COUNT ** 3);
  const point = new Vector3();
  for (const { attributes } of geometries) {
    for (let index = 0; index < attributes.position.count; index++) {
      bounds.getParameter(point.fromBufferAttribute(attributes.position, index), point);
      const { x, y, z } = point.multiplyScalar(UNIT_BOX_CELL_COUNT - 1);
      cells[(round(x) * UNIT_BOX_CELL_COUNT + round(y)) * UNIT_BOX_CELL_COUNT + round(z)] = 1;
    }
  }
  return createHash('sha1').update(cells).digest('hex');
}

async function readModel(item) {
  const bytes = new Uint8Array(readFileSync(getModelPath(ASSET_DIRECTORY, item.id)));
  const { scene } = await new GLTFLoader().parseAsync(bytes.buffer, '');
  const meshes = scene.getObjectsByProperty('isMesh', true);
  const { min, max } = new Box3().setFromObject(scene);
  return {
    item,
    bytes,
    min: min.toArray(),
    max: max.toArray(),
    shapeHash: hashUnitBoxShape(meshes.map((mesh) => mesh.geometry)),
    triangleCount: sumBy(meshes, (mesh) => mesh.geometry.index.count / 3),
    materialNames: meshes.map((mesh) => mesh.material.name),
  };
}

function getMedian(values) {
  return values.sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

describe('the committed output of generateModels', () => {
  let models;
  const getIdsWhere = (predicate) => models.filter(predicate).map((model) => model.item.id);

  beforeAll(async () => {
    models = await Promise.all(catalogItems.map(readModel));
  });

  it('has the id, names and price of every model definition', () => {
    const definitions = listItemSources(modelSections).map((source) => source.definition);

    expect(catalogItems.map(({ id, name, defaultPrice }) => [id, name, defaultPrice])).toEqual(
      definitions.map(({ id, name, price }) => [id, name, price]),
    );
  });

  it('has the traits of every model definition', () => {
    expect(catalogItems.map(({ traits }) => traits)).toEqual(
      listItemSources(modelSections).map(getItemTraits),
    );
  });

  it('passes the glTF validator without errors or warnings', async () => {
    const failures = [];
    for (const { item, bytes } of models) {
      const { issues } = await validateBytes(bytes);
      if (issues.numErrors + issues.numWarnings > 0) failures.push([item.id, issues.messages[0]]);
    }

    expect(failures).toEqual([]);
  });

  it('has bounds that match each footprint and origin within 2%', () => {
    const mismatchedIds = getIdsWhere(({ item: { footprint, groundCut }, min, max }) => {
      const expectedSize = [footprint.w, footprint.h, footprint.d];
      const expectedMin = [-footprint.w / 2, -(groundCut?.depth ?? 0), -footprint.d / 2];
      return expectedSize.some((size, axis) => {
        const errors = [max[axis] - min[axis] - size, min[axis] - expectedMin[axis]];
        return errors.some((error) => Math.abs(error) > 0.02 * size);
      });
    });

    expect(mismatchedIds).toEqual([]);
  });

  it('has no two models with the same geometry in a unit box', () => {
    const groups = [...groupItems(models, (model) => model.shapeHash).values()];
    const duplicateIds = groups
      .filter((group) => group.length > 1)
      .map((group) => group.map((model) => model.item.id));

    expect(duplicateIds).toEqual([]);
  });

  it('has a median of at most 2,500 triangles', () => {
    expect(getMedian(models.map((model) => model.triangleCount))).toBeLessThanOrEqual(2500);
  });

  it('has a median of at most 3 materials', () => {
    expect(getMedian(models.map((model) => model.materialNames.length))).toBeLessThanOrEqual(3);
  });

  it('uses only the known material names', () => {
    expect(new Set(models.flatMap((model) => model.materialNames))).toEqual(new Set(MODEL_MATERIAL_NAMES));
  });

  it('has an emissive part in every item that casts light', () => {
    expect(
      getIdsWhere(({ item, materialNames }) => item.lightPosition && !materialNames.includes('emissive')),
    ).toEqual([]);
  });

  it('has a square thumbnail with transparency for every item', async () => {
    const images = await Promise.all(
      catalogItems.map(({ id }) => sharp(getThumbnailPath(ASSET_DIRECTORY, id)).metadata()),
    );

    expect(images.filter(({ width, height, hasAlpha }) => width !== height || !hasAlpha)).toEqual([]);
  });

  it('takes at most 40 MB for all models and thumbnails', () => {
    const filePaths = catalogItems.flatMap(({ id }) => [
      getModelPath(ASSET_DIRECTORY, id),
      getThumbnailPath(ASSET_DIRECTORY, id),
    ]);

    expect(sumBy(filePaths, (filePath) => statSync(filePath).size)).toBeLessThanOrEqual(40_000_000);
  });
});
