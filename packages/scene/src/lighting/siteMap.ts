import {
  expandBounds,
  getBounds,
  getFloorGeometry,
  getFloorSolids,
  getGroundFloor,
  getObjectSize,
  getObjectVolume,
  getPolygonEdges,
  getRegionRings,
  getRoomCeilings,
  getSlabRegions,
  getTerrainHeight,
  type PlacedObject,
  isUpwardFace,
  type PlanSurface,
  type Point3,
  type Project,
  projectFace,
  toPlanPoint,
} from '@atrio/engine';
import { Box3 } from 'three';

import { BuildCache } from '../buildCache';
import { toEnginePoint } from '../coordinates';
import { getKnownObjects, transformItemPosition } from '../objects/objectPlacement';
import { paintContactShadow, visitSegment } from './gridPainting';
import { getLampPositions, type WindowLight } from './lightSources';
import { CHANNEL_COUNT, MAX_CHANNEL_VALUE, PlanGrid } from './planGrid';
import type { PlanMap } from './planMap';

/** Elevation of the highest roof, slab or ceiling within the map's range, or 0 under open sky. */
const COVER_CHANNEL = 0;
const GROUND_OCCLUSION_CHANNEL = 1;
/** Square root of the light that lamps and windows cast outdoors. */
const LAMP_CHANNEL = 2;
const LAMP_ELEVATION_CHANNEL = 3;

const MIN_CELL_SIZE = 0.2;
const MAX_CELLS_PER_SIDE = 320;
const MARGIN = 6;
/** The map grows in steps of this many meters, so that most edits leave its bounds unchanged. */
const BOUNDS_STEP = 2;
const WALL_OCCLUSION_DISTANCE = 1.3;
/** Objects and windows higher than this above the terrain neither shade nor light it. */
const MAX_GROUND_CLEARANCE = 1.5;
const MIN_SHADING_OBJECT_HEIGHT = 0.25;
const CONTACT_SHADOW = { channel: GROUND_OCCLUSION_CHANNEL, blurRadius: 0.45, strength: 0.7 };
/** Radius of a plant's shadow as a fraction of its width. */
const PLANT_SHADOW_RADIUS_RATIO = 0.95;
const LAMP_LIGHT = { radius: 5, strength: 1 };
const WINDOW_LIGHT = { radius: 4, strength: 0.75 };

class SiteGrid {
  readonly grid: PlanGrid;
  /** Represents this grid among the inputs of a `BuildCache`, which would otherwise compare its cells. */
  readonly revision = Symbol();

  constructor(private readonly bounds: Box3) {
    const planBounds = getBounds([toEnginePoint(bounds.min), toEnginePoint(bounds.max)]);
    this.grid = new PlanGrid(expandBounds(planBounds, MARGIN), MIN_CELL_SIZE, MAX_CELLS_PER_SIDE);
  }

  /** Stores `value`, from 0 to 1, unless the cell has a higher one. */
  raiseValue(index: number, value: number): void {
    const { values } = this.grid;
    if (value * MAX_CHANNEL_VALUE > values[index]) values[index] = value * MAX_CHANNEL_VALUE;
  }

  addCover({ region, getElevation }: PlanSurface): void {
    const { values, cellSize } = this.grid;
    const valueStep =
      this.encodeElevation(getElevation(cellSize, 0)) - this.encodeElevation(getElevation(0, 0));
    this.grid.visitRings(getRegionRings(region), (startOffset, endOffset, x, y) => {
      let value = this.encodeElevation(getElevation(x, y));
      for (let index = startOffset + COVER_CHANNEL; index < endOffset; index += CHANNEL_COUNT) {
        if (value > values[index]) values[index] = value;
        value += valueStep;
      }
    });
  }

  addLight(position: Point3, { radius, strength }: { radius: number; strength: number }): void {
    const { values } = this.grid;
    const peakValue = strength * MAX_CHANNEL_VALUE;
    const elevationValue = this.encodeElevation(position[2]);
    this.grid.visitDisc({ center: toPlanPoint(position), radius }, (offset, weight) => {
      const value = Math.sqrt(weight) * peakValue;
      if (value > values[offset + LAMP_CHANNEL]) values[offset + LAMP_CHANNEL] = value;
      if (elevationValue > values[offset + LAMP_ELEVATION_CHANNEL])
        values[offset + LAMP_ELEVATION_CHANNEL] = elevationValue;
    });
  }

  private encodeElevation(elevation: number): number {
    const { min, max } = this.bounds;
    return ((elevation - min.y) / (max.y - min.y)) * MAX_CHANNEL_VALUE;
  }
}

interface SiteLayer {
  /** Everything that `paintLayer` reads. */
  inputs: unknown;
  paintLayer: (site: SiteGrid) => void;
}

function getCoverLayer(project: Project): SiteLayer {
  const roofSolids = project.floors.flatMap((floor) =>
    getFloorSolids(project, floor.id).filter(({ layer }) => layer === 'roofs'),
  );
  const levelCovers = project.floors.flatMap((floor) => [
    ...getSlabRegions(project, floor.id).map((region) => ({ region, elevation: floor.elevation })),
    ...getRoomCeilings(project, floor).map(({ room, elevation }) => ({ region: room, elevation })),
  ]);
  return {
    inputs: [roofSolids, levelCovers.map(({ region, elevation }) => [getRegionRings(region), elevation])],
    paintLayer(site) {
      for (const { faces } of roofSolids)
        faces.filter(isUpwardFace).forEach((face) => site.addCover(projectFace(face)));
      for (const { region, elevation } of levelCovers)
        site.addCover({ region, getElevation: () => elevation });
    },
  };
}

/** The shade at the foot of the outer walls, and the light from their windows. */
function getFacadeLayer(project: Project, windowLights: WindowLight[]): SiteLayer {
  const { footprint } = getFloorGeometry(project, getGroundFloor(project).id);
  const lightPositions = windowLights
    .map(({ position }) => position)
    .filter((position) => isNearGround(project, position));
  return {
    inputs: [footprint, lightPositions],
    paintLayer(site) {
      for (const edge of footprint.flatMap(getRegionRings).flatMap(getPolygonEdges)) {
        visitSegment(site.grid, edge, WALL_OCCLUSION_DISTANCE, (offset, distance) =>
          site.raiseValue(offset + GROUND_OCCLUSION_CHANNEL, (1 - distance / WALL_OCCLUSION_DISTANCE) ** 2),
        );
      }
      for (const position of lightPositions) site.addLight(position, WINDOW_LIGHT);
    },
  };
}

function isNearGround(project: Project, position: Point3): boolean {
  return Math.abs(position[2] - getTerrainHeight(project, toPlanPoint(position))) < MAX_GROUND_CLEARANCE;
}

function paintObjectShadows(site: SiteGrid, project: Project, outdoorObjects: PlacedObject[]): void {
  for (const { object, item } of getKnownObjects(outdoorObjects)) {
    if (item.groundCut || item.footprint.h < MIN_SHADING_OBJECT_HEIGHT) continue;
    if (!isNearGround(project, transformItemPosition(project, object, [0, 0, 0]))) continue;
    if (item.traits.groundShadow === 'disc') {
      const radius = getObjectSize(object).width * PLANT_SHADOW_RADIUS_RATIO;
      site.grid.visitDisc({ center: [object.x, object.y], radius }, (offset, weight) =>
        site.raiseValue(offset + GROUND_OCCLUSION_CHANNEL, weight),
      );
    } else {
      paintContactShadow(site.grid, getObjectVolume(object), CONTACT_SHADOW);
    }
  }
}

function roundBounds({ min, max }: Box3): Box3 {
  return new Box3(
    min.clone().divideScalar(BOUNDS_STEP).round().multiplyScalar(BOUNDS_STEP).setY(min.y),
    max.clone().divideScalar(BOUNDS_STEP).round().multiplyScalar(BOUNDS_STEP).setY(max.y),
  );
}

interface SiteContents {
  /** Bounds of everything but the terrain. */
  bounds: Box3;
  outdoorObjects: PlacedObject[];
  windowLights: WindowLight[];
}

/** Bakes what outdoor shading needs: shelter from rain and snow, ground occlusion and lamp light. */
export function createSiteMap(
  project: Project,
  { bounds, outdoorObjects, windowLights }: SiteContents,
  cache = new BuildCache(),
): PlanMap {
  const objectLayer: SiteLayer = {
    inputs: [outdoorObjects, project.floors, project.terrainFeatures],
    paintLayer(site) {
      paintObjectShadows(site, project, outdoorObjects);
      for (const position of getLampPositions(project, outdoorObjects)) site.addLight(position, LAMP_LIGHT);
    },
  };
  const layers = [getFacadeLayer(project, windowLights), getCoverLayer(project), objectLayer];
  const siteBounds = roundBounds(bounds);

  // Each layer is painted over a copy of the one before, so an edit repaints only from the first layer that it changes.
  let site = cache.getValue('site/empty', siteBounds, () => new SiteGrid(siteBounds));
  for (const [index, { inputs, paintLayer }] of layers.entries()) {
    const lowerSite = site;
    site = cache.getValue(`site/${index}`, [lowerSite.revision, inputs], () => {
      const copy = new SiteGrid(siteBounds);
      copy.grid.values.set(lowerSite.grid.values);
      paintLayer(copy);
      return copy;
    });
  }
  return cache.getValue('site/map', site.revision, () => site.grid.createMap(bounds.min.y, bounds.max.y));
}
