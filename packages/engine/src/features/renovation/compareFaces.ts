import {
  intersectIntervals,
  isInInterval,
  splitInterval,
  type Interval,
} from '../../foundation/math/interval';
import { getDotProduct } from '../../foundation/math/vector';
import { getWallSpans, type FaceSpan } from '../../geometry/walls/faceSpans';
import { getOppositeSide } from '../../geometry/walls/wallAxis';
import { findWallGeometry } from '../../geometry/walls/wallGeometry';
import type { WallSpan } from '../../geometry/walls/wallSpans';
import { isDeepEqual } from '../../foundation/caches/equality';
import { findEntity } from '../../model/queries/entities';
import { MAX_HEIGHT } from '../../model/schemas/limits';
import type { Project } from '../../model/schemas/projectSchema';
import { getWallGeometries } from './compareWalls';
import type { ComparisonSide } from './comparison';
import { POSITION_TOLERANCE, type FaceChange } from './renovationChanges';
import { findWallMatches, isSignificant, isWallUntouched, projectInterval } from './wallMatches';

/** A span of the existing home, at distances along a wall of the design. */
interface ExistingSpan extends WallSpan {
  /** The height from which the wall of the design is new. */
  top: number;
}

function getExistingSpans(design: ComparisonSide, { geometry, side }: FaceSpan): ExistingSpan[] {
  const { wall, direction } = geometry;
  return findWallMatches(design, wall)
    .flatMap(({ otherWall }) => findWallGeometry(design.otherProject, otherWall.id) ?? [])
    .flatMap((other) => {
      const otherSide = getDotProduct(direction, other.direction) > 0 ? side : getOppositeSide(side);
      const isRaised = wall.height - other.wall.height > POSITION_TOLERANCE;
      return other[otherSide].map((span) => ({
        ...span,
        ...projectInterval(span, other.wall, wall),
        top: isRaised ? other.wall.height - span.floorLevel : MAX_HEIGHT,
      }));
    });
}

function getMaterialIdAt({ wainscot, finishId }: WallSpan, height: number): string | null {
  return wainscot && height < wainscot.height ? wainscot.materialId : finishId;
}

function isRedone(project: Project, { geometry, span }: FaceSpan): boolean {
  if (span.roomId === null) return span.isExterior && geometry.wall.isFacadeRedone === true;
  return findEntity(project, 'rooms', span.roomId)?.redoneSurfaces?.includes('walls') === true;
}

export function sliceSpan(span: WallSpan, distances: Interval): WallSpan {
  const roomIntervals = span.roomIntervals
    .map((interval) => intersectIntervals(interval, distances))
    .filter(isSignificant);
  return { ...span, ...distances, roomIntervals };
}

function compareFinishes(
  faceSpan: FaceSpan,
  existingSpan: ExistingSpan | undefined,
  isMarked: boolean,
): FaceChange[] {
  const { span } = faceSpan;
  const boundaries = [
    span.wainscot?.height ?? 0,
    existingSpan?.wainscot?.height ?? 0,
    existingSpan?.top ?? 0,
  ];
  return splitInterval({ start: 0, end: MAX_HEIGHT }, boundaries).flatMap((heights) => {
    const materialId = getMaterialIdAt(span, heights.start);
    const existingMaterialId =
      existingSpan && heights.start < existingSpan.top ? getMaterialIdAt(existingSpan, heights.start) : null;
    const isChanged = materialId !== existingMaterialId || (isMarked && materialId !== null);
    return isChanged
      ? { ...faceSpan, existingSpan, layer: 'finish', heights, materialId, existingMaterialId }
      : [];
  });
}

function compareSkirting(faceSpan: FaceSpan, existingSpan: ExistingSpan | undefined): FaceChange[] {
  const { skirting } = faceSpan.span;
  const existingSkirting = existingSpan?.skirting ?? null;
  if (isDeepEqual(skirting, existingSkirting)) return [];
  return [
    {
      ...faceSpan,
      existingSpan,
      layer: 'skirting',
      heights: { start: 0, end: (skirting ?? existingSkirting)?.height ?? 0 },
      materialId: skirting?.materialId ?? null,
      existingMaterialId: existingSkirting?.materialId ?? null,
    },
  ];
}

function isSideUntouched(design: ComparisonSide, { geometry, side }: FaceSpan): boolean {
  const { wall } = geometry;
  return (
    isWallUntouched(design, wall) &&
    isDeepEqual(geometry[side], findWallGeometry(design.otherProject, wall.id)?.[side])
  );
}

function compareSpan(design: ComparisonSide, faceSpan: FaceSpan): FaceChange[] {
  const isMarked = isRedone(design.project, faceSpan);
  if (!isMarked && isSideUntouched(design, faceSpan)) return [];
  const existingSpans = getExistingSpans(design, faceSpan);
  const boundaries = existingSpans.flatMap(({ start, end }) => [start, end]);
  return splitInterval(faceSpan.span, boundaries)
    .filter(isSignificant)
    .map(({ start, end }) => sliceSpan(faceSpan.span, { start, end }))
    .flatMap((span) => {
      const existingSpan = existingSpans.find((other) => isInInterval((span.start + span.end) / 2, other));
      const part = { ...faceSpan, span };
      return [...compareFinishes(part, existingSpan, isMarked), ...compareSkirting(part, existingSpan)];
    });
}

/** Overlays each wall face of the design on the faces that the existing home has there. */
export function compareFaces(design: ComparisonSide): FaceChange[] {
  return getWallGeometries(design.project)
    .flatMap(getWallSpans)
    .flatMap((faceSpan) => compareSpan(design, faceSpan));
}
