export { FURNISHING_STYLES, type FurnishingStyle } from './furnishingStyles';
export * from './furnishRoom';
export * from './groups';
export * from './pieces';
export * from './placement';
export * from './recipes/decoration';
export * from './refurnishRoom';
export * from './roomFurniture';
