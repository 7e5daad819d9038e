import { memoizeByValue } from '../../foundation/caches/valueCache';
import { doBoundsIntersect, getBounds, isPointInBounds } from '../../foundation/math/bounds';
import { subtractShapes, toRegion, type Shape } from '../../foundation/math/clipping';
import type { Bounds, Point, Region } from '../../foundation/math/point';
import { createPointLookup } from '../../foundation/math/pointLookup';
import { getPolygonDistance, isPointInAnyRegion } from '../../foundation/math/polygon';
import { removeSlivers } from '../../foundation/math/regionEdges';
import { interpolateValue } from '../../foundation/math/scalar';
import { offsetPoint } from '../../foundation/math/vector';
import { SLAB_THICKNESS } from '../../model/schemas/floorSchema';
import type { TerrainFeature } from '../../model/schemas/terrainFeatureSchema';
import { createFeatureAxis, getDownhillVector } from './featureAxis';
import type { GroundMesh } from './groundMesh';
import { getRampDestinations } from './rampDestinations';
import type { HeightField } from './relief';
import { CONCRETE_MATERIAL_ID, getTerrainMaterialId, SOIL_MATERIAL_ID } from './terrainKinds';
import type { TerrainSite } from './terrainSite';

type CutSource =
  { type: 'foundation'; floorId: string } | { type: 'pit' } | { type: 'feature'; feature: TerrainFeature };

/** An area in which a surface with vertical sides replaces the lawn. No two cuts overlap. */
export interface TerrainCut {
  source: CutSource;
  regions: Region[];
  bounds: Bounds;
  getHeight: HeightField;
  /** Set for an access ramp. */
  downhill?: Point;
  /** Set for paving, which follows the ground. Any other cut is one plane. */
  mesh?: GroundMesh;
}

export type CutQuery = (point: Point) => TerrainCut | undefined;

interface LevelCut {
  source: CutSource;
  shape: Shape;
  elevation: number;
}

/** A ramp that is drawn up to this many meters short of its destination is lengthened to reach it. */
const MAX_RAMP_GAP = 0.6;
/** Keeps the bottom of a pit from being coplanar with the object in it. */
const PIT_CLEARANCE = 0.03;

export function getCutMaterialIds({ source }: TerrainCut): { surfaceId: string; sideId: string } {
  if (source.type !== 'feature') return { surfaceId: CONCRETE_MATERIAL_ID, sideId: CONCRETE_MATERIAL_ID };
  return {
    surfaceId: getTerrainMaterialId(source.feature),
    sideId: source.feature.kind === 'excavation' ? SOIL_MATERIAL_ID : CONCRETE_MATERIAL_ID,
  };
}

export function createCutQuery(cuts: TerrainCut[]): CutQuery {
  const findCutsNear = createPointLookup(cuts, (cut) => cut.bounds);
  return (point) =>
    findCutsNear(point).find(
      (cut) => isPointInBounds(point, cut.bounds) && isPointInAnyRegion(point, cut.regions),
    );
}

const subtractOccupiedRegions = memoizeByValue((shape: Shape, occupiedRegions: Region[]) =>
  removeSlivers(subtractShapes([shape], occupiedRegions)),
);

/** Returns the part of `shape` that none of `cuts` occupies. The regions keep their identity until a nearby cut changes. */
export function getFreeArea(shape: Shape, cuts: TerrainCut[]): Pick<TerrainCut, 'regions' | 'bounds'> {
  const bounds = getBounds(toRegion(shape).polygon);
  const occupiedRegions = cuts
    .filter((cut) => doBoundsIntersect(cut.bounds, bounds))
    .flatMap((cut) => cut.regions);
  return { regions: subtractOccupiedRegions(shape, occupiedRegions), bounds };
}

function extendToDestination(polygon: Point[], downhill: Point, destinations: Point[][]): Point[] {
  const { length, getDescentRatio } = createFeatureAxis(polygon, downhill);
  const isAtLowEnd = (point: Point): boolean => (1 - getDescentRatio(point)) * length < MAX_RAMP_GAP;
  const isWithinReach = polygon.filter(isAtLowEnd).some((point) =>
    destinations.some((destination) => {
      const distance = getPolygonDistance(point, destination);
      return distance > 0 && distance < MAX_RAMP_GAP;
    }),
  );
  if (!isWithinReach) return polygon;
  return polygon.map((point) => (isAtLowEnd(point) ? offsetPoint(point, downhill, MAX_RAMP_GAP) : point));
}

/** A ramp descends from the ground at its upper end to its depth, which it reaches at the building's face. */
function createRampCut(
  feature: TerrainFeature,
  destinations: Point[][],
  cuts: TerrainCut[],
  getGroundHeight: HeightField,
): TerrainCut {
  const downhill = getDownhillVector(feature, destinations);
  const area = getFreeArea(extendToDestination(feature.polygon, downhill, destinations), cuts);
  const corners = area.regions.flatMap((region) => region.polygon);
  const { length, getDescentRatio } = createFeatureAxis(corners, downhill);
  const upperCorners = corners.filter((corner) => getDescentRatio(corner) * length < MAX_RAMP_GAP);
  const upperElevation = Math.min(...upperCorners.map(getGroundHeight));
  return {
    ...area,
    downhill,
    source: { type: 'feature', feature },
    getHeight: (point) => interpolateValue(upperElevation, -feature.depthOrHeight, getDescentRatio(point)),
  };
}

/** A basement's depth is measured from level 0, and an excavation's from the ground at its lowest corner. */
function toLevelCut(feature: TerrainFeature, getGroundHeight: HeightField): LevelCut {
  const datum = feature.kind === 'basement' ? 0 : Math.min(...feature.polygon.map(getGroundHeight));
  return {
    source: { type: 'feature', feature },
    shape: feature.polygon,
    elevation: datum - feature.depthOrHeight,
  };
}

function getStructureCuts(
  { foundations, sunkenFloors, pits }: TerrainSite,
  getGroundHeight: HeightField,
): LevelCut[] {
  const sunkenPits = pits.filter(({ polygon, bottomElevation }) =>
    polygon.some((point) => getGroundHeight(point) > bottomElevation),
  );
  return [
    ...foundations.concat(sunkenFloors).map(({ floorId, region, elevation }): LevelCut => ({
      source: { type: 'foundation', floorId },
      shape: region,
      elevation: elevation - SLAB_THICKNESS,
    })),
    ...sunkenPits.map(({ polygon, bottomElevation }): LevelCut => ({
      source: { type: 'pit' },
      shape: polygon,
      elevation: bottomElevation - PIT_CLEARANCE,
    })),
  ];
}

/** Where cuts overlap, buildings and pools take precedence, then ramps, and otherwise the deepest cut. */
export function createTerrainCuts(
  features: TerrainFeature[],
  site: TerrainSite,
  getGroundHeight: HeightField,
): TerrainCut[] {
  const cuts: TerrainCut[] = [];
  const addLevelCuts = (levelCuts: LevelCut[]): void => {
    for (const { source, shape, elevation } of levelCuts.sort((a, b) => a.elevation - b.elevation)) {
      cuts.push({ ...getFreeArea(shape, cuts), source, getHeight: () => elevation });
    }
  };

  addLevelCuts(getStructureCuts(site, getGroundHeight));
  const destinations = getRampDestinations(features, site).map(({ polygon }) => polygon);
  for (const ramp of features.filter(({ kind }) => kind === 'accessRamp')) {
    cuts.push(createRampCut(ramp, destinations, cuts, getGroundHeight));
  }
  const levelFeatures = features.filter(({ kind }) => kind === 'excavation' || kind === 'basement');
  // Reversed, so that the latest feature takes precedence among those at the same elevation.
  addLevelCuts(levelFeatures.map((feature) => toLevelCut(feature, getGroundHeight)).reverse());
  return cuts;
}
