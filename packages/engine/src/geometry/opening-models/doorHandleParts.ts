import { FIXTURE_APPEARANCES, type DoorStyle } from '@atrio/catalog';

import { expandBounds, getBounds, getBoundsCenter } from '../../foundation/math/bounds';
import type { Point } from '../../foundation/math/point';
import { createRectangle } from '../../foundation/math/polygon';
import { LEAF_THICKNESS, type LeafBody } from './doorLeafParts';
import { createDepthRange, type OpeningPart } from './openingPart';
import { createPanel, createPanelPart, insetPanel } from './panel';

const { brass, darkSteel, steel } = FIXTURE_APPEARANCES;
const HANDLE_HEIGHT = 1;
const GRIP_THICKNESS = 0.02;
/** Distance from the center of the leaf to the center of a grip. */
const GRIP_DEPTH = 0.07;
const LEVER = { edgeDistance: 0.045, length: 0.13, stemWidth: 0.03 };
const PULL_BAR = { edgeDistance: 0.1, width: 0.03, heightRatio: 0.45 };
const FLUSH_PULL = { edgeDistance: 0.03, width: 0.024, length: 0.2 };
const RING = { edgeDistance: 0.14, radius: 0.07 };
const FLAT_HANDLE_THICKNESS = LEAF_THICKNESS + 0.03;

/** Returns a stem through the leaf that carries `grip` on both sides. */
function createGrips(stem: Point[], grip: Point[], centerDepth: number, materialId: string): OpeningPart[] {
  return [
    { outline: stem, depth: createDepthRange(centerDepth, 2 * GRIP_DEPTH), materialId },
    ...[-GRIP_DEPTH, GRIP_DEPTH].map((depth) => ({
      outline: grip,
      depth: createDepthRange(centerDepth + depth, GRIP_THICKNESS),
      materialId,
    })),
  ];
}

/** Returns the handle that suits `style`. `latchDirection` is the sign of x from the leaf's center to its latch edge. */
export function createHandleParts(
  style: DoorStyle,
  { panel: { bounds }, centerDepth }: LeafBody,
  latchDirection: 1 | -1,
): OpeningPart[] {
  const latchX = latchDirection === 1 ? bounds.maxX : bounds.minX;
  const getPosition = (edgeDistance: number): Point => [
    latchX - latchDirection * edgeDistance,
    Math.min(HANDLE_HEIGHT, bounds.maxY / 2),
  ];
  const flatDepth = createDepthRange(centerDepth, FLAT_HANDLE_THICKNESS);

  if (style.operation === 'overhead') {
    const outline = createRectangle(
      [getBoundsCenter(bounds)[0], FLUSH_PULL.length],
      FLUSH_PULL.length,
      FLUSH_PULL.width,
    );
    return [{ outline, depth: flatDepth, materialId: darkSteel.id }];
  }
  if (style.operation === 'pocket' || style.operation === 'bypass') {
    const outline = createRectangle(
      getPosition(FLUSH_PULL.edgeDistance),
      FLUSH_PULL.width,
      FLUSH_PULL.length,
    );
    return [{ outline, depth: flatDepth, materialId: steel.id }];
  }
  if (style.leaf?.design === 'planked') {
    const ring = createPanel(
      'ellipse',
      expandBounds(getBounds([getPosition(RING.edgeDistance)]), RING.radius),
    );
    return [createPanelPart(ring, flatDepth, brass.id, [insetPanel(ring, GRIP_THICKNESS)])];
  }
  if (style.leaf?.design === 'entrance') {
    const position = getPosition(PULL_BAR.edgeDistance);
    const length = PULL_BAR.heightRatio * Math.min(bounds.maxY, 2 * HANDLE_HEIGHT);
    const stem = createRectangle(position, PULL_BAR.width / 3, length / 2);
    return createGrips(stem, createRectangle(position, PULL_BAR.width, length), centerDepth, steel.id);
  }
  const stem = createRectangle(getPosition(LEVER.edgeDistance), LEVER.stemWidth, LEVER.stemWidth);
  const leverCenter = getPosition(LEVER.edgeDistance + (LEVER.length - GRIP_THICKNESS) / 2);
  return createGrips(
    stem,
    createRectangle(leverCenter, LEVER.length, GRIP_THICKNESS),
    centerDepth,
    darkSteel.id,
  );
}
