import { createTaskScheduler, groupItems, type Project } from '@atrio/engine';
import { Matrix4, Vector3 } from 'three';

import { OpenEdges } from '../meshes/openEdges';
import type { ExportLoaders } from './exportLoaders';
import { buildExportGroups, type ModelExportOptions } from './exportModel';
import { getPlacedParts, transformCoordinates } from './placedParts';
import { formatNameToken, formatVectorLines, roundValue } from './textFormat';

export interface StlExportOptions extends ModelExportOptions {
  /** 100 for a print at 1:100. */
  scaleDenominator: number;
}

const MILLIMETERS_PER_METER = 1000;
const CLOSING_TRIANGLES_PER_STEP = 300;
const Y_UP_TO_Z_UP = new Matrix4().makeBasis(
  new Vector3(1, 0, 0),
  new Vector3(0, 0, 1),
  new Vector3(0, -1, 0),
);

/** Formats the unit normal of the triangle whose coordinates start at the offsets `a`, `b` and `c`. */
function formatNormal(positions: Float64Array, a: number, b: number, c: number): string {
  const firstX = positions[b] - positions[a];
  const firstY = positions[b + 1] - positions[a + 1];
  const firstZ = positions[b + 2] - positions[a + 2];
  const secondX = positions[c] - positions[a];
  const secondY = positions[c + 1] - positions[a + 1];
  const secondZ = positions[c + 2] - positions[a + 2];
  const x = firstY * secondZ - firstZ * secondY;
  const y = firstZ * secondX - firstX * secondZ;
  const z = firstX * secondY - firstY * secondX;
  const length = Math.sqrt(x * x + y * y + z * z) || 1;
  return `${roundValue(x / length)} ${roundValue(y / length)} ${roundValue(z / length)}`;
}

function formatFacets(
  positions: Float64Array,
  indices: ArrayLike<number>,
  openEdges?: OpenEdges<string>,
): string {
  const lines = formatVectorLines('vertex', positions, 3);
  const facets: string[] = [];
  for (let index = 0, end = indices.length; index < end; index += 3) {
    const a = indices[index];
    const b = indices[index + 1];
    const c = indices[index + 2];
    const isDegenerate = lines[a] === lines[b] || lines[b] === lines[c] || lines[c] === lines[a];
    if (isDegenerate) continue;
    openEdges?.addTriangle(lines[a], lines[b], lines[c]);
    const normal = formatNormal(positions, a * 3, b * 3, c * 3);
    facets.push(`facet normal ${normal}\nouter loop\n${lines[a]}${lines[b]}${lines[c]}endloop\nendfacet\n`);
  }
  return facets.join('');
}

/** Each of `triangles` consists of three vertex lines. */
function formatTriangles(triangles: string[][]): string {
  const cornerLines = triangles.flat();
  const vertexLines = [...new Set(cornerLines)];
  const indicesByLine = new Map(vertexLines.map((line, index) => [line, index]));
  const positions = new Float64Array(vertexLines.flatMap((line) => line.split(' ').slice(1).map(Number)));
  return formatFacets(
    positions,
    cornerLines.map((line) => indicesByLine.get(line) ?? 0),
  );
}

/** Yields the chunks of a text STL file, in millimeters of the print with Z up. */
export async function* exportStl(
  project: Project,
  loaders: ExportLoaders,
  options: StlExportOptions,
): AsyncGenerator<string> {
  const completeStep = createTaskScheduler(options);
  const groups = await buildExportGroups(project, loaders, options, completeStep);
  const scale = new Vector3().setScalar(MILLIMETERS_PER_METER / options.scaleDenominator);
  const printMatrix = Y_UP_TO_Z_UP.clone().scale(scale);
  // Readers take a file with non-ASCII bytes for binary STL, and search the whole text for keywords.
  const asciiName = project.name.normalize('NFD').replace(/[^\s -~]/g, '');
  const name = formatNameToken(asciiName.replace(/solid|facet/g, (keyword) => keyword.toUpperCase()));

  yield `solid ${name}\n`;
  for (const [node, parts] of groupItems(getPlacedParts(groups), (part) => part.node)) {
    const matrix = printMatrix.clone().multiply(node.pose);
    const openEdges = new OpenEdges<string>();
    for (const { geometry, indices, progress } of parts) {
      yield formatFacets(
        transformCoordinates(geometry.attributes.position.array, matrix),
        indices,
        openEdges,
      );
      await completeStep(progress);
    }
    // Catalog models omit faces that are never seen, such as their undersides. A print needs them.
    const closingTriangles = openEdges.closeHoles();
    while (closingTriangles.length > 0) {
      yield formatTriangles(closingTriangles.splice(0, CLOSING_TRIANGLES_PER_STEP));
      await completeStep(parts[parts.length - 1].progress);
    }
  }
  yield `endsolid ${name}\n`;
}
