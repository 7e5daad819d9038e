export * from './dxf';
export * from './palettes';
export * from './plan';
export * from './primitives';
export * from './sheets';
export * from './svg';
