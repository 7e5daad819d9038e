import type { DoorOperation, DoorStyle, OpeningStyle } from '@atrio/catalog';

import type { Bounds } from '../../foundation/math/point';
import { createHandleParts } from './doorHandleParts';
import { LEAF_BUILDERS, LEAF_THICKNESS } from './doorLeafParts';
import { createDepthRange, type OpeningPart, type OpeningSize, type PartMotion } from './openingPart';
import { createShapeOutline } from './openingProfile';
import { createPanel, insetPanel, splitIntoColumns, type Panel } from './panel';

/** A closed leaf, in the coordinates of `OpeningPart`. */
export interface DoorLeaf {
  panel: Panel;
  centerDepth: number;
  latchDirection: 1 | -1;
  /** Undefined for the fixed half of a bypass door. */
  motion?: PartMotion;
}

export const DOOR_JAMB_WIDTH = 0.03;
/** The frame overlaps the wall by this width, as its casing. */
const CASING_WIDTH = 0.035;
const CASING_THICKNESS = 0.015;
const LEAF_CLEARANCE = 0.003;
/** Length of an open sliding leaf that stays in the doorway. */
const SLIDING_OVERLAP = 0.06;
/** A wider bypass door has four leaves and opens from the middle. */
const MAX_TWO_LEAF_BYPASS_WIDTH = 3.2;
const HINGED_LEAF_COUNTS: Partial<Record<DoorOperation, number>> = { hinged: 1, doubleHinged: 2 };

/** Returns the number of leaves that sweep the floor, which is 0 for a window or a sliding door. */
export function getHingedLeafCount(style: OpeningStyle): number {
  return style.kind === 'door' ? (HINGED_LEAF_COUNTS[style.operation] ?? 0) : 0;
}

function getFrameBounds({ width, height }: OpeningSize, inset: number): Bounds {
  return { minX: inset, maxX: width - inset, minY: 0, maxY: height - inset };
}

function createSwingLeaf(panel: Panel, direction: 1 | -1, { wallThickness }: OpeningSize): DoorLeaf {
  const hingeDepth = wallThickness / 2;
  const hingeX = direction === 1 ? panel.bounds.minX : panel.bounds.maxX;
  return {
    panel,
    centerDepth: hingeDepth - LEAF_THICKNESS / 2,
    latchDirection: direction,
    motion: { type: 'swing', hingeX, hingeDepth, direction },
  };
}

function createSlidingLeaf(panel: Panel, latchDirection: 1 | -1, centerDepth: number): DoorLeaf {
  const travel = panel.bounds.maxX - panel.bounds.minX - SLIDING_OVERLAP;
  return {
    panel,
    centerDepth,
    latchDirection,
    motion: { type: 'slide', distance: -latchDirection * travel },
  };
}

function createBypassPair(fixedPanel: Panel, slidingPanel: Panel, latchDirection: 1 | -1): DoorLeaf[] {
  return [
    { panel: fixedPanel, centerDepth: -LEAF_THICKNESS / 2, latchDirection },
    createSlidingLeaf(slidingPanel, latchDirection, LEAF_THICKNESS / 2),
  ];
}

export function layOutDoorLeaves(style: DoorStyle, size: OpeningSize): DoorLeaf[] {
  const doorway = createPanel(style.shape, getFrameBounds(size, DOOR_JAMB_WIDTH));
  const [firstHalf, secondHalf] = splitIntoColumns(doorway, 2);
  const layouts: Record<DoorOperation, () => DoorLeaf[]> = {
    none: () => [],
    hinged: () => [createSwingLeaf(doorway, 1, size)],
    doubleHinged: () => [createSwingLeaf(firstHalf, 1, size), createSwingLeaf(secondHalf, -1, size)],
    pocket: () => [createSlidingLeaf(doorway, 1, 0)],
    bypass: () => {
      if (size.width <= MAX_TWO_LEAF_BYPASS_WIDTH) return createBypassPair(firstHalf, secondHalf, 1);
      const [first, second, third, fourth] = splitIntoColumns(doorway, 4);
      return [...createBypassPair(first, second, 1), ...createBypassPair(fourth, third, -1)];
    },
    overhead: () => [
      {
        panel: doorway,
        centerDepth: 0,
        latchDirection: 1,
        motion: { type: 'tilt', height: doorway.bounds.maxY - LEAF_THICKNESS / 2 },
      },
    ],
  };
  return size.width > 2 * DOOR_JAMB_WIDTH ? layouts[style.operation]() : [];
}

/** Returns the jambs and head as one piece that is open at the bottom. */
function createFrame({ shape, frameMaterialId }: DoorStyle, size: OpeningSize): OpeningPart {
  const [outerEdge, innerEdge] = [-CASING_WIDTH, DOOR_JAMB_WIDTH].map((inset) => {
    const [bottomLeft, ...otherPoints] = createShapeOutline(shape, getFrameBounds(size, inset));
    return [...otherPoints, bottomLeft];
  });
  return {
    outline: [...outerEdge, ...innerEdge.reverse()],
    depth: createDepthRange(0, size.wallThickness + 2 * CASING_THICKNESS),
    materialId: frameMaterialId,
  };
}

export function createDoorParts(style: DoorStyle, size: OpeningSize): OpeningPart[] {
  const frame = createFrame(style, size);
  if (!style.leaf) return [frame];
  const { design, materialId } = style.leaf;
  const leafParts = layOutDoorLeaves(style, size).flatMap(
    ({ panel, centerDepth, latchDirection, motion }) => {
      const body = { panel: insetPanel(panel, LEAF_CLEARANCE), centerDepth, materialId };
      const handleParts = motion ? createHandleParts(style, body, latchDirection) : [];
      return [...LEAF_BUILDERS[design](body), ...handleParts].map((part) => ({ ...part, motion }));
    },
  );
  return [frame, ...leafParts];
}
