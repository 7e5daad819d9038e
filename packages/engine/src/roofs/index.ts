export * from './roofSchema';
