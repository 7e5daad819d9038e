export const MAX_FILE_BYTES = 50_000_000;
export const MAX_DESIGN_COUNT = 10;
/** Maximum number of entities in the existing state and the inactive designs, which keeps a file within its size. */
export const MAX_STORED_ENTITY_COUNT = 50_000;
export const MAX_FLOOR_COUNT = 100;
export const MAX_WALL_COUNT = 20_000;
export const MAX_DIVIDER_COUNT = 500;
export const MAX_OBJECT_COUNT = 20_000;
export const MAX_NOTE_COUNT = 500;
export const MAX_DIMENSION_COUNT = 500;
export const MAX_ROOM_COUNT = 10_000;
export const MAX_ROOF_COUNT = 500;
export const MAX_ROOF_OPENING_COUNT = 200;
/** Maximum number of pairs of roofs with overlapping bounds. The two roofs of each pair are cut against each other. */
export const MAX_ROOF_OVERLAP_COUNT = 5_000;
/** Maximum absolute value of a coordinate, in meters. */
export const MAX_COORDINATE = 5_000;
/** Maximum height or depth of an element, in meters. */
export const MAX_HEIGHT = 200;
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 300;

export type ProjectLimitCode = 'tooManyRooms' | 'tooManyRoofs';
