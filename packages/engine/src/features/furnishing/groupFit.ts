import { intersectShapes } from '../../foundation/math/clipping';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getMountingType, isFloorCovering, type ObjectPose } from '../../geometry/objects/objectGeometry';
import {
  applyPose,
  getPosition,
  getVolumeOutline,
  isInSpace,
  overlapsAny,
} from '../../geometry/objects/volume';
import { HEADROOM, type FurnitureGroup, type Piece } from './pieces';
import { addPieces, type RoomLayout } from './roomLayout';
import { getConnectedPoints, ROUTE_WIDTH } from './walkingRoute';

/** A faucet, a lamp or the back of a sofa may rise this far above a window sill. */
const MAX_HEIGHT_ABOVE_SILL = 0.35;
/** The edge of a rug may reach this far into the space in front of a door. */
const MAX_RUG_INTRUSION = 0.3;
/** A rim or an inlay can make an item this much taller than its top surface. */
const SURFACE_RELIEF = 0.03;

function blocksWindow({ windows }: RoomLayout, piece: Piece): boolean {
  const allowance = getMountingType(piece.catalogId) === 'wall' ? 0 : MAX_HEIGHT_ABOVE_SILL;
  return overlapsAny({ ...piece, z: piece.z - allowance }, windows);
}

function doesRugFit({ furnishedSpace, contents, entrances }: RoomLayout, rug: Piece): boolean {
  const core = { ...rug, width: rug.width - 2 * MAX_RUG_INTRUSION, depth: rug.depth - 2 * MAX_RUG_INTRUSION };
  return !overlapsAny(rug, contents.rugs) && !overlapsAny(core, entrances) && isInSpace(rug, furnishedSpace);
}

function isBelowCeiling({ getCeilingHeight }: RoomLayout, piece: Piece): boolean {
  // A corner on a wall's face would lie in no room.
  const corners = getVolumeOutline({
    ...piece,
    width: piece.width - 4 * TOLERANCE,
    depth: piece.depth - 4 * TOLERANCE,
  });
  return corners.every((corner) => piece.z + piece.height <= getCeilingHeight(corner));
}

function canHangFromCeiling({ ceilingHoles }: RoomLayout, piece: Piece): boolean {
  return (
    piece.z > 0 &&
    ceilingHoles.every((hole) => intersectShapes([hole], [getVolumeOutline(piece)]).length === 0)
  );
}

/** Returns true if `piece`, in plan coordinates, is inside the room and clear of everything in it. */
export function doesPieceFit(layout: RoomLayout, piece: Piece): boolean {
  const { contents, entrances, furnishedSpace, wallTops } = layout;
  if (isFloorCovering(piece.catalogId)) return doesRugFit(layout, piece);
  if (overlapsAny(piece, entrances) || !isInSpace(piece, furnishedSpace)) return false;
  const mountingType = getMountingType(piece.catalogId);
  return (
    (mountingType === 'ceiling' ? canHangFromCeiling(layout, piece) : isBelowCeiling(layout, piece)) &&
    !overlapsAny(
      mountingType === 'surface' ? { ...piece, z: piece.z + SURFACE_RELIEF } : piece,
      contents.solids,
    ) &&
    (piece.isWindowTreatment || !(overlapsAny(piece, contents.clearances) || blocksWindow(layout, piece))) &&
    !(mountingType === 'wall' && overlapsAny(piece, wallTops))
  );
}

function positionPiece({ getCeilingHeight }: RoomLayout, piece: Piece, pose: ObjectPose): Piece {
  const placedPiece = applyPose(piece, pose);
  if (getMountingType(piece.catalogId) !== 'ceiling') return placedPiece;
  return { ...placedPiece, z: getCeilingHeight(getPosition(placedPiece)) - piece.height };
}

function canBlockRoute({ catalogId, z }: Piece): boolean {
  return z < HEADROOM && getMountingType(catalogId) !== 'surface' && !isFloorCovering(catalogId);
}

/** Adds `group` with its origin at `pose` if it fits and leaves the walking route open. Returns whether it did. */
export function placeGroup(layout: RoomLayout, group: FurnitureGroup, pose: ObjectPose): boolean {
  const { contents, floorSpace } = layout;
  if (!group.pieces.every((piece) => doesPieceFit(layout, positionPiece(layout, piece, pose)))) return false;
  const clearances = (group.clearances ?? []).map((clearance) => applyPose(clearance, pose));
  if (
    clearances.some(
      (clearance) => !isInSpace(clearance, floorSpace) || overlapsAny(clearance, contents.solids),
    )
  )
    return false;

  const pieces = group.pieces.map((piece) => positionPiece(layout, piece, pose));
  const walkableClearances = clearances.filter(({ width, depth }) => Math.min(width, depth) > ROUTE_WIDTH);
  const accessPoints = [...contents.accessPoints, ...walkableClearances.map(getPosition)];
  const nextContents = {
    ...addPieces(contents, pieces),
    clearances: [...contents.clearances, ...clearances],
    accessPoints,
  };
  if (
    pieces.some(canBlockRoute) &&
    getConnectedPoints(floorSpace, nextContents.solids, accessPoints).length < accessPoints.length
  )
    return false;

  layout.contents = nextContents;
  group.extras?.forEach((extra) => placeGroup(layout, { pieces: extra }, pose));
  return true;
}
