export {
  BOM_TEXTS,
  type BudgetFormat,
  formatBomLine,
  formatDisplayQuantity,
  formatUnitPrice,
  getUnitSymbol,
} from './bomFormat';
export * from './budgetCsv';
export type { BudgetItem } from './budgetItems';
export * from './computeBom';
export * from './computeBudget';
export * from './currencies';
export * from './currencyCommands';
export * from './exchangeRateSchema';
export * from './exclusionCommands';
export * from './formatMeasurement';
export type { Measurement } from './measurement';
export { formatMoney, parseMoney } from './money';
export * from './priceCommands';
export * from './priceList';
export * from './priceOverrideSchema';
export type { PricedItem } from './prices';
