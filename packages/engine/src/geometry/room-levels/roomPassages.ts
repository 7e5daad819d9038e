import type { Segment } from '../../foundation/math/segment';
import { findEntity } from '../../model/queries/entities';
import { getGroundFloor } from '../../model/queries/floorQueries';
import { getRoomLevel } from '../../model/queries/roomUsage';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { getPartOpenings } from '../openings/openingQueries';
import { getOpenEdges } from '../rooms/openEdges';
import { getRoomBoundary } from '../rooms/roomBoundary';
import { getSideSign, getWallPoint } from '../walls/wallAxis';

/** A part of the outline of a room that people cross: a doorway or a divider. */
export interface RoomPassage {
  /** The room is to its left. */
  segment: Segment;
  /** Distance to the far side: the thickness of a doorway's wall, or 0. */
  depth: number;
  /** Height of its threshold above the storey's elevation. */
  level: number;
  neighbor: Room | undefined;
}

function getDoorways(project: Project, room: Room): RoomPassage[] {
  return getRoomBoundary(project, room).flatMap((part) => {
    const { wall, side, oppositeSpan } = part;
    const neighbor = findEntity(project, 'rooms', oppositeSpan.roomId ?? '');
    const level = Math.max(getRoomLevel(room), getRoomLevel(neighbor));
    return getPartOpenings(project, part)
      .filter(({ kind }) => kind === 'door')
      .map(({ offset, width, sill }) => {
        const [start, end] = [offset, offset + width].map((distance) =>
          getWallPoint(wall, distance, (getSideSign(side) * wall.thickness) / 2),
        );
        const segment: Segment = side === 'left' ? [start, end] : [end, start];
        return { segment, depth: wall.thickness, level: sill > 0 ? Math.max(level, 0) : level, neighbor };
      });
  });
}

/** On the ground floor, the outside is at the storey's elevation. Above it, an outer divider leads nowhere. */
export function getRoomPassages(project: Project, room: Room): RoomPassage[] {
  const isOnGround = room.floorId === getGroundFloor(project).id;
  const dividerPassages = getOpenEdges(project, room).map(({ segment, neighbor }) => {
    const hasFloorBeyond = neighbor ? !neighbor.isOpenToBelow : isOnGround;
    return {
      segment,
      depth: 0,
      level: Math.max(getRoomLevel(room), hasFloorBeyond ? getRoomLevel(neighbor) : -Infinity),
      neighbor,
    };
  });
  return getDoorways(project, room).concat(dividerPassages);
}
