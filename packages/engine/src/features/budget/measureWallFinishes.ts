import { type ConstructionItemId, findMaterial, parseCustomMaterialId } from '@atrio/catalog';

import { groupItems } from '../../foundation/math/collections';
import {
  getIntervalLength,
  intersectIntervals,
  subtractIntervals,
  type Interval,
} from '../../foundation/math/interval';
import { roundCoordinate, sumBy, TOLERANCE } from '../../foundation/math/scalar';
import { getLowestRoofBase } from '../../geometry/headroom/roofUndersides';
import { getCeilingHeightAt } from '../../geometry/object-placement/ceilingHeight';
import { getBuiltOpenings } from '../../geometry/openings/doorLevels';
import { getOpeningHost } from '../../geometry/openings/openingHost';
import { getOpeningInterval } from '../../geometry/openings/openingQueries';
import {
  getBuiltWallHeight,
  getTrimmedArea,
  getWallTop,
  sliceWallTop,
} from '../../geometry/wall-tops/wallTop';
import {
  getFaceIntervals,
  getFreeEndWidth,
  getWallSpans,
  type FaceSpan,
} from '../../geometry/walls/faceSpans';
import { findPierBack, getPierIntervals, hasPiers } from '../../geometry/walls/piers';
import { getSideSign, getWallPoint } from '../../geometry/walls/wallAxis';
import type { WallGeometry } from '../../geometry/walls/wallGeometry';
import { getFloorWallGraph } from '../../geometry/walls/wallGraph';
import { findEntity } from '../../model/queries/entities';
import { getFloor, isAttic } from '../../model/queries/floorQueries';
import { isUsableIndoorRoom } from '../../model/queries/roomUsage';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { DEFAULT_WALL_PAINT_ID } from '../../model/schemas/roomSchema';
import { hasSeparateFacades, type BomGroupId } from './bomGroups';
import { getConstructionItem, getFinishItem } from './budgetItems';
import type { Measurement, Term } from './measurement';

/** The part of a span that one material covers. */
interface FinishArea extends FaceSpan {
  materialId: string;
  /** Above the room's floor. They may exceed the wall. */
  heights: Interval;
}

type MeasurementSource = Pick<Measurement, 'element' | 'floorId'>;
type Arithmetic = Pick<Measurement, 'terms' | 'sideCount'>;

/** The ceiling of a face is sampled this far in front of it, in meters. */
const CEILING_SAMPLE_OFFSET = 0.01;
const STANDARD_SKIRTING_HEIGHT = 0.07;

/** Returns a subtracted term for each opening of a wall and for what a roof trims off it, within `distances` and `heights`. */
function getDeductionTerms(
  project: Project,
  { wall, length }: WallGeometry,
  heights: Interval,
  distances: Interval = { start: 0, end: length },
): Term[] {
  const top =
    heights.end > getLowestRoofBase(project, wall.floorId) + TOLERANCE
      ? sliceWallTop(getWallTop(project, wall), distances)
      : [];
  const trimmedArea = roundCoordinate(getTrimmedArea(top, heights.end) - getTrimmedArea(top, heights.start));
  const getOpeningHeights = (opening: Opening): Interval => ({
    start: opening.sill,
    end: Math.min(opening.sill + opening.height, getOpeningHost(project, opening, wall).height),
  });
  return getBuiltOpenings(project, wall.id)
    .map((opening) =>
      [
        intersectIntervals(getOpeningInterval(opening), distances),
        intersectIntervals(getOpeningHeights(opening), heights),
      ].map((interval) => roundCoordinate(getIntervalLength(interval))),
    )
    .concat([[trimmedArea]])
    .filter((operands) => operands.every((operand) => operand > 0))
    .map((operands) => ({ operands, isSubtracted: true }));
}

/** Returns the area of one side of `run` within `heights`, along its center line and net of its openings. */
export function getNetAreaTerms(project: Project, run: WallGeometry[], heights: Interval): Term[] {
  return [
    { operands: [sumBy(run, ({ length }) => length), roundCoordinate(getIntervalLength(heights))] },
    ...run.flatMap((geometry) => getDeductionTerms(project, geometry, heights)),
  ];
}

/** Like `getNetAreaTerms`, for the part of one wall within `distances`. */
export function getPartAreaTerms(
  project: Project,
  geometry: WallGeometry,
  distances: Interval,
  heights: Interval,
): Term[] {
  const operands = [distances, heights].map((interval) => roundCoordinate(getIntervalLength(interval)));
  return [{ operands }, ...getDeductionTerms(project, geometry, heights, distances)];
}

export function getFinishAreas(faceSpan: FaceSpan): FinishArea[] {
  const { finishId, wainscot } = faceSpan.span;
  const wainscotHeight = wainscot?.height ?? 0;
  const areas: FinishArea[] = [];
  if (wainscot)
    areas.push({ ...faceSpan, materialId: wainscot.materialId, heights: { start: 0, end: wainscotHeight } });
  if (finishId !== null)
    areas.push({ ...faceSpan, materialId: finishId, heights: { start: wainscotHeight, end: Infinity } });
  return areas;
}

function getHiddenIntervals(project: Project, { geometry: { wall }, side }: FaceSpan): Interval[] {
  return getPierIntervals(project, wall).filter(
    (interval) => interval.side === side && interval.coveringWall.height >= wall.height,
  );
}

/** Returns the painted length of a span: a pier's front and free ends, or the parts of a wall that no pier hides. */
function getPaintedLength(project: Project, faceSpan: FaceSpan): number {
  const { geometry, side, span } = faceSpan;
  const { wall, startCut, endCut } = geometry;
  if (!hasPiers(getFloorWallGraph(project, wall.floorId))) return getIntervalLength(span);
  const pierBack = findPierBack(project, wall);
  if (!pierBack)
    return sumBy(subtractIntervals(span, getHiddenIntervals(project, faceSpan)), getIntervalLength);
  if (side === pierBack.side) return 0;
  const freeEnds = span.start === 0 ? [startCut, endCut].filter(({ joinType }) => joinType === 'free') : [];
  return getIntervalLength(span) + freeEnds.length * wall.thickness;
}

/** Paint is the net area of its wall, times the share of the wall's length that it covers. */
function measurePaint(project: Project, run: WallGeometry[], areas: FinishArea[]): Arithmetic {
  const paintedLength = sumBy(areas, (area) => getPaintedLength(project, area));
  return {
    terms: getNetAreaTerms(
      project,
      run,
      intersectIntervals(areas[0].heights, { start: 0, end: run[0].wall.height }),
    ),
    sideCount: roundCoordinate(paintedLength / sumBy(run, ({ length }) => length)),
  };
}

/** Returns the visible parts of a span, lengthened by the free ends of its wall. */
function getMeasuredIntervals(project: Project, faceSpan: FaceSpan): Interval[] {
  const endWidth = getFreeEndWidth(faceSpan);
  return getFaceIntervals(faceSpan).flatMap(({ start, end, startJoinType, endJoinType }) =>
    subtractIntervals(
      {
        start: startJoinType === 'free' ? start - endWidth : start,
        end: endJoinType === 'free' ? end + endWidth : end,
      },
      getHiddenIntervals(project, faceSpan),
    ),
  );
}

function getCeilingHeight(project: Project, { geometry, side, span }: FaceSpan, distances: Interval): number {
  if (span.isExterior) return Infinity;
  const { wall } = geometry;
  if (isAttic(getFloor(project, wall.floorId))) return Infinity;
  const leftOffset = getSideSign(side) * (wall.thickness / 2 + CEILING_SAMPLE_OFFSET);
  const point = getWallPoint(wall, (distances.start + distances.end) / 2, leftOffset);
  return getCeilingHeightAt(project, wall.floorId, point) + span.floorLevel;
}

/** Tiles, panels and wallpaper are measured on the face, up to their height or the ceiling. */
function measureCladding(project: Project, areas: FinishArea[]): Arithmetic {
  const parts = areas.flatMap((area) =>
    getMeasuredIntervals(project, area).map((distances) => {
      const { geometry, span, heights } = area;
      const start = span.floorLevel + heights.start;
      const end = Math.min(
        span.floorLevel + heights.end,
        getBuiltWallHeight(project, geometry.wall),
        getCeilingHeight(project, area, distances),
      );
      return { geometry, distances, heights: { start, end } };
    }),
  );
  const partsByHeight = groupItems(parts, ({ heights }) => roundCoordinate(getIntervalLength(heights)));
  const grossTerms = Array.from(partsByHeight, ([height, equalParts]) => ({
    operands: [sumBy(equalParts, ({ distances }) => getIntervalLength(distances)), Math.max(height, 0)],
  }));
  const openingTerms = parts.flatMap(({ geometry, heights, distances }) =>
    getDeductionTerms(project, geometry, heights, distances),
  );
  return { terms: [...grossTerms, ...openingTerms] };
}

/** A painted indoor face without chosen skirting takes the standard one, except in a garage. */
export function findSkirtingItemId(project: Project, { span }: FaceSpan): ConstructionItemId | null {
  if (span.skirting) return 'skirting';
  const lowestFinishId = span.wainscot?.materialId ?? span.finishId;
  const room =
    span.roomId === null || span.isExterior ? undefined : findEntity(project, 'rooms', span.roomId);
  if (!room || lowestFinishId === null || !isUsableIndoorRoom(room) || room.templateType === 'garage')
    return null;
  return findMaterial(lowestFinishId)?.unit === 'l' ? 'skirting-standard' : null;
}

/** Returns the length of the skirting of a span, which stops at the openings that reach down to it. */
function getSkirtingLength(project: Project, faceSpan: FaceSpan): number {
  const { skirting, floorLevel } = faceSpan.span;
  const gaps = getBuiltOpenings(project, faceSpan.geometry.wall.id)
    .filter(({ sill }) => sill < floorLevel + (skirting?.height ?? STANDARD_SKIRTING_HEIGHT))
    .map(getOpeningInterval);
  const boards = getMeasuredIntervals(project, faceSpan).flatMap((part) => subtractIntervals(part, gaps));
  return sumBy(boards, getIntervalLength);
}

/** The outer faces of a part of a building belong to that building, unless the user gave them a finish. */
export function isCommonFace(
  { isPartOfBuilding = false }: Project,
  { geometry: { wall }, side, span }: FaceSpan,
): boolean {
  const sideFinishId = side === 'left' ? wall.leftFinishId : wall.rightFinishId;
  const hasChosenFinish =
    sideFinishId !== null || span.finishId !== DEFAULT_WALL_PAINT_ID || span.wainscot || span.skirting;
  return isPartOfBuilding && span.isExterior && !hasChosenFinish;
}

/** Measures the paint and cladding of `finishAreas`, which lie on `run`. */
export function measureFinishAreas(
  project: Project,
  run: WallGeometry[],
  finishAreas: FinishArea[],
): Measurement[] {
  const exteriorGroupId = hasSeparateFacades(project) ? 'facades' : 'finishes';
  const { id, floorId } = run[0].wall;
  const element = { kind: 'wall', id } as const;
  const getGroupId = ({ span }: FaceSpan): BomGroupId => (span.isExterior ? exteriorGroupId : 'finishes');
  const areaGroups = groupItems(
    finishAreas,
    (area) =>
      `${getGroupId(area)} ${area.span.roomId} ${area.heights.start} ${area.heights.end} ${area.materialId}`,
  );
  return Array.from(areaGroups.values(), (areas): Measurement => {
    const item = getFinishItem(project, areas[0].materialId);
    const { terms, sideCount } =
      item.unit === 'l' ? measurePaint(project, run, areas) : measureCladding(project, areas);
    return {
      groupId: getGroupId(areas[0]),
      item,
      element,
      floorId,
      roomId: areas[0].span.roomId ?? undefined,
      terms,
      sideCount,
    };
  });
}

/** Measures the paint, cladding and skirting of a straight wall, or of the chords of a curve as one wall. */
export function measureWallFinishes(project: Project, run: WallGeometry[]): Measurement[] {
  const { id, floorId } = run[0].wall;
  const faceSpans = run.flatMap(getWallSpans).filter((faceSpan) => !isCommonFace(project, faceSpan));
  return [
    ...measureFinishAreas(project, run, faceSpans.flatMap(getFinishAreas)),
    ...measureSkirting(project, faceSpans, { element: { kind: 'wall', id }, floorId }),
  ];
}

/** Measures the custom color or photo of a span's skirting by area. The price of skirting includes a catalog finish. */
function measureSkirtingFinish(
  project: Project,
  faceSpan: FaceSpan,
  source: MeasurementSource,
  length: number,
): Measurement | [] {
  const { skirting, roomId } = faceSpan.span;
  if (!skirting || !parseCustomMaterialId(skirting.materialId)) return [];
  return {
    ...source,
    groupId: 'finishes',
    roomId: roomId ?? undefined,
    item: getFinishItem(project, skirting.materialId),
    terms: [{ operands: [length, skirting.height] }],
  };
}

/** Measures the skirting of `faceSpans`. `lengths` has one length for each span. */
export function measureSkirting(
  project: Project,
  faceSpans: FaceSpan[],
  source: MeasurementSource,
  lengths: number[] = faceSpans.map((faceSpan) => getSkirtingLength(project, faceSpan)),
): Measurement[] {
  const { element, floorId } = source;
  const boards = faceSpans.flatMap((faceSpan, index): Measurement | [] => {
    const itemId = findSkirtingItemId(project, faceSpan);
    if (itemId === null) return [];
    const roomId = faceSpan.span.roomId ?? undefined;
    const terms = [{ operands: [lengths[index]] }];
    return { groupId: 'finishes', item: getConstructionItem(itemId), element, floorId, roomId, terms };
  });
  return boards.concat(
    faceSpans.flatMap((faceSpan, index) => measureSkirtingFinish(project, faceSpan, source, lengths[index])),
  );
}
