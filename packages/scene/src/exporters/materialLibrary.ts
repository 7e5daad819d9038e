import { Color, SRGBColorSpace } from 'three';

import type { ExportMaterial } from './exportMaterial';
import { roundValue } from './textFormat';

const MAX_SPECULAR_EXPONENT = 1000;

export function getTexturePath({ name }: ExportMaterial): string {
  return `textures/${name}.jpg`;
}

function formatMaterial(material: ExportMaterial): string {
  const { r, g, b } = new Color(material.color).getRGB(new Color(), SRGBColorSpace);
  const smoothness = 1 - material.roughness;
  const specular = roundValue(smoothness / 2);
  return [
    `newmtl ${material.name}`,
    `Kd ${[r, g, b].map(roundValue).join(' ')}`,
    `Ks ${specular} ${specular} ${specular}`,
    `Ns ${roundValue(smoothness ** 2 * MAX_SPECULAR_EXPONENT)}`,
    `d ${material.opacity}`,
    'illum 2',
    ...(material.image ? [`map_Kd ${getTexturePath(material)}`] : []),
    '',
  ].join('\n');
}

/** Returns the text of an MTL file. */
export function formatMaterialLibrary(materials: ExportMaterial[]): string {
  return materials.map(formatMaterial).join('\n');
}
