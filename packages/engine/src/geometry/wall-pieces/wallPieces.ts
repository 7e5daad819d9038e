import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import { memoizeByReference } from '../../foundation/caches/referenceCache';
import type { Interval } from '../../foundation/math/interval';
import type { Point3, Region } from '../../foundation/math/point';
import { getPolygonEdges, getRegionRings } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import { intersectSegments } from '../../foundation/math/segment';
import { getDistance } from '../../foundation/math/vector';
import { getWallPoint } from '../walls/wallAxis';
import type { WallGeometry } from '../walls/wallGeometry';
import { getSpanAt } from '../walls/wallSpans';

/** A part of a wall with one height and one material on each surface. */
export interface WallPiece {
  geometry: WallGeometry;
  /** Distance from the wall's start. The outer pieces include the tips of the wall's cuts. */
  start: number;
  end: number;
  elevation: number;
  height: number;
  leftMaterialId: string;
  rightMaterialId: string;
  /** Set where the finish of the side is rotated. */
  leftTextureAxis: Point3 | undefined;
  rightTextureAxis: Point3 | undefined;
  /** Material of the wall's ends and of its reveals, except those of a window between two finishes. */
  edgeMaterialId: string;
  topMaterialId: string;
  bottomMaterialId: string;
}

export const ROTATED_TEXTURE_AXIS: Point3 = [0, 0, 1];

/** Returns the distances of the outermost points of a wall's two cuts. */
export function getWallExtent({ startCut, endCut }: WallGeometry): Interval {
  return {
    start: Math.min(startCut.left, startCut.center, startCut.right),
    end: Math.max(endCut.left, endCut.center, endCut.right),
  };
}

/** Returns a piece that covers the whole wall, with the finishes that the wall has at `distance`. */
export function createWallPiece(
  geometry: WallGeometry,
  distance: number,
  elevation: number,
  height: number,
): WallPiece {
  const { wall } = geometry;
  const { start, end } = getWallExtent(geometry);
  const leftSpan = getSpanAt(geometry.left, distance);
  const rightSpan = getSpanAt(geometry.right, distance);
  const leftMaterialId = leftSpan.finishId ?? wall.materialId;
  const rightMaterialId = rightSpan.finishId ?? wall.materialId;
  const edgeMaterialId = rightSpan.isExterior ? rightMaterialId : leftMaterialId;
  return {
    geometry,
    start,
    end,
    elevation,
    height,
    leftMaterialId,
    rightMaterialId,
    leftTextureAxis: leftSpan.isRotated && leftSpan.finishId ? ROTATED_TEXTURE_AXIS : undefined,
    rightTextureAxis: rightSpan.isRotated && rightSpan.finishId ? ROTATED_TEXTURE_AXIS : undefined,
    edgeMaterialId,
    topMaterialId:
      leftSpan.isExterior && rightSpan.isExterior ? edgeMaterialId : FIXTURE_APPEARANCES.wallCap.id,
    bottomMaterialId: edgeMaterialId,
  };
}

/** A piece above `roofHeight` rises past a flat roof as its parapet, so its top is in view and takes its finish. */
export function finishParapet(piece: WallPiece, roofHeight: number): WallPiece {
  return piece.height > roofHeight ? { ...piece, topMaterialId: piece.edgeMaterialId } : piece;
}

const getOutlineEdges = memoizeByReference((regions: Region[]) =>
  regions.flatMap(getRegionRings).flatMap(getPolygonEdges),
);

/** Returns the distances at which a line along a wall, `leftOffset` from its axis, enters or leaves `regions`. */
export function getCrossingDistances(
  { wall, length }: WallGeometry,
  regions: Region[],
  leftOffset: number = 0,
): number[] {
  const start = getWallPoint(wall, 0, leftOffset);
  const end = getWallPoint(wall, length, leftOffset);
  return getOutlineEdges(regions).flatMap((edge) => {
    const crossing = intersectSegments(start, end, edge[0], edge[1]);
    return crossing ? getDistance(start, crossing) : [];
  });
}

function canMergePieces(a: WallPiece, b: WallPiece): boolean {
  return (
    a.height === b.height &&
    a.leftMaterialId === b.leftMaterialId &&
    a.rightMaterialId === b.rightMaterialId &&
    a.leftTextureAxis === b.leftTextureAxis &&
    a.rightTextureAxis === b.rightTextureAxis &&
    a.topMaterialId === b.topMaterialId
  );
}

/**
 * Divides a wall where the result of `createPieceAt` changes. It can change only where a span ends and at
 * `breakDistances`.
 */
export function splitIntoPieces(
  { left, right, length }: WallGeometry,
  breakDistances: number[],
  createPieceAt: (distance: number) => WallPiece,
): WallPiece[] {
  if (left.length === 1 && right.length === 1 && breakDistances.length === 0)
    return [createPieceAt(length / 2)];

  const starts = [...[...left, ...right].map((span) => span.start), ...breakDistances]
    .sort((a, b) => a - b)
    .filter(
      (start, index, sorted) =>
        index === 0 || (start - sorted[index - 1] > TOLERANCE && start < length - TOLERANCE),
    );
  const pieces: WallPiece[] = [];
  starts.forEach((start, index) => {
    const piece = createPieceAt((start + (starts[index + 1] ?? length)) / 2);
    const previous: WallPiece | undefined = pieces[pieces.length - 1];
    if (!previous) {
      pieces.push(piece);
    } else if (start <= previous.start) {
      pieces[pieces.length - 1] = piece;
    } else if (start < piece.end && !canMergePieces(previous, piece)) {
      previous.end = start;
      pieces.push({ ...piece, start });
    }
  });
  return pieces;
}
