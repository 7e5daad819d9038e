import { getAppearance } from '@atrio/catalog';

import { buildSolidMeshes } from './solidMeshBuilder';

/** Returns a solid with one 4 × 3 m face that looks south, at y = 2. */
function buildSouthFace(materialId) {
  const vertices = [
    [0, 2, 0],
    [4, 2, 0],
    [4, 2, 3],
    [0, 2, 3],
  ];
  return { elementId: 'wall', layer: 'walls', faces: [{ materialId, vertices }] };
}

function readVertex(geometry, attributeName, index) {
  const { array, itemSize } = geometry.attributes[attributeName];
  return [...array.slice(index * itemSize, (index + 1) * itemSize)];
}

describe('buildSolidMeshes', () => {
  it('merges faces by material', () => {
    const meshes = buildSolidMeshes(['brick', 'slate', 'brick'].map(buildSouthFace));

    expect(meshes.map(({ materialId, geometry }) => [materialId, geometry.index.count / 3])).toEqual([
      ['brick', 4],
      ['slate', 2],
    ]);
  });

  it('maps a plan point to (x, elevation, -y)', () => {
    const [{ geometry }] = buildSolidMeshes([buildSouthFace('brick')]);

    expect(readVertex(geometry, 'position', 2)).toEqual([4, 3, -2]);
  });

  it.each([0, 1, 2, 3])(
    'gives an upright quad that starts at corner %d its outward normal',
    (cornerIndex) => {
      const solid = buildSouthFace('brick');
      const { vertices } = solid.faces[0];
      vertices.push(...vertices.splice(0, cornerIndex));
      const [{ geometry }] = buildSolidMeshes([solid]);

      expect(readVertex(geometry, 'normal', 0)).toEqual([0, 0, 1].map((value) => expect.closeTo(value)));
    },
  );

  it('measures UVs in texture tiles, with v running up the face', () => {
    const { tileSize } = getAppearance('brick').texture;
    const [{ geometry }] = buildSolidMeshes([buildSouthFace('brick')]);

    expect(readVertex(geometry, 'uv', 2)).toEqual([
      expect.closeTo(4 / tileSize),
      expect.closeTo(3 / tileSize),
    ]);
  });
});
