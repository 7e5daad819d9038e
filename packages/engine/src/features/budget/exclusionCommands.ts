import { acceptCommand, type CommandResult } from '../../commands/synchronization/defineCommand';
import { isDeepEqual } from '../../foundation/caches/equality';
import type { Project } from '../../model/schemas/projectSchema';
import { BOM_GROUP_IDS, getBomLineKey, hasSeparateFacades, isKeyInGroup, type BomGroupId } from './bomGroups';
import { computeBom, type BomLine } from './computeBom';

export const BUDGET_SCOPES = ['everything', 'construction', 'finishes'] as const;

type BudgetScope = (typeof BUDGET_SCOPES)[number];

const SCOPE_GROUP_IDS: Record<BudgetScope, BomGroupId[]> = {
  everything: BOM_GROUP_IDS,
  construction: [
    'demolition',
    'walls',
    'finishes',
    'facades',
    'roof',
    'floors',
    'openings',
    'circulation',
    'earthworks',
    'architecture',
    'bathroom',
  ],
  finishes: ['finishes', 'floors'],
};

/** Matches no line, so it omits nothing, but it keeps `facades` a separate group. */
const SEPARATE_FACADES_KEY = getBomLineKey('facades', '');

function getExcludedGroupIds(scope: BudgetScope): BomGroupId[] {
  return BOM_GROUP_IDS.filter((groupId) => !SCOPE_GROUP_IDS[scope].includes(groupId));
}

function setExcludedKeys(project: Project, keys: Set<string>): CommandResult {
  const isUnchanged =
    keys.size === project.excludedBomKeys.length && project.excludedBomKeys.every((key) => keys.has(key));
  return acceptCommand(isUnchanged ? project : { ...project, excludedBomKeys: [...keys] });
}

/** Separate facades stay separate while `keys` omit a part of `finishes`, which would otherwise omit them too. */
function updateExcludedKeys(project: Project, keys: Set<string>): CommandResult {
  const nextKeys = [...keys].filter((key) => key !== SEPARATE_FACADES_KEY);
  if (hasSeparateFacades(project) && nextKeys.some((key) => isKeyInGroup(key, 'finishes')))
    nextKeys.push(SEPARATE_FACADES_KEY);
  return setExcludedKeys(project, new Set(nextKeys));
}

/** Omits a group from the total, with the lines that it gains later, or includes all of its lines again. */
export function setBomGroupExcluded(
  project: Project,
  groupId: BomGroupId,
  isExcluded: boolean,
): CommandResult {
  const keys = new Set(project.excludedBomKeys.filter((key) => !isKeyInGroup(key, groupId)));
  return updateExcludedKeys(project, isExcluded ? keys.add(groupId) : keys);
}

/** Includes the groups of `scope` in the total, with all of their lines, and omits every other group. */
export function setBudgetScope(project: Project, scope: BudgetScope): CommandResult {
  return setExcludedKeys(project, new Set(getExcludedGroupIds(scope)));
}

/** Returns the scope that omits the same groups as `project`, if there is one. */
export function findBudgetScope({ excludedBomKeys }: Project): BudgetScope | undefined {
  const excludedGroupIds = BOM_GROUP_IDS.filter((groupId) => excludedBomKeys.includes(groupId));
  return BUDGET_SCOPES.find((scope) => isDeepEqual(getExcludedGroupIds(scope), excludedGroupIds));
}

/** Omits a line from the total, or includes it again. The other lines of an excluded group stay excluded. */
export function setBomLineExcluded(
  project: Project,
  { key, groupId }: Pick<BomLine, 'key' | 'groupId'>,
  isExcluded: boolean,
): CommandResult {
  const keys = new Set(project.excludedBomKeys);
  if (isExcluded) return updateExcludedKeys(project, keys.has(groupId) ? keys : keys.add(key));

  if (keys.has(groupId)) {
    keys.delete(groupId);
    computeBom(project)
      .filter((line) => line.groupId === groupId)
      .forEach((line) => keys.add(line.key));
  }
  keys.delete(key);
  return updateExcludedKeys(project, keys);
}
