import type { CatalogCategory, CatalogItem, PlanSymbol } from '@atrio/catalog';
import {
  getDistance,
  getPolygonArea,
  getRegionArea,
  getRegionRings,
  groupItems,
  intersectShapes,
  isPointInRegion,
  offsetShapes,
  subtractShapes,
  sumBy,
  unionShapes,
  type Point,
  type Region,
  type Shape,
} from '@atrio/engine';
import { Vector3, type Box3 } from 'three';
import type { ModelPart } from '../kit';
import type { BuiltItem } from './buildItem';
import { createConventionalMarks, createCrownMarks } from './conventionalMarks';
import { getPartBounds, getPartTriangles } from './partGeometry';
import { clipPolylines, closeRing, simplifyPolyline } from './polylines';

/** The smallest distance between two lines, as a fraction of the geometric mean of width and depth. */
const RESOLUTION_RATIO = 0.009;
/** Lengths in multiples of the resolution, and areas in multiples of its square. */
const SIMPLIFICATION_TOLERANCE = 0.4;
const FOLIAGE_GAP_WIDTH = 6;
const FRINGE_GAP_WIDTH = 4;
const MIN_LINE_LENGTH = 5;
const MIN_REGION_AREA = 20;
const MIN_FEATURE_AREA = 400;

const MAX_FOLIAGE_POINT_COUNT = 96;
const MAX_RING_POINT_COUNT = 160;
const MAX_DETAIL_POINT_COUNT = 480;
const PATTERN_LENGTH_RATIO = 1.1;
const MIN_UPWARD_NORMAL_Z = 0.001;
const MIN_LEVEL_NORMAL_Z = 0.97;
const MIN_FLAT_SHADING_COSINE = 0.9995;

/** In these categories, parts above `CUT_HEIGHT` (wall cabinets, shower heads) would hide the fixtures below. */
const CUT_CATEGORIES: CatalogCategory[] = ['kitchen', 'bathroom'];
const CUT_HEIGHT = 1.35;

const PLANT_CATEGORIES: CatalogCategory[] = ['vegetation', 'decor'];
const MAX_CROWN_ASPECT_RATIO = 1.4;
const MIN_CROWN_COVERAGE = 0.3;

interface ProjectedFace {
  ring: Point[];
  normal: Vector3;
  height: number;
  isFlatShaded: boolean;
}

interface ProjectedPart {
  faces: ProjectedFace[];
  silhouette: Region[];
  bounds: Box3;
  isFoliage: boolean;
  isBackground: boolean;
  isOpaque: boolean;
}

interface Layer {
  regions: Region[];
  height: number;
  isOpaque: boolean;
}

function unionFaces(faces: ProjectedFace[]): Region[] {
  return unionShapes(faces.map((face) => face.ring));
}

function projectPart(part: ModelPart): ProjectedPart {
  const { material, isBackground = false } = part.finish;
  const isFoliage = material === 'evergreen' || material === 'deciduous';
  const faces = getPartTriangles(part)
    .map((triangle, index) => {
      const normal = triangle.getNormal(new Vector3());
      const vertexNormal = new Vector3().fromArray(part.normals, 3 * part.indices[3 * index]);
      const ring = [triangle.a, triangle.b, triangle.c].map(({ x, y }): Point => [x, y]);
      return {
        ring,
        normal,
        height: triangle.a.z,
        isFlatShaded: normal.dot(vertexNormal) > MIN_FLAT_SHADING_COSINE,
      };
    })
    .filter(({ normal }) => isFoliage || normal.z > MIN_UPWARD_NORMAL_Z);
  return {
    faces,
    silhouette: unionFaces(faces),
    bounds: getPartBounds(part),
    isFoliage,
    isBackground,
    isOpaque: material !== 'glass' && material !== 'water',
  };
}

/** Fills the gaps of `shapes` that are narrower than `gapWidth`. */
function closeGaps(shapes: Shape[], gapWidth: number): Region[] {
  return offsetShapes(offsetShapes(shapes, gapWidth / 2, 2), -gapWidth / 2, 2);
}

function simplifyRing(ring: Point[], tolerance: number, maxPointCount: number): Point[] {
  const simplified = simplifyPolyline(closeRing(ring), tolerance).slice(0, -1);
  if (simplified.length < 3) return ring;
  return simplified.length <= maxPointCount
    ? simplified
    : simplifyRing(ring, tolerance * Math.SQRT2, maxPointCount);
}

/** Drops the small regions and holes of `regions`, and simplifies each ring to at most `maxPointCount` points. */
function simplifyRegions(regions: Region[], resolution: number, maxPointCount: number): Region[] {
  const simplifyOutline = (ring: Point[]): Point[] =>
    simplifyRing(ring, SIMPLIFICATION_TOLERANCE * resolution, maxPointCount);
  return regions
    .filter(({ polygon }) => getPolygonArea(polygon) > MIN_REGION_AREA * resolution ** 2)
    .map(({ polygon, holes }) => ({
      polygon: simplifyOutline(polygon),
      holes: holes
        .filter((hole) => getPolygonArea(hole) > MIN_FEATURE_AREA * resolution ** 2)
        .map(simplifyOutline),
    }));
}

function createFoliageSilhouette(foliageParts: ProjectedPart[], resolution: number): Region[] {
  const leafOutlines = foliageParts.flatMap((part) => part.silhouette).map((region) => region.polygon);
  const crownOutlines = unionShapes(leafOutlines).map((region) => region.polygon);
  return simplifyRegions(
    closeGaps(crownOutlines, FOLIAGE_GAP_WIDTH * resolution),
    resolution,
    MAX_FOLIAGE_POINT_COUNT,
  );
}

/** Returns the silhouette of `shapes`. A comb-like edge with too many points, such as a fringe, is filled in. */
function createSilhouette(shapes: Shape[], resolution: number): Region[] {
  const regions = simplifyRegions(closeGaps(unionShapes(shapes), resolution), resolution, Infinity);
  if (regions.every(({ polygon }) => polygon.length <= MAX_RING_POINT_COUNT)) return regions;
  return simplifyRegions(closeGaps(regions, FRINGE_GAP_WIDTH * resolution), resolution, MAX_RING_POINT_COUNT);
}

/** Splits `part` into its large sloped planes, its silhouette without basins, and the floors of its basins. */
function createLayers({ faces, silhouette, bounds, isOpaque }: ProjectedPart, resolution: number): Layer[] {
  const levelFaces = faces.filter(({ normal }) => normal.z >= MIN_LEVEL_NORMAL_Z);
  const slopedFaces = faces.filter(
    ({ normal, isFlatShaded }) => isFlatShaded && normal.z < MIN_LEVEL_NORMAL_Z,
  );
  const facesByNormal = groupItems(slopedFaces, ({ normal }) =>
    normal.clone().multiplyScalar(100).round().toArray().join(),
  );
  const slopedPlanes = [...facesByNormal.values()]
    .map(unionFaces)
    .filter((regions) => sumBy(regions, getRegionArea) > MIN_FEATURE_AREA * resolution ** 2);
  const basins = unionFaces(levelFaces).flatMap((rim) => rim.holes);
  const layers = [...slopedPlanes, subtractShapes(silhouette, basins)].map((regions) => ({
    regions,
    height: bounds.max.z,
    isOpaque,
  }));
  if (basins.length === 0) return layers;
  const floorHeight = Math.min(...levelFaces.map((face) => face.height));
  return [...layers, { regions: intersectShapes(silhouette, basins), height: floorHeight, isOpaque }];
}

/** Outlines `layers` from the highest to the lowest. An opaque layer hides the lines below it. */
function traceVisibleLines(layers: Layer[], silhouette: Region[], resolution: number): Point[][] {
  const lines: Point[][] = [];
  let visibleRegions = offsetShapes(silhouette, -resolution);
  for (const { regions, isOpaque } of [...layers].sort((a, b) => b.height - a.height)) {
    if (visibleRegions.length === 0) break;
    lines.push(...clipPolylines(regions.flatMap(getRegionRings).map(closeRing), visibleRegions));
    if (isOpaque) visibleRegions = subtractShapes(visibleRegions, offsetShapes(regions, resolution));
  }
  return lines;
}

function getLineLength(line: Point[]): number {
  return line.slice(1).reduce((length, point, index) => length + getDistance(line[index], point), 0);
}

/**
 * Returns the longest `lines` that have at most `MAX_DETAIL_POINT_COUNT` points together. Lines of about the
 * same length form a pattern, such as tiles, which is dropped as a whole.
 */
function selectLongestLines(lines: Point[][]): Point[][] {
  let pointCount = 0;
  for (const line of [...lines].sort((a, b) => getLineLength(b) - getLineLength(a))) {
    pointCount += line.length;
    if (pointCount > MAX_DETAIL_POINT_COUNT) {
      return lines.filter((other) => getLineLength(other) > PATTERN_LENGTH_RATIO * getLineLength(line));
    }
  }
  return lines;
}

function traceDetailLines(parts: ProjectedPart[], silhouette: Region[], resolution: number): Point[][] {
  const layers = parts.flatMap((part) => createLayers(part, resolution));
  const lines = traceVisibleLines(layers, silhouette, resolution)
    .filter((line) => getLineLength(line) > MIN_LINE_LENGTH * resolution)
    .map((line) => simplifyPolyline(line, SIMPLIFICATION_TOLERANCE * resolution));
  return selectLongestLines(lines);
}

/** Returns the foliage region that makes `item` a single plant: roughly round, and most of its footprint. */
function findCrown({ footprint: { w, d }, category }: CatalogItem, foliage: Region[]): Region | undefined {
  if (!PLANT_CATEGORIES.includes(category) || Math.max(w / d, d / w) > MAX_CROWN_ASPECT_RATIO)
    return undefined;
  return foliage.find(
    (region) => isPointInRegion([0, 0], region) && getRegionArea(region) > MIN_CROWN_COVERAGE * w * d,
  );
}

/** Draws an item from above, with drafting marks or else its visible edges inside the silhouette. */
export function createPlanSymbol({ item, parts, planMarks }: BuiltItem): PlanSymbol {
  const resolution = RESOLUTION_RATIO * Math.sqrt(item.footprint.w * item.footprint.d);
  const projectedParts = parts.map(projectPart);
  const solidParts = projectedParts.filter((part) => !part.isFoliage);
  const foliage = createFoliageSilhouette(
    projectedParts.filter((part) => part.isFoliage),
    resolution,
  );
  const regions = createSilhouette(
    [...foliage, ...solidParts.flatMap((part) => part.silhouette)],
    resolution,
  );

  const crown = findCrown(item, foliage);
  if (crown) return { regions, detailLines: clipPolylines(createCrownMarks(crown.polygon), regions) };
  if (planMarks) return { regions, detailLines: createConventionalMarks(planMarks, item.footprint, regions) };

  const cutHeight = CUT_CATEGORIES.includes(item.category) ? CUT_HEIGHT : Infinity;
  const outlinedParts = solidParts.filter((part) => !part.isBackground && part.bounds.min.z < cutHeight);
  return { regions, detailLines: traceDetailLines(outlinedParts, regions, resolution) };
}
