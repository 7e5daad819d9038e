import { acceptCommand, type CommandResult } from '../../commands/synchronization/defineCommand';
import { isDeepEqual } from '../../foundation/caches/equality';
import type { Project } from '../../model/schemas/projectSchema';
import { getBomLineKey, hasSeparateFacades, isKeyInGroup, type BomGroupId } from './bomGroups';
import { type BomLine, getAllMeasurements } from './bomLine';
import {
  type BudgetLocation,
  type BudgetTarget,
  containsTarget,
  getEnclosingTargets,
  getMeasurementTarget,
  getTargetKey,
} from './budgetTarget';
import { computeBudgetLines } from './computeBom';
import {
  BUDGET_SCOPES,
  type BudgetScope,
  createExclusionTest,
  type Exclusions,
  getExclusions,
  SCOPE_KEYS,
} from './exclusions';

/** Matches no line, so it omits nothing, but it keeps `facades` a separate group. */
const SEPARATE_FACADES_KEY = getBomLineKey('facades', '');

function storeExclusions(project: Project, exclusions: Exclusions): CommandResult {
  const withUserKeys = { ...project, excludedBomKeys: exclusions.userKeys };
  return acceptCommand(
    [project, withUserKeys].find((candidate) => isDeepEqual(getExclusions(candidate), exclusions)) ?? {
      ...withUserKeys,
      scopeExcludedKeys: exclusions.scopeKeys,
    },
  );
}

/** Separate facades stay separate while a part of `finishes` is omitted, which would otherwise omit them too. */
function updateExclusions(project: Project, { userKeys, scopeKeys }: Exclusions): CommandResult {
  const nextKeys = userKeys.filter((key) => key !== SEPARATE_FACADES_KEY);
  if (hasSeparateFacades(project) && nextKeys.some((key) => isKeyInGroup(key, 'finishes')))
    nextKeys.push(SEPARATE_FACADES_KEY);
  return storeExclusions(project, { userKeys: nextKeys, scopeKeys });
}

/** Returns the narrowest targets of `project`: each line in each room. */
function getLeafTargets(project: Project): BudgetTarget[] {
  const targets = computeBudgetLines(project).flatMap((line): BudgetTarget[] =>
    line.measurements.length === 0
      ? [{ groupId: line.groupId, itemId: line.itemId }]
      : getAllMeasurements(line).map(getMeasurementTarget),
  );
  return [...new Map(targets.map((target) => [getTargetKey(target), target])).values()];
}

/** Removes the keys of `removedTargets`. Each of `retainedLeaves` that they omitted gets the widest key that remains. */
function removeTargets(
  { userKeys, scopeKeys }: Exclusions,
  removedTargets: BudgetTarget[],
  retainedLeaves: BudgetTarget[],
): Exclusions {
  const targetsByKey = new Map(removedTargets.map((target) => [getTargetKey(target), target]));
  function narrowKey(key: string): string[] {
    const removedTarget = targetsByKey.get(key);
    if (!removedTarget) return [key];
    return retainedLeaves
      .filter((leaf) => containsTarget(removedTarget, leaf))
      .flatMap(
        (leaf) =>
          getEnclosingTargets(leaf)
            .filter((outer) => containsTarget(removedTarget, outer))
            .map(getTargetKey)
            .find((outerKey) => !targetsByKey.has(outerKey)) ?? [],
      );
  }
  const narrowKeys = (keys: string[]): string[] => [...new Set(keys.flatMap(narrowKey))];
  return { userKeys: narrowKeys(userKeys), scopeKeys: narrowKeys(scopeKeys) };
}

/**
 * An exclusion that only intersects `target`, as that of all furniture intersects a room, stays in force, unless the
 * result would then include nothing more.
 */
function includeTarget(project: Project, exclusions: Exclusions, target: BudgetTarget): Exclusions {
  const leaves = getLeafTargets(project);
  const innerLeaves = leaves.filter((leaf) => containsTarget(target, leaf));
  const outerLeaves = leaves.filter((leaf) => !containsTarget(target, leaf));
  const intersectingTargets = [target, ...innerLeaves].flatMap(getEnclosingTargets);
  const nestedTargets = intersectingTargets.filter(
    (other) => containsTarget(other, target) || containsTarget(target, other),
  );
  const countExcluded = (candidate: Exclusions): number =>
    innerLeaves.filter(createExclusionTest(candidate)).length;
  const withoutNested = removeTargets(exclusions, nestedTargets, outerLeaves);
  return countExcluded(withoutNested) < countExcluded(exclusions)
    ? withoutNested
    : removeTargets(exclusions, intersectingTargets, outerLeaves);
}

/** Omits `target` from the total, with the work that it gains later, or includes it again. Other work is unaffected. */
export function setBudgetTargetExcluded(
  project: Project,
  target: BudgetTarget,
  isExcluded: boolean,
): CommandResult {
  const exclusions = getExclusions(project);
  if (!isExcluded) return updateExclusions(project, includeTarget(project, exclusions, target));
  if (createExclusionTest(exclusions)(target)) return acceptCommand(project);
  return updateExclusions(project, {
    ...exclusions,
    userKeys: [...exclusions.userKeys, getTargetKey(target)],
  });
}

export function setBomGroupExcluded(
  project: Project,
  groupId: BomGroupId,
  isExcluded: boolean,
  location: BudgetLocation = {},
): CommandResult {
  return setBudgetTargetExcluded(project, { ...location, groupId }, isExcluded);
}

/** Applies only to the location that the line was computed for. */
export function setBomLineExcluded(
  project: Project,
  { location, groupId, itemId }: BomLine,
  isExcluded: boolean,
): CommandResult {
  return setBudgetTargetExcluded(project, { ...location, groupId, itemId }, isExcluded);
}

/** Omits the groups outside `scope`. The user's own exclusions stay. */
export function setBudgetScope(project: Project, scope: BudgetScope): CommandResult {
  return storeExclusions(project, { ...getExclusions(project), scopeKeys: SCOPE_KEYS[scope] });
}

/** Returns the scope of `project`, unless work outside it was included since it was chosen. */
export function findBudgetScope(project: Project): BudgetScope | undefined {
  return BUDGET_SCOPES.find((scope) => isDeepEqual(SCOPE_KEYS[scope], getExclusions(project).scopeKeys));
}

export function clearBudgetExclusions(project: Project): CommandResult {
  return storeExclusions(project, { userKeys: [], scopeKeys: [] });
}
