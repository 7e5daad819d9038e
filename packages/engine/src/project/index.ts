export * from './commandResult';
export * from './elementRef';
export * from './limits';
export * from './projectSchema';
