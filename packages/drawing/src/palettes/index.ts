export * from './palettes';
