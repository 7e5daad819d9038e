export * from './openingSchema';
