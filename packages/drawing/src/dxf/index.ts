export * from './createDxf';
