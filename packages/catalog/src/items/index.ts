export * from './catalogItem';
