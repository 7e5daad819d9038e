export * from './roomSchema';
