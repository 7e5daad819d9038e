import {
  acceptCommand,
  addOpening,
  addVectors,
  addWalls,
  chainCommands,
  type CommandResult,
  findMinimum,
  getBounds,
  getBoundsCenter,
  getVectorAngle,
  getWallDirection,
  getWallEnd,
  getWallLength,
  getWallSegment,
  getWallStart,
  type Point,
  type Project,
  rotatePoint,
  roundToStep,
  scaleFloorElements,
  setScaleEstimated,
  setTraceImage,
  subtractVectors,
  updateTraceImage,
  type Wall,
} from '@atrio/engine';
import type { RecognizedPlan } from '@atrio/importers';

import { getBuildingBounds } from '../editor-tools/planFraming';
import type { PixelSize } from '../services/imagePicker';
import { getInitialScaling } from '../floor-scale/floorAlignment';

interface PictureRef extends PixelSize {
  id: string;
}

/** In degrees. A plan at a larger angle was drawn that way. */
const MAX_STRAIGHTENED_ANGLE = 10;

function getStraighteningAngle(walls: Wall[]): number {
  const longestWall = findMinimum(walls, (wall) => -getWallLength(wall));
  const angle = longestWall ? getVectorAngle(getWallDirection(longestWall)) : 0;
  const correction = roundToStep(angle, 90) - angle;
  return Math.abs(correction) <= MAX_STRAIGHTENED_ANGLE ? correction : 0;
}

/** Omits an opening that does not fit, such as a door on a floor that is lower than it. */
function addElements(
  project: Project,
  floorId: string,
  plan: RecognizedPlan,
  placePoint: (point: Point) => Point,
): CommandResult {
  const added = addWalls(
    project,
    plan.walls.map((wall) => ({
      floorId,
      start: placePoint(getWallStart(wall)),
      end: placePoint(getWallEnd(wall)),
      thickness: wall.thickness,
    })),
  );
  if (!added.ok) return added;
  return acceptCommand(
    plan.openings.reduce((current, opening) => {
      const wallId = added.createdIds[plan.walls.findIndex(({ id }) => id === opening.wallId)];
      const result = addOpening(current, { ...opening, wallId });
      return result.ok ? result.project : current;
    }, added.project),
  );
}

/** Gives a floor an uncalibrated picture to trace. */
export function addPicture(
  project: Project,
  floorId: string,
  { id, width, height }: PictureRef,
): CommandResult {
  const bounds = getBuildingBounds(project, floorId);
  return setTraceImage(project, floorId, { imageId: id, aspectRatio: width / height, bounds });
}

/** Adds `plan` over its picture at an estimated scale: square to the axes, and stacked on the adjacent floor. */
export function addRecognizedPlan(
  project: Project,
  floorId: string,
  plan: RecognizedPlan,
  picture: PictureRef,
): CommandResult {
  const rotation = getStraighteningAngle(plan.walls);
  const planCenter = getBoundsCenter(getBounds(plan.walls.flatMap(getWallSegment)));
  const siteCenter = getBoundsCenter(getBuildingBounds(project, floorId));
  const placePoint = (point: Point): Point =>
    addVectors(siteCenter, rotatePoint(subtractVectors(point, planCenter), rotation));
  const [width, height] = [picture.width * plan.metersPerPixel, picture.height * plan.metersPerPixel];
  const [x, y] = placePoint([width / 2, -height / 2]);
  return chainCommands(
    addPicture(project, floorId, picture),
    (next) => updateTraceImage(next, floorId, { x, y, width, height, rotation, isRecognized: true }),
    (next) => addElements(next, floorId, plan, placePoint),
    (next) => scaleFloorElements(next, [floorId], getInitialScaling(next, floorId)),
    (next) => setScaleEstimated(next, floorId, true),
  );
}
