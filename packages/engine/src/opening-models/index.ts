export { LEAF_THICKNESS } from './doorLeafParts';
export { DOOR_JAMB_WIDTH, type DoorLeaf, layOutDoorLeaves } from './doorParts';
export { createDepthRange, type OpeningSize } from './openingPart';
export * from './openingParts';
export * from './openingPlacement';
export { getOpeningProfile } from './openingProfile';
export * from './openingSolids';
export { getShutterWidth, getWindowBayCount, SILL_PROJECTION } from './windowParts';
