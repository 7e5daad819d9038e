export * from './priceOverrideSchema';
