import { findCatalogItem } from '@atrio/catalog';

import { sumBy } from '../../foundation/math/scalar';
import { getItemSize } from '../../geometry/objects/objectGeometry';
import { applyPose, IDENTITY_POSE, type Volume } from '../../geometry/objects/volume';

/** A catalog item in the frame of its group. */
export interface Piece extends Volume {
  catalogId: string;
  materialId?: string;
  /** Allows the piece in front of a window and in a clearance. */
  isWindowTreatment?: boolean;
}

export type PieceFields = Partial<Omit<Piece, 'catalogId'>>;

/** Furniture that is placed as a unit. Against a wall, the wall's face is y = 0 and the room is at negative y. */
export interface FurnitureGroup {
  pieces: Piece[];
  /** Floor areas that must stay free. They may overlap each other and door swings. */
  clearances?: Volume[];
  /** Each set of pieces is added only if all of it fits. */
  extras?: Piece[][];
}

/** Height in meters that a person needs. */
export const HEADROOM = 1.9;

/** Creates a piece centered on the origin. Throws a RangeError for an unknown `catalogId`. */
export function createPiece(catalogId: string, fields: PieceFields = {}): Piece {
  const item = findCatalogItem(catalogId);
  if (!item) throw new RangeError(`catalogId must identify a catalog item, received "${catalogId}"`);
  const z = item.mounting.type === 'wall' ? item.mounting.elevation : 0;
  return { catalogId, ...IDENTITY_POSE, z, ...getItemSize(catalogId), ...fields };
}

/** Creates a piece whose back is at y = 0. */
export function createPieceAgainstWall(catalogId: string, fields: PieceFields = {}): Piece {
  const piece = createPiece(catalogId, fields);
  return { ...piece, y: -piece.depth / 2 };
}

/** Creates a piece that stands on `base`. The position in `fields` is relative to `base`. */
export function createStackedPiece(catalogId: string, base: Piece, fields: PieceFields = {}): Piece {
  const itemHeight = getItemSize(base.catalogId).height;
  const surfaceRatio = (findCatalogItem(base.catalogId)?.surfaceHeight ?? itemHeight) / itemHeight;
  return applyPose(createPiece(catalogId, { z: base.z + base.height * surfaceRatio, ...fields }), base);
}

/** Arranges `pieces` side by side from left to right, centered on x = 0. */
export function createRun(pieces: Piece[], gap: number = 0): Piece[] {
  const getPitch = (piece: Piece): number => piece.width + gap;
  const left = -sumBy(pieces, getPitch) / 2;
  return pieces.map((piece, index) => ({
    ...piece,
    x: left + sumBy(pieces.slice(0, index), getPitch) + getPitch(piece) / 2,
  }));
}

export function createClearance(area: Pick<Volume, 'x' | 'y' | 'width' | 'depth'>): Volume {
  return { ...area, z: 0, rotation: 0, height: HEADROOM };
}

export function createFrontClearance(piece: Volume, depth: number, width: number = piece.width): Volume {
  return applyPose(createClearance({ x: 0, y: -(piece.depth + depth) / 2, width, depth }), piece);
}
