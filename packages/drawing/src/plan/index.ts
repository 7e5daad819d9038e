export * from './planOptions';
export * from './symbols/elevatorSymbols';
export * from './symbols/objectSymbols';
export * from './symbols/openingSymbols';
export * from './symbols/rampSymbols';
export * from './symbols/roofSymbols';
export * from './symbols/stairSymbols';
export * from './symbols/terrainSymbols';
