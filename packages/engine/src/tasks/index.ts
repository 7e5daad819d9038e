export * from './task';
export * from './taskScheduler';
