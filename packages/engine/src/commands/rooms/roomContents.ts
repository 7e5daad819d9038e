import { getBounds, getBoundsCenter } from '../../foundation/math/bounds';
import { isInInterval } from '../../foundation/math/interval';
import { isPointInRegion } from '../../foundation/math/polygon';
import { getElementFloorId, getElementOutline } from '../../geometry/elements/elementQueries';
import { getRoomKitchenRuns } from '../../geometry/kitchen-runs/kitchenQueries';
import { getRoomAnnotations } from '../../geometry/measuring/roomAnnotations';
import { findCarrier, getCarriedObjects } from '../../geometry/object-placement/carriedObjects';
import { getMountedObjects } from '../../geometry/object-placement/hostWalls';
import { getRoomObjects } from '../../geometry/objects/objectQueries';
import { getPosition } from '../../geometry/objects/volume';
import { getRoomBoundary } from '../../geometry/rooms/roomBoundary';
import { toWallCoordinates } from '../../geometry/walls/wallAxis';
import { toElementRefs, type ElementRef } from '../../model/queries/elementRef';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';

/** Returns the stairs, ramps and elevators that start in `room`. */
export function getRoomCirculation(project: Project, room: Room): ElementRef[] {
  return [
    ...toElementRefs('stair', project.stairs),
    ...toElementRefs('ramp', project.ramps),
    ...toElementRefs('elevator', project.elevators),
  ].filter(
    (element) =>
      getElementFloorId(project, element) === room.floorId &&
      isPointInRegion(getBoundsCenter(getBounds(getElementOutline(project, element))), room),
  );
}

/** Returns the objects in `room` and those that hang outside on the walls that it shares with no other room. */
export function getRoomAndFacadeObjects(project: Project, room: Room): PlacedObject[] {
  const mountedObjects = getRoomBoundary(project, room)
    .filter(({ oppositeSpan }) => oppositeSpan.roomId === null)
    .flatMap((part) =>
      getMountedObjects(project, part.wall).filter(({ x, y }) =>
        isInInterval(toWallCoordinates(part.wall, [x, y])[0], part),
      ),
    );
  // A lamp on a table that straddles a divider belongs to the room of the table.
  const standingObjects = getRoomObjects(project, room).filter((object) => {
    const carrier = findCarrier(project, object);
    return !carrier || isPointInRegion(getPosition(carrier), room);
  });
  return [
    ...new Set(
      [...standingObjects, ...mountedObjects].flatMap((object) => [
        object,
        ...getCarriedObjects(project, object),
      ]),
    ),
  ];
}

/** Returns the elements that are moved and copied with `room`. */
export function getRoomContents(project: Project, room: Room): ElementRef[] {
  return [
    ...toElementRefs('object', getRoomAndFacadeObjects(project, room)),
    ...toElementRefs('kitchenRun', getRoomKitchenRuns(project, room)),
    ...getRoomCirculation(project, room),
    ...getRoomAnnotations(project, room),
  ];
}
