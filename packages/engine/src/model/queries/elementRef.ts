import type { Point } from '../../foundation/math/point';
import type { Project } from '../schemas/projectSchema';
import { findEntity, type CollectionName, type Entity } from './entities';

/** A kind of entity that a user can select. "Add an element kind" in docs/development lists what a new one needs. */
export type ElementKind =
  | 'wall'
  | 'divider'
  | 'room'
  | 'opening'
  | 'stair'
  | 'ramp'
  | 'elevator'
  | 'roof'
  | 'roofOpening'
  | 'terrainFeature'
  | 'plot'
  | 'kitchenRun'
  | 'object'
  | 'note'
  | 'dimension';

/** Identifies a selectable entity of a project. */
export interface ElementRef<Kind extends ElementKind = ElementKind> {
  kind: Kind;
  id: string;
  /** Narrows a wall to one stretch between junctions, for its outline and its deletion. */
  stretchIndex?: number;
  /** Narrows a kitchen run to the unit at this point, which its sheet edits. */
  unitPosition?: Point;
}

export const ELEMENT_COLLECTIONS = {
  wall: 'walls',
  divider: 'dividers',
  room: 'rooms',
  opening: 'openings',
  stair: 'stairs',
  ramp: 'ramps',
  elevator: 'elevators',
  roof: 'roofs',
  roofOpening: 'roofOpenings',
  terrainFeature: 'terrainFeatures',
  plot: 'plots',
  kitchenRun: 'kitchenRuns',
  object: 'objects',
  note: 'notes',
  dimension: 'dimensions',
} as const satisfies Record<ElementKind, CollectionName>;

export const ELEMENT_KINDS = Object.keys(ELEMENT_COLLECTIONS) as ElementKind[];

export type ElementEntity<Kind extends ElementKind> = Entity<(typeof ELEMENT_COLLECTIONS)[Kind]>;

export function findElement<Kind extends ElementKind>(
  project: Project,
  { kind, id }: ElementRef<Kind>,
): ElementEntity<Kind> | undefined {
  return findEntity(project, ELEMENT_COLLECTIONS[kind], id);
}

export function toElementRefs<Kind extends ElementKind>(
  kind: Kind,
  entities: readonly { id: string }[],
): ElementRef<Kind>[] {
  return entities.map(({ id }) => ({ kind, id }));
}

/** False for an annotation, which exists in plans only. */
const IS_BUILT: Record<ElementKind, boolean> = {
  wall: true,
  divider: false,
  room: true,
  opening: true,
  stair: true,
  ramp: true,
  elevator: true,
  roof: true,
  roofOpening: true,
  terrainFeature: true,
  plot: true,
  kitchenRun: true,
  object: true,
  note: false,
  dimension: false,
};

export function isBuiltElement({ kind }: ElementRef): boolean {
  return IS_BUILT[kind];
}

/** Returns the entity arrays that the 3D model of `project` depends on, apart from its floors. */
export function getBuiltCollections(project: Project): ElementEntity<ElementKind>[][] {
  return ELEMENT_KINDS.filter((kind) => IS_BUILT[kind]).map((kind) => project[ELEMENT_COLLECTIONS[kind]]);
}
