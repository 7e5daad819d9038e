import { toRegion, type Shape } from '../../foundation/math/clipping';
import type { Point, Point3 } from '../../foundation/math/point';
import { createRectangle } from '../../foundation/math/polygon';
import { getUnitVector } from '../../foundation/math/vector';
import {
  getCrossProduct3,
  getDotProduct3,
  normalizeVector3,
  offsetPoint3,
  scaleVector3,
  subtractVectors3,
} from '../../foundation/math/vector3';
import { createRegionFace, getFaceNormal, getFaceRings, reverseFace } from './faces';
import type { Face } from './solid';

/** A constant elevation, or a plane given as the elevation at each plan point. */
type Elevation = number | ((point: Point) => number);

export interface PrismOptions {
  outline: Shape;
  bottom: Elevation;
  top: Elevation;
  materialId: string;
  topMaterialId?: string;
  bottomMaterialId?: string;
}

interface ExtrusionOptions {
  /** A planar ring in either orientation. */
  profile: Point3[];
  /** Rings in the plane of `profile`, in the opposite orientation. */
  holes?: Point3[][];
  offset: Point3;
  materialId: string;
}

interface BeamOptions {
  start: Point3;
  end: Point3;
  /** Extent of the cross-section along `widthAxis`. */
  width: number;
  height: number;
  /** A unit vector perpendicular to the beam. Defaults to the horizontal one, or +x for a vertical beam. */
  widthAxis?: Point3;
  materialId: string;
}

interface CylinderOptions {
  start: Point3;
  end: Point3;
  radius: number;
  segmentCount?: number;
  materialId: string;
}

const DEFAULT_SEGMENT_COUNT = 10;

/**
 * Returns `end`, the reverse of `start`, and the quads that connect their corresponding vertices.
 * The normals of `start` and `end` both point from `start` to `end`.
 */
export function createLoft(start: Face, end: Face, materialId: string, textureAxis?: Point3): Face[] {
  const faces = [end, reverseFace(start)];
  const endRings = getFaceRings(end);
  getFaceRings(start).forEach((startRing, ringIndex) => {
    const endRing = endRings[ringIndex];
    startRing.forEach((vertex, index) => {
      const nextIndex = (index + 1) % startRing.length;
      const vertices = [vertex, startRing[nextIndex], endRing[nextIndex], endRing[index]];
      faces.push({ materialId, vertices, textureAxis });
    });
  });
  return faces;
}

function createVertexMapper(elevation: Elevation): (point: Point) => Point3 {
  return (point) => [point[0], point[1], typeof elevation === 'number' ? elevation : elevation(point)];
}

/** Returns the faces of a solid with vertical sides: the top, the bottom, then the sides. */
export function createPrism(options: PrismOptions): Face[] {
  const {
    outline,
    bottom,
    top,
    materialId,
    topMaterialId = materialId,
    bottomMaterialId = materialId,
  } = options;
  const region = toRegion(outline);
  return createLoft(
    createRegionFace(region, bottomMaterialId, createVertexMapper(bottom)),
    createRegionFace(region, topMaterialId, createVertexMapper(top)),
    materialId,
  );
}

/** Returns the faces of the solid that `profile` sweeps along `offset`. */
export function createExtrusion({ profile, holes, offset, materialId }: ExtrusionOptions): Face[] {
  const face: Face = { materialId, vertices: profile, holes };
  const start = getDotProduct3(getFaceNormal(face), offset) > 0 ? face : reverseFace(face);
  const [vertices, ...endHoles] = getFaceRings(start).map((ring) =>
    ring.map((vertex) => offsetPoint3(vertex, offset, 1)),
  );
  return createLoft(start, { materialId, vertices, holes: endHoles }, materialId);
}

/** Converts the points of a cross-section to vectors perpendicular to the unit vector `axis`. */
function orientSection(section: Point[], axis: Point3, widthAxis?: Point3): Point3[] {
  const isVertical = axis[0] === 0 && axis[1] === 0;
  const uAxis = widthAxis ?? normalizeVector3(isVertical ? [1, 0, 0] : [-axis[1], axis[0], 0]);
  const vAxis = getCrossProduct3(axis, uAxis);
  return section.map((point) => offsetPoint3(scaleVector3(uAxis, point[0]), vAxis, point[1]));
}

/** Returns the faces of a rectangular member centered on `start`–`end`, with its texture along its length. */
export function createBeam({ start, end, width, height, widthAxis, materialId }: BeamOptions): Face[] {
  const axis = normalizeVector3(subtractVectors3(end, start));
  const offsets = orientSection(createRectangle([0, 0], width, height), axis, widthAxis);
  const createCap = (center: Point3): Face => ({
    materialId,
    vertices: offsets.map((offset) => offsetPoint3(center, offset, 1)),
  });
  return createLoft(createCap(start), createCap(end), materialId, axis);
}

/** Returns the faces of a smooth-shaded cylinder: the two caps, then the facets. */
export function createCylinder(options: CylinderOptions): Face[] {
  const { start, end, radius, segmentCount = DEFAULT_SEGMENT_COUNT, materialId } = options;
  const axis = normalizeVector3(subtractVectors3(end, start));
  const circle = Array.from({ length: segmentCount }, (_, index) =>
    getUnitVector((360 * index) / segmentCount),
  );
  const normals = orientSection(circle, axis);
  const createCap = (center: Point3): Face => ({
    materialId,
    vertices: normals.map((normal) => offsetPoint3(center, normal, radius)),
  });
  const faces = createLoft(createCap(start), createCap(end), materialId, axis);
  faces.slice(-segmentCount).forEach((facet, index) => {
    const nextNormal = normals[(index + 1) % segmentCount];
    facet.normals = [normals[index], nextNormal, nextNormal, normals[index]];
  });
  return faces;
}
