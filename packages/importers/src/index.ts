export { analyzePicture, type PictureAnalysis, type TracingGuides } from './plan-recognition/analyzePicture';
export type { PlanImage } from './plan-recognition/ink/grayImage';
export { findSheet, isPhoto } from './plan-recognition/photo/findSheet';
export { measureSkew } from './plan-recognition/photo/measureSkew';
export { type RecognizedPlan, recognizePlan } from './plan-recognition/recognizePlan';
export type { ReportedItem } from './sh3d/importReport';
export {
  assertSh3dFileSize,
  parseSh3dFile,
  parseSh3dFileInSteps,
  type Sh3dImport,
} from './sh3d/parseSh3dFile';
export { Sh3dFileError } from './sh3d/sh3dFileError';
