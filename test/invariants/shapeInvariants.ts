import * as engine from '@atrio/engine';
import type { Bounds, Room } from '@atrio/engine';

import {
  includesId,
  LENGTH_TOLERANCE,
  pairEntities,
  type AppliedEdit,
  type EditInvariants,
} from './appliedEdit';

/** Returns the area of a strip of `engine.TOLERANCE` along the edges of `room`, which is the precision of its polygon. */
function getAreaTolerance(room: Room): number {
  const edges = engine.getRegionRings(room).flatMap((ring) => engine.getPolygonEdges(ring));
  return engine.TOLERANCE * engine.sumBy(edges, (edge) => engine.getDistance(...edge));
}

function getLockedLengths({ polygon, lockedEdgeIndices, lockedSpanLengths }: Room): number[] {
  const edges = engine.getPolygonEdges(polygon);
  return [...lockedEdgeIndices.map((index) => engine.getDistance(...edges[index])), ...lockedSpanLengths];
}

function subtractLengths(lengths: number[], otherLengths: number[]): number[] {
  return lengths.filter((length) =>
    otherLengths.every((other) => Math.abs(other - length) > LENGTH_TOLERANCE),
  );
}

/** Returns true if the edit moves whole rooms, and no wall or divider by itself. */
function movesWholeRooms({ movedElements }: AppliedEdit): boolean {
  const kinds = movedElements.map(({ kind }) => kind);
  return kinds.includes('room') && !kinds.includes('wall') && !kinds.includes('divider');
}

function checkLockedLengths(edit: AppliedEdit): string[] {
  const { command, project, editedProject, movedElements } = edit;
  const typedLength = command.getTypedLength?.(edit);
  return pairEntities(project.rooms, editedProject.rooms)
    .filter(
      ([{ id }]) => command.keepsLockedLengths || (movesWholeRooms(edit) && includesId(movedElements, id)),
    )
    .flatMap(([room, editedRoom]) => {
      const replacedLengths =
        typedLength?.roomId === room.id
          ? [engine.findRoomLength(project, room, typedLength.edgeIndex)!.length]
          : [];
      return subtractLengths(getLockedLengths(room), [
        ...getLockedLengths(editedRoom),
        ...replacedLengths,
      ]).map((length) => `room "${room.name}" lost its locked length of ${length} m`);
    });
}

/** An edit that may release a lock must not leave it on a length that nobody typed. */
function checkLockValues(edit: AppliedEdit): string[] {
  const { command, project, editedProject } = edit;
  if (project.rooms === editedProject.rooms) return [];
  const typedLengths = [...project.rooms, ...project.detachedRooms]
    .flatMap(getLockedLengths)
    .concat(command.getTypedLength?.(edit).length ?? []);
  return subtractLengths(editedProject.rooms.flatMap(getLockedLengths), typedLengths).map(
    (length) => `${length} m became locked`,
  );
}

/** Returns the bounds of the walls and dividers of a floor that the edit added, removed or changed. */
function getEditedBounds({ project, editedProject }: AppliedEdit, floorId: string): Bounds[] {
  const [edges, editedEdges] = [project, editedProject].map(
    ({ walls, dividers }) => new Set([...walls, ...dividers]),
  );
  return [...edges, ...editedEdges]
    .filter((edge) => edge.floorId === floorId && edges.has(edge) !== editedEdges.has(edge))
    .map((edge) =>
      engine.expandBounds(
        engine.getBounds(engine.getWallSegment(edge)),
        'thickness' in edge ? Number(edge.thickness) : LENGTH_TOLERANCE,
      ),
    );
}

function hasChangedShape({ editedProject }: AppliedEdit, room: Room): boolean {
  const editedRoom = engine.findEntity(editedProject, 'rooms', room.id);
  if (editedRoom?.polygon === room.polygon) return false;
  const differences = editedRoom
    ? [...engine.subtractShapes([room], [editedRoom]), ...engine.subtractShapes([editedRoom], [room])]
    : [room];
  return engine.sumBy(differences, engine.getRegionArea) > getAreaTolerance(room);
}

function checkUntouchedRooms(edit: AppliedEdit): string[] {
  return edit.project.rooms
    .filter((room) => !includesId(edit.movedElements, room.id) && hasChangedShape(edit, room))
    .filter(({ floorId, polygon }) =>
      getEditedBounds(edit, floorId).every(
        (bounds) => !engine.doBoundsIntersect(bounds, engine.getBounds(polygon)),
      ),
    )
    .map(({ name }) => `room "${name}" changed its shape`);
}

/** A moved room may stand wholly inside a larger one, like a closet, but must not overlap a room in part. */
function checkCutRooms(edit: AppliedEdit): string[] {
  if (!movesWholeRooms(edit)) return [];
  const { project, editedProject, movedElements } = edit;
  const movedRooms = editedProject.rooms.filter(({ id }) => includesId(movedElements, id));
  return project.rooms
    .filter(({ id }) => !includesId(movedElements, id))
    .filter((room) =>
      engine.getFloorEntities(movedRooms, room.floorId).some((movedRoom) => {
        const sharedArea = engine.sumBy(engine.intersectShapes([room], [movedRoom]), engine.getRegionArea);
        return Math.min(sharedArea, engine.getRegionArea(movedRoom) - sharedArea) > getAreaTolerance(room);
      }),
    )
    .map(({ name }) => `a moved room cuts into room "${name}"`);
}

function checkClosedRooms(edit: AppliedEdit): string[] {
  if (!movesWholeRooms(edit)) return [];
  return edit.project.rooms
    .filter(({ id, name }) => name !== '' && includesId(edit.editedProject.detachedRooms, id))
    .map(({ name }) => `room "${name}" no longer exists`);
}

export const SHAPE_INVARIANTS: EditInvariants = {
  'locked lengths hold': checkLockedLengths,
  'only typed lengths are locked': checkLockValues,
  'untouched rooms keep their shape': checkUntouchedRooms,
  'a moved room cuts into no other': checkCutRooms,
  'moving a room leaves every named room closed': checkClosedRooms,
};
