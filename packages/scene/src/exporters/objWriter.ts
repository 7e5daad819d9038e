import { Color, Matrix4 } from 'three';

import type { ExportMaterial } from './exportMaterial';
import type { ExportNode } from './exportModel';
import { type PlacedPart, transformCoordinates } from './placedParts';
import { formatVectorLines, ROUNDING_FACTOR } from './textFormat';
import { weldPositions } from './weldPositions';

/** The `f` lines of one material. */
interface FaceGroup {
  material: ExportMaterial;
  lines: string[];
}

/** Steps of each color channel. Similar vertex colors share a material. */
const COLOR_STEP_COUNT = 24;
/** The number of rounded values from -1 to 1. */
const NORMAL_VALUE_COUNT = 2 * ROUNDING_FACTOR + 1;

/** Returns `name` as one token: without spaces, control characters, comment signs or line continuations. */
function formatNameToken(name: string): string {
  return name.replace(/([^!-~\u00a1-\uffff]|[\s#\\])+/g, '_');
}

/** Returns a key that is equal for similar linear colors. The square root makes the steps perceptually even. */
function getColorKey(colors: ArrayLike<number>, offset: number): number {
  let key = 0;
  for (let index = offset; index < offset + 3; index++) {
    key = key * (COLOR_STEP_COUNT + 1) + Math.round(Math.sqrt(colors[index]) * COLOR_STEP_COUNT);
  }
  return key;
}

function createColorMaterial(
  material: ExportMaterial,
  colors: ArrayLike<number>,
  offset: number,
): ExportMaterial {
  const color = `#${new Color().fromArray(colors, offset).getHexString()}`;
  return { ...material, name: `${material.name}-${getColorKey(colors, offset)}`, color };
}

/**
 * Formats the triangles from the `references` of their vertices, and two of one fan as a quad. OBJ has no vertex
 * colors, so they become materials.
 */
function formatFaces({ geometry, material, indices }: PlacedPart, references: string[]): FaceGroup[] {
  const colors = geometry.hasAttribute('color') ? geometry.attributes.color.array : null;
  const groups = new Map<number, FaceGroup>();
  for (let offset = 0, end = indices.length; offset < end; offset += 3) {
    const first = indices[offset];
    const key = colors ? getColorKey(colors, first * 3) : 0;
    let group = groups.get(key);
    if (!group) {
      group = { material: colors ? createColorMaterial(material, colors, first * 3) : material, lines: [] };
      groups.set(key, group);
    }
    const third = indices[offset + 2];
    const triangle = `f ${references[first]} ${references[indices[offset + 1]]} ${references[third]}`;
    const isQuad = indices[offset + 3] === first && indices[offset + 4] === third;
    group.lines.push(isQuad ? `${triangle} ${references[indices[offset + 5]]}\n` : `${triangle}\n`);
    if (isQuad) offset += 3;
  }
  return [...groups.values()];
}

/** Formats the consecutive parts of one OBJ file, and collects their materials. */
export class ObjWriter {
  private readonly materialsByName = new Map<string, ExportMaterial>();
  private readonly writtenNodes = new Set<ExportNode>();
  private readonly normalNumbersByKey = new Map<number, number>();
  private vertexCount = 0;
  private uvCount = 0;

  formatPart(part: PlacedPart): string {
    const { geometry, node, groupName } = part;
    const { position, normal, uv } = geometry.attributes;
    const hasUvs = part.material.image !== null;
    const isNewNode = !this.writtenNodes.has(node);
    this.writtenNodes.add(node);

    const normals = this.formatNormals(
      transformCoordinates(normal.array, new Matrix4().extractRotation(node.pose)),
    );
    const { coordinates, positionIndices } = weldPositions(geometry);
    const { vertexCount, uvCount } = this;
    const references = normals.numbers.map(
      (normalNumber, index) =>
        `${vertexCount + positionIndices[index] + 1}/${hasUvs ? uvCount + index + 1 : ''}/${normalNumber}`,
    );
    this.vertexCount += coordinates.length / 3;
    if (hasUvs) this.uvCount += position.count;
    const faceGroups = formatFaces(part, references);
    faceGroups.forEach(({ material }) => this.materialsByName.set(material.name, material));

    return [
      isNewNode ? `o ${formatNameToken(`${groupName} ${node.name} ${this.writtenNodes.size}`)}\n` : '',
      formatVectorLines('v', transformCoordinates(coordinates, node.pose), 3).join(''),
      normals.lines.join(''),
      hasUvs ? formatVectorLines('vt', uv.array, 2).join('') : '',
      ...faceGroups.map(({ material, lines }) => `usemtl ${material.name}\n${lines.join('')}`),
    ].join('');
  }

  getMaterials(): ExportMaterial[] {
    return [...this.materialsByName.values()];
  }

  /** Returns the number of each normal in the file, and the lines of those that it does not have yet. */
  private formatNormals(values: Float64Array): { numbers: number[]; lines: string[] } {
    const numbers: number[] = [];
    const lines: string[] = [];
    for (let index = 0, end = values.length; index < end; index += 3) {
      const x = Math.round(values[index] * ROUNDING_FACTOR);
      const y = Math.round(values[index + 1] * ROUNDING_FACTOR);
      const z = Math.round(values[index + 2] * ROUNDING_FACTOR);
      const key = (x * NORMAL_VALUE_COUNT + y) * NORMAL_VALUE_COUNT + z;
      let normalNumber = this.normalNumbersByKey.get(key);
      if (normalNumber === undefined) {
        normalNumber = this.normalNumbersByKey.size + 1;
        this.normalNumbersByKey.set(key, normalNumber);
        lines.push(`vn ${x / ROUNDING_FACTOR} ${y / ROUNDING_FACTOR} ${z / ROUNDING_FACTOR}\n`);
      }
      numbers.push(normalNumber);
    }
    return { numbers, lines };
  }
}
