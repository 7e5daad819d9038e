import { type CatalogCategory, findCatalogItem } from '@atrio/catalog';

import { roundCoordinate } from '../math/scalar';
import { getAxisScale, isArchitecturePiece } from '../objects/objectGeometry';
import { getRoomObjects } from '../objects/objectQueries';
import type { PlacedObject } from '../objects/placedObjectSchema';
import { acceptCommand, type CommandResult, rejectCommand } from '../project/commandResult';
import { type EntityInput, findEntity } from '../project/entities';
import { addEntities } from '../project/entityCommands';
import type { Project } from '../project/projectSchema';
import type { Room, RoomType } from '../rooms/roomSchema';
import type { Piece } from './pieces';
import { furnishBathroom } from './recipes/bathroom';
import { furnishBedroom, furnishChildBedroom, furnishSingleBedroom } from './recipes/bedroom';
import { furnishDiningRoom } from './recipes/diningRoom';
import { furnishKitchen } from './recipes/kitchen';
import { furnishLivingRoom } from './recipes/livingRoom';
import { furnishOffice } from './recipes/office';
import { furnishGarage, furnishHall, furnishLaundry } from './recipes/serviceRooms';
import { createRoomLayout, type LayoutOptions, type RoomLayout } from './roomLayout';

export type FurnishingType = RoomType | 'singleBedroom' | 'childBedroom' | 'hall';
export type FurnishingRecipe = (layout: RoomLayout) => void;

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
};

/** The recipes of living and dining rooms would not replace these. */
const OPEN_PLAN_CATEGORIES: CatalogCategory[] = ['kitchen', 'appliances', 'bedroom'];
/** The parts of those categories that stand on furniture, and so leave with it. */
const ACCESSORY_SECTION_IDS = ['tv-and-audio', 'kitchen-accessories'];

function toObjectInput(piece: Piece, floorId: string): EntityInput<'objects'> {
  const { catalogId, x, y, z, rotation, materialId } = piece;
  const axisScale = getAxisScale({ catalogId, scale: 1, axisScale: [1, 1, 1] }, piece);
  return {
    floorId,
    catalogId,
    x,
    y,
    z: roundCoordinate(z),
    rotation,
    scale: 1,
    axisScale,
    ...(materialId && { materialId }),
  };
}

/** Adds the furniture that `recipe` places in a room. The objects that the room already has stay and are avoided. */
export function arrangeRoom(
  project: Project,
  roomId: string,
  recipe: FurnishingRecipe,
  options: LayoutOptions = {},
): CommandResult {
  const room = findEntity(project, 'rooms', roomId);
  if (!room) return rejectCommand('elementNotFound');
  const layout = createRoomLayout(project, room, options);
  recipe(layout);
  return addEntities(
    project,
    'objects',
    layout.contents.addedPieces.map((piece) => toObjectInput(piece, room.floorId)),
  );
}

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

function isOpenPlanFixture({ catalogId }: PlacedObject): boolean {
  const item = findCatalogItem(catalogId);
  if (!item) return false;
  return OPEN_PLAN_CATEGORIES.includes(item.category) && !ACCESSORY_SECTION_IDS.includes(item.sectionId);
}

/** Returns the objects of `room` without its architecture pieces and, in an open-plan room, its kitchen and beds. */
export function getRoomFurniture(project: Project, room: Room): PlacedObject[] {
  const isLivingSpace = room.templateType === 'livingRoom' || room.templateType === 'diningRoom';
  return getRoomObjects(project, room).filter(
    (object) => !isArchitecturePiece(object) && !(isLivingSpace && isOpenPlanFixture(object)),
  );
}

export function removeRoomFurniture(project: Project, roomId: string): CommandResult {
  const room = findEntity(project, 'rooms', roomId);
  if (!room) return rejectCommand('elementNotFound');
  const furniture = new Set(getRoomFurniture(project, room));
  if (furniture.size === 0) return acceptCommand(project);
  return acceptCommand({ ...project, objects: project.objects.filter((object) => !furniture.has(object)) });
}
