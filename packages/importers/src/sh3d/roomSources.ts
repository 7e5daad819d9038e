import {
  type Bounds,
  doBoundsIntersect,
  flatMapInSteps,
  getBounds,
  getPolygonArea,
  getRegionArea,
  intersectShapes,
  type Point,
  type Region,
  type Room,
  sumBy,
  type Task,
} from '@atrio/engine';
import RBush from 'rbush';

import type { HomeRoom } from './homeSchema';
import type { PlacedItem } from './importFloors';

/** A room polygon of the file, which is independent of the walls. */
export interface RoomSource extends PlacedItem<HomeRoom> {
  /** The detected room that holds most of the polygon. */
  enclosingRoom: Room | undefined;
}

const MIN_INSIDE_RATIO = 0.5;

export function getOverlapArea(polygon: Point[], region: Region): number {
  return doBoundsIntersect(getBounds(polygon), getBounds(region.polygon))
    ? sumBy(intersectShapes([polygon], [region]), getRegionArea)
    : 0;
}

/** Returns true if most of `region` is inside `polygon`. */
export function coversRegion(polygon: Point[], region: Region): boolean {
  return getOverlapArea(polygon, region) > MIN_INSIDE_RATIO * getRegionArea(region);
}

export function locateRoomSources(rooms: Room[], polygons: PlacedItem<HomeRoom>[]): Task<RoomSource[]> {
  const index = new RBush<Bounds & { room: Room }>().load(
    rooms.map((room) => ({ ...getBounds(room.polygon), room })),
  );
  return flatMapInSteps(polygons, (source) => {
    const { floor, points } = source;
    const minArea = MIN_INSIDE_RATIO * getPolygonArea(points);
    const match = index
      .search(getBounds(points))
      .find(({ room }) => room.floorId === floor.id && getOverlapArea(points, room) > minArea);
    return [{ ...source, enclosingRoom: match?.room }];
  });
}
