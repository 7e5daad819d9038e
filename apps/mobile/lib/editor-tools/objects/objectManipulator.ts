import {
  addVectors,
  areRotationsEqual,
  findEntity,
  getObjectHitOutline,
  getObjectOutline,
  interpolatePoint,
  isServicePoint,
  isWallFixture,
  type PlacedObject,
  type Project,
  roundPoint,
  snapObjectToWall,
  snapToGrid,
  updateObject,
  type WallSnap,
} from '@atrio/engine';

import type { PointerSnap } from '../editorTool';
import type { ElementManipulator } from '../elementHandle';
import { getSnapStep } from '../grid';
import { createOutlinePreview } from '../previewShapes';
import { createRotationHandle, type RotatableShape } from '../rotationHandle';
import { snapToWalls } from '../snapToWalls';
import { createObjectDragResult } from './objectPreview';
import { createSizeHandles } from './sizeHandles';

const WALL_SNAP_POINTS = 14;
const MAX_WALL_SNAP_DISTANCE = 0.4;

/** Marks the back edge of `object` at its snapped pose. */
function createSnapGuide(object: PlacedObject, { wallId, pose }: WallSnap): PointerSnap {
  const [backRight, backLeft] = getObjectOutline({ ...object, ...pose }).slice(2);
  return { point: interpolatePoint(backLeft, backRight, 0.5), guides: [[backLeft, backRight]], key: wallId };
}

/** Returns true if `object` was at the wall of `wallSnap` before the drag, with a rotation that the user chose. */
function isTurnedAwayFromWall(
  project: Project,
  object: PlacedObject,
  { wallId }: WallSnap,
  tolerance: number,
): boolean {
  const initialSnap = snapObjectToWall(project, object, tolerance);
  return initialSnap?.wallId === wallId && !areRotationsEqual(initialSnap.pose.rotation, object.rotation);
}

export const objectManipulator: ElementManipulator = {
  getHandles(objectId, context) {
    const object = findEntity(context.project, 'objects', objectId);
    if (!object || isServicePoint(object)) return [];
    if (isWallFixture(object)) return createSizeHandles(object, context);
    const shape: RotatableShape = {
      center: [object.x, object.y],
      rotation: object.rotation,
      outline: getObjectOutline(object),
      createCommand: (rotation) => (project) => updateObject(project, objectId, { rotation }),
      createPreview: (rotation) => createObjectDragResult(object, { rotation }, {}, context).preview,
    };
    return [createRotationHandle(shape, context), ...createSizeHandles(object, context)];
  },

  getMoveResult(objectId, offset, context) {
    const { project, displayFormat, metersPerPoint } = context;
    const object = findEntity(project, 'objects', objectId);
    if (!object) return null;
    const gridOffset = snapToGrid(offset, getSnapStep(displayFormat.unitSystem, metersPerPoint));
    const [x, y] = roundPoint(addVectors([object.x, object.y], gridOffset));
    const tolerance = Math.min(MAX_WALL_SNAP_DISTANCE, WALL_SNAP_POINTS * metersPerPoint);
    const wallSnap = snapObjectToWall(project, { ...object, x, y }, tolerance);
    if (wallSnap && isTurnedAwayFromWall(project, object, wallSnap, tolerance)) {
      const position = roundPoint(
        addVectors([object.x, object.y], snapToWalls(getObjectOutline(object), offset, context)),
      );
      return createObjectDragResult(object, { x: position[0], y: position[1] }, {}, context);
    }
    const snap = wallSnap && createSnapGuide(object, wallSnap);
    return createObjectDragResult(object, wallSnap?.pose ?? { x, y }, { snap }, context);
  },

  getHighlight(objectId, { project }) {
    const object = findEntity(project, 'objects', objectId);
    return object ? [createOutlinePreview(getObjectHitOutline(object))] : [];
  },
  getLabels: null,
};
