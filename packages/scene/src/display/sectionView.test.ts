import { buildPlacedObject } from '@test/builders/objects';
import { buildEmptyProject } from '@test/builders/projects';
import { createFileSceneAssets } from '@test/fakes/fileSceneAssets';
import { Box3, Vector3 } from 'three';

import { buildObjectParts } from '../objects/objectMeshes';
import { getCutPlacements, getSectionPlane } from './sectionView';

async function getFilledMaterialNames(catalogId: string, elevation: number) {
  const objects = [buildPlacedObject(catalogId)];
  const parts = await buildObjectParts(buildEmptyProject(), objects, createFileSceneAssets(), async () => {});
  const plane = getSectionPlane({ type: 'horizontal', elevation }, new Box3());
  return getCutPlacements(parts, plane).map(({ primitive }) => primitive.materialName);
}

describe('getSectionPlane', () => {
  const buildingBounds = new Box3(new Vector3(0, 0, -6), new Vector3(8, 5, 0));

  it.each([false, true])('clips the faces at a central ridge when isFlipped is %s', (isFlipped) => {
    const plane = getSectionPlane({ type: 'vertical', direction: 270, offset: 0, isFlipped }, buildingBounds);

    expect(plane.distanceToPoint(new Vector3(1, 5, -3))).toBeCloseTo(-0.003, 4);
  });

  it('keeps the side opposite to direction', () => {
    const plane = getSectionPlane(
      { type: 'vertical', direction: 0, offset: 1, isFlipped: false },
      buildingBounds,
    );

    expect(plane.distanceToPoint(new Vector3(0, 0, 0))).toBeCloseTo(5, 2);
  });

  it('clips the faces at the elevation of a horizontal section', () => {
    const plane = getSectionPlane({ type: 'horizontal', elevation: 2.7 }, buildingBounds);

    expect(plane.distanceToPoint(new Vector3(1, 2.7, -1))).toBeCloseTo(-0.003, 4);
  });
});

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
