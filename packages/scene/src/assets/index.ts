export * from './assetCache';
