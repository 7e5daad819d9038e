import type { Project } from '../../model/schemas/projectSchema';
import { BOM_GROUP_IDS, getBomLineKey, type BomGroupId } from './bomGroups';
import { type BudgetTarget, getEnclosingTargets, getTargetKey } from './budgetTarget';
import { ALLOWANCE_ITEM_IDS } from './measureStructure';

export const BUDGET_SCOPES = ['everything', 'construction', 'finishes'] as const;

export type BudgetScope = (typeof BUDGET_SCOPES)[number];

/** The target keys that the total omits. Choosing a scope replaces `scopeKeys` and keeps `userKeys`. */
export interface Exclusions {
  userKeys: string[];
  scopeKeys: string[];
}

const CONTENTS_GROUP_IDS: BomGroupId[] = ['kitchen', 'furniture', 'outdoor', 'vehicles'];
const FINISHES_SCOPE_GROUP_IDS: BomGroupId[] = [
  'finishes',
  'ceilings',
  'floors',
  'labor',
  'custom',
  'extras',
];

/** The groups that each scope omits. */
export const SCOPE_KEYS: Record<BudgetScope, string[]> = {
  everything: [],
  construction: CONTENTS_GROUP_IDS,
  finishes: BOM_GROUP_IDS.filter((groupId) => !FINISHES_SCOPE_GROUP_IDS.includes(groupId)),
};

/** The keys by which format version 1 stores a scope, from the narrowest scope. */
const VERSION_1_SCOPES: [BudgetScope, BomGroupId[]][] = [
  [
    'finishes',
    [
      'walls',
      'roof',
      'openings',
      'circulation',
      'earthworks',
      'architecture',
      'bathroom',
      ...CONTENTS_GROUP_IDS,
    ],
  ],
  ['construction', CONTENTS_GROUP_IDS],
];

/** Returns the keys of the work that a version 1 `key` stands for, and that had no lines in that version. */
function getImpliedKeys(key: string): string[] {
  if (key === 'walls') return ['structure', ...ALLOWANCE_ITEM_IDS.map((id) => getBomLineKey('services', id))];
  if (key === 'openings') return ['demolition:opening-cutting', 'demolition:rubble-disposal'];
  if (key === 'finishes') return ['ceilings'];
  return key === 'finishes:paint-white' ? ['ceilings:paint-white'] : [];
}

/** A project without `scopeExcludedKeys` has its scope among its `excludedBomKeys`, as in format version 1. */
export function getExclusions({ excludedBomKeys: keys, scopeExcludedKeys }: Project): Exclusions {
  if (scopeExcludedKeys) return { userKeys: keys, scopeKeys: scopeExcludedKeys };
  const [scope = 'everything'] =
    VERSION_1_SCOPES.find(([, groupIds]) => groupIds.every((groupId) => keys.includes(groupId))) ?? [];
  const scopeKeys = SCOPE_KEYS[scope].filter((key) => key !== 'facades' || keys.includes(key));
  const userKeys = keys.filter((key) => !scopeKeys.includes(key));
  return { userKeys: [...new Set([...userKeys, ...userKeys.flatMap(getImpliedKeys)])], scopeKeys };
}

/** Returns a function that tests whether `exclusions` omit a target or one that contains it. */
export function createExclusionTest({ userKeys, scopeKeys }: Exclusions): (target: BudgetTarget) => boolean {
  const keys = new Set([...userKeys, ...scopeKeys]);
  const resultsByKey = new Map<string, boolean>();
  return (target) => {
    if (keys.size === 0) return false;
    const key = getTargetKey(target);
    const isExcluded =
      resultsByKey.get(key) ?? getEnclosingTargets(target).some((outer) => keys.has(getTargetKey(outer)));
    resultsByKey.set(key, isExcluded);
    return isExcluded;
  };
}
