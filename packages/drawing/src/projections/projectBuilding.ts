import { FIXTURE_APPEARANCES } from '@atrio/catalog';
import {
  createRegionFace,
  divideInterval,
  getTerrainHeight,
  getUnitVector,
  type Project,
  type Region,
  runSubtask,
  type Solid,
  type Task,
  toPoint3,
} from '@atrio/engine';

import type { PolylinePrimitive, Primitive } from '../primitives/primitive';
import { type Box, type BuildingModel, rotateBox } from './buildingModel';
import { cutBuilding, cutGround } from './cuts';
import type { DepthBuffer } from './depthBuffer';
import { drawEdges } from './edgeLines';
import { drawSurfaces } from './surfaces';
import { toPlanPosition, type ViewPlane } from './viewPlane';
import { findVisibleFacets } from './visibleFacets';

/** A plane that is parallel to a side of the building's box. */
export interface BuildingPlane extends ViewPlane {
  /** Right angles from the model's x axis to `right`, counter-clockwise. */
  turnCount: number;
  /** True if the ground within the bounds is not flat. */
  isOnSlope?: boolean;
}

export interface Projection {
  primitives: Primitive[];
  /** The tints and patterns among `primitives`. */
  surfaces: Primitive[];
  /** The visible edges among `primitives`. */
  edges: PolylinePrimitive[];
  depthBuffer: DepthBuffer;
  /** The cut through the earth. */
  groundRegions: Region[];
}

// Lengths are in meters.
const GROUND_SIDE_MARGIN = 1.2;
const SLOPE_SIDE_MARGIN = 5;
const MIN_SLOPE_RISE = 0.4;
const GROUND_THICKNESS = 0.5;
const SKY_MARGIN = 0.1;
/** Distance of the cut's faces in front of the plane, so that they hide the edges that lie in it. */
const CAP_OFFSET = 0.01;
const GROUND_SAMPLE_COUNT = 40;
/** Spacing of the earth's hatching, as a multiple of `minHatchSpacing`. */
const EARTH_SPACING_RATIO = 1.5;
/** The progress at which each stage ends. */
const STAGE_ENDS = { cuts: 0.1, facets: 0.35, edges: 0.6 };

/** Returns the plane at `depth` whose bounds hold the building's `box` and the ground in front of it. */
export function createBuildingPlane(
  project: Project,
  { angle }: BuildingModel,
  box: Box,
  { turnCount, depth }: Pick<BuildingPlane, 'turnCount' | 'depth'>,
  sideMargin: number = GROUND_SIDE_MARGIN,
): BuildingPlane {
  const right = getUnitVector(angle + turnCount * 90);
  const { minX, maxX, minElevation, maxElevation } = rotateBox(box, turnCount);
  const span = { start: minX - sideMargin, end: maxX + sideMargin };
  const sampleSpacing = (span.end - span.start) / GROUND_SAMPLE_COUNT;
  const groundHeights = [span.start, ...divideInterval(span, sampleSpacing), span.end].map((x) =>
    getTerrainHeight(project, toPlanPosition(x, depth, right)),
  );
  const bounds = {
    minX: span.start,
    maxX: span.end,
    minY: Math.min(minElevation, ...groundHeights) - GROUND_THICKNESS,
    maxY: Math.max(maxElevation, ...groundHeights) + SKY_MARGIN,
  };
  const isOnSlope = Math.max(...groundHeights) - Math.min(...groundHeights) >= MIN_SLOPE_RISE;
  return { turnCount, right, depth, bounds, isOnSlope };
}

/** Like `createBuildingPlane`. On a slope the bounds reach past the banks around the building to the natural ground. */
export function createSectionPlane(
  project: Project,
  model: BuildingModel,
  box: Box,
  position: Pick<BuildingPlane, 'turnCount' | 'depth'>,
): BuildingPlane {
  const widePlane = createBuildingPlane(project, model, box, position, SLOPE_SIDE_MARGIN);
  return widePlane.isOnSlope ? widePlane : createBuildingPlane(project, model, box, position);
}

function createCap(regions: Region[], { right, depth }: ViewPlane): Solid {
  const faces = regions.map((region) =>
    createRegionFace(region, FIXTURE_APPEARANCES.wallCap.id, ([x, elevation]) =>
      toPoint3(toPlanPosition(x, depth - CAP_OFFSET, right), elevation),
    ),
  );
  return { elementId: 'cap', layer: 'hatching', faces };
}

/** Draws the cut along `plane` and what is visible beyond it. Hatch lines are at least `minHatchSpacing` apart. */
export function* projectBuilding(
  model: BuildingModel,
  plane: BuildingPlane,
  minHatchSpacing: number,
): Task<Projection> {
  const solids = model.solids.map(({ solid, box }) => ({ solid, box: rotateBox(box, plane.turnCount) }));
  const cutSolids = solids
    .filter(({ box }) => box.minY < plane.depth && box.maxY > plane.depth)
    .map(({ solid }) => solid);
  yield 0;
  const ground = yield* runSubtask(
    cutGround(model.terrain, plane, minHatchSpacing * EARTH_SPACING_RATIO),
    0,
    0,
  );
  const building = yield* runSubtask(cutBuilding(cutSolids, plane), 0, STAGE_ENDS.cuts);

  const cap = createCap([...ground.regions, ...building.regions], plane);
  const facetTask = findVisibleFacets(solids, model.terrain, cap, plane);
  const visibleFacets = yield* runSubtask(facetTask, STAGE_ENDS.cuts, STAGE_ENDS.facets);
  const edges = yield* runSubtask(
    drawEdges(visibleFacets, plane.bounds),
    STAGE_ENDS.facets,
    STAGE_ENDS.edges,
  );
  const surfaces = yield* runSubtask(
    drawSurfaces(visibleFacets.facets, minHatchSpacing),
    STAGE_ENDS.edges,
    1,
  );
  return {
    primitives: surfaces.concat(edges, ground.primitives, building.primitives),
    surfaces,
    edges,
    depthBuffer: visibleFacets.depthBuffer,
    groundRegions: ground.regions,
  };
}
