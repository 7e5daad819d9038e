import type { Primitive } from '@atrio/drawing';
import {
  addVectors,
  type DisplayFormat,
  type Divider,
  getDirection,
  getLeftNormal,
  getWallEnd,
  getWallStart,
  scaleVector,
  type Segment,
  subtractVectors,
  type Wall,
} from '@atrio/engine';

import type { PreviewLabel } from '../editorTool';
import { createLengthLabel } from '../previewShapes';

export function createWallPreview(wall: Wall): Primitive {
  const [start, end] = [getWallStart(wall), getWallEnd(wall)];
  const side = scaleVector(getLeftNormal(getDirection(start, end)), wall.thickness / 2);
  const points = [
    subtractVectors(start, side),
    subtractVectors(end, side),
    addVectors(end, side),
    addVectors(start, side),
  ];
  return { type: 'polygon', layer: 'walls', points, fill: 'layer', lineWeight: 'thin' };
}

export function createDividerPreview(segment: Segment): Primitive {
  return { type: 'polyline', layer: 'dividers', points: [...segment], lineWeight: 'heavy', isDashed: true };
}

export function createWallLabel(wall: Wall | Divider, displayFormat: DisplayFormat): PreviewLabel {
  return createLengthLabel(getWallStart(wall), getWallEnd(wall), displayFormat);
}
