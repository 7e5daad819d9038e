export * from './exportDxf';
