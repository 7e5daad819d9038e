export * from './primitive';
