export { type ArModelFormat, buildArModel, encodeArModel } from './ar/arModel';
export {
  AR_SCALE_DENOMINATORS,
  type ArCamera,
  type ArPose,
  type ArScaleMode,
  createPose,
  dragPose,
  findGroundTarget,
  rebasePose,
  rotatePose,
  type WorldVector,
} from './ar/arPose';
export type { ByteRange, MeshEntry } from './ar/meshFile';
export { type ArModelLayout, getArModelLayout } from './ar/modelLayout';
export { AssetCache } from './assets/assetCache';
export { getCoverPose, getFrontHeading } from './cameras/buildingViews';
export { CAMERA_MODES, type CameraMode, CameraRig } from './cameras/cameraRig';
export { frameBounds, type FramingOptions, getOrbitPose } from './cameras/orbit';
export type { CameraPose } from './display/cameraPose';
export type { DisplayOptions, Section } from './display/displayOptions';
export { type Environment, type Weather, WEATHER_TYPES } from './environment/environment';
export { getSkySwatch } from './environment/skyPalette';
export { exportGlb } from './exporters/exportGlb';
export type { ExportLoaders } from './exporters/exportLoaders';
export { EmptyModelError } from './exporters/exportModel';
export { exportObj } from './exporters/exportObj';
export { exportStl, type StlExportOptions } from './exporters/exportStl';
export { loadSceneSolids } from './exporters/sceneSolids';
export { buildSolidMeshes } from './meshes/solidMeshBuilder';
export { buildProjectScene } from './project-scene/buildProjectScene';
export { ProjectScene, RENDERER_PARAMETERS } from './project-scene/projectScene';
export { type EditableSurface, pickSurface } from './project-scene/surfacePicking';
export {
  type CameraSample,
  MAX_VIDEO_SECONDS,
  resampleRecording,
  VIDEO_FRAMES_PER_SECOND,
} from './video/cameraRecording';
export { type FrameSize, OffscreenTarget, type RenderedFrame } from './video/offscreenTarget';
export type { WalkLocation } from './walking/walkLocation';
export { getWalkStart } from './walking/walkStart';
export { WalkWorld } from './walking/walkWorld';
