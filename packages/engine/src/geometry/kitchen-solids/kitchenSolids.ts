import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { subtractShapes } from '../../foundation/math/clipping';
import type { Point } from '../../foundation/math/point';
import { getFloorEntities } from '../../model/queries/entities';
import { getFloor } from '../../model/queries/floorQueries';
import type { KitchenRun } from '../../model/schemas/kitchenRunSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { BASE_UNIT_DEPTH, hasHob, WORKTOP_HEIGHT, type KitchenUnit } from '../kitchen-runs/baseUnits';
import {
  getKitchenLayout,
  getKitchenRunAnchor,
  SPLASHBACK_THICKNESS,
  WALL_UNIT_DEPTH,
  WALL_UNIT_HEIGHTS,
  type KitchenLayout,
} from '../kitchen-runs/kitchenLayout';
import { getWorktopRegions } from '../kitchen-runs/kitchenQueries';
import { getSpanOutline, type KitchenSpan } from '../kitchen-runs/kitchenSpans';
import { createUnitBox, createUnitPrism, type Extent, type Part } from '../kitchen-runs/unitFrame';
import { getSinkBowls } from '../kitchen-runs/worktopInserts';
import { getBaseHeight } from '../object-placement/baseHeight';
import { getCeilingHeightAt } from '../object-placement/ceilingHeight';
import type { Solid } from '../solids/solid';
import {
  createDishwasher,
  createHob,
  createHood,
  createOven,
  createSink,
  SINK_HOLE_MARGIN,
} from './applianceParts';
import {
  createCarcass,
  createDoorFronts,
  createDrawerFront,
  createFront,
  FRONT_THICKNESS,
  getFrontExtent,
  getShadeId,
  SHADES,
  type FrontPlane,
} from './frontParts';

const PLINTH_HEIGHT = 0.11;
const CORNICE_SIZE = 0.025;
const PLINTH_DEPTH = 0.53;
const WORKTOP_HEIGHTS: Extent = [WORKTOP_HEIGHT - 0.035, WORKTOP_HEIGHT];
const FRONT_HEIGHTS: Extent = [PLINTH_HEIGHT, WORKTOP_HEIGHTS[0]];
const DRAWER_HEIGHTS: Extent[] = [
  [PLINTH_HEIGHT, 0.41],
  [0.41, 0.71],
  [0.71, WORKTOP_HEIGHTS[0]],
];
const OVEN_HEIGHTS: Extent = [0.265, WORKTOP_HEIGHTS[0] - 0.003];
/** From the top of a base door, or the bottom of a wall door, to the center of its handle. */
const HANDLE_MARGIN = 0.14;

function createUnitFronts(plane: FrontPlane, unit: KitchenUnit, index: number): Part[] {
  const along = getFrontExtent(unit, plane);
  const area = { along, up: FRONT_HEIGHTS };
  const createDoors = (handleIndex: number): Part[] =>
    createDoorFronts(plane, area, FRONT_HEIGHTS[1] - HANDLE_MARGIN, handleIndex);
  switch (unit.kind) {
    case 'cupboard':
    case 'sink':
      return createDoors(index % 2);
    case 'corner':
      // Its two doors fold as one, with one handle.
      return unit.startMiter ? createDoors(1) : createFront(plane, area);
    case 'filler':
      return [
        createUnitBox(
          plane,
          { ...area, out: [plane.depth - FRONT_THICKNESS, plane.depth] },
          plane.run.frontMaterialId,
        ),
      ];
    case 'drawers':
    case 'hob':
      return DRAWER_HEIGHTS.flatMap((up) => createDrawerFront(plane, { along, up }));
    case 'oven':
    case 'hobAndOven':
      return [
        ...createFront(plane, { along, up: [PLINTH_HEIGHT, OVEN_HEIGHTS[0]] }),
        ...createOven(plane, along, OVEN_HEIGHTS),
      ];
    case 'dishwasher':
      return createDishwasher(plane, along, [PLINTH_HEIGHT, OVEN_HEIGHTS[1]]);
  }
}

function getSinkHoles(unit: KitchenUnit): Point[][] {
  return unit.kind === 'sink' ? getSinkBowls(unit, SINK_HOLE_MARGIN) : [];
}

function createBaseUnitParts(plane: FrontPlane, unit: KitchenUnit, index: number): Part[] {
  return [
    createCarcass(plane, unit, FRONT_HEIGHTS, getSinkHoles(unit)),
    ...createUnitFronts(plane, unit, index),
    ...(unit.kind === 'sink' ? createSink(plane, unit) : []),
    ...(hasHob(unit) ? createHob(plane, unit) : []),
  ];
}

function createWallUnitParts(plane: FrontPlane, unit: KitchenSpan, index: number): Part[] {
  const up: Extent = [WALL_UNIT_HEIGHTS.start, WALL_UNIT_HEIGHTS.end - CORNICE_SIZE];
  const corniceDepth = plane.depth + (plane.run.frontStyle === 'shaker' ? CORNICE_SIZE : 0);
  // A handle in a corner would strike the other door.
  const handleIndex = unit.startMiter || unit.endMiter ? Math.sign(unit.startMiter) : index % 2;
  return [
    createCarcass(plane, unit, up),
    createUnitPrism(
      plane,
      getSpanOutline(unit, corniceDepth),
      [up[1], up[1] + CORNICE_SIZE],
      plane.run.frontMaterialId,
    ),
    ...createDoorFronts(
      plane,
      { along: getFrontExtent(unit, plane), up },
      up[0] + HANDLE_MARGIN,
      handleIndex,
    ),
  ];
}

const buildKitchenSolids = memoizeByReference(
  (layout: KitchenLayout, run: KitchenRun, elevation: number, ceilingHeight: number): Solid[] => {
    const { worktopMaterialId, splashbackMaterialId } = run;
    const createSolids = (parts: Part[], wall?: Wall): Solid[] =>
      parts.map((faces) => ({ elementId: run.id, layer: 'objects', faces, hostWallId: wall?.id }));
    const worktops = subtractShapes(getWorktopRegions(layout), layout.units.flatMap(getSinkHoles));
    return [
      ...createSolids([
        ...layout.baseSpans.map((span) =>
          createUnitPrism(
            { elevation },
            getSpanOutline(span, PLINTH_DEPTH),
            [0, PLINTH_HEIGHT],
            getShadeId(run, SHADES.gap),
          ),
        ),
        ...layout.units.flatMap((unit, index) =>
          createBaseUnitParts({ leg: unit.leg, elevation, run, depth: BASE_UNIT_DEPTH }, unit, index),
        ),
        ...worktops.map((region) =>
          createUnitPrism({ elevation }, region, WORKTOP_HEIGHTS, worktopMaterialId),
        ),
      ]),
      ...layout.wallUnits.flatMap((unit, index) =>
        createSolids(
          createWallUnitParts({ leg: unit.leg, elevation, run, depth: WALL_UNIT_DEPTH }, unit, index),
          unit.wall,
        ),
      ),
      ...layout.hoods.flatMap((hood) =>
        createSolids(
          createHood({ leg: hood.leg, elevation }, hood, Math.min(ceilingHeight, hood.wall.height)),
          hood.wall,
        ),
      ),
      ...layout.splashbacks.flatMap((panel) =>
        createSolids(
          splashbackMaterialId
            ? [
                createUnitPrism(
                  { elevation },
                  getSpanOutline(panel, SPLASHBACK_THICKNESS),
                  [WORKTOP_HEIGHT, panel.top],
                  splashbackMaterialId,
                ),
              ]
            : [],
          panel.wall,
        ),
      ),
    ];
  },
);

export function* generateKitchenSolids(project: Project, floorId: string): Iterable<Solid[]> {
  for (const run of getFloorEntities(project.kitchenRuns, floorId)) {
    const [x, y] = getKitchenRunAnchor(run);
    const baseHeight = getBaseHeight(project, { floorId, x, y });
    const ceilingHeight = getCeilingHeightAt(project, floorId, [x, y]);
    yield buildKitchenSolids(
      getKitchenLayout(project, run),
      run,
      getFloor(project, floorId).elevation + baseHeight,
      ceilingHeight,
    );
  }
}
