import { materials } from '@atrio/catalog';

import { createMaterialShader } from './materialShaders';
import { rasterizeTexture } from './rasterizeTexture';

const texturedMaterials = materials.filter((material) => material.texture);
const SAMPLE_COORDINATES = [
  [0.013, 0.371],
  [0.529, 0.007],
  [0.991, 0.843],
  [0.287, 0.994],
];

describe('createMaterialShader', () => {
  it.each(texturedMaterials)('returns a shader with period 1 for $id', (material) => {
    const shader = createMaterialShader(material, material.texture);

    for (const [u, v] of SAMPLE_COORDINATES) {
      const expectedColor = shader(u, v).color.map((channel) => expect.closeTo(channel, 1));
      expect(shader(u + 1, v).color).toEqual(expectedColor);
      expect(shader(u, v + 1).color).toEqual(expectedColor);
    }
  });
});

describe('rasterizeTexture', () => {
  it('tilts the normal towards -v where the height increases with v', () => {
    const resolution = 8;
    const { normal } = rasterizeTexture((_u, v) => ({ color: [0, 0, 0], height: v }), resolution, 1);

    const centerOffset = (4 * resolution + 4) * 3;
    expect([...normal.slice(centerOffset, centerOffset + 3)]).toEqual([128, 37, 218]);
  });
});
