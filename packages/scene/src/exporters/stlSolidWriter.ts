import { splitIntoBatches } from '@atrio/engine';

import { OpenEdges } from '../meshes/openEdges';
import { formatVectorLines, roundValue } from './textFormat';

interface Vertex {
  line: string;
  x: number;
  y: number;
  z: number;
}

const CLOSING_TRIANGLES_PER_CHUNK = 800;

function formatFacet(a: Vertex, b: Vertex, c: Vertex): string {
  const firstX = b.x - a.x;
  const firstY = b.y - a.y;
  const firstZ = b.z - a.z;
  const secondX = c.x - a.x;
  const secondY = c.y - a.y;
  const secondZ = c.z - a.z;
  const x = firstY * secondZ - firstZ * secondY;
  const y = firstZ * secondX - firstX * secondZ;
  const z = firstX * secondY - firstY * secondX;
  const length = Math.sqrt(x * x + y * y + z * z) || 1;
  const normal = `${roundValue(x / length)} ${roundValue(y / length)} ${roundValue(z / length)}`;
  return `facet normal ${normal}\nouter loop\n${a.line}${b.line}${c.line}endloop\nendfacet\n`;
}

/** Formats the facets of one closed solid. Vertices with the same text are one vertex, as they are for a slicer. */
export class StlSolidWriter {
  private readonly verticesByLine = new Map<string, Vertex>();
  private readonly openEdges = new OpenEdges<Vertex>();

  formatTriangles(positions: Float64Array, indices: ArrayLike<number>): string {
    const vertices = this.addVertices(positions);
    const facets: string[] = [];
    for (let index = 0, end = indices.length; index < end; index += 3) {
      const a = vertices[indices[index]];
      const b = vertices[indices[index + 1]];
      const c = vertices[indices[index + 2]];
      if (a === b || b === c || c === a) continue;
      this.openEdges.addTriangle(a, b, c);
      facets.push(formatFacet(a, b, c));
    }
    return facets.join('');
  }

  /** Yields the facets that close the holes between the formatted triangles. */
  *formatClosingTriangles(): Generator<string> {
    for (const triangles of splitIntoBatches(this.openEdges.closeHoles(), CLOSING_TRIANGLES_PER_CHUNK)) {
      yield triangles.map((corners) => formatFacet(corners[0], corners[1], corners[2])).join('');
    }
  }

  private addVertices(positions: Float64Array): Vertex[] {
    return formatVectorLines('vertex', positions, 3).map((line, index) => {
      let vertex = this.verticesByLine.get(line);
      if (!vertex) {
        vertex = { line, x: positions[index * 3], y: positions[index * 3 + 1], z: positions[index * 3 + 2] };
        this.verticesByLine.set(line, vertex);
      }
      return vertex;
    });
  }
}
