export * from './construction-items';
export * from './items';
export * from './localizedText';
export * from './materials';
export * from './opening-styles';
export { normalizeSearchText } from './searchWords';
export * from './templates';
