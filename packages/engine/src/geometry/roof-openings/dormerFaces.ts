import { FIXTURE_APPEARANCES, resolveOpeningStyle, type DormerStyle } from '@atrio/catalog';

import type { Point, Point3 } from '../../foundation/math/point';
import { clipToHalfPlane, getRegionEdges, removeSpikes } from '../../foundation/math/regionEdges';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getDotProduct, getLeftNormal, scaleVector, subtractVectors } from '../../foundation/math/vector';
import { toPlanPoint, toPoint3 } from '../../foundation/math/vector3';
import { getOpeningParts } from '../opening-models/openingParts';
import { createShapeOutline } from '../opening-models/openingProfile';
import { placeFaces } from '../opening-models/openingSolids';
import { createSlabFaces, createTrimFaces } from '../roofs/coveringSolids';
import { createDormerShape, getDormerCells, type DormerCell, type DormerShape } from '../roofs/dormerShape';
import { getOpeningPoint, getOpeningRectangle } from '../roofs/openingSites';
import { mergeDormerCells, type RoofCut } from '../roofs/roofCuts';
import { getCreaseLines } from '../roofs/roofLines';
import { getSurfaceElevation, getUndersideElevation } from '../roofs/roofPlacement';
import type { Slope } from '../roofs/roofPlanes';
import { getFaceNormal } from '../solids/faces';
import { createExtrusion, createPrism } from '../solids/primitives';
import type { Face } from '../solids/solid';

interface Dormer extends RoofCut {
  style: DormerStyle;
  shape: DormerShape;
  /** The plane that the front stands on. */
  host: Slope;
  /** The parts of `hole`. */
  cells: DormerCell[];
  getSurface: (slope: Slope, point: Point) => number;
  getUnderside: (slope: Slope, point: Point) => number;
}

const OVERHANG = 0.14;
const WALL_THICKNESS = 0.1;
/** Walls reach this far into the dormer's roof, so that even their thin ends have a height. */
const ROOF_OVERLAP = 0.02;
/** Distances from the window to the sides of the front, the roof below and the ceiling above. */
const WINDOW_MARGINS = { side: 0.17, bottom: 0.14, top: 0.08 };
const LINING_ID = FIXTURE_APPEARANCES.whiteTrim.id;

/** Gives `claddingId` to those `faces` that do not look towards the inside of the dormer. */
function applyCladding(faces: Face[], claddingId: string, inward: Point): Face[] {
  return faces.map((face) => {
    const normal = getFaceNormal(face);
    const isOutside = Math.abs(normal[2]) < TOLERANCE && getDotProduct(toPlanPoint(normal), inward) < 0.5;
    return isOutside ? { ...face, materialId: claddingId } : face;
  });
}

function createRoofFaces({ opening, site, style, shape, host, cells, getSurface }: Dormer): Face[][] {
  const maxX = opening.width / 2 + OVERHANG * Math.min(1, 1 / shape.facets[0].slope ** 2);
  const area = getOpeningRectangle(opening, host, { minX: -maxX, maxX, minY: -OVERHANG });
  const visibleCells = getDormerCells(shape, area, getSurface);
  const ridges = style.roofShape === 'arch' ? [] : getCreaseLines(mergeDormerCells(visibleCells));
  return [
    ...mergeDormerCells([...visibleCells, ...cells]).map((plane) =>
      createSlabFaces(site.roof, plane, getRegionEdges(plane.region)),
    ),
    ...ridges.flatMap((line) => createTrimFaces(site.roof, line)),
  ];
}

/** The main roof is thicker than that of the dormer, so its covering continues over the back of the hole. */
function createCoverFaces({ site, cells, getSurface, getUnderside }: Dormer): Face[][] {
  return cells.flatMap(({ polygon, facet, host }) => {
    const outline = removeSpikes(
      clipToHalfPlane(polygon, (point) => getSurface(host, point) - getSurface(facet, point)),
    );
    if (outline.length === 0) return [];
    const [top, ...otherFaces] = createPrism({
      outline,
      bottom: (point) => getUnderside(facet, point) + ROOF_OVERLAP,
      top: (point) => getSurface(host, point),
      materialId: LINING_ID,
      topMaterialId: site.roof.roof.materialId,
    });
    return [
      [{ ...top, textureAxis: toPoint3(scaleVector(getLeftNormal(host.uphill), -1), 0) }, ...otherFaces],
    ];
  });
}

function createSideFaces(dormer: Dormer, sign: number): Face[][] {
  const { opening, style, shape, getUnderside } = dormer;
  const edges = [opening.width / 2, opening.width / 2 - WALL_THICKNESS].map((x) => sign * x);
  const area = getOpeningRectangle(opening, dormer.host, {
    minX: Math.min(...edges),
    maxX: Math.max(...edges),
    minY: WALL_THICKNESS,
  });
  return getDormerCells(shape, area, getUnderside).map(({ polygon, facet, host }) => {
    const faces = createPrism({
      outline: polygon,
      bottom: (point) => getUnderside(host, point),
      top: (point) => getUnderside(facet, point) + ROOF_OVERLAP,
      materialId: LINING_ID,
    });
    return applyCladding(faces, style.claddingId, scaleVector(getLeftNormal(dormer.host.uphill), sign));
  });
}

/** Returns the level board behind the window, which closes the cut through the thickness of the roof. */
function createSillFaces({ opening, host, cells, getSurface, getUnderside }: Dormer): Face[][] {
  const top = getSurface(host, opening.position);
  return cells
    .filter((cell) => cell.host === host)
    .map(({ polygon }) =>
      removeSpikes(clipToHalfPlane(polygon, (point) => top - getUnderside(host, point) - ROOF_OVERLAP)),
    )
    .filter((outline) => outline.length > 0)
    .map((outline) =>
      createPrism({ outline, bottom: (point) => getUnderside(host, point), top, materialId: LINING_ID }),
    );
}

/** Returns the ceiling along the front as [x, elevation], from right to left. */
function getCeilingLine({ opening, host, cells, getUnderside }: Dormer, right: Point): Point[] {
  const getOffset = (point: Point, axis: Point): number =>
    getDotProduct(subtractVectors(point, opening.position), axis);
  return cells
    .flatMap(({ polygon, facet }) =>
      polygon
        .filter((point) => getOffset(point, host.uphill) < TOLERANCE)
        .map((point): Point => [getOffset(point, right), getUnderside(facet, point)]),
    )
    .sort((a, b) => b[0] - a[0]);
}

function createFrontFaces(dormer: Dormer): Face[][] {
  const { opening, style, host, getSurface, getUnderside } = dormer;
  const right = scaleVector(getLeftNormal(host.uphill), -1);
  const ceilingLine = getCeilingLine(dormer, right);
  const windowStyle = resolveOpeningStyle({ kind: 'window', styleId: style.windowStyleId });
  const base = getSurface(host, opening.position);
  const crown = Math.max(...ceilingLine.map((point) => point[1]));
  const maxX = opening.width / 2 - WINDOW_MARGINS.side;
  const minY = base + WINDOW_MARGINS.bottom;
  const maxY = (windowStyle.shape === 'rectangle' ? base + opening.height : crown) - WINDOW_MARGINS.top;

  const bottom = getUnderside(host, opening.position);
  const outline: Point[] = [
    [-opening.width / 2, bottom],
    [opening.width / 2, bottom],
    ...ceilingLine.map(([x, y]): Point => [x, y + ROOF_OVERLAP]),
  ];
  const toVertex = ([x, elevation]: Point): Point3 =>
    toPoint3(getOpeningPoint(opening, host, [x, 0]), elevation);
  const wallFaces = createExtrusion({
    profile: removeSpikes(outline).map(toVertex),
    holes: [createShapeOutline(windowStyle.shape, { minX: -maxX, maxX, minY, maxY }).map(toVertex).reverse()],
    offset: toPoint3(scaleVector(host.uphill, WALL_THICKNESS), 0),
    materialId: LINING_ID,
  });
  const placement = {
    origin: getOpeningPoint(opening, host, [-maxX, WALL_THICKNESS / 2]),
    xAxis: right,
    depthAxis: host.uphill,
  };
  const parts = getOpeningParts(windowStyle, {
    width: 2 * maxX,
    height: maxY - minY,
    wallThickness: WALL_THICKNESS,
  });
  return [
    applyCladding(wallFaces, style.claddingId, host.uphill),
    ...parts.map((part) => placeFaces(part, placement, minY)),
  ];
}

export function createDormerFaces(cut: RoofCut, style: DormerStyle): Face[][] {
  const { roof, hosts } = cut.site;
  const shape = createDormerShape(cut.opening, style, hosts);
  const getUnderside: Dormer['getUnderside'] = (slope, point) => getUndersideElevation(roof, slope, point);
  const dormer: Dormer = {
    ...cut,
    style,
    shape,
    host: hosts[0],
    cells: getDormerCells(shape, getOpeningRectangle(cut.opening, hosts[0]), getUnderside),
    getSurface: (slope, point) => getSurfaceElevation(roof, slope, point),
    getUnderside,
  };
  return [
    ...createRoofFaces(dormer),
    ...createCoverFaces(dormer),
    ...[1, -1].flatMap((sign) => createSideFaces(dormer, sign)),
    ...createSillFaces(dormer),
    ...createFrontFaces(dormer),
  ];
}
