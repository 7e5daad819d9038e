import { offsetShapes } from '../../foundation/math/clipping';
import type { Point } from '../../foundation/math/point';
import { createRectangle } from '../../foundation/math/polygon';
import type { ElementEntity, ElementKind, ElementRef } from '../../model/queries/elementRef';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import { getGroundFloor, getSortedFloors, showsSite } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import { MIN_WALL_THICKNESS, type Wall } from '../../model/schemas/wallSchema';
import { generateElevatorSolids } from '../circulation-solids/elevatorSolids';
import { generateRoomRailingSolids } from '../circulation-solids/roomRailings';
import { generateRampSolids } from '../circulation-solids/rampSolids';
import { generateStairSolids } from '../circulation-solids/stairSolids';
import { getElevatorOutline, getFloorElevators } from '../elevators/elevatorGeometry';
import { getKitchenRunOutline } from '../kitchen-runs/kitchenQueries';
import { generateKitchenSolids } from '../kitchen-solids/kitchenSolids';
import { getDimensionOutline } from '../measuring/dimensionGeometry';
import { getObjectHitOutline, getObjectOutline } from '../objects/objectGeometry';
import { generateOpeningSolids } from '../opening-models/openingSolids';
import { getOpeningOutline, getWallOpenings } from '../openings/openingQueries';
import { generatePorchSolids } from '../porches/porchFrame';
import { getRampGeometry, getRampOutline } from '../ramps/rampGeometry';
import { getRoofOpeningOutline } from '../roof-openings/roofOpeningQueries';
import { generateRoofOpeningSolids } from '../roof-openings/roofOpeningSolids';
import { generateRoofSolids } from '../roofs/roofSolids';
import { generateLevelSolids } from '../room-levels/levelSolids';
import { generateSlabSolids } from '../slabs/slabSolids';
import type { Solid } from '../solids/solid';
import { getStairOutline } from '../stairs/stairGeometry';
import { generateWallSolids } from '../wall-solids/wallSolids';
import { getDividerOutline } from '../walls/dividerGeometry';
import { findWallCurve, getCurveOutline } from '../walls/wallCurves';
import { findWallGeometry } from '../walls/wallGeometry';
import { getStretchOutline, getWallStretch, isWholeWall } from '../walls/wallStretches';

/** What a tap selects where elements overlap, by descending priority. */
export const HIT_LAYERS = ['item', 'room', 'roof', 'ground'] as const;

/** A note has a constant size on screen, so its outline only marks its position. */
const NOTE_OUTLINE_SIZE = 0.1;

interface ElementGeometry<Item> {
  /** Returns the entities that the plan of a floor shows. */
  getEntities: (project: Project, floorId: string) => Item[];
  /** Returns the floor on which the editor presents `entity`. */
  getFloorId: (project: Project, entity: Item) => string | undefined;
  getOutline: (project: Project, entity: Item, element: ElementRef) => Point[];
  /** Returns the area that selects `entity`. Null if that is its outline. */
  getHitOutline: ((entity: Item) => Point[]) | null;
  hitLayer: (typeof HIT_LAYERS)[number];
  /** Yields the solids of a floor in short steps. Null for a kind that is no part of them. */
  generateSolids: ((project: Project, floorId: string) => Iterable<Solid[]>) | null;
}

function getOwnFloorId(_project: Project, entity: { floorId: string }): string {
  return entity.floorId;
}

function getWallOutline(project: Project, wall: Wall, { stretchIndex }: ElementRef): Point[] {
  const curve = findWallCurve(project, wall.id);
  if (curve) return getCurveOutline(curve);
  const stretch = getWallStretch(project, wall, stretchIndex);
  if (!isWholeWall(wall, stretch)) return getStretchOutline(wall, stretch);
  return findWallGeometry(project, wall.id)?.outline ?? [];
}

function* generateRoomSolids(project: Project, floorId: string): Generator<Solid[]> {
  yield* generateSlabSolids(project, floorId);
  yield* generateLevelSolids(project, floorId);
  yield* generateRoomRailingSolids(project, floorId);
  yield* generatePorchSolids(project, floorId);
}

export const ELEMENT_GEOMETRY: { [Kind in ElementKind]: ElementGeometry<ElementEntity<Kind>> } = {
  wall: {
    getEntities: (project, floorId) => getFloorEntities(project.walls, floorId),
    getFloorId: getOwnFloorId,
    getOutline: getWallOutline,
    getHitOutline: null,
    hitLayer: 'item',
    generateSolids: generateWallSolids,
  },
  divider: {
    getEntities: (project, floorId) => getFloorEntities(project.dividers, floorId),
    getFloorId: getOwnFloorId,
    getOutline: (_, divider) => getDividerOutline(divider),
    // With the width of a thin wall, it does not take the taps on the walls and doors beside it.
    getHitOutline: (divider) => getDividerOutline(divider, MIN_WALL_THICKNESS),
    hitLayer: 'item',
    generateSolids: null,
  },
  room: {
    getEntities: (project, floorId) => getFloorEntities(project.rooms, floorId),
    getFloorId: getOwnFloorId,
    getOutline: (_, room) => room.polygon,
    getHitOutline: null,
    hitLayer: 'room',
    generateSolids: generateRoomSolids,
  },
  opening: {
    getEntities: (project, floorId) =>
      getFloorEntities(project.walls, floorId).flatMap((wall) => getWallOpenings(project, wall.id)),
    getFloorId: (project, opening) => findEntity(project, 'walls', opening.wallId)?.floorId,
    getOutline: (project, opening) => {
      const wall = findEntity(project, 'walls', opening.wallId);
      return wall ? getOpeningOutline(opening, wall) : [];
    },
    getHitOutline: null,
    hitLayer: 'item',
    generateSolids: generateOpeningSolids,
  },
  stair: {
    getEntities: (project, floorId) =>
      project.stairs.filter((stair) => stair.floorId === floorId || stair.toFloorId === floorId),
    getFloorId: getOwnFloorId,
    getOutline: getStairOutline,
    getHitOutline: null,
    hitLayer: 'item',
    generateSolids: generateStairSolids,
  },
  ramp: {
    getEntities: (project, floorId) =>
      project.ramps.filter(
        (ramp) => ramp.floorId === floorId || getRampGeometry(project, ramp).toFloor?.id === floorId,
      ),
    getFloorId: getOwnFloorId,
    getOutline: (_, ramp) => getRampOutline(ramp),
    getHitOutline: null,
    hitLayer: 'item',
    generateSolids: generateRampSolids,
  },
  elevator: {
    getEntities: getFloorElevators,
    getFloorId: (project, { floorIds }) =>
      getSortedFloors(project).find(({ id }) => floorIds.includes(id))?.id,
    getOutline: (_, elevator) => getElevatorOutline(elevator),
    getHitOutline: null,
    hitLayer: 'item',
    generateSolids: generateElevatorSolids,
  },
  roof: {
    getEntities: (project, floorId) => getFloorEntities(project.roofs, floorId),
    getFloorId: getOwnFloorId,
    getOutline: (_, roof) => roof.outline,
    // A roof is selected at its overhang, because rooms and walls lie under the rest of it.
    getHitOutline: (roof) => offsetShapes([roof.outline], roof.overhang)[0]?.polygon ?? roof.outline,
    hitLayer: 'roof',
    generateSolids: generateRoofSolids,
  },
  roofOpening: {
    getEntities: (project, floorId) => getFloorEntities(project.roofOpenings, floorId),
    getFloorId: getOwnFloorId,
    getOutline: getRoofOpeningOutline,
    getHitOutline: null,
    hitLayer: 'item',
    generateSolids: generateRoofOpeningSolids,
  },
  terrainFeature: {
    getEntities: (project, floorId) => (showsSite(project, floorId) ? project.terrainFeatures : []),
    getFloorId: (project) => getGroundFloor(project).id,
    getOutline: (_, feature) => feature.polygon,
    getHitOutline: null,
    hitLayer: 'ground',
    generateSolids: null,
  },
  plot: {
    getEntities: (project, floorId) => (showsSite(project, floorId) ? project.plots : []),
    getFloorId: (project) => getGroundFloor(project).id,
    getOutline: (_, plot) => plot.polygon,
    // A ring that returns along itself has no interior, so only the boundary line selects a plot.
    getHitOutline: ({ polygon }) => [...polygon, polygon[0], ...polygon.slice(1).reverse()],
    hitLayer: 'ground',
    generateSolids: null,
  },
  kitchenRun: {
    getEntities: (project, floorId) => getFloorEntities(project.kitchenRuns, floorId),
    getFloorId: getOwnFloorId,
    getOutline: (_, run) => getKitchenRunOutline(run),
    getHitOutline: null,
    hitLayer: 'item',
    generateSolids: generateKitchenSolids,
  },
  object: {
    getEntities: (project, floorId) => getFloorEntities(project.objects, floorId),
    getFloorId: getOwnFloorId,
    getOutline: (_, object) => getObjectOutline(object),
    getHitOutline: getObjectHitOutline,
    hitLayer: 'item',
    generateSolids: null,
  },
  note: {
    getEntities: (project, floorId) => getFloorEntities(project.notes, floorId),
    getFloorId: getOwnFloorId,
    getOutline: (_, note) => createRectangle(note.position, NOTE_OUTLINE_SIZE, NOTE_OUTLINE_SIZE),
    getHitOutline: null,
    hitLayer: 'item',
    generateSolids: null,
  },
  dimension: {
    getEntities: (project, floorId) => getFloorEntities(project.dimensions, floorId),
    getFloorId: getOwnFloorId,
    getOutline: (_, dimension) => getDimensionOutline(dimension),
    getHitOutline: null,
    hitLayer: 'item',
    generateSolids: null,
  },
};
