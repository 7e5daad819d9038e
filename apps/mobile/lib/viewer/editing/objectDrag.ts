import {
  addVectors,
  clampValue,
  type Command,
  type DisplayFormat,
  findEnclosure,
  findEntity,
  findRoomAt,
  getBaseHeight,
  getCarriedPoses,
  getCeilingHeightAt,
  getDistance3,
  getDotProduct,
  getFloor,
  getFloorExtent,
  getFrontDirection,
  getMountingType,
  getObjectSize,
  getRegionEdges,
  getRestingHeight,
  offsetPoint,
  offsetShapes,
  type PlacedObject,
  type Point,
  type Point3,
  type Project,
  type Region,
  resolveObjectChanges,
  RESTING_TOLERANCE,
  roundCoordinate,
  roundToStep,
  subtractVectors,
  toPlanPoint,
  toPoint3,
  updateObject,
} from '@atrio/engine';
import {
  findGrabPoint,
  getViewHeight,
  getViewRay,
  projectPoint,
  type ProjectScene,
  type ViewRay,
} from '@atrio/scene';

import type { EditorContext } from '../../editor-tools/editorTool';
import { getSnapStep } from '../../editor-tools/grid';
import { objectManipulator } from '../../editor-tools/objects/objectManipulator';
import { confinePoint, intersectLevelPlane, intersectRoomWalls, intersectWallPlane } from './dragTargets';

export interface DragSettings {
  displayFormat: DisplayFormat;
  /** In points. */
  viewHeight: number;
  /** The space that the view shows, outside which the object would vanish. */
  extent: 'room' | 'floor' | 'site';
}

/** The state of a drag at one pointer position. */
export interface ObjectMove {
  /** The dragged object, followed by those that it carries. */
  objects: PlacedObject[];
  command: Command;
  /** Identifies the snap target. */
  snapKey: string | null;
}

/** The surface along which an object is dragged. */
interface DragSurface {
  /** The point of the object that follows the finger. */
  anchor: Point3;
  /** Returns the unsnapped `[x, y, z]` of the object with its anchor on `ray`. */
  getPosition: (ray: ViewRay) => Point3 | null;
}

/** A wall-mounted object keeps its height until the finger has moved this many points up or down. */
const HEIGHT_SNAP_POINTS = 10;

function getEnclosures(project: Project, { floorId, x, y }: PlacedObject): Region[] {
  const room = findRoomAt(project, floorId, [x, y]);
  return room ? [findEnclosure(project, room) ?? room] : [];
}

function createFloorSurface(
  project: Project,
  object: PlacedObject,
  grabPoint: Point3,
  extent: DragSettings['extent'],
): DragSurface {
  const { width, depth, height } = getObjectSize(object);
  // The plane of contact is far from eye level, where a ray would meet a plane at too flat an angle.
  const contactHeight = object.z + (getMountingType(object.catalogId) === 'ceiling' ? height : 0);
  const anchor = toPoint3(
    toPlanPoint(grabPoint),
    getFloor(project, object.floorId).elevation + contactHeight,
  );
  const centerOffset = subtractVectors([object.x, object.y], toPlanPoint(anchor));
  const regions = {
    room: getEnclosures(project, object),
    floor: getFloorExtent(project, object.floorId),
    site: [],
  }[extent];
  const centerRegions = offsetShapes(regions, -Math.min(width, depth) / 2);
  return {
    anchor,
    getPosition(ray) {
      const point = intersectLevelPlane(ray, anchor[2]);
      return (
        point && toPoint3(confinePoint(addVectors(toPlanPoint(point), centerOffset), centerRegions), object.z)
      );
    },
  };
}

/** The walls of the object's room. Outdoors, the plane of its own wall. */
function createWallSurface(project: Project, object: PlacedObject): DragSurface {
  const { depth, height } = getObjectSize(object);
  const front = getFrontDirection(object);
  const backCenter = offsetPoint([object.x, object.y], front, -depth / 2);
  const anchor = toPoint3(backCenter, getFloor(project, object.floorId).elevation + object.z + height / 2);
  const edges = getEnclosures(project, object).flatMap(getRegionEdges);
  return {
    anchor,
    getPosition(ray) {
      const isSeenFromFront = getDotProduct(subtractVectors(toPlanPoint(ray.origin), backCenter), front) > 0;
      const target =
        isSeenFromFront && edges.length > 0
          ? intersectRoomWalls(ray, edges)
          : intersectWallPlane(ray, backCenter, front);
      if (!target) return null;
      const center = offsetPoint(toPlanPoint(target.point), target.normal, depth / 2);
      return toPoint3(center, object.z + target.point[2] - anchor[2]);
    },
  };
}

/** Returns the `z` of a wall-mounted `object` that is dragged to `targetHeight`. */
function getHangingHeight(object: PlacedObject, targetHeight: number, context: EditorContext): number {
  const { project, displayFormat, metersPerPoint } = context;
  if (Math.abs(targetHeight - object.z) < HEIGHT_SNAP_POINTS * metersPerPoint) return object.z;
  const minHeight = getBaseHeight(project, object);
  const maxHeight =
    getCeilingHeightAt(project, object.floorId, [object.x, object.y]) - getObjectSize(object).height;
  const height = roundToStep(targetHeight, getSnapStep(displayFormat.unitSystem, metersPerPoint));
  return roundCoordinate(clampValue(height, minHeight, Math.max(minHeight, maxHeight, object.z)));
}

/** Returns `movedObject` at the height that the command will give it, and the objects that it carries. */
function getMovedObjects(project: Project, object: PlacedObject, movedObject: PlacedObject): PlacedObject[] {
  const isResting = Math.abs(movedObject.z - getRestingHeight(project, object)) < RESTING_TOLERANCE;
  const z = isResting ? getRestingHeight(project, movedObject) : movedObject.z;
  const carriedObjects = getCarriedPoses(project, object, movedObject).flatMap(([id, pose]) => {
    const carried = findEntity(project, 'objects', id);
    return carried ? [{ ...carried, ...pose, z: carried.z + z - object.z }] : [];
  });
  return [{ ...movedObject, z }, ...carriedObjects];
}

function getObjectMove(object: PlacedObject, position: Point3, context: EditorContext): ObjectMove | null {
  const { project } = context;
  const offset = subtractVectors(toPlanPoint(position), [object.x, object.y]);
  const result = objectManipulator.getMoveResult?.(object.id, offset, context);
  if (!result?.draggedObject || result.preview.isInvalid) return null;

  const { x, y, rotation } = result.draggedObject;
  const isOnWall = getMountingType(object.catalogId) === 'wall';
  const z = isOnWall ? getHangingHeight(result.draggedObject, position[2], context) : object.z;
  // Without `z`, the engine keeps the object on what is under it.
  const changes = z === object.z ? { x, y, rotation } : { x, y, rotation, z };
  const resolvedChanges = z === object.z ? changes : resolveObjectChanges(project, object, changes);
  if (!resolvedChanges) return null;
  return {
    objects: getMovedObjects(project, object, { ...object, ...changes, ...resolvedChanges }),
    command: (current) => updateObject(current, object.id, changes),
    snapKey: result.preview.snap?.key ?? null,
  };
}

/**
 * Starts to drag `object` with the plan's snapping, unless `downPoint` is beside it. The returned function gives
 * the result at a view point, or null where the finger is off the object's floor or wall.
 */
export function startObjectDrag(
  scene: ProjectScene,
  object: PlacedObject,
  downPoint: Point,
  { displayFormat, viewHeight, extent }: DragSettings,
): ((viewPoint: Point) => ObjectMove | null) | null {
  const { camera } = scene;
  const { project } = scene.contents;
  const grabPoint = findGrabPoint(scene, object.id, downPoint);
  if (!grabPoint) return null;
  const surface =
    getMountingType(object.catalogId) === 'wall'
      ? createWallSurface(project, object)
      : createFloorSurface(project, object, grabPoint, extent);
  const anchorPoint = projectPoint(camera, surface.anchor);
  if (!anchorPoint) return null;

  const fingerOffset = subtractVectors(anchorPoint, downPoint);
  const distance = getDistance3(getViewRay(camera, anchorPoint).origin, surface.anchor);
  const context: EditorContext = {
    project,
    floorId: object.floorId,
    selection: { kind: 'object', id: object.id },
    displayFormat,
    metersPerPoint: getViewHeight(camera, distance) / viewHeight,
    dimensions: [],
    roomLabels: [],
  };
  return (viewPoint) => {
    const position = surface.getPosition(getViewRay(camera, addVectors(viewPoint, fingerOffset)));
    return position && getObjectMove(object, position, context);
  };
}
