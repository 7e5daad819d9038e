export * from './arModel';
export * from './arPose';
export type { ByteRange, MeshEntry } from './meshFile';
export * from './modelLayout';
