export { addBox, addCushion, addRoundedBox } from './boxes';
export { addFrontProfile, addPrism, addSideProfile, offsetOutline } from './extrusions';
export { asPrimary, createFinish, FINISHES, type Finish } from './finishes';
export { addCylinder, addLathe, addSphere, addTorus } from './lathes';
export { addBeam, addLoft, addPolygon, addRod, addSurface, addTube, createGridFaces } from './lofts';
export { addMesh, type PartOptions } from './mesh';
export { addWalkableSurface, createModel, setGroundCut, setLightPosition, setSurfaceHeight } from './model';
export type { Model, ModelPart, Vec2, Vec3 } from './model';
export type { ModelDefinition, ModelFamily, PlanMarks, ThumbnailOptions } from './modelDefinition';
export {
  createArc,
  createCircle,
  createEllipse,
  createRectangle,
  createSymmetricOutline,
  getPolarPoint,
  liftOutline,
  smoothOutline,
  smoothPath,
} from './outlines';
export { pickRandom, type Random } from '@atrio/engine';
export { TRAITS } from './traitPresets';
export {
  getCellCenters,
  mirrorX,
  mirrorXY,
  mirrorY,
  repeatRadially,
  spaceEvenly,
  withTransform,
  type Transform,
} from './transforms';
