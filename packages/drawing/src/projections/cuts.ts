import { FIXTURE_APPEARANCES } from '@atrio/catalog';
import {
  type Bounds,
  expandBounds,
  flatMapInSteps,
  getBoundsCorners,
  getRegionEdges,
  groupItems,
  interpolatePoint,
  intersectShapes,
  isPointInBounds,
  type Layer,
  offsetShapes,
  type Point3,
  type Region,
  removeSlivers,
  type Shape,
  type Solid,
  type Task,
  TOLERANCE,
} from '@atrio/engine';

import type { PolygonPrimitive, Primitive } from '../primitives/primitive';
import { cutSolid } from './cutSolid';
import { drawHatching } from '../primitives/hatching';
import type { CutPlane, ViewPlane } from './viewPlane';

interface Cut {
  regions: Region[];
  primitives: Primitive[];
}

type CutStyle = Pick<PolygonPrimitive, 'fill' | 'lineWeight'>;

const STRUCTURE_STYLE: CutStyle = { fill: 'layer', lineWeight: 'medium' };
const JOINERY_STYLE: CutStyle = { fill: 'background', lineWeight: 'thin' };
const CUT_STYLES: Partial<Record<Layer, CutStyle>> = {
  doors: JOINERY_STYLE,
  windows: JOINERY_STYLE,
  drainage: JOINERY_STYLE,
  railings: JOINERY_STYLE,
  objects: { fill: { materialId: FIXTURE_APPEARANCES.wallCap.id }, lineWeight: 'medium' },
};
const EARTH_FILL = { materialId: FIXTURE_APPEARANCES.slab.id };
const EARTH_HATCH_ANGLE = 45;

/** Returns the union of `shapes`, closed across the cracks that rounding leaves between adjacent solids. */
function* joinShapes(shapes: Shape[]): Task<Region[]> {
  const expandedRegions = offsetShapes(shapes, TOLERANCE);
  yield 1;
  return removeSlivers(offsetShapes(expandedRegions, -TOLERANCE));
}

function drawRegions(regions: Region[], layer: Layer, style: CutStyle): Primitive[] {
  return regions.map(({ polygon, holes }) => ({ type: 'polygon', layer, points: polygon, holes, ...style }));
}

/** Returns the filled cut through `solids`, joined by layer. */
export function* cutBuilding(solids: Solid[], plane: CutPlane): Task<Cut> {
  const solidCuts = yield* flatMapInSteps(solids, (solid) => [
    { layer: solid.layer, ...cutSolid(solid, plane) },
  ]);
  const cut: Cut = { regions: [], primitives: [] };
  for (const [layer, layerCuts] of groupItems(solidCuts, (solidCut) => solidCut.layer)) {
    const regions = yield* joinShapes(layerCuts.flatMap(({ shapes }) => shapes));
    const lines = layerCuts
      .flatMap(({ openPaths }) => openPaths)
      .map((points): Primitive => ({ type: 'polyline', layer, points, lineWeight: 'medium' }));
    cut.regions = cut.regions.concat(regions);
    cut.primitives = cut.primitives.concat(
      lines,
      drawRegions(regions, layer, CUT_STYLES[layer] ?? STRUCTURE_STYLE),
    );
    yield 1;
  }
  return cut;
}

/** Returns the filled cut through `solids` at `elevation`, in plan coordinates. */
export function cutHorizontally(solids: Solid[], elevation: number): Task<Cut> {
  // After a quarter turn about the x axis, the view towards the north is the view from above.
  const rotateRing = (ring: Point3[]): Point3[] => ring.map((point) => [point[0], -point[2], point[1]]);
  const rotatedSolids = solids.map((solid) => ({
    ...solid,
    faces: solid.faces.map(({ materialId, vertices, holes }) => ({
      materialId,
      vertices: rotateRing(vertices),
      holes: holes?.map(rotateRing),
    })),
  }));
  return cutBuilding(rotatedSolids, { right: [1, 0], depth: -elevation });
}

function drawGroundLine(regions: Region[], bounds: Bounds): Primitive[] {
  const interior = expandBounds(bounds, -TOLERANCE);
  return regions
    .flatMap(getRegionEdges)
    .filter(([start, end]) => isPointInBounds(interpolatePoint(start, end, 0.5), interior))
    .map((edge) => ({ type: 'polyline', layer: 'terrain', points: [...edge], lineWeight: 'heavy' }));
}

/** Returns the hatched cut through the earth, with the ground line along its top. */
export function* cutGround(terrain: Solid, plane: ViewPlane, hatchSpacing: number): Task<Cut> {
  const regions = intersectShapes(yield* joinShapes(cutSolid(terrain, plane).shapes), [
    getBoundsCorners(plane.bounds),
  ]);
  const primitives = [
    ...drawRegions(regions, 'hatching', { fill: EARTH_FILL }),
    ...drawHatching(regions, { angle: EARTH_HATCH_ANGLE, spacing: hatchSpacing }),
    ...drawGroundLine(regions, plane.bounds),
  ];
  return { regions, primitives };
}
