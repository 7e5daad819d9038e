import type { Material, MaterialTexture } from '@atrio/catalog';
import { sumBy } from '@atrio/engine';

import { exteriorPatterns } from './patterns/exteriorPatterns';
import { fabricPatterns } from './patterns/fabricPatterns';
import { finishPatterns } from './patterns/finishPatterns';
import { masonryPatterns } from './patterns/masonryPatterns';
import { timberPatterns } from './patterns/timberPatterns';
import { parseColor, type TextureShader } from './texel';

const patternsByMaterialId = new Map(
  Object.entries({
    ...masonryPatterns,
    ...timberPatterns,
    ...finishPatterns,
    ...fabricPatterns,
    ...exteriorPatterns,
  }),
);

export function createMaterialShader(material: Material, texture: MaterialTexture): TextureShader {
  const pattern = patternsByMaterialId.get(material.id);
  if (!pattern) throw new Error(`No texture pattern is defined for material id "${material.id}"`);
  const seed = sumBy([...material.id], (character) => character.charCodeAt(0));
  return pattern({ baseColor: parseColor(material.color), tileSize: texture.tileSize, seed });
}
