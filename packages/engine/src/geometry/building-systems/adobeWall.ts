import type { Point, Point3, Region } from '../../foundation/math/point';
import { getPolygonEdges, getRegionRings } from '../../foundation/math/polygon';
import { offsetRingEdges } from '../../foundation/math/ringOffset';
import { TOLERANCE } from '../../foundation/math/scalar';
import type { Segment } from '../../foundation/math/segment';
import { getDirection, getUnitVector } from '../../foundation/math/vector';
import type { Face } from '../solids/solid';
import { createSideFace, getEdgeMaterialId, projectProfileRing } from '../wall-pieces/wallExtrusion';
import type { WallPiece } from '../wall-pieces/wallPieces';
import { getPieceProfile, isRectangularOpening } from '../wall-pieces/wallProfile';
import type { WallCut } from '../walls/wallGeometry';
import { buildMembers, createMember, getProfileArea, isSharpCorner, type Member } from './wallMembers';

const MAX_EDGE_RADIUS = 0.11;
const RADIUS_TO_THICKNESS_RATIO = 0.3;
/** The rounding takes at most this share of a pier or of the wall above or below an opening. */
const RADIUS_TO_GAP_RATIO = 0.45;
/** The sections across the wall from right to left: `side` selects a face, and `degrees` runs around its rounded edge. */
const SECTIONS = [
  { side: -1, degrees: 90 },
  { side: -1, degrees: 45 },
  { side: -1, degrees: 0 },
  { side: 0, degrees: 0 },
  { side: 1, degrees: 0 },
  { side: 1, degrees: 45 },
  { side: 1, degrees: 90 },
].map(({ side, degrees }) => {
  const [cosine, sine] = getUnitVector(degrees);
  return { side, cosine, sine };
});
const LINTEL = { height: 0.17, bearing: 0.26, projection: 0.015, drop: 0.005 };

function getMinimumGap(values: number[]): number {
  const gaps = [...values]
    .sort((a, b) => a - b)
    .map((value, index, sorted) => value - (sorted[index - 1] ?? -Infinity));
  return Math.min(...gaps.filter((gap) => gap > TOLERANCE));
}

function getEdgeRadius(piece: WallPiece, openings: Point[][]): number {
  const areas = openings.map(getProfileArea);
  const minGap = Math.min(
    getMinimumGap([
      piece.start,
      piece.end,
      ...areas.flatMap(({ distances }) => [distances.start, distances.end]),
    ]),
    ...areas.map(({ heights }) => getMinimumGap([0, heights.start, heights.end, piece.height])),
    piece.height,
  );
  return Math.min(
    MAX_EDGE_RADIUS,
    piece.geometry.wall.thickness * RADIUS_TO_THICKNESS_RATIO,
    minGap * RADIUS_TO_GAP_RATIO,
  );
}

/** Returns false for a profile edge that touches a slab, another piece or the flat of another wall. */
function isRoundedEdge(piece: WallPiece, edge: Segment): boolean {
  const { wall, startCut, endCut } = piece.geometry;
  const liesAt = (axis: 0 | 1, value: number): boolean =>
    edge.every((point) => Math.abs(point[axis] - value) < TOLERANCE);
  const isExposedEnd = (cut: WallCut): boolean =>
    cut.joinType === 'free' || isSharpCorner(cut, wall.thickness);
  if (liesAt(0, piece.start)) return piece.start <= startCut.center && isExposedEnd(startCut);
  if (liesAt(0, piece.end)) return piece.end >= endCut.center && isExposedEnd(endCut);
  if (liesAt(1, piece.height))
    return piece.topMaterialId === piece.edgeMaterialId && piece.height === wall.height;
  return !liesAt(1, 0);
}

/** Returns the shading normal at each section for the rounded profile `edge`. */
function getSectionNormals({ geometry }: WallPiece, edge: Segment): Point3[] {
  const [dx, dy] = geometry.direction;
  const [along, up] = getDirection(edge[0], edge[1]);
  return SECTIONS.map(({ side, cosine, sine }) => [
    dx * up * cosine - dy * side * sine,
    dy * up * cosine + dx * side * sine,
    -along * cosine,
  ]);
}

function buildRoundedSolid(piece: WallPiece, profile: Region, radius: number): Face[] {
  const halfThickness = piece.geometry.wall.thickness / 2;
  const faces: Face[] = [];
  const ringSections = getRegionRings(profile).map((ring) => {
    const edges = getPolygonEdges(ring);
    const radii = edges.map((edge) => (isRoundedEdge(piece, edge) ? radius : 0));
    const sections = SECTIONS.map(({ side, cosine, sine }) => {
      const insetRing = offsetRingEdges(ring, (edgeIndex) => radii[edgeIndex] * (cosine - 1));
      return projectProfileRing(piece, insetRing, side * (halfThickness - radius * (1 - sine)));
    });
    edges.forEach((edge, start) => {
      const end = (start + 1) % ring.length;
      const materialId = getEdgeMaterialId(piece, edge[0], edge[1]);
      const normals = radii[start] > 0 ? getSectionNormals(piece, edge) : undefined;
      sections.slice(1).forEach((left, index) => {
        const right = sections[index];
        faces.push({
          materialId,
          vertices: [right[end], right[start], left[start], left[end]],
          normals: normals && [normals[index], normals[index], normals[index + 1], normals[index + 1]],
        });
      });
    });
    return sections;
  });
  const rightRings = ringSections.map((sections) => sections[0]);
  const leftRings = ringSections.map((sections) => sections[sections.length - 1].reverse());
  return [
    ...faces,
    createSideFace(piece.rightMaterialId, piece.rightTextureAxis, rightRings),
    createSideFace(piece.leftMaterialId, piece.leftTextureAxis, leftRings),
  ];
}

function createLintel(piece: WallPiece, opening: Point[], openings: Point[][]): Member {
  const { distances, heights } = getProfileArea(opening);
  const area = {
    distances: {
      start: Math.max(distances.start - LINTEL.bearing, 0),
      end: Math.min(distances.end + LINTEL.bearing, piece.geometry.length),
    },
    heights: {
      start: heights.end - LINTEL.drop,
      end: Math.min(heights.end + LINTEL.height, piece.height - LINTEL.drop),
    },
  };
  return createMember(
    piece,
    area,
    openings.filter((other) => other !== opening),
  );
}

/** Builds a massive wall with rounded corners and reveals, and a timber lintel over each rectangular opening. */
export function buildAdobeWall(piece: WallPiece, openings: Point[][]): Face[][] {
  const radius = getEdgeRadius(piece, openings);
  const lintels = openings
    .filter(isRectangularOpening)
    .map((opening) => createLintel(piece, opening, openings));
  return [
    ...getPieceProfile(piece, openings).map((profile) => buildRoundedSolid(piece, profile, radius)),
    ...buildMembers(piece, lintels, piece.geometry.wall.thickness + 2 * LINTEL.projection),
  ];
}
