import { getBounds, getBoundsCenter } from '../../foundation/math/bounds';
import { getIntervalLength, intersectIntervals, subtractIntervals } from '../../foundation/math/interval';
import { roundCoordinate, sumBy } from '../../foundation/math/scalar';
import { type FaceSpan, getWallSpans } from '../../geometry/walls/faceSpans';
import { toWallCoordinates } from '../../geometry/walls/wallAxis';
import { findWallGeometry } from '../../geometry/walls/wallGeometry';
import { findWallAt } from '../../geometry/walls/wallQueries';
import type { Project } from '../../model/schemas/projectSchema';
import { sliceSpan } from '../renovation/compareFaces';
import {
  type FaceChange,
  type HoleChange,
  POSITION_TOLERANCE,
  type RenovationChanges,
} from '../renovation/renovationChanges';
import { isSignificant } from '../renovation/wallMatches';
import type { Measurement } from './measurement';
import { getHoleTerms, hasNewSkirting } from './measureSurfaceWork';
import { getFinishAreas, isCommonFace, measureFinishAreas, measureSkirting } from './measureWallFinishes';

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

/** Each finish takes its share of the hole's area, except at the heights at which `changes` price it already. */
function measureHoleFinishes(
  design: Project,
  hole: HoleChange,
  face: FaceSpan,
  changes: FaceChange[],
): Measurement[] {
  const [width, height] = hole.size;
  const sill = hole.opening.sill - face.span.floorLevel;
  const pricedHeights = changes.filter(({ layer }) => layer === 'finish').map(({ heights }) => heights);
  return getFinishAreas(face).flatMap((area) => {
    const heights = intersectIntervals(area.heights, { start: sill, end: sill + height });
    if (!isSignificant(heights)) return [];
    const bareHeight = sumBy(subtractIntervals(heights, pricedHeights), getIntervalLength);
    const sideCount = roundCoordinate((getIntervalLength(face.span) * bareHeight) / (width * height));
    return measureFinishAreas(design, [face.geometry], [area]).map((finish) => ({
      ...finish,
      terms: getHoleTerms(hole),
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
    const changes = faces.filter(
      ({ geometry, side, span }) =>
        geometry.wall.id === id && side === face.side && isSignificant(intersectIntervals(span, face.span)),
    );
    const isSkirtingPriced = changes.some((change) => hasNewSkirting(existingProject, change));
    const needsSkirting = hole.opening.kind === 'door' && !isSkirtingPriced;
    return [
      ...measureHoleFinishes(design, hole, face, changes),
      ...measureSkirting(design, needsSkirting ? [face] : [], { element: { kind: 'wall', id }, floorId }),
    ];
  }

  return holes
    .filter(({ action }) => action === 'close')
    .flatMap((hole) => getHoleFaces(design, hole).flatMap((face) => measureFace(hole, face)));
}
