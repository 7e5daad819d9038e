import { findCatalogItem, type CatalogCategory, type CatalogItem } from '@atrio/catalog';

import { getUnitVector } from '../../foundation/math/vector';
import { getOpeningInterval } from '../../geometry/openings/openingQueries';
import { getSideSign, getWallPoint } from '../../geometry/walls/wallAxis';
import type { ElementEntity } from '../../model/queries/elementRef';
import { findEntity } from '../../model/queries/entities';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { ComparedKind } from './renovationChanges';

/** What the comparison knows of an element. It holds no ids, so an element that is drawn again is the same. */
interface ElementTraits {
  /** Another product is a replacement. */
  product: unknown[];
  /** Coordinates in meters. */
  placement: number[];
  /** Other details are an alteration. */
  details?: unknown[];
  isLoose?: boolean;
}

interface ElementRule<Entity> {
  /** What another placement of the same product means. */
  placementAction: 'move' | 'alter' | 'replace';
  getTraits: (entity: Entity, project: Project) => ElementTraits;
}

const isAgainstWall = ({ mounting, snapsToWall }: CatalogItem): boolean =>
  mounting.type === 'floor' ? snapsToWall : mounting.type !== 'surface';
const isWired = ({ mounting }: CatalogItem): boolean =>
  mounting.type === 'wall' || mounting.type === 'ceiling';
const isAlwaysFixed = (): boolean => true;

/** Tells the items that take a tradesperson to move or remove. Null for a category of furniture. */
const FIXTURE_TESTS: Record<CatalogCategory, ((item: CatalogItem) => boolean) | null> = {
  living: null,
  dining: null,
  bedroom: null,
  children: null,
  office: null,
  decor: null,
  vegetation: null,
  vehicles: null,
  sports: null,
  garden: null,
  kitchen: isAgainstWall,
  appliances: isAgainstWall,
  bathroom: isAgainstWall,
  lighting: isWired,
  services: isAlwaysFixed,
  pools: isAlwaysFixed,
  decks: isAlwaysFixed,
  pergolas: isAlwaysFixed,
  architecture: isAlwaysFixed,
};

function isFixture(catalogId: string): boolean {
  const item = findCatalogItem(catalogId);
  return item !== undefined && FIXTURE_TESTS[item.category]?.(item) === true;
}

function getPose({ x, y, rotation }: { x: number; y: number; rotation: number }): number[] {
  return [x, y, ...getUnitVector(rotation)];
}

/** The center, and for a door a point that its open leaf passes, whichever way its wall was drawn. */
function getOpeningPlacement(opening: Opening, project: Project): number[] {
  const wall = findEntity(project, 'walls', opening.wallId);
  if (!wall) return [];
  const interval = getOpeningInterval(opening);
  const center = getWallPoint(wall, (interval.start + interval.end) / 2);
  const leafPoint = getWallPoint(wall, interval[opening.hingeSide], getSideSign(opening.swingSide));
  return [...center, opening.sill, ...(opening.kind === 'door' ? leafPoint : [])];
}

export const ELEMENT_RULES: { [Kind in ComparedKind]: ElementRule<ElementEntity<Kind>> } = {
  opening: {
    placementAction: 'move',
    getTraits: (opening, project) => ({
      product: [
        opening.styleId,
        opening.width,
        opening.height,
        opening.frameMaterialId,
        opening.leafMaterialId,
        opening.isRedone === true,
      ],
      placement: getOpeningPlacement(opening, project),
    }),
  },
  roofOpening: {
    placementAction: 'replace',
    getTraits: ({ styleId, width, height, position, isRedone = false }) => ({
      product: [styleId, width, height, isRedone],
      placement: [...position],
    }),
  },
  stair: {
    placementAction: 'replace',
    getTraits: (stair) => ({
      product: [stair.shape, stair.width, stair.riser, stair.tread, stair.shape !== 'straight' && stair.turn],
      placement: getPose(stair),
      details: [stair.railing, stair.materialId],
    }),
  },
  ramp: {
    placementAction: 'replace',
    getTraits: ({ width, slope, path, railing, materialId }) => ({
      product: [width, slope],
      placement: path.flat(),
      details: [railing, materialId],
    }),
  },
  elevator: {
    placementAction: 'replace',
    getTraits: (elevator) => ({
      product: [],
      placement: getPose(elevator),
      details: [elevator.floorIds.length, elevator.materialId],
    }),
  },
  roof: {
    placementAction: 'alter',
    getTraits: (roof) => ({
      product: [roof.type, roof.pitch, roof.direction, roof.baseHeight],
      placement: roof.outline.flat(),
      details: [roof.materialId, roof.overhang, roof.gutters, roof.downpipeCount],
    }),
  },
  terrainFeature: {
    placementAction: 'alter',
    getTraits: ({ kind, polygon, depthOrHeight, materialId }) => ({
      product: [kind],
      placement: polygon.flat(),
      details: [depthOrHeight, materialId],
    }),
  },
  kitchenRun: {
    placementAction: 'alter',
    getTraits: (run) => ({
      product: [run.frontStyle, run.frontMaterialId],
      placement: run.path.flat(),
      details: [run.chosenUnits, run.hasWallUnits, run.worktopMaterialId, run.splashbackMaterialId],
    }),
  },
  object: {
    placementAction: 'move',
    getTraits: (object) => ({
      product: [
        object.catalogId,
        object.name,
        object.materialId,
        object.axisScale.map((factor) => factor * object.scale),
      ],
      placement: [...getPose(object), object.z],
      isLoose: !isFixture(object.catalogId),
    }),
  },
};
