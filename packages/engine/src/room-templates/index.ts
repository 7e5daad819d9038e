export * from './addRoomTemplate';
export * from './presetOutline';
export * from './roomTemplates';
