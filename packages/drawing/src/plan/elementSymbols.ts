import {
  getBaseUnitVolumes,
  getBounds,
  getFloorKitchenLayouts,
  getVolumeOutline,
  groupItems,
  type Bounds,
  type ElementKind,
  type Project,
} from '@atrio/engine';

import type { Primitive } from '../primitives/primitive';
import { getPrimitiveBounds } from '../primitives/primitiveBounds';
import type { PlanOptions } from './planOptions';
import { drawDividers } from './symbols/dividerSymbols';
import { drawElevators } from './symbols/elevatorSymbols';
import { drawKitchenRuns } from './symbols/kitchenSymbols';
import { drawHeadroomLines } from './symbols/headroomSymbols';
import { drawLevelChanges } from './symbols/levelSymbols';
import {
  drawFloorCoverings,
  drawPlinths,
  drawRaisedObjects,
  getFurnitureBounds,
} from './symbols/objectSymbols';
import { drawOpenings, getDoorBounds } from './symbols/openingSymbols';
import { drawPlots } from './symbols/plotSymbols';
import { drawRamps } from './symbols/rampSymbols';
import { drawRoofOpenings } from './symbols/roofOpeningSymbols';
import { drawRoofPlan, drawRoofs } from './symbols/roofSymbols';
import { drawStairs } from './symbols/stairSymbols';
import { drawTerrain } from './symbols/terrainSymbols';
import { drawFlooring, drawWalls } from './wallPrimitives';

/** The order in which symbols are painted, from the bottom. */
export const PAINT_LEVELS = [
  'terrain',
  'plinths',
  'flooring',
  'coverings',
  'dividers',
  'ramps',
  'kitchenRuns',
  'furniture',
  'stairs',
  'eaves',
  'walls',
  'openings',
  'roofs',
] as const;

export type SymbolSet = Partial<Record<(typeof PAINT_LEVELS)[number], Primitive[]>>;

interface ElementSymbols {
  /** Returns the symbols of all elements of the kind on a floor, by paint level. */
  drawSymbols: (project: Project, floorId: string, options: PlanOptions) => SymbolSet;
  /** Returns the areas that labels avoid. */
  getLabelObstacles: ((project: Project, floorId: string, symbols: Primitive[][]) => Bounds[]) | null;
}

function getSymbolBounds(_project: Project, _floorId: string, symbols: Primitive[][]): Bounds[] {
  const groups = [...groupItems(symbols.flat(), (symbol) => symbol.elementId).values()];
  return groups.flatMap((group) => getPrimitiveBounds(group) ?? []);
}

export const ELEMENT_SYMBOLS: Record<ElementKind, ElementSymbols> = {
  wall: {
    drawSymbols: (project, floorId) => ({ walls: drawWalls(project, floorId) }),
    getLabelObstacles: null,
  },
  divider: {
    drawSymbols: (project, floorId) => ({ dividers: drawDividers(project, floorId) }),
    getLabelObstacles: null,
  },
  room: {
    drawSymbols: (project, floorId) => ({
      flooring: drawFlooring(project, floorId),
      dividers: drawLevelChanges(project, floorId),
    }),
    getLabelObstacles: null,
  },
  opening: {
    drawSymbols: (project, floorId) => ({ openings: drawOpenings(project, floorId) }),
    getLabelObstacles: (project, floorId) => getDoorBounds(project, floorId),
  },
  stair: {
    drawSymbols: (project, floorId, options) => ({ stairs: drawStairs(project, floorId, options) }),
    getLabelObstacles: getSymbolBounds,
  },
  ramp: {
    drawSymbols: (project, floorId, options) => ({ ramps: drawRamps(project, floorId, options) }),
    getLabelObstacles: getSymbolBounds,
  },
  elevator: {
    drawSymbols: (project, floorId) => ({ stairs: drawElevators(project, floorId) }),
    getLabelObstacles: getSymbolBounds,
  },
  roof: {
    drawSymbols: (project, floorId, options) => {
      const roofs = options.showsRoofPlan ? drawRoofPlan(project, floorId, options) : [];
      return roofs.length > 0
        ? { roofs }
        : { eaves: drawRoofs(project, floorId).concat(drawHeadroomLines(project, floorId, options)) };
    },
    getLabelObstacles: null,
  },
  roofOpening: {
    drawSymbols: (project, floorId, { showsRoofPlan }) => ({
      roofs: showsRoofPlan ? [] : drawRoofOpenings(project, floorId, false),
    }),
    getLabelObstacles: null,
  },
  terrainFeature: {
    drawSymbols: (project, floorId, options) => ({ terrain: drawTerrain(project, floorId, options) }),
    getLabelObstacles: null,
  },
  plot: {
    drawSymbols: (project, floorId, options) => ({ dividers: drawPlots(project, floorId, options) }),
    getLabelObstacles: null,
  },
  kitchenRun: {
    drawSymbols: (project, floorId) => ({ kitchenRuns: drawKitchenRuns(project, floorId) }),
    getLabelObstacles: (project, floorId) =>
      getFloorKitchenLayouts(project, floorId)
        .flatMap(getBaseUnitVolumes)
        .map((volume) => getBounds(getVolumeOutline(volume))),
  },
  object: {
    drawSymbols: (project, floorId, options) => ({
      plinths: drawPlinths(project, floorId, options),
      coverings: drawFloorCoverings(project, floorId, options),
      furniture: drawRaisedObjects(project, floorId, options),
    }),
    getLabelObstacles: (project, floorId) => getFurnitureBounds(project, floorId),
  },
  // These are laid out with the labels, by `drawAnnotations`.
  note: { drawSymbols: () => ({}), getLabelObstacles: null },
  dimension: { drawSymbols: () => ({}), getLabelObstacles: null },
};
