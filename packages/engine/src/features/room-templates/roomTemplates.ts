import type { Point } from '../../foundation/math/point';
import type { RoomType } from '../../model/schemas/roomSchema';

export const ROOM_SHAPES = ['rectangle', 'L', 'T', 'U'] as const;
type RoomShape = (typeof ROOM_SHAPES)[number];
export type RoomPreset = RoomShape | RoomType;

export interface RoomTemplate {
  /** Inside dimensions in meters. */
  width: number;
  depth: number;
  floorMaterialId: string;
  wallPaintId: string;
  doorStyleId: string;
  /** Null for a room without a window. */
  windowStyleId: string | null;
  /** True if the door must lead outside even where the room adjoins another. */
  hasExteriorDoor?: boolean;
}

export const ROOM_TEMPLATES: Record<RoomType, RoomTemplate> = {
  bedroom: {
    width: 4,
    depth: 3.5,
    floorMaterialId: 'oak-boards',
    wallPaintId: 'paint-linen',
    doorStyleId: 'door-hinged',
    windowStyleId: 'window-casement',
  },
  kitchen: {
    width: 3.5,
    depth: 3,
    floorMaterialId: 'porcelain-sand',
    wallPaintId: 'paint-white',
    doorStyleId: 'door-hinged',
    windowStyleId: 'window-sliding',
  },
  bathroom: {
    width: 2.5,
    depth: 2,
    floorMaterialId: 'porcelain-tile',
    wallPaintId: 'subway-white',
    doorStyleId: 'door-flush',
    windowStyleId: 'window-awning',
  },
  garage: {
    width: 3.6,
    depth: 6,
    floorMaterialId: 'concrete-polished',
    wallPaintId: 'paint-gray',
    doorStyleId: 'door-garage',
    windowStyleId: 'window-awning',
    hasExteriorDoor: true,
  },
  livingRoom: {
    width: 5.5,
    depth: 4.5,
    floorMaterialId: 'oak-herringbone',
    wallPaintId: 'paint-cream',
    doorStyleId: 'door-hinged',
    windowStyleId: 'window-picture',
  },
  diningRoom: {
    width: 4,
    depth: 3.5,
    floorMaterialId: 'walnut-boards',
    wallPaintId: 'paint-cream',
    doorStyleId: 'door-double',
    windowStyleId: 'window-sliding',
  },
  office: {
    width: 3,
    depth: 3,
    floorMaterialId: 'ash-boards',
    wallPaintId: 'paint-sage',
    doorStyleId: 'door-hinged',
    windowStyleId: 'window-casement',
  },
  laundry: {
    width: 2,
    depth: 2,
    floorMaterialId: 'porcelain-tile',
    wallPaintId: 'paint-white',
    doorStyleId: 'door-flush',
    windowStyleId: 'window-awning',
  },
  hall: {
    width: 2,
    depth: 3.5,
    floorMaterialId: 'oak-boards',
    wallPaintId: 'paint-white',
    doorStyleId: 'door-hinged',
    windowStyleId: null,
  },
  storage: {
    width: 2,
    depth: 2,
    floorMaterialId: 'oak-boards',
    wallPaintId: 'paint-white',
    doorStyleId: 'door-flush',
    windowStyleId: null,
  },
  balcony: {
    width: 3,
    depth: 1.8,
    floorMaterialId: 'deck-boards',
    wallPaintId: 'paint-white',
    doorStyleId: 'door-sliding-glazed',
    windowStyleId: null,
  },
  porch: {
    width: 4,
    depth: 2.4,
    floorMaterialId: 'deck-boards',
    wallPaintId: 'paint-white',
    doorStyleId: 'door-sliding-glazed',
    windowStyleId: null,
  },
};

/** The counter-clockwise inner faces of each shape, in meters from its south-west corner. */
// prettier-ignore
export const SHAPE_POLYGONS: Record<RoomShape, Point[]> = {
  rectangle: [[0, 0], [4, 0], [4, 3], [0, 3]],
  L: [[0, 0], [5, 0], [5, 3], [3, 3], [3, 5], [0, 5]],
  T: [[1.5, 0], [4.5, 0], [4.5, 2], [6, 2], [6, 5], [0, 5], [0, 2], [1.5, 2]],
  U: [[0, 0], [7, 0], [7, 5], [4.5, 5], [4.5, 2.5], [2.5, 2.5], [2.5, 5], [0, 5]],
};

export function isRoomType(preset: RoomPreset): preset is RoomType {
  return preset in ROOM_TEMPLATES;
}
