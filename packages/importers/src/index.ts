export type { PlanImage } from './plan-recognition/ink/grayImage';
export { type RecognizedPlan, recognizePlan, recognizePlanInSteps } from './plan-recognition/recognizePlan';
export type { ReportedItem } from './sh3d/importReport';
export {
  assertSh3dFileSize,
  parseSh3dFile,
  parseSh3dFileInSteps,
  type Sh3dImport,
} from './sh3d/parseSh3dFile';
export { Sh3dFileError } from './sh3d/sh3dFileError';
