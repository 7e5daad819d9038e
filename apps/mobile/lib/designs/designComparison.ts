import {
  type BomLine,
  type Budget,
  type DesignKey,
  getActiveDesignKey,
  getDesigns,
  type Project,
} from '@atrio/engine';

export interface LineDifference {
  key: string;
  name: BomLine['name'];
  groupName: BomLine['name'];
  /** One entry for each budget: undefined where it lacks the line or leaves it out. */
  lines: (BomLine | undefined)[];
}

/** Returns the home as it is today, if `project` has it, and then its designs. */
export function getDesignKeys(project: Project): DesignKey[] {
  const numbers = getDesigns(project).map(({ number }) => number);
  return project.existingState ? ['existing', ...numbers] : numbers;
}

/** Returns the first two of `chosenKeys` that still exist. They default to the active design and another one. */
export function getComparedKeys(project: Project, chosenKeys: DesignKey[]): DesignKey[] {
  const keys = getDesignKeys(project);
  const [first, second] = new Set([getActiveDesignKey(project), ...keys].filter((key) => key !== 'existing'));
  const defaultKeys = keys.filter((key) => key === first || key === (second ?? 'existing'));
  return [...new Set([...chosenKeys.filter((key) => keys.includes(key)), ...defaultKeys])].slice(0, 2);
}

function getCostGap({ lines: [first, second] }: LineDifference): number {
  return Math.abs((first?.total ?? 0) - (second?.total ?? 0));
}

/** Returns the counted lines whose quantity or cost differs between two budgets, the largest gap first. */
export function findLineDifferences(budgets: Budget[]): LineDifference[] {
  const lineSets = budgets.map(({ groups }) =>
    groups.flatMap(({ lines }) => lines).filter((line) => !line.isExcluded),
  );
  const namesByKey = new Map(
    budgets
      .flatMap(({ groups }) => groups)
      .flatMap((group) =>
        group.lines.map(({ key, name }) => [key, { name, groupName: group.name }] as const),
      ),
  );
  return [...namesByKey]
    .map(([key, names]) => ({
      key,
      ...names,
      lines: lineSets.map((lines) => lines.find((line) => line.key === key)),
    }))
    .filter(
      ({ lines: [first, second] }) => first?.quantity !== second?.quantity || first?.total !== second?.total,
    )
    .sort((a, b) => getCostGap(b) - getCostGap(a));
}
