export * from './openingStyle';
export * from './openingStyles';
