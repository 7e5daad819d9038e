export { getCoverPose, getFrontHeading } from './buildingViews';
export * from './cameraPose';
export * from './cameraRig';
export type { MovementInput } from './firstPerson';
export * from './orbit';
