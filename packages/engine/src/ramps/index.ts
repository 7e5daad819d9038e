export * from './rampSchema';
