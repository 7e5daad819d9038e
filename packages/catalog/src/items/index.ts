export * from './catalogItem';
// Metro evaluates the module of a named export on first use. `export *` would load the items at launch.
export { catalogItems, catalogSections, findCatalogItem } from './catalogItems';
export * from './categoryNames';
export * from './planSymbols';
export * from './searchCatalogItems';
