export * from './placedObjectSchema';
