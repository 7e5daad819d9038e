import {
  createId,
  createRectangle,
  flatMapInSteps,
  normalizeDegrees,
  roofSchema,
  roundCoordinate,
  roundPoint,
  TOLERANCE,
  type Roof,
  type Task,
} from '@atrio/engine';

import type { HomePiece } from './homeSchema';
import type { PlacedItem } from './importFloors';
import type { ImportReport } from './importReport';
import { isBasicShape, isPieceNamed } from './itemNames';

const ROOF_PATTERN = /\b(roof|tejado|cubierta|toit|toiture|tetto|telhado|dach)\b/;
const MAX_ROOF_THICKNESS = 0.5;
const ROOF_MATERIAL_ID = 'slate';

export function isRoofPiece(piece: HomePiece): boolean {
  return isPieceNamed(piece, ROOF_PATTERN);
}

/** The format has no roofs, so users model each plane as a thin box that is tilted about its width. */
export function isRoofPlane({ catalogId, height, roll }: HomePiece): boolean {
  return isBasicShape(catalogId) && height <= MAX_ROOF_THICKNESS && roll === 0;
}

function createRoofPlane(piece: PlacedItem<HomePiece>): Roof | undefined {
  if (!isRoofPlane(piece)) return undefined;
  // A negative tilt lowers the front, which faces -y at angle 0.
  const tilt = (normalizeDegrees(piece.pitch + 90) % 180) - 90;
  const outline = createRectangle(
    [piece.x, piece.y],
    piece.width,
    piece.depthInPlan ?? piece.depth,
    piece.angle,
  );
  return roofSchema.safeParse({
    id: createId(),
    floorId: piece.floor.id,
    type: 'modern',
    outline: outline.map(roundPoint),
    pitch: roundCoordinate(Math.abs(tilt)),
    direction: normalizeDegrees(piece.angle + (tilt < 0 ? -90 : 90)),
    baseHeight: Math.max(piece.elevation, TOLERANCE),
    overhang: 0,
    materialId: ROOF_MATERIAL_ID,
    gutters: false,
    downpipeCount: 0,
  } satisfies Roof).data;
}

export function importRoofs(pieces: PlacedItem<HomePiece>[], report: ImportReport): Task<Roof[]> {
  return flatMapInSteps(pieces, (piece) => {
    const item = { kind: 'roof', name: piece.name } as const;
    const roof = createRoofPlane(piece);
    if (roof) report.adjustedItems.push({ ...item, reason: 'roofRebuilt' });
    else report.skippedItems.push({ ...item, reason: 'noCatalogMatch' });
    return roof ? [roof] : [];
  });
}
