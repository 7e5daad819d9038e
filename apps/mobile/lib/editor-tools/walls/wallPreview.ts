import type { Primitive } from '@atrio/drawing';
import {
  createRectangle,
  type DisplayFormat,
  getVectorAngle,
  getWallDirection,
  getWallEnd,
  getWallLength,
  getWallPoint,
  getWallStart,
  type Wall,
} from '@atrio/engine';

import type { PreviewLabel } from '../editorTool';
import { createLengthLabel } from '../previewShapes';

export function createWallPreview(wall: Wall): Primitive {
  const length = getWallLength(wall);
  const points = createRectangle(
    getWallPoint(wall, length / 2),
    length,
    wall.thickness,
    getVectorAngle(getWallDirection(wall)),
  );
  return { type: 'polygon', layer: 'walls', points, fill: 'layer', lineWeight: 'thin' };
}

export function createWallLabel(wall: Wall, displayFormat: DisplayFormat): PreviewLabel {
  return createLengthLabel(getWallStart(wall), getWallEnd(wall), displayFormat);
}
