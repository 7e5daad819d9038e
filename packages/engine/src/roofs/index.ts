export * from './roofGeometry';
export * from './roofSchema';
export * from './roofSolids';
export * from './syncRoofs';
