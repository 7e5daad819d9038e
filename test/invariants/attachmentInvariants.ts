import * as engine from '@atrio/engine';
import type { ElementRef, Opening, PlacedObject, Project } from '@atrio/engine';

import {
  includesId,
  LENGTH_TOLERANCE,
  pairEntities,
  type AppliedEdit,
  type EditInvariants,
} from './appliedEdit';
import { getCenter, getHostWalls, getWallsBehind } from './measurements';

const ROOM_CONTENT_KINDS: engine.ElementKind[] = ['object', 'stair', 'ramp', 'elevator'];
/** An element belongs to the room that contains this share of it, since its edge may be in a wall. */
const MIN_CONTAINED_RATIO = 0.9;
/** A divider at the new position can cut off a corner that is too small to be a room. */
const MAX_CUT_CORNER_SIZE = 0.5;

/** Returns the versions before and after the edit of the objects that it was not told to move. */
function getPassiveObjects({
  project,
  editedProject,
  movedElements,
}: AppliedEdit): [PlacedObject, PlacedObject][] {
  return pairEntities(project.objects, editedProject.objects).filter(
    ([{ id }]) => !includesId(movedElements, id),
  );
}

function checkMountedObjects(edit: AppliedEdit): string[] {
  return getPassiveObjects(edit)
    .filter(([{ catalogId }]) => engine.getMountingType(catalogId) === 'wall')
    .filter(
      ([, editedObject]) => getWallsBehind(edit.editedProject, editedObject, LENGTH_TOLERANCE).length === 0,
    )
    .filter(([object]) => getHostWalls(edit.project, object).length > 0)
    .map(([{ catalogId, id }]) => `${catalogId} ${id} did not follow its wall`);
}

/** Returns the windows in `walls` that are behind the center of `object`. */
function getCoveredWindows(
  project: Project,
  object: PlacedObject,
  walls: engine.Wall[],
  margin: number,
): Opening[] {
  const { height } = engine.getObjectSize(object);
  return walls.flatMap((wall) => {
    const [distance] = engine.toWallCoordinates(wall, getCenter(object));
    return engine
      .getWallOpenings(project, wall.id)
      .filter(
        ({ kind, offset, width }) =>
          kind === 'window' && Math.abs(offset + width / 2 - distance) < width / 2 + margin,
      )
      .filter(
        (window) => margin > 0 || (object.z < window.sill + window.height && object.z + height > window.sill),
      );
  });
}

function checkCurtains(edit: AppliedEdit): string[] {
  const { project, editedProject } = edit;
  if (project.openings === editedProject.openings && project.walls === editedProject.walls) return [];
  return getPassiveObjects(edit)
    .filter(([object, editedObject]) => {
      const [window] = getCoveredWindows(project, object, getHostWalls(project, object), -LENGTH_TOLERANCE);
      const editedWindow = window && engine.findEntity(editedProject, 'openings', window.id);
      const wall = editedWindow && engine.findEntity(editedProject, 'walls', editedWindow.wallId);
      // Nothing can follow a window that is beyond the end of its wall.
      if (!wall || editedWindow.kind !== 'window' || !engine.doesOpeningFit(editedWindow, wall, []))
        return false;
      const walls = getWallsBehind(editedProject, editedObject, LENGTH_TOLERANCE);
      // A curtain goes with its room if the window stays behind in the wall of a neighbor.
      const roomId = engine.findRoomAt(project, object.floorId, getCenter(object))?.id;
      if (includesId(edit.movedElements, roomId) && !walls.includes(wall)) return false;
      const halfWidth = engine.getObjectSize(object).width / 2;
      return !includesId(getCoveredWindows(editedProject, editedObject, walls, halfWidth), window.id);
    })
    .map(([{ catalogId, id }]) => `${catalogId} ${id} did not follow its window`);
}

function checkCarriedObjects(edit: AppliedEdit): string[] {
  const { project, editedProject } = edit;
  if (project.objects === editedProject.objects) return [];
  return getPassiveObjects(edit)
    .filter(([object, editedObject]) => {
      const carrier = engine.findCarrier(project, object);
      const editedCarrier = carrier && engine.findEntity(editedProject, 'objects', carrier.id);
      if (!editedCarrier) return false;
      const distance = engine.getPolygonDistance(
        getCenter(editedObject),
        engine.getObjectOutline(editedCarrier),
      );
      return editedObject.floorId !== editedCarrier.floorId || distance > LENGTH_TOLERANCE;
    })
    .map(([{ catalogId, id }]) => `${catalogId} ${id} did not follow the object under it`);
}

function checkRestingObjects(edit: AppliedEdit): string[] {
  const getGap = (project: Project, object: PlacedObject): number =>
    Math.abs(object.z - engine.getRestingHeight(project, object));
  return getPassiveObjects(edit)
    .filter(
      ([object, editedObject]) =>
        getGap(edit.editedProject, editedObject) > LENGTH_TOLERANCE &&
        getGap(edit.project, object) < engine.TOLERANCE,
    )
    .map(([{ catalogId, id }]) => `${catalogId} ${id} did not follow the height of its support`);
}

function findContainingRoom(project: Project, element: ElementRef): engine.Room | undefined {
  const floorId = engine.getElementFloorId(project, element) ?? '';
  const outline = engine.getElementOutline(project, element);
  return engine
    .getFloorEntities(project.rooms, floorId)
    .find(
      (room) =>
        engine.sumBy(engine.intersectShapes([outline], [room]), engine.getRegionArea) >
        MIN_CONTAINED_RATIO * engine.getPolygonArea(outline),
    );
}

/** Returns the mean of the corners of `element`, which follows any rigid motion. */
function getMeanPoint(project: Project, element: ElementRef): engine.Point {
  const outline = engine.getElementOutline(project, element);
  return engine.scaleVector(
    outline.reduce((sum, point) => engine.addVectors(sum, point)),
    1 / outline.length,
  );
}

/** A carried object follows its table, which may stand in another room. */
function isCarried(project: Project, { id }: ElementRef): boolean {
  const object = engine.findEntity(project, 'objects', id);
  return object !== undefined && engine.findCarrier(project, object) !== undefined;
}

function checkRoomContents({ project, editedProject, movedElements }: AppliedEdit): string[] {
  if (movedElements.length !== 1 || movedElements[0].kind !== 'room') return [];
  const room = engine.findEntity(project, 'rooms', movedElements[0].id)!;
  return engine
    .getFloorElements(project, room.floorId)
    .filter(
      (element) => ROOM_CONTENT_KINDS.includes(element.kind) && engine.findElement(editedProject, element),
    )
    .filter((element) => {
      const extent = engine.getFloorExtent(editedProject, engine.getElementFloorId(editedProject, element)!);
      const point = getMeanPoint(editedProject, element);
      const hasMoved = engine.getDistance(point, getMeanPoint(project, element)) > LENGTH_TOLERANCE;
      return extent.every(
        ({ polygon }) => engine.getPolygonDistance(point, polygon) > (hasMoved ? MAX_CUT_CORNER_SIZE : 0),
      );
    })
    .filter((element) => !isCarried(project, element) && findContainingRoom(project, element) === room)
    .map(({ kind, id }) => `${kind} ${id} was left outdoors`);
}

function checkRamps({ project, editedProject, movedElements }: AppliedEdit): string[] {
  return pairEntities(project.ramps, editedProject.ramps)
    .filter(([ramp, editedRamp]) => {
      const { toFloor } = engine.getRampGeometry(project, ramp);
      const editedFloor = engine.getRampGeometry(editedProject, editedRamp).toFloor;
      return toFloor && !includesId(movedElements, ramp.id) && editedFloor?.id !== toFloor.id;
    })
    .map(([{ id }]) => `ramp ${id} no longer reaches its floor`);
}

function checkElevators({ project, editedProject }: AppliedEdit): string[] {
  return pairEntities(project.elevators, editedProject.elevators)
    .filter(
      ([elevator, editedElevator]) =>
        elevator.floorIds.length === project.floors.length &&
        editedElevator.floorIds.length !== editedProject.floors.length,
    )
    .map(([{ id }]) => `elevator ${id} no longer stops on every floor`);
}

export const ATTACHMENT_INVARIANTS: EditInvariants = {
  'mounted objects follow their walls': checkMountedObjects,
  'curtains follow their windows': checkCurtains,
  'objects follow the furniture under them': checkCarriedObjects,
  'resting objects follow the height of their support': checkRestingObjects,
  'objects, stairs, ramps and elevators follow their room': checkRoomContents,
  'ramps follow their floors': checkRamps,
  'elevators stop on added floors': checkElevators,
};
