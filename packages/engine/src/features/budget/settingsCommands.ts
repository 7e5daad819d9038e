import type { z } from 'zod';

import { rejectCommand, type Rejection } from '../../commands/entities/editResult';
import { rejectInvalidField } from '../../commands/entities/validation';
import { acceptCommand, type CommandResult } from '../../commands/synchronization/defineCommand';
import { isDeepEqual } from '../../foundation/caches/equality';
import {
  type BudgetRateId,
  budgetRatesSchema,
  type BudgetSettings,
  budgetSettingsSchema,
  type CustomLine,
  customLineSchema,
  getBudgetSettings,
  MAX_CUSTOM_LINE_COUNT,
  packSizeSchema,
} from '../../model/schemas/budgetSettingsSchema';
import { createId } from '../../model/schemas/ids';
import type { Project } from '../../model/schemas/projectSchema';
import { getUnitSize } from './prices';
import type { ShoppingEntry } from './shoppingList';

function updateSettings(project: Project, changes: Partial<BudgetSettings>): CommandResult {
  const budgetSettings = { ...getBudgetSettings(project), ...changes };
  if (isDeepEqual(budgetSettings, getBudgetSettings(project))) return acceptCommand(project);
  return findRejection(budgetSettingsSchema, budgetSettings) ?? acceptCommand({ ...project, budgetSettings });
}

function findRejection(schema: z.ZodObject, value: object): Rejection | undefined {
  const { error } = schema.safeParse(value);
  return error && rejectInvalidField(schema, error);
}

export function setBudgetRate(project: Project, rateId: BudgetRateId, percent: number): CommandResult {
  const rates = { ...getBudgetSettings(project).rates, [rateId]: percent };
  return findRejection(budgetRatesSchema, rates) ?? updateSettings(project, { rates });
}

export function addCustomLine(project: Project, fields: Omit<CustomLine, 'id'>): CommandResult {
  const { customLines } = getBudgetSettings(project);
  if (customLines.length >= MAX_CUSTOM_LINE_COUNT)
    return rejectCommand('valueOutOfRange', { field: 'customLines', max: MAX_CUSTOM_LINE_COUNT });
  const line = { id: createId(), ...fields };
  return (
    findRejection(customLineSchema, line) ?? updateSettings(project, { customLines: [...customLines, line] })
  );
}

export function updateCustomLine(
  project: Project,
  id: string,
  changes: Partial<Omit<CustomLine, 'id'>>,
): CommandResult {
  const customLines = getBudgetSettings(project).customLines.map((line) =>
    line.id === id ? { ...line, ...changes } : line,
  );
  const changedLine = customLines.find((line) => line.id === id);
  if (!changedLine) return rejectCommand('elementNotFound');
  return findRejection(customLineSchema, changedLine) ?? updateSettings(project, { customLines });
}

export function deleteCustomLine(project: Project, id: string): CommandResult {
  return updateSettings(project, {
    customLines: getBudgetSettings(project).customLines.filter((line) => line.id !== id),
  });
}

/** Sets the contents of one pack of an entry. `displaySize` is in the project's unit system. */
export function setPackSize(
  project: Project,
  { key, line }: ShoppingEntry,
  displaySize: number,
): CommandResult {
  const packSize = { key, size: displaySize * getUnitSize(line.unit, project.unit) };
  const otherSizes = getBudgetSettings(project).packSizes.filter((other) => other.key !== key);
  return (
    findRejection(packSizeSchema, packSize) ??
    updateSettings(project, { packSizes: [...otherSizes, packSize] })
  );
}

export function setPurchased(
  project: Project,
  { key, pack, packCount }: ShoppingEntry,
  isPurchased: boolean,
): CommandResult {
  const purchases = getBudgetSettings(project).purchases.filter((purchase) => purchase.key !== key);
  if (isPurchased) purchases.push({ key, quantity: pack.size * packCount });
  return updateSettings(project, { purchases });
}
