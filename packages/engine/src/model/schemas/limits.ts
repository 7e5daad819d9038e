export const MAX_FILE_BYTES = 50_000_000;
export const MAX_FLOOR_COUNT = 100;
export const MAX_WALL_COUNT = 20_000;
export const MAX_OBJECT_COUNT = 20_000;
/** Maximum absolute value of a coordinate, in meters. */
export const MAX_COORDINATE = 5_000;
/** Maximum height or depth of an element, in meters. */
export const MAX_HEIGHT = 200;
export const MAX_NAME_LENGTH = 60;
