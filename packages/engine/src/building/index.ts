export * from './centerLineFootprint';
export * from './floorGeometry';
export * from './floorSolids';
export * from './prepareGeometry';
export * from './projectBounds';
