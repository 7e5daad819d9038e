export * from './openingSchema';
export * from './openingQueries';
