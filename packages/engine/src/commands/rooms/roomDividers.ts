import { groupItems } from '../../foundation/math/collections';
import { getRegionDistance } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import type { Segment } from '../../foundation/math/segment';
import { transformPoint, type PlanTransform } from '../../foundation/math/transform';
import { interpolatePoint } from '../../foundation/math/vector';
import { getOpenEdges, type OpenEdge } from '../../geometry/rooms/openEdges';
import { getWallUnion } from '../../geometry/walls/detectRooms';
import { subtractSegments } from '../../geometry/walls/dividerGeometry';
import { createWallAxis, getWallSegment, mapWallAxis } from '../../geometry/walls/wallAxis';
import { getFloorEntities } from '../../model/queries/entities';
import { removeEntities } from '../../model/relations/removeEntities';
import type { Divider } from '../../model/schemas/dividerSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { chainCommands, type EditResult } from '../entities/editResult';
import { addEntities } from '../entities/entityWriters';

/** Rooms that move as one piece, and the dividers that move by themselves. */
type RoomSet = Pick<Project, 'rooms' | 'dividers'>;

function sliceDivider(divider: Divider, segments: Segment[]): Divider[] {
  return segments.map((segment) => ({ ...divider, ...createWallAxis(...segment) }));
}

/** Returns true if the ends and the middle of a segment lie in walls or on their faces. */
export function isHiddenInWall(project: Project, floorId: string, [start, end]: Segment): boolean {
  const { wallRegions } = getWallUnion(getFloorEntities(project.walls, floorId));
  return [start, interpolatePoint(start, end, 0.5), end].every((point) =>
    wallRegions.some((region) => getRegionDistance(point, region) <= TOLERANCE),
  );
}

/** Returns the parts of `divider` beside its `edges`, except those that are hidden in a wall. */
function getRemainder(project: Project, divider: Divider, edges: OpenEdge[]): Segment[] {
  const segments = edges.map(({ segment }) => segment);
  return subtractSegments(getWallSegment(divider), segments).filter(
    (part) => !isHiddenInWall(project, divider.floorId, part),
  );
}

function groupByDivider(edges: OpenEdge[]): [Divider, OpenEdge[]][] {
  return [...groupItems(edges, ({ divider }) => divider)];
}

function getCarriedEdges(project: Project, { rooms, dividers }: RoomSet): OpenEdge[] {
  return rooms
    .flatMap((room) => getOpenEdges(project, room))
    .filter(({ divider }) => !dividers.some(({ id }) => id === divider.id));
}

/** Returns the parts of dividers that bound the rooms of `set`. They have the ids of the whole dividers. */
export function getRoomDividers(project: Project, set: RoomSet): Divider[] {
  return groupByDivider(getCarriedEdges(project, set)).flatMap(([divider, edges]) =>
    sliceDivider(divider, subtractSegments(getWallSegment(divider), getRemainder(project, divider, edges))),
  );
}

/** Adds the parts of `dividers` that lie on no existing divider, with new ids. */
export function mergeDividers(project: Project, dividers: Divider[]): EditResult {
  const parts = dividers.flatMap((divider) => {
    const existingSegments = getFloorEntities(project.dividers, divider.floorId).map(getWallSegment);
    return sliceDivider(divider, subtractSegments(getWallSegment(divider), existingSegments));
  });
  return addEntities(project, 'dividers', parts);
}

/** Removes the parts of dividers along `edges`. */
export function removeOpenEdges(project: Project, edges: OpenEdge[]): EditResult {
  const groups = groupByDivider(edges);
  const remainders = groups.flatMap(([divider, dividerEdges]) =>
    sliceDivider(divider, getRemainder(project, divider, dividerEdges)),
  );
  const dividers = groups.map(([divider]) => divider);
  return addEntities(removeEntities(project, dividers), 'dividers', remainders);
}

function getTransformedDividers(project: Project, set: RoomSet, transform: PlanTransform): Divider[] {
  return getRoomDividers(project, set).map((divider) =>
    mapWallAxis(divider, (point) => transformPoint(point, transform)),
  );
}

export function copyRoomDividers(project: Project, set: RoomSet, transform: PlanTransform): EditResult {
  return mergeDividers(project, getTransformedDividers(project, set, transform));
}

/** Removes the dividers around the rooms of `set`. Other rooms keep the dividers that they share with them. */
export function removeRoomDividers(project: Project, set: RoomSet): EditResult {
  const ownEdges = getCarriedEdges(project, set).filter(
    ({ neighbor }) => !neighbor || set.rooms.some(({ id }) => id === neighbor.id),
  );
  return removeOpenEdges(project, ownEdges);
}

export function transformRoomDividers(project: Project, set: RoomSet, transform: PlanTransform): EditResult {
  return chainCommands(removeRoomDividers(project, set), (next) =>
    mergeDividers(next, getTransformedDividers(project, set, transform)),
  );
}
