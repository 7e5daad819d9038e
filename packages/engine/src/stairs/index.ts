export * from './stairSchema';
