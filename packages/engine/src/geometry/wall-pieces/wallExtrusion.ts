import type { Point, Point3 } from '../../foundation/math/point';
import { interpolateValue, TOLERANCE } from '../../foundation/math/scalar';
import type { Face } from '../solids/solid';
import type { WallCut } from '../walls/wallGeometry';
import { hasCenterVertex } from '../walls/wallOutline';
import type { WallPiece } from './wallPieces';
import type { Profile } from './wallProfile';

/** Returns the distance of `cut` at `sideRatio`, which is 1 on the left face and -1 on the right face. */
export function getCutDistance(cut: WallCut, sideRatio: number): number {
  return interpolateValue(cut.center, sideRatio > 0 ? cut.left : cut.right, Math.abs(sideRatio));
}

/** Converts a profile ring to vertices at `leftOffset` from the center line, limited to the wall's cuts. */
export function projectProfileRing(
  { geometry, elevation }: WallPiece,
  ring: Point[],
  leftOffset: number,
): Point3[] {
  const { wall, direction } = geometry;
  const dx = direction[0];
  const dy = direction[1];
  const originX = wall.x1 - dy * leftOffset;
  const originY = wall.y1 + dx * leftOffset;
  const sideRatio = (2 * leftOffset) / wall.thickness;
  const minDistance = getCutDistance(geometry.startCut, sideRatio);
  const maxDistance = getCutDistance(geometry.endCut, sideRatio);
  return ring.map((point) => {
    let distance = point[0];
    if (distance < minDistance) distance = minDistance;
    else if (distance > maxDistance) distance = maxDistance;
    return [originX + dx * distance, originY + dy * distance, elevation + point[1]];
  });
}

export function getEdgeMaterialId(piece: WallPiece, start: Point, end: Point): string {
  if (start[1] !== end[1]) return piece.edgeMaterialId;
  if (start[1] === 0) return piece.bottomMaterialId;
  return start[1] > piece.height - TOLERANCE ? piece.topMaterialId : piece.edgeMaterialId;
}

/**
 * Returns true if an end of `piece` has a vertex on the center line: at a pointed `cut`, and at a hidden joint in a wall
 * with two finishes. There the edge of the hidden face shows as a seam, unless each half has the finish of its side.
 */
function isEndDivided(piece: WallPiece, cut: WallCut, reachesCut: boolean): boolean {
  if (reachesCut && hasCenterVertex(cut)) return true;
  const isHiddenJoint = !reachesCut || cut.joinType === 'straight' || cut.joinType === 'corner';
  return isHiddenJoint && piece.leftMaterialId !== piece.rightMaterialId;
}

/** Returns the center-line vertex of each point of `ring` that lies on a divided end. */
function getTipVertices(piece: WallPiece, ring: Point[]): (Point3 | undefined)[] {
  const { startCut, endCut } = piece.geometry;
  const dividesStart = isEndDivided(piece, startCut, piece.start <= startCut.center);
  const dividesEnd = isEndDivided(piece, endCut, piece.end >= endCut.center);
  if (!dividesStart && !dividesEnd) return [];
  return projectProfileRing(piece, ring, 0).map((vertex, index) => {
    const distance = ring[index][0];
    const isTip =
      (dividesStart && distance < piece.start + TOLERANCE) ||
      (dividesEnd && distance > piece.end - TOLERANCE);
    return isTip ? vertex : undefined;
  });
}

/** Returns true for a sloped profile edge that a cut shortens on one side only, which warps the face across it. */
function isWarpedEdge({ geometry: { startCut, endCut } }: WallPiece, start: Point, end: Point): boolean {
  if (start[0] === end[0] || start[1] === end[1]) return false;
  return (
    Math.min(start[0], end[0]) < Math.max(startCut.left, startCut.right) ||
    Math.max(start[0], end[0]) > Math.min(endCut.left, endCut.right)
  );
}

function createTriangleFan({ materialId, vertices }: Face): Face[] {
  return vertices
    .slice(2)
    .map((vertex, index) => ({ materialId, vertices: [vertices[0], vertices[index + 1], vertex] }));
}

/** Appends the faces that connect the edges of `ring` on the `right` and `left` sides of the wall. */
function appendEdgeFaces(
  faces: Face[],
  piece: WallPiece,
  ring: Point[],
  right: Point3[],
  left: Point3[],
): void {
  const tips = getTipVertices(piece, ring);
  for (let start = ring.length - 1, end = 0; end < ring.length; start = end++) {
    const materialId = getEdgeMaterialId(piece, ring[start], ring[end]);
    const startTip = tips[start];
    const endTip = tips[end];
    if (startTip && endTip && ring[start][0] === ring[end][0]) {
      faces.push(
        { materialId: piece.rightMaterialId, vertices: [right[end], right[start], startTip, endTip] },
        { materialId: piece.leftMaterialId, vertices: [endTip, startTip, left[start], left[end]] },
      );
    } else {
      const vertices = [right[end], right[start], left[start], left[end]];
      if (startTip) vertices.splice(2, 0, startTip);
      if (endTip) vertices.push(endTip);
      const face = { materialId, vertices };
      if (isWarpedEdge(piece, ring[start], ring[end])) faces.push(...createTriangleFan(face));
      else faces.push(face);
    }
  }
}

/** Appends the reveals of a window's `ring` from `right` to `left`, with the finish of each side up to the frame. */
function appendRevealFaces(
  faces: Face[],
  piece: WallPiece,
  ring: Point[],
  right: Point3[],
  left: Point3[],
): void {
  const { leftMaterialId, rightMaterialId } = piece;
  if (leftMaterialId === rightMaterialId) return appendEdgeFaces(faces, piece, ring, right, left);
  const center = projectProfileRing(piece, ring, 0);
  appendEdgeFaces(faces, { ...piece, edgeMaterialId: rightMaterialId }, ring, right, center);
  appendEdgeFaces(faces, { ...piece, edgeMaterialId: leftMaterialId }, ring, center, left);
}

/** Returns the faces of the closed solid that `profile` sweeps across `thickness`, centered on the wall. */
export function extrudeProfile(piece: WallPiece, profile: Profile, thickness: number): Face[] {
  const faces: Face[] = [];
  const rings = [profile.polygon].concat(profile.holes);
  const rightRings = rings.map((ring) => projectProfileRing(piece, ring, -thickness / 2));
  const leftRings = rings.map((ring) => projectProfileRing(piece, ring, thickness / 2));
  for (let index = 0; index < rings.length; index++) {
    const appendFaces = index === 0 ? appendEdgeFaces : appendRevealFaces;
    appendFaces(faces, piece, rings[index], rightRings[index], leftRings[index]);
    leftRings[index].reverse();
  }
  faces.push(
    createSideFace(piece.rightMaterialId, piece.rightTextureAxis, rightRings, profile.triangles),
    createSideFace(piece.leftMaterialId, piece.leftTextureAxis, leftRings, profile.triangles),
  );
  return faces;
}

/** Returns the face whose outline is the first of `rings` and whose holes are the others. */
export function createSideFace(
  materialId: string,
  textureAxis: Point3 | undefined,
  rings: Point3[][],
  triangles?: readonly number[],
): Face {
  return {
    materialId,
    vertices: rings[0],
    holes: rings.length > 1 ? rings.slice(1) : undefined,
    triangles,
    textureAxis,
  };
}
