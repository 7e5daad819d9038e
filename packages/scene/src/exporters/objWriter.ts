import { groupItems } from '@atrio/engine';
import { Color, Matrix4, SRGBColorSpace } from 'three';

import type { ExportMaterial } from './exportMaterial';
import type { ExportNode } from './exportModel';
import { type PlacedPart, transformCoordinates } from './placedParts';
import { formatNameToken, formatVectorLines, roundValue } from './textFormat';

/** Steps of each color channel. Similar vertex colors share a material. */
const COLOR_STEP_COUNT = 24;
const MAX_SPECULAR_EXPONENT = 1000;

export function getTexturePath({ name }: ExportMaterial): string {
  return `textures/${name}.jpg`;
}

/** Returns a key that is equal for similar linear colors. The square root makes the steps perceptually even. */
function getColorKey(colors: ArrayLike<number>, offset: number): number {
  let key = 0;
  for (let index = offset; index < offset + 3; index++) {
    key = key * (COLOR_STEP_COUNT + 1) + Math.round(Math.sqrt(colors[index]) * COLOR_STEP_COUNT);
  }
  return key;
}

/** Returns the offsets in `indices` of the triangles of each material. OBJ has no vertex colors, so they become materials. */
function groupTriangles({ geometry, material, indices }: PlacedPart): [ExportMaterial, number[]][] {
  const offsets = Array.from({ length: indices.length / 3 }, (_, index) => index * 3);
  if (!geometry.hasAttribute('color')) return [[material, offsets]];
  const colors = geometry.attributes.color.array;
  return [...groupItems(offsets, (offset) => getColorKey(colors, indices[offset] * 3))].map(
    ([key, group]) => {
      const color = new Color().fromArray(colors, indices[group[0]] * 3);
      return [{ ...material, name: `${material.name}-${key}`, color: `#${color.getHexString()}` }, group];
    },
  );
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

/** Formats the consecutive parts of one OBJ file, and collects their materials. */
export class ObjWriter {
  private readonly materialsByName = new Map<string, ExportMaterial>();
  private readonly writtenNodes = new Set<ExportNode>();
  private vertexCount = 0;
  private uvCount = 0;

  formatPart(part: PlacedPart): string {
    const { geometry, indices, node, groupName } = part;
    const { position, normal, uv } = geometry.attributes;
    const hasUvs = part.material.image !== null;
    const isNewNode = !this.writtenNodes.has(node);
    this.writtenNodes.add(node);

    const rotation = new Matrix4().extractRotation(node.pose);
    const name = formatNameToken(`${groupName} ${node.name} ${this.writtenNodes.size}`);
    const lines = (isNewNode ? [`o ${name}\n`] : []).concat(
      formatVectorLines('v', transformCoordinates(position.array, node.pose), 3),
      formatVectorLines('vn', transformCoordinates(normal.array, rotation), 3),
      hasUvs ? formatVectorLines('vt', uv.array, 2) : [],
    );
    const references = Array.from({ length: position.count }, (_, index) => {
      const vertexNumber = this.vertexCount + index + 1;
      return `${vertexNumber}/${hasUvs ? this.uvCount + index + 1 : ''}/${vertexNumber}`;
    });
    this.vertexCount += position.count;
    if (hasUvs) this.uvCount += position.count;

    for (const [material, offsets] of groupTriangles(part)) {
      this.materialsByName.set(material.name, material);
      lines.push(`usemtl ${material.name}\n`);
      for (const offset of offsets) {
        lines.push(
          `f ${references[indices[offset]]} ${references[indices[offset + 1]]} ${references[indices[offset + 2]]}\n`,
        );
      }
    }
    return lines.join('');
  }

  getMaterials(): ExportMaterial[] {
    return [...this.materialsByName.values()];
  }

  formatMaterialLibrary(): string {
    return this.getMaterials().map(formatMaterial).join('\n');
  }
}
