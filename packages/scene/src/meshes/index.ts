export * from './meshPart';
export * from './solidMeshBuilder';
