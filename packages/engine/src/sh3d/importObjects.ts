import { clampValue } from '../math/scalar';
import { getAxisScale } from '../objects/objectGeometry';
import { MAX_OBJECT_SCALE, MIN_OBJECT_SCALE, type PlacedObject } from '../objects/placedObjectSchema';
import { createId } from '../project/ids';
import { MAX_OBJECT_COUNT } from '../project/limits';
import { findNearestCatalogItem } from './catalogMatching';
import type { HomePiece } from './homeSchema';
import type { PlacedItem } from './importFloors';
import type { ImportReport } from './importReport';
import { assertCountLimit } from './sh3dFileError';

/** Returns `piece` with the size of its upright bounding box. */
function removeTilt(piece: HomePiece): HomePiece {
  return {
    ...piece,
    width: piece.widthInPlan ?? piece.width,
    depth: piece.depthInPlan ?? piece.depth,
    height: piece.heightInPlan ?? piece.height,
  };
}

/** Replaces each of `pieces` with the nearest catalog item, stretched to the size of the piece. */
export function importObjects(pieces: PlacedItem<HomePiece>[], report: ImportReport): PlacedObject[] {
  assertCountLimit('object', pieces.length, MAX_OBJECT_COUNT);
  return pieces.flatMap((piece): PlacedObject[] => {
    const item = { kind: 'furniture', name: piece.name } as const;
    const uprightPiece = removeTilt(piece);
    const catalogId = findNearestCatalogItem(uprightPiece)?.id;
    if (!catalogId) {
      report.skippedItems.push({ ...item, reason: 'noCatalogMatch' });
      return [];
    }
    report.adjustedItems.push({ ...item, reason: 'catalogSubstituted' });
    if (piece.pitch !== 0 || piece.roll !== 0) report.adjustedItems.push({ ...item, reason: 'tiltRemoved' });

    const [widthScale, depthScale, heightScale] = getAxisScale(
      { catalogId, scale: 1, axisScale: [1, 1, 1] },
      uprightPiece,
    ).map((factor) => clampValue(factor, MIN_OBJECT_SCALE, MAX_OBJECT_SCALE));
    return [
      {
        id: createId(),
        floorId: piece.floor.id,
        catalogId,
        x: piece.x,
        y: piece.y,
        z: piece.elevation,
        rotation: piece.angle,
        scale: 1,
        axisScale: [widthScale, depthScale, heightScale],
      },
    ];
  });
}
