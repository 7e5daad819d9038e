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
export { CameraRig } from './cameras/cameraRig';
export { frameBounds, type FramingOptions, getOrbitPose } from './cameras/orbit';
export { getRoomViewpoint, ROOM_VIEW_TYPES, type RoomViewType } from './cameras/roomViews';
export { CAMERA_MODES, type CameraMode, type Viewpoint } from './cameras/viewpoint';
export type { CameraPose } from './display/cameraPose';
export type { DisplayOptions, Section } from './display/displayOptions';
export type { FrameView } from './display/frameView';
export {
  getViewHeight,
  getViewRay,
  projectPoint,
  projectSegment,
  type ViewRay,
} from './display/viewProjection';
export { type Environment, type Weather, WEATHER_TYPES } from './environment/environment';
export { getSkySwatch } from './environment/skyPalette';
export { exportGlb } from './exporters/exportGlb';
export type { ExportLoaders } from './exporters/exportLoaders';
export { EmptyModelError } from './exporters/exportModel';
export { exportObj } from './exporters/exportObj';
export { exportStl, type StlExportOptions } from './exporters/exportStl';
export { loadObjectSolids, loadSceneSolids } from './exporters/sceneSolids';
export { buildSolidMeshes } from './meshes/solidMeshBuilder';
export { buildProjectScene } from './project-scene/buildProjectScene';
export { findGrabPoint } from './project-scene/objectPicking';
export { ProjectScene, RENDERER_PARAMETERS } from './project-scene/projectScene';
export { isPickableElement, pickScene, type SceneHit } from './project-scene/scenePicking';
export type { EditableSurface } from './project-scene/surfacePicking';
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
