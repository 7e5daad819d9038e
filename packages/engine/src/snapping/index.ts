export * from './snapPoint';
