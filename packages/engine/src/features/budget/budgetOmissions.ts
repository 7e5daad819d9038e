import type { Language, LocalizedText } from '@atrio/catalog';

import { getBudgetSettings } from '../../model/schemas/budgetSettingsSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { BOM_TEXTS, type LocationNames } from './bomFormat';
import { type BomLine, getCountedMeasurements, getExcludedMeasurements } from './bomLine';
import type { Budget } from './computeBudget';
import { ALLOWANCE_ITEM_IDS } from './measureStructure';
import type { Measurement } from './measurement';
import { getUnpricedWork } from './unpricedWork';

/** A reason why the total lacks something, with the names of all that it applies to. */
export interface BudgetOmission {
  reason: 'excluded' | 'ownLabor' | 'noPrice' | 'notMeasured';
  label: string;
  names: string[];
}

const PART_TEXT: LocalizedText = { en: 'in part', es: 'en parte' };
const UNMEASURED_COSTS = {
  always: [
    { en: 'design fees', es: 'honorarios' },
    { en: 'permits', es: 'licencias' },
    { en: 'scaffolding', es: 'andamios' },
    { en: 'insulation', es: 'aislamiento' },
  ],
  newBuilding: [
    { en: 'land', es: 'terreno' },
    { en: 'utility connections', es: 'acometidas' },
  ],
  withoutAllowances: [{ en: 'new wiring, pipes and heating', es: 'cableado, tuberías y calefacción nuevos' }],
  withoutTax: [{ en: 'tax', es: 'impuestos' }],
} satisfies Record<string, LocalizedText[]>;

function getUnmeasuredCosts(project: Project, lines: BomLine[]): LocalizedText[] {
  const hasAllowances = lines.some((line) => ALLOWANCE_ITEM_IDS.some((id) => id === line.itemId));
  return [
    ...getUnpricedWork(project),
    ...(getBudgetSettings(project).rates.tax === 0 ? UNMEASURED_COSTS.withoutTax : []),
    ...(lines.some((line) => line.groupId === 'structure') ? UNMEASURED_COSTS.newBuilding : []),
    ...UNMEASURED_COSTS.always,
    ...(hasAllowances ? [] : UNMEASURED_COSTS.withoutAllowances),
  ];
}

/** Names each excluded floor, room, group and line, unless a wider one already contains it. */
function getExcludedNames(
  project: Project,
  { groups }: Budget,
  language: Language,
  names: LocationNames,
): string[] {
  const workGroups = groups.filter((group) => group.id !== 'labor');
  const lines = workGroups.flatMap((group) => group.lines);
  const getLocationIds = (work: Measurement[]): Set<string | undefined> =>
    new Set(work.flatMap(({ floorId, roomId }) => [floorId, roomId ?? floorId]));
  const countedIds = getLocationIds(lines.flatMap(getCountedMeasurements));
  const affectedIds = getLocationIds(lines.flatMap(getExcludedMeasurements));
  const isLocationExcluded = (id: string): boolean => affectedIds.has(id) && !countedIds.has(id);
  const needsName = (line: BomLine): boolean =>
    line.measurements.length === 0
      ? line.isExcluded
      : getExcludedMeasurements(line).some(({ floorId, roomId }) => !isLocationExcluded(roomId ?? floorId));
  const getLineName = ({ name, isExcluded }: BomLine): string =>
    isExcluded ? name[language] : `${name[language]} (${PART_TEXT[language]})`;

  return [
    ...project.floors.filter(({ id }) => isLocationExcluded(id)).map(names.getFloorName),
    ...project.rooms
      .filter(({ id, floorId }) => isLocationExcluded(id) && !isLocationExcluded(floorId))
      .map(names.getRoomName),
    ...workGroups.flatMap((group) => {
      const namedLines = group.lines.filter(needsName);
      const isWholeGroup = namedLines.length > 0 && group.lines.every((line) => line.isExcluded);
      return isWholeGroup ? group.name[language] : namedLines.map(getLineName);
    }),
  ];
}

/** Returns everything that the total of `budget` does not contain. */
export function getBudgetOmissions(
  project: Project,
  budget: Budget,
  language: Language,
  names: LocationNames,
): BudgetOmission[] {
  const lines = budget.groups.flatMap((group) => group.lines);
  const getNames = (matches: BomLine[]): string[] => matches.map((line) => line.name[language]);
  const omissions: Omit<BudgetOmission, 'label'>[] = [
    { reason: 'excluded', names: getExcludedNames(project, budget, language, names) },
    {
      reason: 'ownLabor',
      names: getNames(
        lines.filter((line) => line.groupId === 'labor' && (line.isExcluded || line.excludedPart)),
      ),
    },
    {
      reason: 'noPrice',
      names: getNames(lines.filter((line) => !line.isExcluded && line.displayPrice === null)),
    },
    { reason: 'notMeasured', names: getUnmeasuredCosts(project, lines).map((text) => text[language]) },
  ];
  return omissions
    .filter((omission) => omission.names.length > 0)
    .map((omission) => ({ ...omission, label: BOM_TEXTS[omission.reason][language] }));
}
