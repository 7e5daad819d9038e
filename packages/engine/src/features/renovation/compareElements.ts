import { isDeepEqual } from '../../foundation/caches/equality';
import { getBounds, getBoundsCenter } from '../../foundation/math/bounds';
import { intersectShapes } from '../../foundation/math/clipping';
import { groupItems } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { getElementFloorId, getElementOutline } from '../../geometry/elements/elementQueries';
import { ELEMENT_COLLECTIONS, findElement, type ElementEntity } from '../../model/queries/elementRef';
import { findEntity } from '../../model/queries/entities';
import type { Comparison, ComparisonSide } from './comparison';
import { ELEMENT_RULES } from './elementTraits';
import {
  POSITION_TOLERANCE,
  type ComparedKind,
  type ElementChange,
  type RenovationChanges,
  type WorkLocation,
} from './renovationChanges';
import { isWallUntouched } from './wallMatches';

interface Candidate {
  id: string;
  product: string;
  placement: number[];
  details: string;
  isLoose: boolean;
  outline: Point[];
  /** Undefined on a floor that the design removes. */
  designFloorId: string | undefined;
  locateWork: () => WorkLocation;
}

type Pair = [existing: Candidate, design: Candidate];

const COMPARED_KINDS = Object.keys(ELEMENT_RULES) as ComparedKind[];
const KEY_FRACTION_DIGITS = 3;

function createKey(values: unknown[] = []): string {
  return JSON.stringify(values, (_, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(KEY_FRACTION_DIGITS)) : value,
  );
}

function createCandidate<Kind extends ComparedKind>(
  { design }: Comparison,
  side: ComparisonSide,
  kind: Kind,
  entity: ElementEntity<Kind>,
): Candidate {
  const {
    product,
    placement,
    details,
    isLoose = false,
  } = ELEMENT_RULES[kind].getTraits(entity, side.project);
  const element = { kind, id: entity.id };
  const floorId = getElementFloorId(side.project, element) ?? '';
  const outline = getElementOutline(side.project, element);
  return {
    id: entity.id,
    product: createKey(product),
    placement,
    details: createKey(details),
    isLoose,
    outline,
    designFloorId: side === design ? floorId : side.otherFloorIds.get(floorId),
    locateWork: () => side.locateWork(floorId, getBoundsCenter(getBounds(outline))),
  };
}

function hasSamePlacement([existing, design]: Pair): boolean {
  return (
    existing.designFloorId === design.designFloorId &&
    existing.placement.length === design.placement.length &&
    existing.placement.every((value, index) => Math.abs(value - design.placement[index]) < POSITION_TOLERANCE)
  );
}

function doOverlap([existing, design]: Pair): boolean {
  return (
    existing.designFloorId === design.designFloorId &&
    intersectShapes([existing.outline], [design.outline]).length > 0
  );
}

/** Elements are paired by the first rule that gives them one key and accepts them. */
const PAIRING_RULES: { getKey: (candidate: Candidate) => string; accepts?: (pair: Pair) => boolean }[] = [
  { getKey: ({ product }) => product, accepts: hasSamePlacement },
  { getKey: ({ id, product }) => id + product },
  { getKey: ({ product }) => product },
  { getKey: ({ id }) => id },
];

/** Returns the pairs, and removes their members from `existingCandidates` and `designCandidates`. */
function extractPairs(existingCandidates: Set<Candidate>, designCandidates: Set<Candidate>): Pair[] {
  const pairs: Pair[] = [];
  for (const { getKey, accepts = () => true } of PAIRING_RULES) {
    const candidatesByKey = groupItems([...existingCandidates], getKey);
    for (const design of designCandidates) {
      const existing = candidatesByKey
        .get(getKey(design))
        ?.find((candidate) => existingCandidates.has(candidate) && accepts([candidate, design]));
      if (!existing) continue;
      pairs.push([existing, design]);
      existingCandidates.delete(existing);
      designCandidates.delete(design);
    }
  }
  return pairs;
}

/** Returns null for an unchanged element. */
function getAction(kind: ComparedKind, pair: Pair): ElementChange['action'] | null {
  const [existing, design] = pair;
  if (existing.product !== design.product) return 'replace';
  if (hasSamePlacement(pair)) return existing.details === design.details ? null : 'alter';
  const { placementAction } = ELEMENT_RULES[kind];
  return placementAction === 'alter' && !doOverlap(pair) ? 'replace' : placementAction;
}

/** An opening moves with its wall while its own fields stay equal. */
function isUntouched(side: ComparisonSide, kind: ComparedKind, entity: ElementEntity<ComparedKind>): boolean {
  const wall = 'wallId' in entity && findEntity(side.project, 'walls', entity.wallId);
  return (
    isDeepEqual(entity, findElement(side.otherProject, { kind, id: entity.id })) &&
    (!wall || isWallUntouched(side, wall))
  );
}

/** Compares the elements of one kind, and adds those that the design continues to `existingIds`. */
function compareKind(
  comparison: Comparison,
  kind: ComparedKind,
  existingIds: Map<string, string>,
): ElementChange[] {
  const [existingCandidates, designCandidates] = [comparison.existing, comparison.design].map((side) => {
    const candidates = new Set<Candidate>();
    for (const entity of side.project[ELEMENT_COLLECTIONS[kind]]) {
      if (isUntouched(side, kind, entity)) existingIds.set(entity.id, entity.id);
      else candidates.add(createCandidate(comparison, side, kind, entity));
    }
    return candidates;
  });
  const createChange = (
    action: ElementChange['action'],
    { locateWork, isLoose }: Candidate,
  ): ElementChange => ({
    ...locateWork(),
    action,
    kind,
    isLoose,
  });

  const changes: ElementChange[] = [];
  for (const [existing, design] of extractPairs(existingCandidates, designCandidates)) {
    const action = getAction(kind, [existing, design]);
    if (action !== 'replace') existingIds.set(design.id, existing.id);
    if (action)
      changes.push({ ...createChange(action, design), existingId: existing.id, designId: design.id });
  }
  for (const existing of existingCandidates)
    changes.push({ ...createChange('remove', existing), existingId: existing.id });
  for (const design of designCandidates) {
    const entity = findElement(comparison.design.project, { kind, id: design.id });
    const isMarkedExisting = entity && 'isExisting' in entity && entity.isExisting;
    if (!isMarkedExisting) changes.push({ ...createChange('add', design), designId: design.id });
  }
  return changes;
}

export function compareElements(comparison: Comparison): Pick<RenovationChanges, 'elements' | 'existingIds'> {
  const existingIds = new Map<string, string>();
  const elements = COMPARED_KINDS.flatMap((kind) => compareKind(comparison, kind, existingIds));
  return { elements, existingIds };
}
