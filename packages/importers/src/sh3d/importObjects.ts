import {
  clampValue,
  createId,
  flatMapInSteps,
  getAxisScale,
  MAX_OBJECT_SCALE,
  MIN_OBJECT_SCALE,
  type PlacedObject,
  type Task,
} from '@atrio/engine';

import { findNearestCatalogItem } from './catalogMatching';
import type { HomePiece } from './homeSchema';
import type { PlacedItem } from './importFloors';
import type { ImportReport } from './importReport';

/** The catalog's corner sofa turns on the left, and Sweet Home 3D's on the right. */
const CORNER_SOFA_ID = 'sofa-corner';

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
export function importObjects(pieces: PlacedItem<HomePiece>[], report: ImportReport): Task<PlacedObject[]> {
  return flatMapInSteps(pieces, (piece): PlacedObject[] => {
    const item = { kind: 'furniture', name: piece.name } as const;
    const uprightPiece = removeTilt(piece);
    const catalogItem = findNearestCatalogItem(uprightPiece);
    if (!catalogItem) {
      report.skippedItems.push({ ...item, reason: 'noCatalogMatch' });
      return [];
    }
    const catalogId = catalogItem.id;
    report.adjustedItems.push({ ...item, reason: 'catalogSubstituted', catalogId });
    if (piece.pitch !== 0 || piece.roll !== 0) report.adjustedItems.push({ ...item, reason: 'tiltRemoved' });

    const exactScale = getAxisScale({ catalogId, scale: 1, axisScale: [1, 1, 1] }, uprightPiece);
    if (exactScale.some((factor) => factor < MIN_OBJECT_SCALE || factor > MAX_OBJECT_SCALE))
      report.adjustedItems.push({ ...item, reason: 'objectResized' });
    const [widthScale, depthScale, heightScale] = exactScale.map((factor) =>
      clampValue(factor, MIN_OBJECT_SCALE, MAX_OBJECT_SCALE),
    );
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
        ...(piece.color && catalogItem.traits.primarySurface !== 'none' && { materialId: piece.color }),
        ...(piece.modelMirrored !== (catalogId === CORNER_SOFA_ID) && { isMirrored: true }),
      },
    ];
  });
}
