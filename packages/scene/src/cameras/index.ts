export { getCoverPose, getFrontHeading } from './buildingViews';
export * from '../display/cameraPose';
export * from './cameraRig';
export * from './orbit';
