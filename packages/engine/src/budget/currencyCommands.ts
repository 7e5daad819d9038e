import { acceptCommand, type CommandResult, rejectCommand } from '../project/commandResult';
import { type Project, projectSchema } from '../project/projectSchema';
import { rejectInvalidField } from '../project/validation';
import { BASE_CURRENCY, getExchangeRate } from './currencies';

const currencyFieldsSchema = projectSchema.pick({ currency: true, exchangeRate: true, priceOverrides: true });

/**
 * Sets the project's `currency` and its units for one US dollar. Price overrides are amounts in the project's
 * currency: a new currency converts them, and a new rate for the same currency leaves them unchanged.
 * The conversion needs a rate for the current currency, and the command is rejected without one.
 */
export function setCurrency(project: Project, currency: string, unitsPerDollar: number): CommandResult {
  const previousRate = getExchangeRate(project);
  const exchangeRate = currency === BASE_CURRENCY ? 1 : unitsPerDollar;
  if (currency === project.currency && exchangeRate === previousRate) return acceptCommand(project);

  const nextProject = { ...project, currency, exchangeRate };
  if (currency !== project.currency && project.priceOverrides.length > 0) {
    if (previousRate === null) return rejectCommand('valueOutOfRange', { field: 'exchangeRate' });
    nextProject.priceOverrides = project.priceOverrides.map((override) => ({
      ...override,
      unitPrice: (override.unitPrice / previousRate) * exchangeRate,
    }));
  }
  const { error } = currencyFieldsSchema.safeParse(nextProject);
  return error ? rejectInvalidField(currencyFieldsSchema, error) : acceptCommand(nextProject);
}
