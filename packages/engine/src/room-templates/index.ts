export * from './addRoomTemplate';
export * from './presetOutline';
export * from './roomTemplates';
export * from './setRoomType';
export { resizeRoom } from './templateFurniture';
