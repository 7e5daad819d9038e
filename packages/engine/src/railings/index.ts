export * from './floorRailings';
export * from './railing';
