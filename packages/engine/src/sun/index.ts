export * from './season';
export * from './siteTime';
export * from './sunPosition';
