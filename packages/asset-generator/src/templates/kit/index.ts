export type { FloorBuilder, RoofOptions, RoomPlan } from './floorBuilder';
export { createRegularPolygon, spaceEvenly, type Area, type Range } from './shapes';
export { addPlateau, addRadialObjects, mirrorValue, repeatRadially, scatterPlants } from './siteLayout';
export type { Template } from './template';
export type { TemplateBuilder } from './templateBuilder';
export type { WallStyle } from './wallStyle';
