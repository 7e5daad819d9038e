export * from './addRoomTemplate';
export * from './presetOutline';
export * from './roomTemplates';
export { resizeRoom } from './templateFurniture';
