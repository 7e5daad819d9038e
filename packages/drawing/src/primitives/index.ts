export * from './expandDimension';
export * from './measureText';
export * from './primitive';
export * from './primitiveBounds';
