import { rejectCommand } from '../../commands/entities/editResult';
import { addEntities } from '../../commands/entities/entityWriters';
import { defineCommand, type CommandResult } from '../../commands/synchronization/defineCommand';
import { roundCoordinate } from '../../foundation/math/scalar';
import { getAxisScale } from '../../geometry/objects/objectGeometry';
import { findEntity, type EntityInput } from '../../model/queries/entities';
import { getRoomLevel } from '../../model/queries/roomUsage';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room, RoomType } from '../../model/schemas/roomSchema';
import type { Piece } from './pieces';
import { furnishBalcony } from './recipes/balcony';
import { furnishBathroom } from './recipes/bathroom';
import { furnishBedroom, furnishChildBedroom, furnishSingleBedroom } from './recipes/bedroom';
import { furnishDiningRoom } from './recipes/diningRoom';
import { furnishKitchen } from './recipes/kitchen';
import { furnishLivingRoom } from './recipes/livingRoom';
import { furnishOffice } from './recipes/office';
import { furnishGarage, furnishHall, furnishLaundry, furnishStorage } from './recipes/serviceRooms';
import { createRoomLayout, type LayoutOptions, type RoomLayout } from './roomLayout';

export type FurnishingType = RoomType | 'singleBedroom' | 'childBedroom';
type FurnishingRecipe = (layout: RoomLayout) => void;

export interface FurnishingOptions extends LayoutOptions {
  /** Defaults to the room's `templateType`. */
  type?: FurnishingType;
}

const RECIPES: Record<FurnishingType, FurnishingRecipe> = {
  bedroom: furnishBedroom,
  singleBedroom: furnishSingleBedroom,
  childBedroom: furnishChildBedroom,
  kitchen: furnishKitchen,
  bathroom: furnishBathroom,
  garage: furnishGarage,
  livingRoom: furnishLivingRoom,
  diningRoom: furnishDiningRoom,
  office: furnishOffice,
  laundry: furnishLaundry,
  hall: furnishHall,
  storage: furnishStorage,
  balcony: furnishBalcony,
  porch: furnishBalcony,
};

function toObjectInput(piece: Piece, room: Room): EntityInput<'objects'> {
  const { catalogId, x, y, z, rotation, materialId } = piece;
  const axisScale = getAxisScale({ catalogId, scale: 1, axisScale: [1, 1, 1] }, piece);
  return {
    floorId: room.floorId,
    catalogId,
    x,
    y,
    z: roundCoordinate(getRoomLevel(room) + z),
    rotation,
    scale: 1,
    axisScale,
    ...(materialId && { materialId }),
  };
}

/** Adds the furniture that `recipe` places in a room. The objects that the room already has stay and are avoided. */
export const arrangeRoom = defineCommand(
  (project: Project, roomId: string, recipe: FurnishingRecipe, options: LayoutOptions = {}) => {
    const room = findEntity(project, 'rooms', roomId);
    if (!room) return rejectCommand('elementNotFound');
    const layout = createRoomLayout(project, room, options);
    recipe(layout);
    return addEntities(
      project,
      'objects',
      layout.contents.addedPieces.map((piece) => toObjectInput(piece, room)),
    );
  },
);

/** Furnishes a room for its type with as much as fits. A room without a type is left unchanged. */
export function furnishRoom(
  project: Project,
  roomId: string,
  options: FurnishingOptions = {},
): CommandResult {
  return arrangeRoom(
    project,
    roomId,
    (layout) => {
      const type = options.type ?? layout.room.templateType;
      if (type) RECIPES[type](layout);
    },
    options,
  );
}
