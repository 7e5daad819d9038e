export * from './catalogItem';
export * from './catalogItems';
export * from './categoryNames';
export * from './planSymbols';
export * from './searchCatalogItems';
