import { rejectCommand } from '../../commands/entities/editResult';
import { rejectInvalidField } from '../../commands/entities/validation';
import { acceptCommand, type CommandResult } from '../../commands/synchronization/defineCommand';
import { getBudgetSettings } from '../../model/schemas/budgetSettingsSchema';
import { projectSchema, type Project } from '../../model/schemas/projectSchema';
import { BASE_CURRENCY, getExchangeRate } from './currencies';

/** Units for one US dollar, by ISO 4217 code. */
type ExchangeRates = Partial<Record<string, number>>;

const currencyFieldsSchema = projectSchema.pick({
  currency: true,
  exchangeRate: true,
  priceOverrides: true,
  budgetSettings: true,
});

function convertsOverrides(project: Project, currency: string): boolean {
  return (
    currency !== project.currency &&
    project.priceOverrides.length + getBudgetSettings(project).customLines.length > 0
  );
}

/** Returns the codes that `setCurrency` needs in its `rates` to change `project` to `currency`. */
export function getCurrenciesNeedingRate(project: Project, currency: string): string[] {
  const needsCurrentRate = convertsOverrides(project, currency) && getExchangeRate(project) === null;
  const codes = needsCurrentRate ? [project.currency, currency] : [currency];
  return codes.filter((code) => code !== BASE_CURRENCY);
}

/**
 * Sets the project's `currency` and its exchange rate. The user's prices are amounts in the project's currency:
 * a new currency converts them, and a new rate for the same currency leaves them unchanged.
 */
export function setCurrency(project: Project, currency: string, rates: ExchangeRates = {}): CommandResult {
  const missingRateRejection = rejectCommand('valueOutOfRange', { field: 'exchangeRate' });
  const exchangeRate = currency === BASE_CURRENCY ? 1 : rates[currency];
  if (exchangeRate === undefined) return missingRateRejection;
  if (currency === project.currency && exchangeRate === getExchangeRate(project))
    return acceptCommand(project);

  const nextProject = { ...project, currency, exchangeRate };
  if (convertsOverrides(project, currency)) {
    const previousRate = getExchangeRate(project) ?? rates[project.currency];
    if (previousRate === undefined) return missingRateRejection;
    const convertPrice = <Item extends { unitPrice: number }>(item: Item): Item => ({
      ...item,
      unitPrice: (item.unitPrice / previousRate) * exchangeRate,
    });
    const { priceOverrides, budgetSettings } = project;
    nextProject.priceOverrides = priceOverrides.map(convertPrice);
    if (budgetSettings)
      nextProject.budgetSettings = {
        ...budgetSettings,
        customLines: budgetSettings.customLines.map(convertPrice),
      };
  }
  const { error } = currencyFieldsSchema.safeParse(nextProject);
  return error ? rejectInvalidField(currencyFieldsSchema, error) : acceptCommand(nextProject);
}
