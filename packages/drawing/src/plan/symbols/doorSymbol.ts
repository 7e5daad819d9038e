import type { DoorStyle } from '@atrio/catalog';
import {
  createDepthRange,
  DOOR_JAMB_WIDTH,
  type DoorLeaf,
  layOutDoorLeaves,
  LEAF_THICKNESS,
  type OpeningSize,
  type Point,
} from '@atrio/engine';

import type { Fill, Primitive } from '../../primitives/primitive';
import { DASHED_HAIRLINE, type OpeningPen } from './openingPen';

const SLIDE_ARROW = { wallDistance: 0.1, lengthRatio: 0.5, barbLength: 0.12, barbWidth: 0.06 };

function drawSlideArrow(
  pen: OpeningPen,
  { panel: { bounds }, latchDirection }: DoorLeaf,
  size: OpeningSize,
): Primitive {
  const depth = size.wallThickness / 2 + SLIDE_ARROW.wallDistance;
  const halfSpan = (latchDirection * (bounds.maxX - bounds.minX) * SLIDE_ARROW.lengthRatio) / 2;
  const tipX = (bounds.minX + bounds.maxX) / 2 - halfSpan;
  return pen.drawLine([
    [tipX + 2 * halfSpan, depth],
    [tipX, depth],
    [tipX + latchDirection * SLIDE_ARROW.barbLength, depth + SLIDE_ARROW.barbWidth],
  ]);
}

function drawLeaf(pen: OpeningPen, leaf: DoorLeaf, style: DoorStyle, size: OpeningSize): Primitive[] {
  const { motion } = leaf;
  const { minX, maxX } = leaf.panel.bounds;
  const isHeavy = style.leaf?.design === 'entrance' || style.leaf?.design === 'planked';
  const fill: Fill = isHeavy ? 'layer' : 'background';
  if (motion?.type === 'swing') {
    const { hingeX, hingeDepth, direction } = motion;
    const radius = maxX - minX;
    return [
      pen.drawArc(
        [hingeX, hingeDepth],
        [hingeX + direction * radius, hingeDepth],
        [hingeX, hingeDepth + radius],
      ),
      pen.drawRectangle([hingeX, hingeX + direction * LEAF_THICKNESS], [hingeDepth, hingeDepth + radius], {
        fill,
      }),
    ];
  }
  const closedLeaf = pen.drawRectangle([minX, maxX], createDepthRange(leaf.centerDepth, LEAF_THICKNESS));
  if (!motion) return [closedLeaf];
  if (style.operation !== 'overhead') return [closedLeaf, drawSlideArrow(pen, leaf, size)];
  const faceDepth = size.wallThickness / 2;
  const track: Point[] = [
    [minX, faceDepth],
    [minX, faceDepth + size.height / 2],
    [maxX, faceDepth + size.height / 2],
    [maxX, faceDepth],
  ];
  return [closedLeaf, pen.drawLine(track, DASHED_HAIRLINE)];
}

export function drawDoor(pen: OpeningPen, style: DoorStyle, size: OpeningSize): Primitive[] {
  const { width } = size;
  const wallDepth = createDepthRange(0, size.wallThickness);
  const showsHead = style.operation === 'none' || style.shape !== 'rectangle';
  return [
    ...(showsHead ? wallDepth : []).map((depth) =>
      pen.drawLine(
        [
          [0, depth],
          [width, depth],
        ],
        DASHED_HAIRLINE,
      ),
    ),
    ...[0, width - DOOR_JAMB_WIDTH].map((x) =>
      pen.drawRectangle([x, x + DOOR_JAMB_WIDTH], wallDepth, { lineWeight: 'hairline' }),
    ),
    ...layOutDoorLeaves(style, size).flatMap((leaf) => drawLeaf(pen, leaf, style, size)),
  ];
}
