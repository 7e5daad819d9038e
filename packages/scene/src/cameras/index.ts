export { getCoverPose, getFrontHeading } from './buildingViews';
export * from './cameraPose';
export * from './cameraRig';
export * from './orbit';
