export * from './fixtureAppearances';
export * from './material';
export * from './materials';
