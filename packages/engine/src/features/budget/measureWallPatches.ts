import { getBounds, getBoundsCenter } from '../../foundation/math/bounds';
import {
  getIntervalLength,
  intersectIntervals,
  splitInterval,
  subtractIntervals,
} from '../../foundation/math/interval';
import { clampValue, roundCoordinate, sumBy } from '../../foundation/math/scalar';
import { type FaceSpan, getWallSpans } from '../../geometry/walls/faceSpans';
import { toWallCoordinates } from '../../geometry/walls/wallAxis';
import { findWallGeometry } from '../../geometry/walls/wallGeometry';
import { findWallAt } from '../../geometry/walls/wallQueries';
import { getSpanAt } from '../../geometry/walls/wallSpans';
import type { Project } from '../../model/schemas/projectSchema';
import { sliceSpan } from '../renovation/compareFaces';
import {
  type FaceChange,
  type HoleChange,
  POSITION_TOLERANCE,
  type RenovationChanges,
  type WallStrip,
} from '../renovation/renovationChanges';
import { isSignificant } from '../renovation/wallMatches';
import type { Measurement, Term } from './measurement';
import { getHoleTerms, hasNewSkirting } from './measureSurfaceWork';
import { getFinishAreas, isCommonFace, measureFinishAreas, measureSkirting } from './measureWallFinishes';

/** An unfinished rectangle on a wall face. */
interface Patch {
  size: [width: number, height: number];
  /** The height of its lower edge above the wall's base. */
  bottom: number;
  areaTerms: Term[];
}

function getOverlappingChanges(changes: FaceChange[], face: FaceSpan): FaceChange[] {
  return changes.filter(
    ({ geometry, side, span }) =>
      geometry.wall.id === face.geometry.wall.id &&
      side === face.side &&
      isSignificant(intersectIntervals(span, face.span)),
  );
}

/** Returns the parts of the design's wall faces, on both sides, that lie across `hole`. */
function getHoleFaces(design: Project, { floorId, outline, size: [width] }: HoleChange): FaceSpan[] {
  const center = getBoundsCenter(getBounds(outline));
  const wall = findWallAt(design, floorId, center, POSITION_TOLERANCE);
  const geometry = wall && findWallGeometry(design, wall.id);
  if (!geometry) return [];
  const [distance] = toWallCoordinates(geometry.wall, center);
  return getWallSpans(geometry).flatMap((face) => {
    const distances = intersectIntervals(face.span, {
      start: distance - width / 2,
      end: distance + width / 2,
    });
    return isSignificant(distances) && !isCommonFace(design, face)
      ? { ...face, span: sliceSpan(face.span, distances) }
      : [];
  });
}

/** Each finish takes its share of the patch's area, except at the heights at which `changes` price it already. */
function measurePatchFinishes(
  design: Project,
  patch: Patch,
  face: FaceSpan,
  changes: FaceChange[],
): Measurement[] {
  const [width, height] = patch.size;
  const bottom = patch.bottom - face.span.floorLevel;
  const pricedHeights = changes.filter(({ layer }) => layer === 'finish').map(({ heights }) => heights);
  return getFinishAreas(face).flatMap((area) => {
    const heights = intersectIntervals(area.heights, { start: bottom, end: bottom + height });
    if (!isSignificant(heights)) return [];
    const bareHeight = sumBy(subtractIntervals(heights, pricedHeights), getIntervalLength);
    const sideCount = roundCoordinate((getIntervalLength(face.span) * bareHeight) / (width * height));
    return measureFinishAreas(design, [face.geometry], [area]).map((finish) => ({
      ...finish,
      terms: patch.areaTerms,
      sideCount,
    }));
  });
}

/** Measures the paint, cladding and skirting that make each closed opening match its wall. */
export function measureClosedHoles(
  design: Project,
  { existingProject, holes, faces }: RenovationChanges,
): Measurement[] {
  function measureFace(hole: HoleChange, face: FaceSpan): Measurement[] {
    const { id, floorId } = face.geometry.wall;
    const changes = getOverlappingChanges(faces, face);
    const patch = { size: hole.size, bottom: hole.opening.sill, areaTerms: getHoleTerms(hole) };
    const isSkirtingPriced = changes.some((change) => hasNewSkirting(existingProject, change));
    const needsSkirting = hole.opening.kind === 'door' && !isSkirtingPriced;
    return [
      ...measurePatchFinishes(design, patch, face, changes),
      ...measureSkirting(design, needsSkirting ? [face] : [], { element: { kind: 'wall', id }, floorId }),
    ];
  }

  return holes
    .filter(({ action }) => action === 'close')
    .flatMap((hole) => getHoleFaces(design, hole).flatMap((face) => measureFace(hole, face)));
}

/** Returns the face that `strip` takes its finishes from, divided at the ends of `changes`. */
function getStripFaces(
  design: Project,
  { wallId, side, distance, size: [width] }: WallStrip,
  changes: FaceChange[],
): FaceSpan[] {
  const geometry = findWallGeometry(design, wallId);
  if (!geometry) return [];
  const span = getSpanAt(geometry[side], distance);
  const start = clampValue(distance - width / 2, span.start, span.end - width);
  const face = { geometry, side, span: sliceSpan(span, { start, end: start + width }) };
  const boundaries = getOverlappingChanges(changes, face).flatMap((change) => [
    change.span.start,
    change.span.end,
  ]);
  return splitInterval({ start, end: start + width }, boundaries).map((distances) => ({
    ...face,
    span: sliceSpan(span, distances),
  }));
}

/** Measures the paint, cladding and skirting of the strips that removed walls leave on the remaining ones. */
export function measureWallStrips(
  design: Project,
  { existingProject, repairs, faces }: RenovationChanges,
): Measurement[] {
  function measureFace({ size }: WallStrip, face: FaceSpan): Measurement[] {
    const { id, floorId } = face.geometry.wall;
    const changes = getOverlappingChanges(faces, face);
    const patch = { size, bottom: 0, areaTerms: [{ operands: size }] };
    const finishes = measurePatchFinishes(design, patch, face, changes);
    if (changes.some((change) => hasNewSkirting(existingProject, change))) return finishes;
    const source = { element: { kind: 'wall', id }, floorId } as const;
    return [...finishes, ...measureSkirting(design, [face], source, [getIntervalLength(face.span)])];
  }

  return repairs
    .flatMap(({ wallStrips }) => wallStrips)
    .flatMap((strip) => getStripFaces(design, strip, faces).flatMap((face) => measureFace(strip, face)));
}
