export * from './buildingSystemDefaults';
