import type { LocalizedText } from '@atrio/catalog';

import { type BudgetRateId, getBudgetSettings } from '../../model/schemas/budgetSettingsSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { getBomLineKey } from './bomGroups';
import { type BomLine, roundMoney, sumIncludedLines } from './bomLine';
import { createExclusionTest, getExclusions } from './exclusions';
import { hasWaste } from './itemPacks';
import { roundOverride } from './prices';
import { removeFloatError, roundDecimal } from './rounding';

type LineFields = Pick<
  BomLine,
  'groupId' | 'itemId' | 'itemKind' | 'name' | 'unit' | 'quantity' | 'unitPrice'
>;

const RATE_NAMES: Record<BudgetRateId, LocalizedText> = {
  waste: { en: 'Waste', es: 'Mermas' },
  contingency: { en: 'Contingency', es: 'Imprevistos' },
  tax: { en: 'Tax', es: 'Impuestos' },
};

function createUnmeasuredLine(project: Project, fields: LineFields): BomLine {
  const { groupId, itemId, unitPrice } = fields;
  const quantity = roundDecimal(fields.quantity);
  return {
    ...fields,
    key: getBomLineKey(groupId, itemId),
    location: {},
    basePrice: null,
    displayPrice: unitPrice,
    defaultDisplayPrice: null,
    isOverridden: false,
    quantity,
    displayQuantity: quantity,
    total: roundMoney(project, quantity * unitPrice),
    isExcluded: createExclusionTest(getExclusions(project))({ groupId, itemId }),
    measurements: [],
  };
}

export function createCustomLines(project: Project): BomLine[] {
  return getBudgetSettings(project).customLines.map(({ id, name, quantity, unitPrice }) =>
    createUnmeasuredLine(project, {
      groupId: 'custom',
      itemId: id,
      itemKind: 'custom',
      name: { en: name, es: name },
      unit: 'unit',
      quantity,
      unitPrice: roundOverride(unitPrice, project.currency),
    }),
  );
}

/** The quantity of the line is the percentage, and its unit price is 1% of `baseLines`. */
function createRateLine(project: Project, rateId: BudgetRateId, baseLines: BomLine[]): BomLine {
  return createUnmeasuredLine(project, {
    groupId: 'extras',
    itemId: rateId,
    itemKind: 'rate',
    name: RATE_NAMES[rateId],
    unit: '%',
    quantity: getBudgetSettings(project).rates[rateId],
    unitPrice: removeFloatError(sumIncludedLines(project, baseLines) / 100),
  });
}

/** Returns the waste on the materials among `lines`, the contingency on all of that, and the tax on everything. */
export function createRateLines(project: Project, lines: BomLine[]): BomLine[] {
  if (lines.length === 0) return [];
  const waste = createRateLine(project, 'waste', lines.filter(hasWaste));
  const contingency = createRateLine(project, 'contingency', [...lines, waste]);
  return [waste, contingency, createRateLine(project, 'tax', [...lines, waste, contingency])];
}
