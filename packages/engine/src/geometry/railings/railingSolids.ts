import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import { memoizeByReference } from '../../foundation/caches/referenceCache';
import type { Point3 } from '../../foundation/math/point';
import { getLeftNormal } from '../../foundation/math/vector';
import { offsetPoint3, scaleVector3, subtractVectors3, toPoint3 } from '../../foundation/math/vector3';
import { createBeam, createExtrusion } from '../solids/primitives';
import type { Face, Solid } from '../solids/solid';
import { MIN_STRAIGHT_RUN_LENGTH, RAILING_HEIGHT, type Railing, type RailingSegment } from './railing';
import { getPlanDirection, getPlanLength } from './railingSegments';

interface PlateSection {
  /** Heights above the segment. */
  bottom: number;
  top: number;
  thickness: number;
  materialId: string;
}

const { darkSteel, glass, lightWood, steel } = FIXTURE_APPEARANCES;
const UP: Point3 = [0, 0, 1];
const HANDRAIL_BOTTOM = RAILING_HEIGHT - 0.05;
const HANDRAIL: PlateSection = {
  bottom: HANDRAIL_BOTTOM,
  top: RAILING_HEIGHT,
  thickness: 0.055,
  materialId: lightWood.id,
};
const GLASS_CAP: PlateSection = { ...HANDRAIL, thickness: 0.035, materialId: steel.id };
const GLASS_THICKNESS = 0.016;
const BALUSTER_WIDTH = 0.014;
const POST_WIDTH = 0.036;
const MAX_BALUSTER_SPACING = 0.12;
const MAX_BALUSTERS_PER_SEGMENT = 300;
/** A plate extends past its segment by these fractions of its thickness, which closes the joint with the next one. */
const CORNER_OVERLAP_RATIO = 0.5;
const FACET_OVERLAP_RATIO = 0.07;

/** Returns the faces of a vertical plate that follows the slope of `segment`. */
export function createPlate(
  segment: RailingSegment,
  { bottom, top, thickness, materialId }: PlateSection,
): Face[] {
  const normal = toPoint3(getLeftNormal(getPlanDirection(segment)), 0);
  const length = getPlanLength(segment);
  const overlap = thickness * (length < MIN_STRAIGHT_RUN_LENGTH ? FACET_OVERLAP_RATIO : CORNER_OVERLAP_RATIO);
  const span = subtractVectors3(segment.end, segment.start);
  const origin = offsetPoint3(segment.start, normal, -thickness / 2);
  const [start, end] = [-overlap, length + overlap].map((distance) =>
    offsetPoint3(origin, span, distance / length),
  );
  const profile = [
    offsetPoint3(start, UP, bottom),
    offsetPoint3(end, UP, bottom),
    offsetPoint3(end, UP, top),
    offsetPoint3(start, UP, top),
  ];
  return createExtrusion({ profile, offset: scaleVector3(normal, thickness), materialId });
}

function createBalustrade(segment: RailingSegment, footDepth: number, hasBalusters: boolean): Face[][] {
  const length = getPlanLength(segment);
  const span = subtractVectors3(segment.end, segment.start);
  const widthAxis = toPoint3(getPlanDirection(segment), 0);
  const createUpright = (ratio: number, width: number): Face[] => {
    const base = offsetPoint3(segment.start, span, ratio);
    const start = offsetPoint3(base, UP, -footDepth);
    const end = offsetPoint3(base, UP, (HANDRAIL.bottom + HANDRAIL.top) / 2);
    return createBeam({ start, end, width, height: width, widthAxis, materialId: darkSteel.id });
  };
  const balusterCount = Math.min(Math.ceil(length / MAX_BALUSTER_SPACING), MAX_BALUSTERS_PER_SEGMENT);
  const postRatios = length < MIN_STRAIGHT_RUN_LENGTH ? [] : [0, 1];
  return [
    createPlate(segment, HANDRAIL),
    ...postRatios.map((ratio) => createUpright(ratio, POST_WIDTH)),
    ...Array.from({ length: hasBalusters ? balusterCount : 0 }, (_, index) =>
      createUpright((index + 0.5) / balusterCount, BALUSTER_WIDTH),
    ),
  ];
}

function createGlassPanel(segment: RailingSegment, footDepth: number): Face[][] {
  const pane = { bottom: -footDepth, top: HANDRAIL_BOTTOM, thickness: GLASS_THICKNESS, materialId: glass.id };
  return [createPlate(segment, GLASS_CAP), createPlate(segment, pane)];
}

export const getRailingSolids = memoizeByReference(
  ({ elementId, style, segments, footDepth }: Railing, hasBalusters: boolean): Solid[] => {
    const createPieces = style === 'glass' ? createGlassPanel : createBalustrade;
    return segments
      .flatMap((segment) => createPieces(segment, footDepth, hasBalusters))
      .map((faces) => ({ elementId, layer: 'railings', faces }));
  },
);
