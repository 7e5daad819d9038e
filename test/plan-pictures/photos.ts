import { type Point, rotatePoint, toRadians } from '@atrio/engine';
import type { PlanImage } from '@atrio/importers';

import { renderSvg } from './renderPicture';

export const PHOTO_SIZE = { width: 800, height: 600 };

export interface Camera {
  /** In degrees. */
  tilt?: number;
  pan?: number;
  roll?: number;
  /** In pixels. */
  focalLength?: number;
}

/** Returns the pixel that shows a point of a sheet. The sheet's origin is at the photo's center, at a scale of 1. */
function projectSheetPoint(point: Point, { tilt = 0, pan = 0, roll = 0, focalLength = 620 }: Camera): Point {
  const [sheetX, sheetY] = rotatePoint(point, roll);
  const [x, depth] = rotatePoint([sheetX, -sheetY * Math.sin(toRadians(tilt))], pan);
  const scale = focalLength / (focalLength + depth);
  return [
    PHOTO_SIZE.width / 2 + scale * x,
    PHOTO_SIZE.height / 2 + scale * sheetY * Math.cos(toRadians(tilt)),
  ];
}

/** Returns the pixels of a rectangle around the sheet's origin, clockwise from its top left. */
export function projectRectangle(width: number, height: number, camera: Camera): Point[] {
  const [x, y] = [width / 2, height / 2];
  const corners: Point[] = [
    [-x, -y],
    [x, -y],
    [x, y],
    [-x, y],
  ];
  return corners.map((corner) => projectSheetPoint(corner, camera));
}

/** Photographs a sheet of 520 × 380 with two nested rectangles, on a surface of `surfaceColor`. */
export function renderPhoto(camera: Camera, surfaceColor: string = 'silver'): Promise<PlanImage> {
  return renderSvg(`<rect width="100%" height="100%" fill="${surfaceColor}"/>
    <polygon points="${projectRectangle(520, 380, camera)}" fill="silver"/>
    <polygon points="${projectRectangle(440, 300, camera)}" fill="none" stroke="black" stroke-width="8"/>
    <polygon points="${projectRectangle(200, 120, camera)}" fill="none" stroke="black" stroke-width="4"/>`);
}
