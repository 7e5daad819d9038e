import { buildPlacedObject } from '@test/builders/objects';
import { buildEmptyProject } from '@test/builders/projects';
import { createFileSceneAssets } from '@test/fakes/fileSceneAssets';
import { Box3 } from 'three';

import { buildObjectParts } from '../objects/objectMeshes';
import { getCutPlacements, getSectionPlane } from './sectionView';

async function getFilledMaterialNames(catalogId: string, elevation: number) {
  const objects = [buildPlacedObject(catalogId)];
  const parts = await buildObjectParts(buildEmptyProject(), objects, createFileSceneAssets(), async () => {});
  const plane = getSectionPlane({ type: 'horizontal', elevation }, new Box3());
  return getCutPlacements(parts, plane).map(({ primitive }) => primitive.materialName);
}

describe('getCutPlacements', () => {
  it('includes a column that the plane crosses', async () => {
    expect(await getFilledMaterialNames('column-doric', 1.4)).toContain('primary');
  });

  it('omits a table below the plane', async () => {
    expect(await getFilledMaterialNames('dining-table', 1.4)).toEqual([]);
  });

  it('includes the branches of a tree but not its leaves', async () => {
    expect(await getFilledMaterialNames('tree-oak', 5)).toEqual(['primary']);
  });
});
