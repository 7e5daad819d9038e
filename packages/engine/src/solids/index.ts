export * from './solid';
