export * from './taskScheduler';
