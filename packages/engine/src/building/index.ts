export * from './centerLineFootprint';
export * from './floorGeometry';
export * from './floorSolids';
export * from './projectBounds';
