import { acceptCommand, type CommandResult } from '../project/commandResult';
import type { Project } from '../project/projectSchema';
import { type BomGroupId, getBomLineKey } from './bomGroups';
import { type BomLine, computeBom } from './computeBom';

function setExcludedKeys(project: Project, keys: Set<string>): CommandResult {
  const isUnchanged =
    keys.size === project.excludedBomKeys.length && project.excludedBomKeys.every((key) => keys.has(key));
  return acceptCommand(isUnchanged ? project : { ...project, excludedBomKeys: [...keys] });
}

/** Omits a group from the total, with the lines that it gains later, or includes all of its lines again. */
export function setBomGroupExcluded(
  project: Project,
  groupId: BomGroupId,
  isExcluded: boolean,
): CommandResult {
  const lineKeyPrefix = getBomLineKey(groupId, '');
  const keys = new Set(project.excludedBomKeys.filter((key) => !key.startsWith(lineKeyPrefix)));
  if (isExcluded) keys.add(groupId);
  else keys.delete(groupId);
  return setExcludedKeys(project, keys);
}

/** Omits a line from the total, or includes it again. The other lines of an excluded group stay excluded. */
export function setBomLineExcluded(
  project: Project,
  { key, groupId }: Pick<BomLine, 'key' | 'groupId'>,
  isExcluded: boolean,
): CommandResult {
  const keys = new Set(project.excludedBomKeys);
  if (isExcluded) return setExcludedKeys(project, keys.has(groupId) ? keys : keys.add(key));

  if (keys.has(groupId)) {
    keys.delete(groupId);
    computeBom(project)
      .filter((line) => line.groupId === groupId)
      .forEach((line) => keys.add(line.key));
  }
  keys.delete(key);
  return setExcludedKeys(project, keys);
}
