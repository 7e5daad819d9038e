import {
  findMinimum,
  findRoomAt,
  getRegionArea,
  getValueRange,
  getWallPoint,
  toWallCoordinates,
  type Opening,
  type Project,
  type Wall,
} from '@atrio/engine';

type DoorSwing = Partial<Pick<Opening, 'swingSide' | 'hingeSide'>>;

/**
 * Returns the swing of a door at `distance` along `wall`. It opens indoors, away from a corridor and otherwise
 * into the smaller room, or the other way if `isReversed`. Its hinge is on the side of the nearer corner.
 */
export function getDoorSwing(project: Project, wall: Wall, distance: number, isReversed: boolean): DoorSwing {
  const indoorSides = [wall.thickness, -wall.thickness].flatMap((leftOffset) => {
    const room = findRoomAt(project, wall.floorId, getWallPoint(wall, distance, leftOffset));
    return room && !room.isOutdoor ? { room, isLeft: leftOffset > 0 } : [];
  });
  const typedSides = indoorSides.filter(({ room }) => room.templateType);
  const side = findMinimum(typedSides.length > 0 ? typedSides : indoorSides, ({ room }) =>
    getRegionArea(room),
  );
  if (!side) return {};
  const extent = getValueRange(side.room.polygon.map((corner) => toWallCoordinates(wall, corner)[0]));
  return {
    swingSide: side.isLeft === isReversed ? 'right' : 'left',
    hingeSide: distance - extent.start < extent.end - distance ? 'start' : 'end',
  };
}
