import { measureText } from '@atrio/drawing';
import {
  type Bounds,
  clampValue,
  doBoundsIntersect,
  expandBounds,
  getBoundsCenter,
  isPointInBounds,
  offsetPoint,
  type Point,
} from '@atrio/engine';

import type { PreviewLabel } from './editorTool';

export interface PlacedLabel {
  label: PreviewLabel;
  bounds: Bounds;
  /** An editable length follows a vertical edge, as the plan's dimensions do. */
  isVertical: boolean;
}

interface LabelView {
  /** The position of the finger, or null between gestures. */
  pointerPoint: Point | null;
  visibleBounds: Bounds;
}

// Sizes are in screen points.
export const LABEL_FONT_SIZE = 13;
const LABEL_HEIGHT = 26;
const LABEL_PADDING = 9;
/** The length that a lock adds to a pill, before its text. */
export const LABEL_LOCK_WIDTH = 16;
const LABEL_GAP = 10;
const FINGER_RADIUS = 34;
const FINGER_LENGTH = 140;

const MIN_VERTICAL_COSINE = 0.9;

/** Returns the length of the pill of `label`, in screen points. */
export function measurePillLength({ text, lengthEdit }: PreviewLabel): number {
  const lockWidth = lengthEdit?.releaseLock ? LABEL_LOCK_WIDTH : 0;
  return measureText(text, LABEL_FONT_SIZE) + lockWidth + 2 * LABEL_PADDING;
}

/** Returns the point of a pill's axis at `distance` from the end where its text starts. */
export function getPillPoint({ bounds, isVertical }: PlacedLabel, distance: number): Point {
  const [x, y] = getBoundsCenter(bounds);
  return isVertical ? [x, bounds.minY + distance] : [bounds.minX + distance, y];
}

/** Returns the area that a finger hides: around `point` and from there towards the bottom of the screen. */
function getFingerBounds([x, y]: Point, metersPerPoint: number): Bounds {
  return expandBounds(
    { minX: x, maxX: x, minY: y - FINGER_LENGTH * metersPerPoint, maxY: y },
    FINGER_RADIUS * metersPerPoint,
  );
}

/**
 * Returns the pills of `labels` in plan coordinates: apart from each other, inside `view` and clear of the finger.
 * Between gestures an editable length is a touch target, so its position does not depend on `view`.
 */
export function placeLabels(
  labels: PreviewLabel[],
  metersPerPoint: number,
  view: LabelView | null = null,
): PlacedLabel[] {
  const pointerPoint = view?.pointerPoint;
  const obstacles = pointerPoint ? [getFingerBounds(pointerPoint, metersPerPoint)] : [];
  const halfThickness = (LABEL_HEIGHT / 2) * metersPerPoint;

  return labels.flatMap((label) => {
    const { direction = [0, 1] } = label;
    const halfLength = (measurePillLength(label) / 2) * metersPerPoint;
    const isVertical =
      !pointerPoint && label.lengthEdit !== undefined && Math.abs(direction[0]) > MIN_VERTICAL_COSINE;
    const [halfWidth, halfHeight] = isVertical ? [halfThickness, halfLength] : [halfLength, halfThickness];
    const distance =
      LABEL_GAP * metersPerPoint + Math.abs(direction[0]) * halfWidth + Math.abs(direction[1]) * halfHeight;
    let [x, y] = offsetPoint(label.position, direction, distance);
    const getPillBounds = (): Bounds => ({
      minX: x - halfWidth,
      minY: y - halfHeight,
      maxX: x + halfWidth,
      maxY: y + halfHeight,
    });
    const findObstacle = (): Bounds | undefined =>
      obstacles.find((bounds) => doBoundsIntersect(bounds, getPillBounds()));

    if (
      view &&
      (pointerPoint || (!label.lengthEdit && isPointInBounds(label.position, view.visibleBounds)))
    ) {
      const { minX, minY, maxX, maxY } = view.visibleBounds;
      x = clampValue(x, minX + halfWidth, maxX - halfWidth);
      y = clampValue(y, minY + halfHeight, maxY - halfHeight);
    }
    if (pointerPoint) {
      const isFingerOnLeft = pointerPoint[0] < getBoundsCenter(view.visibleBounds)[0];
      for (let obstacle = findObstacle(); obstacle; obstacle = findObstacle()) {
        const { minX, maxX, maxY } = expandBounds(obstacle, metersPerPoint);
        if (maxY + 2 * halfHeight <= view.visibleBounds.maxY) y = maxY + halfHeight;
        else x = isFingerOnLeft ? maxX + halfWidth : minX - halfWidth;
      }
    } else if (findObstacle()) {
      [x, y] = offsetPoint(label.position, direction, -distance);
      if (findObstacle()) return [];
    }
    obstacles.push(getPillBounds());
    return [{ label, bounds: getPillBounds(), isVertical }];
  });
}
